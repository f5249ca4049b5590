import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyLink } from '@/parts/PrivacyLink';
import { useServerAddress, useSession } from '@/sync';
import { Banner, Button, Column, ListRow, Text } from '@/ui';
import { CodeForm } from './CodeForm';
import { DemoRoles } from './DemoRoles';
import { EmailForm } from './EmailForm';
import { LanguageChoice } from './LanguageChoice';
import { ServerForm } from './ServerForm';
import { WelcomeLayout } from './WelcomeLayout';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { expired } = useSession();
  const server = useServerAddress();
  const [step, setStep] = useState<'server' | 'email' | 'code'>(server.address ? 'email' : 'server');
  const [email, setEmail] = useState('');

  if (step === 'server') {
    return (
      <WelcomeLayout title={t('server.title')} lead={t('server.lead')}>
        <ServerForm address={server.address} onSaved={() => setStep('email')} />
        <LanguageChoice />
      </WelcomeLayout>
    );
  }

  if (step === 'code') {
    return (
      <WelcomeLayout title={t('code.title')} lead={t('code.lead', { email })}>
        <CodeForm email={email} />
        <Column align="center">
          <Button variant="ghost" label={t('code.otherAddress')} onPress={() => setStep('email')} />
        </Column>
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout title={t('email.title')}>
      {expired && <Banner tone="warning" message={t('expired')} />}
      <DemoRoles />
      <Text color="textMuted">{t('email.lead')}</Text>
      <EmailForm
        email={email}
        onSent={(address) => {
          setEmail(address);
          setStep('code');
        }}
      />
      {server.editable && (
        <ListRow title={t('server.label')} subtitle={server.address} onPress={() => setStep('server')} />
      )}
      <LanguageChoice />
      <Column align="center">
        <PrivacyLink variant="ghost" />
      </Column>
    </WelcomeLayout>
  );
}
