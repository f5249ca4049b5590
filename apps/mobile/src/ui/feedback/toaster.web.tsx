import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner';
import { useLayout, useTheme } from '../theme/theme';
import { palettes } from '../theme/tokens';

// sonner-native's web counterpart: the same calls, without an animation library to download.
export { toast } from 'sonner';

export function PageToasts() {
  const { t } = useTranslation();
  const { colors, radius, space, type } = useTheme();
  const { isDesk } = useLayout();
  const top = useSafeAreaInsets().top + space.xs;
  const font = { fontFamily: type.bodyStrong.fontFamily, fontSize: type.body.fontSize };
  const square = { borderRadius: radius };
  return createPortal(
    <Toaster
      theme="dark"
      position={isDesk ? 'bottom-right' : 'top-center'}
      // A line of news stays within the header, clear of the tabs under it.
      offset={isDesk ? undefined : { top }}
      mobileOffset={{ top, left: space.sm, right: space.sm }}
      containerAriaLabel={t('notices')}
      toastOptions={{
        style: { ...font, ...square, background: colors.frame, borderColor: palettes.dark.border },
        actionButtonStyle: {
          ...font,
          ...square,
          height: 36,
          background: colors.accent,
          color: colors.onAccent,
        },
      }}
    />,
    document.body,
  );
}
