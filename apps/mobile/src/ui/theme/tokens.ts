export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = 2;

export const fonts = {
  regular: 'Archivo-Regular',
  strong: 'Archivo-SemiBold',
  heavy: 'Archivo-ExtraBold',
} as const;

/** Window widths from which two fields share a line, the navigation moves to the side, and panes sit side by side. */
export const breakpoints = { twoAbreast: 300, tablet: 768, desk: 1100 } as const;

/** What stays the same by day and by night. */
export const livery = {
  accent: '#FFCB05',
  accentHover: '#F2BC00',
  onAccent: '#111110',
  frame: '#0B0B0A',
  scrim: 'rgba(11, 11, 10, 0.6)',
  plate: '#FFFFFF',
  plateBand: '#1747B5',
};

const light = {
  ...livery,
  surface: '#FFFFFF',
  sunken: '#F3F3F0',
  hover: '#F3F3F0',
  selected: '#FFF6D1',
  text: '#111110',
  textMuted: '#5A5A54',
  rule: '#DFDFDA',
  border: '#85857E',
  info: '#1747B5',
  infoFill: '#E4ECFF',
  success: '#136334',
  successFill: '#DFF3E5',
  warning: '#934000',
  warningFill: '#FFEAD5',
  danger: '#B4171E',
  dangerFill: '#FFE6E4',
};

export type Colors = typeof light;

const dark: Colors = {
  ...livery,
  surface: '#171716',
  sunken: '#222220',
  hover: '#282825',
  selected: '#332C0C',
  text: '#F5F5F0',
  textMuted: '#ABABA2',
  rule: '#33332F',
  border: '#7A7A72',
  info: '#9DBBFF',
  infoFill: '#18264A',
  success: '#7DD99B',
  successFill: '#12301E',
  warning: '#FFB26B',
  warningFill: '#3A230C',
  danger: '#FF9790',
  dangerFill: '#421716',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

/** The text colour and the ground of something that carries a meaning, such as a badge or a banner. */
export function toneColors(colors: Colors, tone: Tone): { text: keyof Colors; fill: string } {
  if (tone === 'neutral') return { text: 'textMuted', fill: colors.sunken };
  if (tone === 'accent') return { text: 'onAccent', fill: colors.accent };
  return { text: tone, fill: colors[`${tone}Fill`] };
}
