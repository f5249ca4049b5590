import { useTranslation } from 'react-i18next';
import { membersApi } from '@taxi/domain/api/orgs';
import { api } from '@/sync';
import { ChoiceField, FormSheet, SwitchField, Text, TextField, useSubmit, useZodForm } from '@/ui';
import { refresh } from './queries';
import { useVehicleChoices } from './use-vehicle-choices';

export function AddDriverSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['team', 'dispatch', 'common']);
  const vehicles = useVehicleChoices();
  const form = useZodForm(membersApi.addDriver.body, {
    displayName: '',
    phone: '',
    defaultVehicleId: null,
    onDuty: true,
  });
  const { control } = form;
  const { submit, field } = useSubmit(form, async (body) => {
    await api(membersApi.addDriver, { body });
    await refresh('members');
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('dispatch:driver.add')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="textMuted">{t('dispatch:driver.explanation')}</Text>
      <TextField {...field('displayName')} kind="name" label={t('members.name')} autoFocus />
      <TextField {...field('phone')} kind="phone" label={t('members.phone')} optional />
      <ChoiceField
        control={control}
        name="defaultVehicleId"
        label={t('members.defaultVehicle')}
        options={vehicles}
      />
      <SwitchField control={control} name="onDuty" label={t('members.onDuty')} />
    </FormSheet>
  );
}
