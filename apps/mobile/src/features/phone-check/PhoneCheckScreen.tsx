import Constants from 'expo-constants';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Column, copyAndSay, Screen } from '@/ui';
import { CheckRow, verdictOf } from './CheckRow';
import { useChecks } from './use-checks';

export function PhoneCheckScreen() {
  const { t } = useTranslation('phoneCheck');
  const checks = useChecks();
  const passed = checks.filter((check) => verdictOf(check) === 'passed').length;

  const report = () =>
    [
      `Taxi Dispatch ${Constants.expoConfig?.version ?? ''} (${Platform.OS} ${Platform.Version})`,
      ...checks.map(
        ({ name, finding }) => `${t(`check.${name}`)}: ${finding ? t(`finding.${finding}`) : t('waiting')}`,
      ),
    ].join('\n');

  return (
    <Screen title={t('title')} subtitle={t('progress', { passed, total: checks.length })} back="/settings">
      <Column>
        {checks.map((check) => (
          <CheckRow key={check.name} check={check} />
        ))}
      </Column>
      <Column align="flex-start">
        <Button icon={Copy} label={t('copy')} onPress={() => void copyAndSay(report())} />
      </Column>
    </Screen>
  );
}
