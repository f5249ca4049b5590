import { messagesApi } from '@taxi/domain/api/messages';
import type { Job } from '@taxi/domain/jobs/model';
import { MessageText, type Message } from '@taxi/domain/messages/model';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { additionKeys, api, refetchAfterChange } from '@/sync';
import { Button, Fact, FormSheet, TextField, useSubmit, useZodForm } from '@/ui';

type Props = { job: Job; resolves?: Message };

/** Opens a complaint on the job, or resolves the one given. */
export function ComplaintButton({ job, resolves }: Props) {
  const { t } = useTranslation('messages', { keyPrefix: resolves ? 'resolution' : 'complaint' });
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon={resolves ? CircleCheck : Flag} label={t('button')} onPress={() => setOpen(true)} />
      {isOpen && <ComplaintSheet job={job} resolves={resolves} onClose={() => setOpen(false)} />}
    </>
  );
}

function ComplaintSheet({
  job: { id, caseRef, assistanceOrgId },
  resolves,
  onClose,
}: Props & { onClose: () => void }) {
  const { t } = useTranslation('messages');
  const kind = resolves ? 'resolution' : 'complaint';
  const form = useZodForm(MessageText, { text: '' });
  const { submit } = useSubmit(form, async (body) => {
    await (resolves
      ? api(messagesApi.resolve, { params: { id, complaintId: resolves.id }, body })
      : api(messagesApi.complain, { params: { id }, body }));
    onClose();
    await Promise.all([additionKeys.messages(id), additionKeys.conversations].map(refetchAfterChange));
  });
  return (
    <FormSheet
      control={form.control}
      title={t(`${kind}.title`)}
      subtitle={caseRef}
      submitLabel={t(`${kind}.submit`)}
      onSubmit={submit}
      onClose={onClose}
    >
      {resolves && <Fact label={t('complaint.button')}>{resolves.text}</Fact>}
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t(`${kind}.question`)}
        hint={t(assistanceOrgId ? 'readers.offices' : 'readers.ownOffice')}
      />
    </FormSheet>
  );
}
