import { Toaster } from 'sonner-native';
import { useIsFrontLayer } from '../layout/layers';
import { makeStyles } from '../theme/theme';
import { palettes } from '../theme/tokens';

export { toast } from 'sonner-native';

export function PageToasts() {
  const styles = useStyles();
  if (!useIsFrontLayer()) return null;
  return (
    <Toaster
      theme="dark"
      position="top-center"
      toastOptions={{
        style: styles.toast,
        toastContainerStyle: styles.container,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

/** A sheet is a window of its own, which would cover the page's toasts. */
export const SheetToasts = PageToasts;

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
