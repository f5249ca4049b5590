import { claimsApi, type ListedRecord } from '@taxi/domain/api/claims';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { api, refreshMe, useMe } from '@/sync';
import {
  Column,
  FormSheet,
  ListRow,
  SwitchField,
  SwitchRow,
  Text,
  TextField,
  toast,
  useSubmit,
  useZodForm,
} from '@/ui';
import { refresh } from '../queries';
import { TaxIdWarning } from '../TaxIdWarning';

const Claim = claimsApi.claim.body;
type Claim = z.infer<typeof Claim>;
const NewcomersClaim = Claim.required({ name: true, taxId: true, displayName: true });

type Props = { code: string; records: ListedRecord[]; onClose: () => void };

export function ConfirmClaimSheet({ code, records, onClose }: Props) {
  const { t } = useTranslation(['joining', 'onboarding', 'team']);
  const isNewcomer = !useMe().member;
  const form = useZodForm<Claim, Claim>(isNewcomer ? NewcomersClaim : Claim, {
    code,
    providerOrgIds: records.map(({ providerOrgId }) => providerOrgId),
    ...(isNewcomer && {
      name: records[0]?.name,
      taxId: records.find(({ taxId }) => taxId)?.taxId ?? '',
      displayName: '',
      drives: true,
    }),
  });
  const { control } = form;
  const [ids, taxId = ''] = useWatch({ control, name: ['providerOrgIds', 'taxId'] });
  const { submit, field } = useSubmit(form, async (body) => {
    await api(claimsApi.claim, { body });
    toast.success(t('claim.done'));
    await Promise.all([refreshMe(), refresh('links')]);
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('claim.title')}
      submitLabel={t('claim.confirm')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>{t('claim.consequence')}</Text>
      <Column>
        {records.map(({ providerOrgId: id, companyName, name, jobs }) => {
          const row = { title: companyName, subtitle: t('claim.record', { name, count: jobs }) };
          const others = ids.filter((other) => other !== id);
          return records.length === 1 ? (
            <ListRow key={id} {...row} />
          ) : (
            <SwitchRow
              key={id}
              {...row}
              value={ids.includes(id)}
              disabled={others.length === 0}
              onChange={(isOn) => form.setValue('providerOrgIds', isOn ? [...others, id] : others)}
            />
          );
        })}
      </Column>
      {isNewcomer && (
        <>
          <TextField {...field('name')} kind="name" label={t('team:company.name')} />
          <TextField {...field('taxId')} kind="code" label={t('team:company.taxId')} />
          <TaxIdWarning taxId={taxId} />
          <TextField
            {...field('displayName')}
            kind="name"
            label={t('onboarding:yourName')}
            autoComplete="name"
          />
          <SwitchField control={control} name="drives" label={t('onboarding:iDrive')} />
        </>
      )}
    </FormSheet>
  );
}
