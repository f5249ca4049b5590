import { router, Stack, type Href } from 'expo-router';
import { useTheme } from '@/ui';
import { isDetail } from './screen-access';

export function ScreenStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.surface },
        animation: isDetail(`/${route.name}`) ? 'default' : 'none',
      })}
    />
  );
}

/** Like a tab bar: the destination replaces everything that was open. */
export function goTo(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** The props that make a Touchable lead to one of the navigation's destinations. */
export const leadingTo = (href: Href) => ({ role: 'link', onPress: () => goTo(href) }) as const;
