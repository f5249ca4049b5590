import { useQuery } from '@tanstack/react-query';
import { authApi } from '@taxi/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { allPages, api } from '@/sync';
import { Badge, Column, ConfirmButton, ListRow, QueryPart, RowsSkeleton, Section, useNow } from '@/ui';
import { deviceName } from './device-name';

export function SessionsSection() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const now = useNow();
  const sessions = useQuery({ queryKey: ['sessions'], queryFn: () => allPages(authApi.sessions) });
  const signOutOthers = sessions.data?.some(({ current }) => !current) && (
    <ConfirmButton
      label={t('sessions.signOutOthers')}
      question={t('sessions.question')}
      consequence={t('sessions.consequence')}
      onConfirm={() => api(authApi.signOutOthers).then(() => sessions.refetch())}
    />
  );
  return (
    <Section title={t('sessions.title')} action={signOutOthers}>
      <QueryPart query={sessions} loading={<RowsSkeleton rows={1} />}>
        {(all) => (
          <Column>
            {all.map(({ id, userAgent, current, createdAt, lastUsedAt }) => (
              <ListRow
                key={id}
                title={deviceName(userAgent) || t('sessions.unknownDevice')}
                subtitle={
                  current
                    ? t('sessions.since', { date: format.date(createdAt) })
                    : t('sessions.lastUsed', { ago: format.ago(lastUsedAt, now) })
                }
                trailing={current && <Badge tone="success" label={t('sessions.current')} />}
              />
            ))}
          </Column>
        )}
      </QueryPart>
    </Section>
  );
}
