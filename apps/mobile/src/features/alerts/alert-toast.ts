import { router } from 'expo-router';
import { i18n } from '@/i18n';
import type { PushMessage } from '@/platform/push/message';
import { currentMe } from '@/sync';
import { dismissSheets, toast } from '@/ui';

const DURATION_MS = 15_000;

const announcedJobs = new Set<string>();

export function openJob(jobId: string) {
  dismissSheets();
  router.navigate(`/jobs/${jobId}`);
}

/** A job's latest news replaces its earlier. */
export function showAlertToast({ title, body, data: { jobId, kind } }: PushMessage) {
  if (!jobId) return void toast.info(title, { description: body });
  // A driver gets a notice that stays instead.
  if ((kind === 'cancelled' || kind === 'unassigned') && currentMe()?.member?.role === 'driver') return;
  announcedJobs.add(jobId);
  toast.info(title, {
    id: jobId,
    description: body,
    duration: DURATION_MS,
    action: { label: i18n.t('alerts:open'), onClick: () => openJob(jobId) },
  });
}

export function dismissAlertToast(jobId: string) {
  if (announcedJobs.delete(jobId)) toast.dismiss(jobId);
}
