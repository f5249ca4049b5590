import type { Job } from '@taxi/domain/jobs/model';
import { phrasesFor } from '@taxi/domain/messages/phrases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { outbox } from '@/sync';
import { Chip, Row, toast, toastError } from '@/ui';

/** The second half of a double tap must not land on whatever takes the phrases' place. */
const REST_MS = 700;

export function Phrases({ job, onSent }: { job: Job; onSent: () => unknown }) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const [isResting, setResting] = useState(false);

  async function send(text: string) {
    await outbox().add(job, { kind: 'message', text, shared: true });
    toast.success(t('queued', { text }));
    await new Promise((resolve) => setTimeout(resolve, REST_MS, undefined));
    await onSent();
  }

  function choose(text: string) {
    setResting(true);
    void send(text)
      .catch(toastError)
      .finally(() => setResting(false));
  }

  return (
    <Row wrap role="group" aria-label={t('quickAnswers')}>
      {phrasesFor(job.status, language).map((phrase) => (
        <Chip key={phrase} label={phrase} disabled={isResting} onPress={() => choose(phrase)} />
      ))}
    </Row>
  );
}
