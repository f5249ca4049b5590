import { authApi } from '@taxi/domain/api/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMe, useMe, useMember } from '@/sync';
import { Avatar, FormSheet, ListRow, Section, TextField, useSubmit, useZodForm } from '@/ui';
import { SignOutButton } from './SignOutButton';

export function ProfileSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { organisation } = useMe();
  const { displayName, email, phone, role } = useMember();
  const [isEditing, setEditing] = useState(false);
  return (
    <Section
      title={t('profile.title')}
      description={[t(`common:role.${role}`), organisation?.name].join(' · ')}
      action={<SignOutButton />}
    >
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={[email, phone].filter(Boolean).join('\n')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Section>
  );
}

function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common', 'onboarding']);
  const { displayName, phone } = useMember();
  const form = useZodForm(authApi.updateMe.body, { displayName, phone });
  const { control } = form;
  const { submit, field } = useSubmit(form, (body) => updateMe(body).then(onClose));
  return (
    <FormSheet
      control={control}
      title={t('profile.edit')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('displayName')} kind="name" label={t('onboarding:yourName')} autoComplete="name" />
      <TextField
        {...field('phone')}
        kind="phone"
        label={t('onboarding:yourPhone')}
        autoComplete="tel"
        optional
      />
    </FormSheet>
  );
}
