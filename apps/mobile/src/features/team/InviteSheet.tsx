import { invitesApi } from '@taxi/domain/api/orgs';
import type { Invite } from '@taxi/domain/orgs/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import {
  Button,
  ChoiceField,
  CopyableCode,
  FormSheet,
  Row,
  Sheet,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '@/ui';
import { BulkInviteSheet } from './BulkInviteSheet';
import { DeliveryTrouble } from './DeliveryTrouble';
import { refresh } from './queries';
import { useRoleOptions } from './use-role-options';

/** With `memberId`, it invites a driver who has so far had no app. */
export function InviteSheet({ memberId, onClose }: { memberId?: string; onClose: () => void }) {
  const { t } = useTranslation(['team', 'joining', 'common']);
  const roles = useRoleOptions();
  const [sent, setSent] = useState<Invite | null>(null);
  const [isBulk, setBulk] = useState(false);
  const form = useZodForm(invitesApi.create.body, { email: '', role: roles.at(-1)?.value, memberId });
  const { control } = form;
  const { submit, field } = useSubmit(
    form,
    async (body) => {
      setSent(await api(invitesApi.create, { body }));
      await refresh('members');
    },
    { already_member: 'email' },
  );

  if (isBulk) return <BulkInviteSheet typed={form.getValues()} onClose={onClose} />;
  if (sent) {
    const wasMailed = sent.delivery === 'sent';
    return (
      <Sheet
        title={t(wasMailed ? 'invite.sentTitle' : 'invite.unsentTitle')}
        onClose={onClose}
        footer={<Button variant="primary" label={t('common:done')} onPress={onClose} />}
      >
        <DeliveryTrouble delivery={sent.delivery} />
        <Text>{t(wasMailed ? 'invite.sent' : 'invite.unsent', { email: sent.email })}</Text>
        {sent.code && <CopyableCode code={sent.code} />}
      </Sheet>
    );
  }

  return (
    <FormSheet
      control={control}
      title={t('invite.title')}
      submitLabel={t('invite.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('email')} kind="email" label={t('invite.email')} autoFocus />
      {roles.length > 1 && !memberId && (
        <ChoiceField control={control} name="role" label={t('members.role')} options={roles} />
      )}
      {!memberId && (
        <Row>
          <Button label={t('joining:bulk.title')} onPress={() => setBulk(true)} />
        </Row>
      )}
    </FormSheet>
  );
}
