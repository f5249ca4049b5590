import { Icon, type IconSource } from './Icon';
import { Row } from '../layout/stacks';
import { Text } from './Text';
import { makeStyles, useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

/** A short fact that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const { text, fill } = toneColors(useTheme().colors, tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon as={icon} size={13} color={text} />}
      <Text variant="smallStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  badge: { paddingHorizontal: 6, paddingVertical: space.xxs, borderRadius: radius, maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
