import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/platform/clipboard';
import { Button, toast } from '@/ui';

export function CopyButton({ text, label }: { text: string; label: string }) {
  const { t } = useTranslation(['partners', 'common']);

  async function copy() {
    if (await copyText(text)) toast.success(t('common:copied'));
    else toast.error(t('copyFailed'));
  }

  return <Button variant="primary" icon={Copy} label={label} onPress={copy} />;
}
