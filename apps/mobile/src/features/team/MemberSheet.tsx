import { membersApi } from '@taxi/domain/api/orgs';
import { hasAccount, type MemberPatch } from '@taxi/domain/orgs/membership';
import type { Member } from '@taxi/domain/orgs/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, refreshMe } from '@/sync';
import { Button, ChoiceField, Column, FormSheet, SwitchField, TextField, useSubmit, useZodForm } from '@/ui';
import { refresh } from './queries';
import { useRoleOptions } from './use-role-options';
import { changedFields } from './changed-fields';
import { InviteSheet } from './InviteSheet';
import { OpenJobsWarning } from './OpenJobsWarning';
import { useVehicleChoices } from './use-vehicle-choices';

function changesTo(member: Member, edited: MemberPatch): MemberPatch {
  const wanted =
    edited.role === 'driver' ? { ...edited, drives: true, isAdmin: false, canBill: false } : edited;
  return changedFields(
    member,
    wanted.active && wanted.drives ? wanted : { ...wanted, onDuty: member.onDuty },
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation(['team', 'accounts', 'dispatch', 'common']);
  const [isInviting, setInviting] = useState(false);
  const roles = useRoleOptions();
  const vehicles = useVehicleChoices(member.defaultVehicleId);
  const form = useZodForm(membersApi.update.body, member);
  const { control } = form;
  const [role, drives, active, onDuty, isAdmin] = useWatch({
    control,
    name: ['role', 'drives', 'active', 'onDuty', 'isAdmin'],
  });
  const { submit, field } = useSubmit(form, async (edited) => {
    await api(membersApi.update, { params: { id: member.id }, body: changesTo(member, edited) });
    await Promise.all([refresh('members'), refreshMe()]);
    onClose();
  });

  const isDriver = drives || role === 'driver';
  const stopsDriving = member.active && member.drives && !(active && isDriver);
  const goesOffDuty = member.onDuty && !onDuty;

  return (
    <FormSheet
      control={control}
      title={member.displayName}
      subtitle={hasAccount(member) ? member.email : t('dispatch:driver.noApp')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('displayName')} kind="name" label={t('members.name')} />
      <TextField {...field('phone')} kind="phone" label={t('members.phone')} optional />
      {member.active && !hasAccount(member) && (
        <Button label={t('dispatch:driver.invite')} onPress={() => setInviting(true)} />
      )}
      {isInviting && <InviteSheet memberId={member.id} onClose={() => setInviting(false)} />}
      {roles.length > 1 && hasAccount(member) && (
        <ChoiceField control={control} name="role" label={t('members.role')} options={roles} />
      )}
      {isDriver && (
        <ChoiceField
          control={control}
          name="defaultVehicleId"
          label={t('members.defaultVehicle')}
          options={vehicles}
        />
      )}
      <Column>
        {isDriver && active && <SwitchField control={control} name="onDuty" label={t('members.onDuty')} />}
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
        {role !== 'driver' && !isAdmin && (
          <SwitchField
            control={control}
            name="canBill"
            label={t('accounts:right.label')}
            hint={t(role === 'operator' ? 'accounts:right.assistance' : 'accounts:right.provider')}
          />
        )}
        <SwitchField control={control} name="active" label={t('active')} hint={t('members.activeHint')} />
      </Column>
      {(stopsDriving || goesOffDuty) && (
        <OpenJobsWarning
          isAffected={(job) =>
            job.driverId === member.id || (stopsDriving && job.pencilledDriverId === member.id)
          }
        />
      )}
    </FormSheet>
  );
}
