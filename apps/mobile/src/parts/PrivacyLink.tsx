import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { openLink } from '@/platform/links';
import { useServerAddress } from '@/sync/session/hooks';
import { Button, type ButtonProps } from '@/ui/controls/Button';

/** Opens the server's privacy notice in the browser. */
export function PrivacyLink({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('auth');
  const { address } = useServerAddress();
  const language = useLanguage();
  return (
    <Button
      role="link"
      variant={variant}
      label={t('privacyNotice')}
      onPress={() => void openLink(`${address}/privacy?lang=${language}`)}
    />
  );
}
