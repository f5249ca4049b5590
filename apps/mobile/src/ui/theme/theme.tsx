import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { breakpoints, palettes, radius, space, type Scheme } from './tokens';
import { typeScale } from './typography';

type WindowSize = 'phone' | 'tablet' | 'desk';

function createTheme(scheme: Scheme, size: WindowSize) {
  const isDesk = size === 'desk';
  return {
    scheme,
    size,
    colors: palettes[scheme],
    type: typeScale(isDesk),
    space,
    radius,
    /** The least height of anything that can be pressed. */
    controlHeight: isDesk ? 36 : 44,
    /** The margin between a page's edge and its content. */
    gutter: size === 'phone' ? space.lg : space.xl,
  };
}

export type Theme = ReturnType<typeof createTheme>;

const themesOf = (scheme: Scheme) => ({
  phone: createTheme(scheme, 'phone'),
  tablet: createTheme(scheme, 'tablet'),
  desk: createTheme(scheme, 'desk'),
});
const themes = { light: themesOf('light'), dark: themesOf('dark') };

const ThemeContext = createContext(themes.light.phone);

/** Nest one with `scheme="dark"` around anything drawn on the black frame. */
export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  const { width } = useWindowDimensions();
  const size = width >= breakpoints.desk ? 'desk' : width >= breakpoints.tablet ? 'tablet' : 'phone';
  return <ThemeContext value={themes[scheme][size]}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** `isWide` is anything but a phone; `isDesk` has room for panes side by side. */
export function useLayout() {
  const { size } = useTheme();
  return { isPhone: size === 'phone', isWide: size !== 'phone', isDesk: size === 'desk' };
}

/** True when large text, or a browser's zoom, leaves no room for two things on a line. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoints.twoAbreast;
}

/** Returns a hook for a component's styles, which are built once per theme and shared by all its instances. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new Map<Theme, Styles>();
  function stylesFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
