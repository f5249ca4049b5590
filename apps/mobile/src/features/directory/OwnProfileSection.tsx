import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { directoryApi } from '@taxi/domain/api/directory';
import { MORNING, nextMorning } from '@taxi/domain/directory/hours';
import { type OwnProfile, ProviderProfile } from '@taxi/domain/directory/provider';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { useFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { api, refetchAfterChange, useMe, useMember } from '@/sync';
import {
  Banner,
  Button,
  FormSheet,
  ListRow,
  QueryPart,
  Section,
  SwitchRow,
  toastError,
  useSubmit,
  useZodForm,
} from '@/ui';
import { ProviderForm, valuesOf } from './profile-form';
import { ProfileFields } from './ProfileFields';
import { joined, useProfileText } from './use-profile-text';

const OWN_PROFILE = ['links', 'profile'];

async function saveProfile(body: Partial<OwnProfile>) {
  await api(directoryApi.updateOwnProfile, { body });
  await refetchAfterChange(OWN_PROFILE);
}

function useOwnProfile() {
  const { t } = useTranslation('directory');
  const { when } = useFormat();
  const now = useInstant();
  const timeZone = useMe().organisation?.timeZone ?? DEFAULT_TIME_ZONE;
  const query = useQuery({
    queryKey: OWN_PROFILE,
    queryFn: () => api(directoryApi.ownProfile),
    enabled: useMember().role === 'dispatcher',
  });
  const { mutate: setClosed } = useMutation({
    mutationFn: (isClosed: boolean) =>
      saveProfile({ closedUntil: isClosed ? nextMorning(now, timeZone) : null }),
    onError: toastError,
  });
  const until = query.data?.closedUntil;
  return {
    query,
    setClosed,
    closedText: until && until > now ? t('own.closed', { when: when(until, now) }) : null,
  };
}

/** Says why no requests come, with the way out. */
export function ClosedNotice() {
  const { t } = useTranslation('directory');
  const { closedText, setClosed } = useOwnProfile();
  if (!closedText) return null;
  return (
    <Banner
      bleeds
      tone="warning"
      message={closedText}
      action={<Button label={t('own.reopen')} onPress={() => setClosed(false)} />}
    />
  );
}

export function OwnProfileSection() {
  const { t } = useTranslation('directory');
  const { role, isAdmin } = useMember();
  const text = useProfileText();
  const { query, closedText, setClosed } = useOwnProfile();
  const [isEditing, setEditing] = useState(false);
  if (role !== 'dispatcher') return null;
  return (
    <Section title={t('own.title')} description={t('own.description')}>
      <QueryPart query={query}>
        {(profile) => (
          <>
            <SwitchRow
              title={t('own.close')}
              subtitle={closedText ?? t('own.closeHint', { time: MORNING })}
              value={closedText !== null}
              onChange={setClosed}
            />
            <ListRow
              title={t(isAdmin ? 'own.edit' : 'field.base')}
              subtitle={joined(text.area(profile), text.hours(profile))}
              onPress={isAdmin ? () => setEditing(true) : undefined}
            />
            {isEditing && <OwnProfileSheet profile={profile} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryPart>
    </Section>
  );
}

function OwnProfileSheet({ profile, onClose }: { profile: OwnProfile; onClose: () => void }) {
  const { t, i18n } = useTranslation(['directory', 'common']);
  const form = useZodForm(
    ProviderForm,
    valuesOf({ ...profile, name: useMe().organisation?.name }, i18n.language),
  );
  const { submit } = useSubmit(form, (details) => saveProfile(ProviderProfile.parse(details)).then(onClose));
  return (
    <FormSheet
      control={form.control}
      title={t('own.title')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <ProfileFields control={form.control} />
    </FormSheet>
  );
}
