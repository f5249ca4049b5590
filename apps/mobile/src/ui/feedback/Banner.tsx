import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../display/Icon';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles, useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tokens';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: IconSource;
  /** Usually a Button that puts the matter right. */
  action?: ReactNode;
  /** Runs from edge to edge, with its content in line with the page's. */
  bleeds?: boolean;
}

const ICONS: Partial<Record<Tone, IconSource>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Banner({
  tone = 'info',
  title,
  message,
  icon = ICONS[tone] ?? Info,
  action,
  bleeds,
}: BannerProps) {
  const styles = useStyles();
  const { text, fill } = toneColors(useTheme().colors, tone);
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, bleeds && styles.bleeding, { backgroundColor: fill }]}
    >
      <Row gap="md" style={styles.content}>
        <Icon as={icon} color={text} />
        <Column grow>
          {title && (
            <Text variant="bodyStrong" color={text}>
              {title}
            </Text>
          )}
          <Text variant="small" color={tone === 'accent' ? 'onAccent' : 'text'}>
            {message}
          </Text>
        </Column>
      </Row>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ gutter, space, radius }) => ({
  banner: { padding: space.md, borderRadius: radius, justifyContent: 'flex-end' },
  bleeding: { paddingHorizontal: gutter, borderRadius: 0 },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
}));
