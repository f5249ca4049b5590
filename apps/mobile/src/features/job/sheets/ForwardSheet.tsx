import { useQuery } from '@tanstack/react-query';
import { router, useGlobalSearchParams } from 'expo-router';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { QuoteRequest } from '@taxi/domain/api/roads';
import { baseOf } from '@taxi/domain/directory/coverage';
import { demandOf } from '@taxi/domain/directory/fit';
import { firstChoice } from '@taxi/domain/directory/ranking';
import { isFinal } from '@taxi/domain/jobs/status';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { useJobWrite } from '@/parts/job/use-job-write';
import { ProviderPicker } from '@/parts/providers/ProviderPicker';
import { quoteQuery } from '@/parts/providers/quote-query';
import { useInstant } from '@/parts/use-instant';
import { useDirectory, useJob } from '@/sync';
import { Banner, QueryPart, RowsSkeleton, Sheet, Text, toast } from '@/ui';
import { LatePickupNotice } from '../details/LatePickupNotice';
import { useJobSummary } from '../use-job-summary';

export function ForwardSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation(['job', 'directory']);
  const shown = useGlobalSearchParams<{ job?: string; id?: string }>();
  const now = useInstant();
  const directory = useDirectory();
  const detail = useJob(job.id).data;
  const request = QuoteRequest.parse({ ...job, scheduledAt: job.scheduledAt > now ? job.scheduledAt : null });
  const quote = useQuery(quoteQuery(request));
  const ranked = quote.data?.providers ?? [];
  const { write } = useJobWrite(job, { onSettled: onClose });

  async function forward(providerOrgId: string) {
    const forwarded = await write(jobsApi.forward, { providerOrgId });
    if (!forwarded) return;
    toast.success(t('forward.done', { name: forwarded.providerName }));
    // Whoever had the job open goes on with the new one, which may need its link sent.
    if (shown.job === job.id) router.setParams({ job: forwarded.id });
    else if (shown.id === job.id) router.replace(`/jobs/${forwarded.id}`);
  }

  const hadIt = ({ providerOrgId }: { providerOrgId: string }) =>
    providerOrgId === job.providerOrgId || job.triedProviderIds.includes(providerOrgId);
  return (
    <Sheet title={t('action.forward')} subtitle={useJobSummary(job)} onClose={onClose}>
      {detail && <LatePickupNotice job={detail} />}
      {!isFinal(job.status) && (
        <Text color="textMuted">{t('forward.explanation', { name: job.providerName })}</Text>
      )}
      <QueryPart query={directory}>
        {(all) => {
          const others = all.filter(({ providerOrgId }) => providerOrgId !== job.providerOrgId);
          if (others.length === 0) return <Banner tone="warning" message={t('forward.noOthers')} />;
          // A row must not move under a finger that is about to send the job.
          if (quote.isLoading && quote.failureCount === 0) return <RowsSkeleton rows={3} />;
          const next = firstChoice(
            ranked.filter((other) => !hadIt(other)),
            { mayLackArea: !all.filter(hadIt).some(baseOf) },
          );
          return (
            <>
              {quote.data && !next && (
                <Banner
                  tone="danger"
                  title={t('directory:choice.nobodyLeft')}
                  message={t('directory:choice.nobodyHint')}
                />
              )}
              <ProviderPicker
                providers={others}
                ranked={ranked}
                demand={demandOf(request, now)}
                triedIds={job.triedProviderIds}
                icon={Forward}
                onPick={forward}
              />
            </>
          );
        }}
      </QueryPart>
    </Sheet>
  );
}
