import { invitesApi } from '@taxi/domain/api/orgs';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, refreshMe } from '@/sync';
import { Button, Column, TextField, useSubmit, useZodForm } from '@/ui';
import { BackButton } from './BackButton';

const Joining = invitesApi.accept.body.required({ displayName: true });

export function JoinForm({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation('onboarding');
  const form = useZodForm(Joining, { code: '', displayName: '', phone: '' });
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting, field } = useSubmit(
    form,
    (body) => api(invitesApi.accept, { body }).then(refreshMe),
    {
      invalid_invite: 'code',
    },
  );
  return (
    <Column gap="lg">
      <TextField {...field('code')} kind="code" label={t('inviteCode')} autoFocus />
      <TextField {...field('displayName')} kind="name" label={t('yourName')} autoComplete="name" />
      <TextField {...field('phone')} kind="phone" label={t('yourPhone')} autoComplete="tel" optional />
      <Button variant="primary" size="large" label={t('join')} loading={isSubmitting} onPress={submit} />
      <BackButton hasTypedText={isDirty} onBack={onBack} />
    </Column>
  );
}
