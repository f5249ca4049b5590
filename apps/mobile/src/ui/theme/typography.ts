import type { TextStyle } from 'react-native';
import { fontStack } from './font-files';
import { fonts } from './tokens';

/** How far the system's text size may enlarge type that is large already. Other text may double. */
export const LARGE_TYPE_GROWTH = 1.4;

function face(font: string, fontSize: number, leading: number, letterSpacing = 0): TextStyle {
  return { fontFamily: fontStack(font), fontSize, lineHeight: Math.round(fontSize * leading), letterSpacing };
}

/** A desk is read from closer and shows more, so its type is a step smaller. */
export function typeScale(isDense: boolean) {
  const body = isDense ? 14 : 16;
  const small = isDense ? 13 : 14;
  return {
    display: face(fonts.heavy, isDense ? 36 : 32, 1.12, -0.8),
    title: face(fonts.heavy, isDense ? 22 : 24, 1.2, -0.4),
    figure: { ...face(fonts.heavy, isDense ? 18 : 20, 1.2, -0.2), fontVariant: ['tabular-nums'] },
    heading: face(fonts.heavy, isDense ? 16 : 18, 1.3, -0.1),
    body: face(fonts.regular, body, 1.42),
    bodyStrong: face(fonts.strong, body, 1.42),
    small: face(fonts.regular, small, 1.4),
    smallStrong: face(fonts.strong, small, 1.4),
    label: { ...face(fonts.strong, isDense ? 11 : 12, 1.35, 0.7), textTransform: 'uppercase' },
  } satisfies Record<string, TextStyle>;
}

export type TextVariant = keyof ReturnType<typeof typeScale>;
