import { router } from 'expo-router';
import Euro from 'lucide-react-native/icons/euro';
import Gauge from 'lucide-react-native/icons/gauge';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { directoryApi } from '@taxi/domain/api/directory';
import { linksApi } from '@taxi/domain/api/orgs';
import { Preference, type Provider, type ProviderDetails, Standing } from '@taxi/domain/directory/provider';
import { ClaimCodeButton } from '@/features/partners';
import { changedFields } from '@/features/team';
import { callPhone } from '@/platform/links';
import { api, refetchAfterChange } from '@/sync';
import {
  Button,
  ChoiceField,
  ConfirmButton,
  Fact,
  FormSheet,
  Row,
  Sheet,
  showSaveError,
  SwitchField,
  TextField,
  useSubmit,
  useZodForm,
} from '@/ui';
import { ProviderForm, valuesOf } from './profile-form';
import { ProfileFields } from './ProfileFields';
import { joined, useProfileText } from './use-profile-text';

const LANGUAGES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

type Page = '/tariffs' | '/scorecards';
const openPage = (pathname: Page, { providerOrgId }: Provider) =>
  router.navigate({ pathname, params: { with: providerOrgId } });

/** For an admin: adds a provider, or edits the one given. */
export function ProviderSheet({ provider, onClose }: { provider?: Provider; onClose: () => void }) {
  const { t, i18n } = useTranslation(['directory', 'common']);
  const form = useZodForm(
    ProviderForm,
    valuesOf(
      provider?.hasAccount ? { name: provider.name, ...Standing.parse(provider) } : provider,
      i18n.language,
    ),
  );
  const { control } = form;

  async function finish<Answer>(change: Promise<Answer>) {
    const answer = await change;
    await refetchAfterChange(['links']);
    onClose();
    return answer;
  }

  function save(details: ProviderDetails) {
    if (!provider) return finish(api(directoryApi.create, { body: details }));
    const body = changedFields(provider, provider.hasAccount ? Standing.parse(details) : details);
    return finish(api(directoryApi.update, { params: { id: provider.providerOrgId }, body }));
  }
  const { submit, field } = useSubmit(form, save);
  const saveAndOpen = (page: Page) =>
    void form.handleSubmit((details) =>
      save(details).then(
        (saved) => openPage(page, saved),
        (error: unknown) => showSaveError(form, error),
      ),
    )();

  return (
    <FormSheet
      control={control}
      title={provider?.name ?? t('add')}
      subtitle={provider?.hasAccount ? t('keepsOwn') : undefined}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      {provider && <Shortcuts provider={provider} onOpen={saveAndOpen} />}
      {provider && (
        <SwitchField control={control} name="paused" label={t('field.paused')} hint={t('field.pausedHint')} />
      )}
      {provider?.hasAccount ? (
        <Facts provider={provider} />
      ) : (
        <>
          <TextField {...field('name')} kind="name" label={t('field.name')} autoFocus={!provider} />
          <TextField {...field('phone')} kind="phone" label={t('field.phone')} optional />
          <ProfileFields control={control} />
          <TextField {...field('taxId')} kind="code" label={t('field.taxId')} optional />
          <ChoiceField control={control} name="language" label={t('field.language')} options={LANGUAGES} />
        </>
      )}
      <ChoiceField
        control={control}
        name="preference"
        label={t('field.preference')}
        options={Preference.options.map((value) => ({ value, label: t(`preference.${value}`) }))}
      />
      {provider && (
        <Row wrap>
          {!provider.hasAccount && <ClaimCodeButton providerOrgId={provider.providerOrgId} />}
          <ConfirmButton
            label={t('remove')}
            question={t('removeQuestion', { name: provider.name })}
            consequence={t('removeConsequence')}
            onConfirm={() => finish(api(linksApi.unlink, { params: { id: provider.providerOrgId } }))}
          />
        </Row>
      )}
    </FormSheet>
  );
}

/** For an operator who is no admin. */
export function ProviderCard({ provider, onClose }: { provider: Provider; onClose: () => void }) {
  function open(page: Page) {
    onClose();
    openPage(page, provider);
  }
  return (
    <Sheet title={provider.name} onClose={onClose}>
      <Shortcuts provider={provider} onOpen={open} />
      <Facts provider={provider} />
    </Sheet>
  );
}

function Shortcuts({ provider: { phone }, onOpen }: { provider: Provider; onOpen: (page: Page) => void }) {
  const { t } = useTranslation(['directory', 'billing']);
  return (
    <Row wrap>
      {phone !== '' && <Button icon={Phone} label={t('call')} onPress={() => callPhone(phone)} />}
      <Button icon={Euro} label={t('tariff')} onPress={() => onOpen('/tariffs')} />
      <Button icon={Gauge} label={t('billing:scorecards.one')} onPress={() => onOpen('/scorecards')} />
    </Row>
  );
}

function Facts({ provider }: { provider: Provider }) {
  const { t } = useTranslation('directory');
  const text = useProfileText();
  const facts = [
    [t('field.phone'), joined(provider.phone, provider.contactName)],
    [t('field.email'), provider.email],
    [t('field.base'), text.area(provider)],
    [t('field.hours'), text.hours(provider)],
    [t('field.car'), text.car(provider)],
  ] as const;
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Fact key={label} label={label}>
        {value}
      </Fact>
    ));
}
