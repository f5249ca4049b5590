import type { Job } from '@taxi/domain/jobs/model';
import type { JobStatus } from '@taxi/domain/jobs/status';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { messages } from '@/i18n/en/messages';
import { outbox } from '@/sync';
import { Chip, Row, toastError } from '@/ui';

type Phrase = keyof typeof messages.phrases;

const ALWAYS: Phrase[] = ['understood', 'yes', 'no', 'callMe'];
const BY_STATUS: Partial<Record<JobStatus, Phrase[]>> = {
  assigned: ['leavingSoon'],
  en_route: ['fiveMinutes', 'traffic'],
  on_site: ['cannotFind', 'waitingForTow'],
  passenger_on_board: ['traffic'],
};

/** A driver's answers that take one tap, chosen for where the ride has got to. */
export function Phrases({ job, onSent }: { job: Job; onSent?: () => unknown }) {
  const { t } = useTranslation('messages');
  const isSending = useRef(false);

  async function send(text: string) {
    if (isSending.current) return;
    isSending.current = true;
    await outbox().add(job, { kind: 'message', text, shared: true }).then(onSent, toastError);
    isSending.current = false;
  }

  return (
    <Row wrap role="group" aria-label={t('quickAnswers')}>
      {[...ALWAYS, ...(BY_STATUS[job.status] ?? [])].map((phrase) => (
        <Chip key={phrase} label={t(`phrases.${phrase}`)} onPress={() => send(t(`phrases.${phrase}`))} />
      ))}
    </Row>
  );
}
