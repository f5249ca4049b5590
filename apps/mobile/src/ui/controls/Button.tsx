import { createContext, use } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconSource } from '../display/Icon';
import { KeyCap } from '../shortcuts/KeyCap';
import { Text } from '../display/Text';
import { makeStyles, useLayout, useTheme } from '../theme/theme';
import type { Colors } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { LARGE_TYPE_GROWTH } from '../theme/typography';

type Variant = 'primary' | 'secondary' | 'ghost' | 'danger';

/** What a group of buttons, such as a sheet's footer, sets for all of them. */
export const ButtonDefaults = createContext<Pick<ButtonProps, 'size' | 'style'>>({});

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'activeStyle'> {
  label: string;
  /** Keep `primary`, the yellow one, for the main action. */
  variant?: Variant;
  /** `huge` is the driver's next step. */
  size?: 'regular' | 'large' | 'huge';
  /** One of a list of actions: it has no outline, and its words start at the edge. */
  listed?: boolean;
  icon?: IconSource;
  /** Shows a spinner and ignores presses, while keeping the keyboard's focus. */
  loading?: boolean;
  /** The key that does the same, shown at a desk. Bind it with `useShortcut`. */
  keyHint?: string;
}

const TEXT_COLORS: Record<Variant, keyof Colors> = {
  primary: 'onAccent',
  secondary: 'text',
  ghost: 'text',
  danger: 'danger',
};
const TEXT_VARIANTS = { regular: 'bodyStrong', large: 'heading', huge: 'title' } as const;
const ICON_SIZES = { regular: 16, large: 20, huge: 28 };

export function Button(props: ButtonProps) {
  const defaults = use(ButtonDefaults);
  const {
    label,
    variant = 'secondary',
    size = defaults.size ?? 'regular',
    listed,
    icon,
    loading,
    keyHint,
    style,
    ...touchable
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isDesk } = useLayout();
  // Fading redraws neither words nor icon, which keeps the answer to a driver's tap quick.
  const fades = size === 'huge';
  const isGrey = props.disabled && !fades;
  const color = isGrey ? 'textMuted' : TEXT_COLORS[variant];
  return (
    <Touchable
      {...touchable}
      aria-busy={loading}
      onPress={loading ? undefined : props.onPress}
      style={[
        styles.button,
        styles[size],
        styles[isGrey && variant !== 'ghost' ? 'disabled' : variant],
        props.disabled && fades && styles.faded,
        listed && styles.listed,
        defaults.style,
        style,
      ]}
      activeStyle={listed ? styles.listedActive : variant === 'primary' ? styles.primaryActive : undefined}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon as={icon} color={color} size={ICON_SIZES[size]} />
      )}
      <Text
        variant={TEXT_VARIANTS[size]}
        color={color}
        align={listed ? 'left' : 'center'}
        style={styles.label}
        {...(size === 'huge' && { maxFontSizeMultiplier: LARGE_TYPE_GROWTH })}
      >
        {label}
      </Text>
      {keyHint && isDesk && <KeyCap label={keyHint} color={listed ? 'textMuted' : color} />}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  /** Read out in place of the icon. */
  label: string;
}

export function IconButton({ icon, label, style, ...touchable }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.iconButton, style]}>
      <Icon as={icon} size={20} color={touchable.disabled ? 'border' : 'text'} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space, scheme }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: controlHeight, paddingHorizontal: space.md },
  large: { minHeight: controlHeight + space.sm, paddingHorizontal: space.lg },
  huge: { minHeight: 72, paddingHorizontal: space.lg, gap: space.md, borderWidth: 2 },
  primary: { backgroundColor: colors.accent, borderColor: scheme === 'light' ? colors.text : colors.accent },
  primaryActive: { backgroundColor: colors.accentHover },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  ghost: { borderColor: 'transparent' },
  danger: { backgroundColor: colors.surface, borderColor: colors.danger },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.rule },
  faded: { opacity: 0.45 },
  listed: {
    justifyContent: 'flex-start',
    paddingHorizontal: space.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  listedActive: { backgroundColor: colors.surface },
  iconButton: {
    width: controlHeight,
    height: controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
  },
}));
