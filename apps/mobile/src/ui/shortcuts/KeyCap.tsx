import { Text } from '../display/Text';
import { makeStyles, useTheme } from '../theme/theme';
import type { Colors } from '../theme/tokens';

interface KeyCapProps {
  label: string;
  color?: keyof Colors;
  /** Beside a control it is a hint for the eye, and stays out of the control's name. */
  spoken?: boolean;
}

export function KeyCap({ label, color = 'textMuted', spoken }: KeyCapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden={!spoken}
      variant="label"
      color={color}
      style={[styles.key, { borderColor: colors[color] }]}
    >
      {label}
    </Text>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  key: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    letterSpacing: 0,
    borderWidth: 1,
    borderRadius: radius,
  },
}));
