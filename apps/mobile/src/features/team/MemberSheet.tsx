import { membersApi } from '@taxi/domain/api/orgs';
import type { MemberPatch } from '@taxi/domain/orgs/membership';
import type { Member } from '@taxi/domain/orgs/model';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, refreshMe, useVehicles } from '@/sync';
import { ChoiceField, Column, FormSheet, SwitchField, TextField, useSubmit, useZodForm } from '@/ui';
import { refresh } from './queries';
import { useRoleOptions } from './use-role-options';

/** Only what was changed here, so that another admin's edit of the rest is not undone. */
function changesTo(member: Member, edited: MemberPatch): MemberPatch {
  const wanted = edited.role === 'driver' ? { ...edited, drives: true, isAdmin: false } : edited;
  return Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => member[key as keyof Member] !== value),
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const roles = useRoleOptions();
  const { data: vehicles = [] } = useVehicles(member.role !== 'operator');
  const form = useZodForm(membersApi.update.body, member);
  const { control } = form;
  const [role, drives] = useWatch({ control, name: ['role', 'drives'] });
  const { submit, field } = useSubmit(form, async (edited) => {
    await api(membersApi.update, { params: { id: member.id }, body: changesTo(member, edited) });
    await Promise.all([refresh('members'), refreshMe()]);
    onClose();
  });

  const vehicleOptions = vehicles
    .filter(({ id, active }) => active || id === member.defaultVehicleId)
    .map(({ id, plate }) => ({ value: id, label: plate }));

  return (
    <FormSheet
      control={control}
      title={member.displayName}
      subtitle={member.email}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('displayName')} kind="name" label={t('members.name')} />
      <TextField {...field('phone')} kind="phone" label={t('members.phone')} optional />
      {roles.length > 1 && (
        <ChoiceField control={control} name="role" label={t('members.role')} options={roles} />
      )}
      {(drives || role === 'driver') && (
        <ChoiceField
          control={control}
          name="defaultVehicleId"
          label={t('members.defaultVehicle')}
          options={[{ value: null, label: t('members.noVehicle') }, ...vehicleOptions]}
        />
      )}
      <Column>
        {role === 'dispatcher' && (
          <SwitchField
            control={control}
            name="drives"
            label={t('members.drives')}
            hint={t('members.drivesHint')}
          />
        )}
        {role !== 'driver' && (
          <SwitchField
            control={control}
            name="isAdmin"
            label={t('members.admin')}
            hint={t('members.adminHint')}
          />
        )}
        <SwitchField control={control} name="active" label={t('active')} hint={t('members.activeHint')} />
      </Column>
    </FormSheet>
  );
}
