import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme } from './theme';
import type { Colors } from './tokens';
import type { TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', align, level, style, ...props }: TextProps) {
  const variants = useVariants();
  const { colors } = useTheme();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...heading}
      {...props}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const useVariants = makeStyles(({ type }) => type);
