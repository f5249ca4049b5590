import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Text, Touchable, type IconSource } from '@/ui';

interface NavigationTabProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: IconSource;
  label: string;
  isCurrent: boolean;
  count?: number;
}

/** An icon over its name: one place in the phone's tab bar or the tablet's narrow rail. */
export function NavigationTab({
  icon,
  label,
  isCurrent,
  count = 0,
  style,
  ...touchable
}: NavigationTabProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchable} {...currentPage(isCurrent)} style={[styles.tab, style]}>
      <View style={[styles.door, isCurrent && styles.openDoor]}>
        <Icon as={icon} size={20} color={isCurrent ? 'onAccent' : 'textMuted'} />
        {count > 0 && (
          <Text variant="smallStrong" color={isCurrent ? 'onAccent' : 'accent'} allowFontScaling={false}>
            {count}
          </Text>
        )}
      </View>
      <Text
        variant="smallStrong"
        color={isCurrent ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Browsers read the first of these and phones the second. */
export const currentPage = (isCurrent: boolean) =>
  isCurrent ? { 'aria-current': 'page', accessibilityState: { selected: true } } : {};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tab: { alignItems: 'center', gap: space.xxs, paddingTop: space.sm, paddingBottom: 6 },
  door: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 48,
    height: 28,
    paddingHorizontal: space.sm,
    borderRadius: radius,
  },
  openDoor: { backgroundColor: colors.accent },
  label: { fontSize: 11, lineHeight: 15 },
}));
