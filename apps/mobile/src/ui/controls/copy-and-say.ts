import { i18n } from '@/i18n';
import { copyText } from '@/platform/clipboard';
import { toast } from '../feedback/toaster';

/** Puts text on the clipboard, and tells the user whether that worked. */
export async function copyAndSay(text: string) {
  if (await copyText(text)) toast.success(i18n.t('copied'));
  else toast.error(i18n.t('copyFailed'));
}
