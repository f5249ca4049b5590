import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styleForEach } from '../theme/style-for-each';
import { makeStyles, useTheme } from '../theme/theme';
import { palettes, type Colors } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';

const inksOf = (colors: Colors) =>
  styleForEach(Object.keys(colors) as (keyof Colors)[], (name) => ({ color: colors[name] }));
const inks = { light: inksOf(palettes.light), dark: inksOf(palettes.dark) };
const alignments = styleForEach(['left', 'center', 'right'], (textAlign) => ({ textAlign }));

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: keyof typeof alignments;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', align, level, style, ...props }: TextProps) {
  const variants = useVariants();
  const { scheme } = useTheme();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...heading}
      {...props}
      style={[variants[variant], inks[scheme][color], align && alignments[align], style]}
    />
  );
}

const useVariants = makeStyles(({ type }) => type);
