import { orgsApi } from '@taxi/domain/api/orgs';
import type { Organisation } from '@taxi/domain/orgs/model';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, refreshMe, useMe } from '@/sync';
import { Button, ChoiceField, Fact, FormSheet, Row, Section, TextField, useSubmit, useZodForm } from '@/ui';
import { TaxIdWarning } from './TaxIdWarning';
import { timeZoneChoices } from './time-zones';

export function CompanySection() {
  const { t } = useTranslation(['team', 'common']);
  const { organisation } = useMe();
  const [isEditing, setEditing] = useState(false);
  if (!organisation) return null;
  return (
    <Section
      title={organisation.name}
      description={t('company.hint')}
      action={<Button icon={Pencil} label={t('common:edit')} onPress={() => setEditing(true)} />}
    >
      <Row wrap gap="xl" align="flex-start">
        <Fact label={t('company.taxId')}>{organisation.taxId}</Fact>
        <Fact label={t('company.phone')}>{organisation.phone || '—'}</Fact>
        <Fact label={t('company.timeZone')}>{organisation.timeZone}</Fact>
      </Row>
      {isEditing && <CompanySheet organisation={organisation} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function CompanySheet({ organisation, onClose }: { organisation: Organisation; onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const form = useZodForm(orgsApi.update.body, organisation);
  const { control } = form;
  const taxId = useWatch({ control, name: 'taxId' });
  const { submit, field } = useSubmit(form, (body) =>
    api(orgsApi.update, { body }).then(refreshMe).then(onClose),
  );
  return (
    <FormSheet
      control={control}
      title={t('company.edit')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('name')} kind="name" label={t('company.name')} />
      <TextField {...field('taxId')} kind="code" label={t('company.taxId')} />
      <TaxIdWarning taxId={taxId ?? ''} />
      <TextField {...field('phone')} kind="phone" label={t('company.phone')} optional />
      <ChoiceField
        control={control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={timeZoneChoices(organisation.timeZone).map((zone) => ({ value: zone, label: zone }))}
      />
    </FormSheet>
  );
}
