import { isInOffice } from '@taxi/domain/jobs/authorship';
import type { Job } from '@taxi/domain/jobs/model';
import { reachesDriver } from '@taxi/domain/messages/rules';
import { erasesForBoth } from '@taxi/domain/privacy/erase-client';
import { isErased } from '@taxi/domain/privacy/erased';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Button, Column, Row, useShortcut } from '@/ui';
import { ComplaintButton } from './ComplaintButton';
import { Composer } from './Composer';
import { useReadOnSight } from './mark-read';
import { Phrases } from './Phrases';
import { useMessages } from './queries';
import { Thread } from './Thread';

/** A job's thread, and the ways to add to it. `children` are more such buttons. */
export function Messages({ job, children }: { job: Job; children: ReactNode }) {
  const { t } = useTranslation('messages');
  const member = useMember();
  const { messages, unread } = useMessages(job.id);
  useReadOnSight(job, unread);

  const [writing, setWriting] = useState<'message' | 'note'>();
  const close = () => setWriting(undefined);
  const mayWrite = !(isErased(job) && erasesForBoth(member, job));
  const hasOffice = isInOffice(member);
  useShortcut('Shift+M', t('message'), () => setWriting('message'), { enabled: mayWrite });
  useShortcut('Shift+I', t('note'), () => setWriting('note'), { enabled: mayWrite && hasOffice });

  const drives = job.driverId === member.id;

  return (
    <Column gap="sm">
      <Thread job={job} />
      {drives && (writing ? writing === 'message' : messages.some(reachesDriver)) && (
        <Phrases job={job} onSent={close} />
      )}
      {writing && (
        <Composer
          key={writing}
          job={job}
          shared={writing === 'message'}
          autoFocus={!drives}
          onClose={close}
        />
      )}
      {!writing && mayWrite && (
        <Row wrap>
          <Button icon={MessageSquare} label={t('message')} onPress={() => setWriting('message')} />
          {hasOffice && <Button icon={Lock} label={t('note')} onPress={() => setWriting('note')} />}
          {children}
          {hasOffice && <ComplaintButton job={job} />}
        </Row>
      )}
    </Column>
  );
}
