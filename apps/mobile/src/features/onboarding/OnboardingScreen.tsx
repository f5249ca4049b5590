import { useQuery } from '@tanstack/react-query';
import { partnerInvitesApi } from '@taxi/domain/api/partner-invites';
import type { OrganisationType } from '@taxi/domain/orgs/model';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Headset from 'lucide-react-native/icons/headset';
import Link from 'lucide-react-native/icons/link';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeLayout } from '@/features/auth';
import { NotSentSection } from '@/features/offline';
import { DeleteAccountButton, SignOutButton } from '@/features/settings';
import { ClaimRow } from '@/features/team';
import { api, useMe } from '@/sync';
import { Banner, Button, Column, Icon, ListRow, Row, Text } from '@/ui';
import { FoundForm } from './FoundForm';
import { JoinForm } from './JoinForm';

type Path = OrganisationType | 'invite';

const PATHS = [
  { path: 'provider', icon: CarTaxiFront },
  { path: 'assistance', icon: Headset },
  { path: 'invite', icon: MailOpen },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'dispatch']);
  const { email, removedFrom } = useMe();
  const [chosen, setChosen] = useState<Path | null>(null);
  const founding = useQuery({
    queryKey: ['founding'],
    queryFn: () => api(partnerInvitesApi.founding),
    staleTime: 0,
  });
  const { mayFound = true, invitedBy = [] } = founding.data ?? {};

  if (chosen) {
    const back = () => setChosen(null);
    return (
      <WelcomeLayout title={t(`${chosen}.title`)} lead={t(`${chosen}.lead`)}>
        {chosen === 'invite' ? (
          <JoinForm onBack={back} />
        ) : (
          <FoundForm type={chosen} invitedBy={invitedBy} onBack={back} />
        )}
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout
      title={removedFrom ? t('dispatch:removed.title', { name: removedFrom }) : t('title')}
      lead={removedFrom ? t('dispatch:removed.message') : mayFound ? t('lead') : undefined}
    >
      {!mayFound && (
        <Banner
          tone="neutral"
          title={t('closed.title')}
          message={t('closed.message', { email })}
          action={
            <Button
              label={t('closed.check')}
              loading={founding.isFetching}
              onPress={() => void founding.refetch()}
            />
          }
        />
      )}
      {invitedBy.length > 0 && (
        <Banner message={t('invitedBy', { names: invitedBy.map(({ name }) => name).join(', ') })} />
      )}
      <Column>
        {PATHS.filter(({ path }) => mayFound || path === 'invite').map(({ path, icon }) => (
          <ListRow
            key={path}
            leading={<Icon as={icon} size={26} />}
            title={t(`${path}.choice`)}
            subtitle={t(`${path}.explanation`)}
            onPress={() => setChosen(path)}
          />
        ))}
        <ClaimRow leading={<Icon as={Link} size={26} />} />
      </Column>
      <NotSentSection />
      <Column gap="sm">
        <Text variant="small" color="textMuted">
          {t('signedInAs', { email })}
        </Text>
        <Row wrap>
          <SignOutButton />
          <DeleteAccountButton variant="ghost" />
        </Row>
      </Column>
    </WelcomeLayout>
  );
}
