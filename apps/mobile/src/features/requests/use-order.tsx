import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { api, changeJob } from '@/sync';
import { Button, Sheet, Text } from '@/ui';
import { useQuestion } from './form/use-question';
import type { Tries } from './form/use-request-form';
import { changedDetails } from './form/values';
import { orderOnce, type Ordering } from './order-once';

type Choice = 'update' | 'another';

/** Orders a taxi once. If an earlier try turns out to have arrived, `sheet` asks what the new wording is for. */
export function useOrder<Body extends RequestDetails>(send: Ordering<Body>['send']) {
  const { open, ask } = useQuestion<Job, Choice>();

  async function order(body: Body, tries: Tries): Promise<Job | null> {
    const { job, sent } = await orderOnce({ send, ...tries }, body);
    if (!sent) return job;

    const params = { id: job.id };
    const current = await api(jobsApi.get, { params });
    const choice = await ask(current);
    if (choice === 'another') return (await orderOnce({ ...tries, send, unanswered: null }, body)).job;
    if (choice === null) return null;
    // The provider may well have answered while the question was open.
    const { version } = await api(jobsApi.get, { params });
    return changeJob(jobsApi.edit, { params, body: { ...changedDetails(sent, body), version } });
  }

  return { order, sheet: open && <ArrivedSheet job={open.about} onAnswer={open.answer} /> };
}

function ArrivedSheet({ job, onAnswer }: { job: Job; onAnswer: (choice: Choice | null) => void }) {
  const { t } = useTranslation(['requests', 'common']);
  return (
    <Sheet
      title={t('arrived.title')}
      onClose={() => onAnswer(null)}
      footer={
        <>
          <Button label={t('arrived.another')} onPress={() => onAnswer('another')} />
          {!isFinal(job.status) && (
            <Button variant="primary" label={t('arrived.update')} onPress={() => onAnswer('update')} />
          )}
        </>
      }
    >
      <Text>{t('arrived.message', { name: job.providerName })}</Text>
      <Text color="textMuted">
        {[job.clientName, job.pickupAddress, t(`common:status.${job.status}`)].join(' · ')}
      </Text>
    </Sheet>
  );
}
