import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyLink } from '@/parts/PrivacyLink';
import { useServerAddress, useSession } from '@/sync/session/hooks';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/rows';
import { Text } from '@/ui/display/Text';
import { Banner } from '@/ui/feedback/Banner';
import { Column } from '@/ui/layout/stacks';
import { stopAwaitingCode, useAwaitedCode } from './awaited-code';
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
  const [step, setStep] = useState<'server' | 'email'>(server.address ? 'email' : 'server');
  const { awaited } = useAwaitedCode();
  const [email, setEmail] = useState('');

  if (step === 'server') {
    return (
      <WelcomeLayout title={t('server.title')} lead={t('server.lead')}>
        <ServerForm address={server.address} onSaved={() => setStep('email')} />
        <LanguageChoice />
      </WelcomeLayout>
    );
  }

  if (awaited) {
    const { delivery } = awaited;
    const trouble = delivery && delivery !== 'sent' && t(`code.${delivery}`, { email: awaited.email });
    return (
      <WelcomeLayout
        title={t(delivery === 'printed' ? 'code.enter' : 'code.title')}
        lead={trouble ? undefined : t('code.lead', { email: awaited.email })}
      >
        {trouble && <Banner tone="warning" message={trouble} />}
        <CodeForm email={awaited.email} />
        <Column align="center">
          <Button
            variant="ghost"
            label={t('code.otherAddress')}
            onPress={() => {
              setEmail(awaited.email);
              stopAwaitingCode();
            }}
          />
        </Column>
      </WelcomeLayout>
    );
  }

  return (
    <WelcomeLayout title={t('email.title')}>
      {expired && <Banner tone="warning" message={t('expired')} />}
      <DemoRoles />
      <Text color="textMuted">{t('email.lead')}</Text>
      <EmailForm email={email} />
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
