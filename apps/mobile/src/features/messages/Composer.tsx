import { isInOffice } from '@taxi/domain/jobs/authorship';
import type { Job } from '@taxi/domain/jobs/model';
import { MessageText } from '@taxi/domain/messages/model';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputKeyPressEvent } from 'react-native';
import { z } from 'zod';
import { useDraft, useKeepDraft, type Draft } from '@/parts/drafts';
import { outbox, useMember } from '@/sync';
import { Button, ChipGroup, Column, Row, TextField, useLayout, useSubmit, useZodForm } from '@/ui';

const Form = MessageText.extend({ shared: z.boolean() });
const Typed = z.object({ text: z.string(), shared: z.boolean() }).partial();
type Values = z.input<typeof Form>;

interface Props {
  job: Job;
  shared: boolean;
  autoFocus: boolean;
  onClose: () => void;
}

/** A note and a message each have their own draft, so that one is never found in the other's place. */
export function Composer(props: Props) {
  const draft = useDraft<Values>({
    slot: props.shared ? 'message' : 'note',
    origin: props.job.id,
    schema: Typed,
  });
  return draft.query.isPending ? null : <MessageForm {...props} draft={draft} />;
}

function MessageForm({
  job,
  shared: startsShared,
  autoFocus,
  draft,
  onClose,
}: Props & { draft: Draft<Values> }) {
  const { t } = useTranslation(['messages', 'common']);
  const member = useMember();
  const { isDesk } = useLayout();
  const blank = { text: '', shared: startsShared };
  const form = useZodForm(Form, { ...blank, ...draft.query.data });
  useKeepDraft(form, draft, blank);
  const { value: shared, onChange: setShared } = useController({
    control: form.control,
    name: 'shared',
  }).field;
  const { submit } = useSubmit(form, async (message) => {
    await outbox().add(job, { kind: 'message', ...message });
    await draft.erase();
    onClose();
  });

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Escape') onClose();
    if (!isDesk || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    submit();
  }

  const names = { company: job.customerName, provider: job.providerName };
  const sharedWith = job.assistanceOrgId ? t(`readers.${member.role}`, names) : t('readers.ownFirm');
  return (
    <Column gap="sm">
      {isInOffice(member) && (
        <ChipGroup
          label={t('whoReads')}
          layout="bar"
          value={shared}
          onChange={setShared}
          options={[
            { value: true, icon: Users, label: t('mark.shared') },
            { value: false, icon: Lock, label: t('mark.internal') },
          ]}
        />
      )}
      <TextField
        multiline
        autoFocus={autoFocus}
        control={form.control}
        name="text"
        label={t(shared ? 'message' : 'note')}
        hint={shared ? sharedWith : t('readers.ownOffice')}
        onKeyPress={sendOnEnter}
      />
      <Row wrap justify="flex-end">
        <Button variant="ghost" label={t('notNow')} onPress={onClose} />
        <Button
          icon={shared ? Users : Lock}
          label={t(shared ? 'send' : 'saveNote')}
          keyHint="↵"
          onPress={submit}
        />
      </Row>
    </Column>
  );
}
