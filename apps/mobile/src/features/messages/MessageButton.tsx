import type { Job } from '@taxi/domain/jobs/model';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, toast, type ButtonProps } from '@/ui';
import { Composer } from './Composer';
import { useReadOnSight } from './mark-read';
import { Phrases } from './Phrases';
import { useMessages } from './queries';
import { Thread } from './Thread';

/** A driver's way to the thread, without leaving the ride's screen. */
export function MessageButton({ job, style }: { job: Job } & Pick<ButtonProps, 'style'>) {
  const { t } = useTranslation('messages');
  const [isOpen, setOpen] = useState(false);
  useReadOnSight(job, useMessages(job.id).unread, isOpen);
  const close = () => setOpen(false);
  function confirm() {
    close();
    toast.success(t('queued'));
  }
  return (
    <>
      <Button icon={MessageSquare} label={t('message')} style={style} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={t('title')} subtitle={job.pickupAddress} onClose={close}>
        <Thread job={job} />
        <Phrases job={job} onSent={confirm} />
        <Composer job={job} shared autoFocus={false} onClose={close} />
      </Sheet>
    </>
  );
}
