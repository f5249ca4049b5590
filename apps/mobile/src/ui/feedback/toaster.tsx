import { Toaster } from 'sonner-native';
import { makeStyles } from '../theme/theme';
import { palettes } from '../theme/tokens';

export { toast } from 'sonner-native';

export function PageToasts() {
  const styles = useStyles();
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
