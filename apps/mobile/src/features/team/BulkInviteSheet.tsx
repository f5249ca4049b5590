import type { ResponseOf } from '@taxi/domain/api/endpoint';
import { invitesApi } from '@taxi/domain/api/orgs';
import type { Role } from '@taxi/domain/orgs/model';
import { pastedAddresses } from '@taxi/domain/orgs/pasted-addresses';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import {
  Banner,
  Button,
  ChoiceField,
  Column,
  copyAndSay,
  FormSheet,
  Sheet,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '@/ui';
import { DeliveryTrouble } from './DeliveryTrouble';
import { refresh } from './queries';
import { useRoleOptions } from './use-role-options';

type Outcome = ResponseOf<typeof invitesApi.createMany>;
type Props = { typed: { email: string; role: Role }; onClose: () => void };

export function BulkInviteSheet({ typed, onClose }: Props) {
  const { t } = useTranslation(['joining', 'team']);
  const roles = useRoleOptions();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const form = useZodForm(invitesApi.createMany.body, { emails: typed.email, role: typed.role });
  const { control } = form;
  const { emails, mistyped } = pastedAddresses(useWatch({ control, name: 'emails' }));
  const { submit } = useSubmit(form, async (body) => {
    setOutcome(await api(invitesApi.createMany, { body }));
    await refresh('members');
  });

  if (outcome) return <OutcomeSheet {...outcome} onClose={onClose} />;
  return (
    <FormSheet
      control={control}
      title={t('bulk.title')}
      submitLabel={emails.length > 0 ? t('bulk.send', { count: emails.length }) : t('team:invite.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="emails"
        kind="email"
        label={t('bulk.emails')}
        hint={t('bulk.hint')}
        multiline
        numberOfLines={7}
        autoFocus
      />
      {mistyped.length > 0 && (
        <Text variant="small" color="warning">
          {t('bulk.mistyped', { list: mistyped.join(', ') })}
        </Text>
      )}
      {roles.length > 1 && (
        <ChoiceField control={control} name="role" label={t('team:members.role')} options={roles} />
      )}
    </FormSheet>
  );
}

function OutcomeSheet({ invited, alreadyMembers, mistyped, onClose }: Outcome & Pick<Props, 'onClose'>) {
  const { t } = useTranslation(['joining', 'common']);
  const unsent = invited.filter(({ delivery }) => delivery !== 'sent');
  const codesOf = (invites: typeof unsent) =>
    invites.map(({ email, code = '' }) => `${code}  ${email}`).join('\n');
  return (
    <Sheet
      title={t('bulk.made', { count: invited.length })}
      onClose={onClose}
      footer={
        <>
          {unsent.length > 0 && <Button label={t('bulk.copy')} onPress={() => copyAndSay(codesOf(unsent))} />}
          <Button variant="primary" label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      {unsent.length < invited.length && (
        <Text>{t('bulk.mailed', { count: invited.length - unsent.length })}</Text>
      )}
      {alreadyMembers.length > 0 && <Text>{t('bulk.members', { list: alreadyMembers.join(', ') })}</Text>}
      {mistyped.length > 0 && (
        <Banner tone="warning" message={t('bulk.mistyped', { list: mistyped.join(', ') })} />
      )}
      {unsent.length > 0 && <Text variant="bodyStrong">{t('bulk.unsent')}</Text>}
      {[...new Set(unsent.map(({ delivery }) => delivery))].map((trouble) => (
        <Column key={String(trouble)} gap="sm">
          <DeliveryTrouble delivery={trouble} />
          <Text selectable>{codesOf(unsent.filter(({ delivery }) => delivery === trouble))}</Text>
        </Column>
      ))}
    </Sheet>
  );
}
