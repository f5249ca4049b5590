import type { OrganisationType } from '@taxi/domain/orgs/model';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Headset from 'lucide-react-native/icons/headset';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeLayout } from '@/features/auth';
import { DeleteAccountButton } from '@/features/settings';
import { SignOutButton } from '@/features/settings';
import { useMe } from '@/sync';
import { Column, Icon, ListRow, Row, Text } from '@/ui';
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

  if (chosen) {
    const back = () => setChosen(null);
    return (
      <WelcomeLayout title={t(`${chosen}.title`)} lead={t(`${chosen}.lead`)}>
        {chosen === 'invite' ? <JoinForm onBack={back} /> : <FoundForm type={chosen} onBack={back} />}
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout
      title={removedFrom ? t('dispatch:removed.title', { name: removedFrom }) : t('title')}
      lead={removedFrom ? t('dispatch:removed.message') : t('lead')}
    >
      <Column>
        {PATHS.map(({ path, icon }) => (
          <ListRow
            key={path}
            leading={<Icon as={icon} size={26} />}
            title={t(`${path}.choice`)}
            subtitle={t(`${path}.explanation`)}
            onPress={() => setChosen(path)}
          />
        ))}
      </Column>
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
