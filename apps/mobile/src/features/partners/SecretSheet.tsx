import { useTranslation } from 'react-i18next';
import { Banner, Button, Input, Sheet } from '@/ui';
import { CopyButton } from './CopyButton';

interface SecretSheetProps {
  title: string;
  secret: string;
  onClose: () => void;
}

/** The one showing of an API key or a webhook's secret. */
export function SecretSheet({ title, secret, onClose }: SecretSheetProps) {
  const { t } = useTranslation(['partners', 'common']);
  return (
    <Sheet
      dismissible={false}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant="ghost" label={t('common:done')} onPress={onClose} />
          <CopyButton text={secret} label={t('common:copy')} />
        </>
      }
    >
      <Input hideLabel readOnly multiline selectTextOnFocus label={title} value={secret} />
      <Banner tone="warning" message={t('shownOnce')} />
    </Sheet>
  );
}
