import { privacyApi } from '@taxi/domain/api/privacy';
import { useTranslation } from 'react-i18next';
import { api, signOut, useUnsentCount } from '@/sync';
import { ConfirmButton } from '@/ui';

export function DeleteAccountButton({ variant }: { variant: 'danger' | 'ghost' }) {
  const { t } = useTranslation('settings');
  const count = useUnsentCount();
  const warnings = [t('deleteAccount.consequence'), count > 0 && t('deleteAccount.unsent', { count })];
  return (
    <ConfirmButton
      variant={variant}
      label={t('deleteAccount.label')}
      question={t('deleteAccount.question')}
      consequence={warnings.filter(Boolean).join(' ')}
      onConfirm={() => api(privacyApi.deleteAccount).then(() => signOut({ erase: true }))}
    />
  );
}
