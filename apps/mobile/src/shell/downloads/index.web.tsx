import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';
import type { Role } from '@taxi/domain/orgs/model';
import { useSession } from '@/sync/session/hooks';
import { livery } from '@/ui/theme/tokens';
import { NotDownloadedScreen } from '../fallbacks';

const DOWNLOADS = {
  member: () => import('./member'),
  newcomer: () => import('./newcomer'),
  office: () => import('./office'),
};
type Download = keyof typeof DOWNLOADS;

const NEEDS: Record<Role | 'newcomer', Download[]> = {
  newcomer: ['newcomer'],
  driver: ['member'],
  dispatcher: ['member', 'office'],
  operator: ['member', 'office'],
};

const useArrived = create<Partial<Record<Download, Record<string, ComponentType>>>>(() => ({}));

async function fetchDownload(download: Download) {
  const [components] = await Promise.all([DOWNLOADS[download](), import('./texts')]);
  useArrived.setState({ [download]: components });
}

export function downloaded(download: Download, name: string) {
  return (props: object) => <Downloaded download={download} name={name} props={props} />;
}

function Downloaded({ download, name, props }: { download: Download; name: string; props: object }) {
  const Component = useArrived((arrived) => arrived[download])?.[name];
  return Component && <Component {...props} />;
}

/** Fetches all of a role's code at once, so that no screen waits for the network later. */
export function WhenDownloaded({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const needed = NEEDS[useSession().me?.member?.role ?? 'newcomer'];
  const isReady = useArrived((arrived) => needed.every((download) => download in arrived));
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    Promise.all(needed.map(fetchDownload)).catch((error: unknown) => {
      console.warn(error);
      setFailed(true);
    });
  }, [needed]);

  if (isReady) return children;
  // A reload, since an upgrade of the server may have replaced the files that this page asks for.
  if (hasFailed) return <NotDownloadedScreen retry={() => location.reload()} />;
  return (
    <ActivityIndicator size="large" color={livery.accent} aria-label={t('loading')} style={{ flex: 1 }} />
  );
}
