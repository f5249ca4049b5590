import { invitesApi } from '@taxi/domain/api/orgs';
import { useTranslation } from 'react-i18next';
import { api, refreshMe } from '@/sync';
import { Button, Column, TextField, useSubmit, useZodForm } from '@/ui';

const Joining = invitesApi.accept.body.required({ displayName: true });

export function JoinForm() {
  const { t } = useTranslation('onboarding');
  const form = useZodForm(Joining, { code: '', displayName: '', phone: '' });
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
    </Column>
  );
}
