import { toast as sonner, Toaster } from 'sonner-native';
import { errorText } from '@/i18n/error-text';
import { useIsFrontLayer } from './layers';
import { makeStyles, useLayout } from './theme';
import { palettes } from './tokens';

type ToastOptions = Parameters<typeof sonner.info>[1];

const ERROR_DURATION_MS = 8000;

export const toast = {
  info: sonner.info,
  success: sonner.success,
  warning: sonner.warning,
  dismiss: sonner.dismiss,
  error: (message: string, options?: ToastOptions) =>
    sonner.error(message, { id: message, duration: ERROR_DURATION_MS, ...options }),
};

/** Tells the user why something failed, in their language. */
export function toastError(error: unknown) {
  toast.error(errorText(error));
}

/** The page and each sheet have one, since a sheet is a window of its own that would cover the page's. */
export function ToastOutlet() {
  const styles = useStyles();
  const { isWide } = useLayout();
  if (!useIsFrontLayer()) return null;
  return (
    <Toaster
      theme="dark"
      position={isWide ? 'bottom-center' : 'top-center'}
      toastOptions={{
        style: styles.toast,
        toastContainerStyle: styles.container,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  container: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  toast: {
    backgroundColor: colors.frame,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: palettes.dark.border,
  },
  title: { ...type.bodyStrong, color: palettes.dark.text },
  description: { ...type.small, color: palettes.dark.textMuted },
}));
