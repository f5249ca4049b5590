import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { isFinal } from '@taxi/domain/jobs/status';
import { useLinks } from '@/sync';
import { Badge, Banner, Column, ListRow, QueryPart, Sheet, Text, toast } from '@/ui';
import { useJobSummary } from '../use-job-summary';
import { useJobWrite } from '@/parts/job/use-job-write';
import type { JobSheetProps } from '@/parts/job/open-sheet';

export function ForwardSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('job');
  const links = useLinks();
  const { write } = useJobWrite(job, { onSettled: onClose });

  async function forward(providerOrgId: string) {
    const forwarded = await write(jobsApi.forward, { providerOrgId });
    if (forwarded) toast.success(t('forward.done', { name: forwarded.providerName }));
  }

  const wasTried = (providerOrgId: string) => job.triedProviderIds.includes(providerOrgId);
  return (
    <Sheet title={t('action.forward')} subtitle={useJobSummary(job)} onClose={onClose}>
      {!isFinal(job.status) && (
        <Text color="textMuted">{t('forward.explanation', { name: job.providerName })}</Text>
      )}
      <QueryPart query={links}>
        {(all) => {
          const others = all
            .filter(({ active, providerOrgId }) => active && providerOrgId !== job.providerOrgId)
            .sort((a, b) => Number(wasTried(a.providerOrgId)) - Number(wasTried(b.providerOrgId)));
          if (others.length === 0) return <Banner tone="warning" message={t('forward.noOthers')} />;
          return (
            <Column>
              {others.map(({ providerOrgId, providerName }) => (
                <ListRow
                  key={providerOrgId}
                  title={providerName}
                  icon={Forward}
                  trailing={wasTried(providerOrgId) && <Badge label={t('forward.tried')} />}
                  onPress={() => forward(providerOrgId)}
                />
              ))}
            </Column>
          );
        }}
      </QueryPart>
    </Sheet>
  );
}
