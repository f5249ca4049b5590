import { orgsApi } from '@taxi/domain/api/orgs';
import type { Inviter } from '@taxi/domain/api/partner-invites';
import type { OrganisationType } from '@taxi/domain/orgs/model';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TaxIdWarning, foundingTimeZone } from '@/features/team';
import { api, refreshMe } from '@/sync';
import { Button, Column, SwitchField, SwitchRow, TextField, useSubmit, useZodForm } from '@/ui';
import { BackButton } from './BackButton';

const Founding = orgsApi.create.body.required({ displayName: true });

type Props = { type: OrganisationType; invitedBy: Inviter[]; onBack: () => void };

export function FoundForm({ type, invitedBy, onBack }: Props) {
  const { t } = useTranslation(['onboarding', 'team']);
  const form = useZodForm(Founding, {
    type,
    name: '',
    taxId: '',
    phone: '',
    displayName: '',
    drives: false,
    timeZone: foundingTimeZone(),
  });
  const { control } = form;
  const taxId = useWatch({ control, name: 'taxId' });
  const { isDirty } = useFormState({ control: form.control });
  const partners = invitedBy.filter((inviter) => inviter.type !== type);
  const [declined, setDeclined] = useState<string[]>([]);
  const linkTo = partners.map(({ orgId }) => orgId).filter((orgId) => !declined.includes(orgId));
  const { submit, isSubmitting, field } = useSubmit(form, (body) =>
    api(orgsApi.create, { body: { ...body, linkTo } }).then(refreshMe),
  );

  return (
    <Column gap="lg">
      <TextField {...field('name')} kind="name" label={t('team:company.name')} autoFocus />
      <TextField {...field('taxId')} kind="code" label={t('team:company.taxId')} />
      <TaxIdWarning taxId={taxId} />
      <TextField {...field('phone')} kind="phone" label={t('team:company.phone')} optional />
      <TextField {...field('displayName')} kind="name" label={t('yourName')} autoComplete="name" />
      {type === 'provider' && (
        <SwitchField control={control} name="drives" label={t('iDrive')} hint={t('iDriveHint')} />
      )}
      {partners.map(({ orgId, name }) => (
        <SwitchRow
          key={orgId}
          ruled={false}
          title={t('linkTo', { name })}
          value={linkTo.includes(orgId)}
          onChange={(isOn) =>
            setDeclined(isOn ? declined.filter((id) => id !== orgId) : [...declined, orgId])
          }
        />
      ))}
      <Button variant="primary" size="large" label={t('create')} loading={isSubmitting} onPress={submit} />
      <BackButton hasTypedText={isDirty} onBack={onBack} />
    </Column>
  );
}
