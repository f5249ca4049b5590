import { errorText } from '@/i18n/error-text';
import { toast } from './toaster';

const ERROR_DURATION_MS = 8000;

/** Tells the user why something failed, in their language. The same words never stack up. */
export function toastError(error: unknown) {
  const message = errorText(error);
  toast.error(message, { id: message, duration: ERROR_DURATION_MS });
}
