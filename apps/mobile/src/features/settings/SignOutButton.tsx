import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { signOut, useUnsentCount } from '@/sync';
import { Button, ConfirmButton, toastError } from '@/ui';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const count = useUnsentCount();
  const button = { icon: LogOut, label: t('signOut.label') };
  if (count === 0) return <Button {...button} onPress={() => signOut().catch(toastError)} />;
  return (
    <ConfirmButton
      {...button}
      question={t('signOut.unsent', { count })}
      consequence={t('signOut.unsentConsequence')}
      onConfirm={() => signOut()}
    />
  );
}
