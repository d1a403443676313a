import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  page: '#F4F1EC',
  card: '#FFFFFF',
  /** A sheet or dialog: the page, lifted in the dark so that it stands off the scrim. */
  sheet: '#F4F1EC',
  /** The chosen segment, and menus. */
  raised: '#FFFFFF',
  text: '#201D1A',
  muted: '#57524B',
  faint: '#6F685F',
  hairline: 'rgba(32, 29, 26, 0.1)',
  border: 'rgba(32, 29, 26, 0.14)',
  /** Tracks, placeholders and recessed panels. */
  fill: 'rgba(32, 29, 26, 0.08)',
  hover: 'rgba(32, 29, 26, 0.04)',
  accent: '#1D4E89',
  onAccent: '#FFFFFF',
  heart: '#C42853',
  success: '#1B7046',
  warning: '#8F5400',
  danger: '#B92B2B',
  glass: 'rgba(250, 248, 245, 0.8)',
  glassRim: 'rgba(32, 29, 26, 0.12)',
  scrim: 'rgba(20, 18, 16, 0.45)',
  /** These lie on or behind photographs, so they are the same in the dark. */
  badge: '#C42853',
  onPhoto: '#FFFFFF',
  stage: '#000000',
  pin: '#FFD43B',
  onPin: '#201D1A',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0D0D0F',
  card: '#1B1B1F',
  sheet: '#121215',
  raised: '#34343A',
  text: '#ECEAE6',
  muted: '#B9B4AC',
  faint: '#948F87',
  hairline: 'rgba(255, 255, 255, 0.09)',
  border: 'rgba(255, 255, 255, 0.14)',
  fill: 'rgba(255, 255, 255, 0.09)',
  hover: 'rgba(255, 255, 255, 0.04)',
  accent: '#8DBBF0',
  onAccent: '#0B1B2E',
  heart: '#FF7396',
  success: '#5CCB8F',
  warning: '#F0B04A',
  danger: '#FF7A70',
  glass: 'rgba(40, 40, 45, 0.8)',
  glassRim: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36 } as const;

export const radius = {
  thumbnail: 10,
  tile: 12,
  button: 14,
  field: 18,
  card: 24,
  tray: 28,
  sheet: 38,
  round: 999,
} as const;

export const size = {
  touch: 44,
  tile: 40,
  chip: 36,
  button: 50,
  row: 52,
  addButton: 56,
  tabBar: 62,
  sidebar: 240,
  /** The widest that a form or a list of rows grows. */
  column: 760,
  /** Windows from this width get the sidebar and dialogs. */
  wide: 900,
} as const;

export const spring = { damping: 26, stiffness: 240, mass: 0.9 } as const;

const sans = Platform.select({ web: 'Inter, system-ui, sans-serif' });
const mono = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

function face(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: sans, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const typography = {
  title: face(30, 36, '700', -0.3),
  section: face(20, 25, '700', -0.2),
  headline: face(17, 22, '600', -0.2),
  body: face(17, 22, '400', -0.2),
  rowTitle: face(15, 20, '600', -0.15),
  row: face(15, 20, '400', -0.15),
  control: face(14, 18, '600', -0.1),
  label: face(13, 18, '600', -0.05),
  detail: face(13, 18, '400', -0.05),
  pill: face(12, 16, '600'),
  tab: face(11, 13, '600'),
  mono: { ...face(15, 20, '400'), fontFamily: mono },
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Values for `boxShadow`. */
  shadows: { raised: string; floating: string };
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: light,
    shadows: {
      raised: '0 1px 3px rgba(32, 29, 26, 0.12)',
      floating: '0 3px 10px rgba(32, 29, 26, 0.1), 0 12px 32px rgba(32, 29, 26, 0.1)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: dark,
    shadows: {
      raised: '0 1px 3px rgba(0, 0, 0, 0.4)',
      floating: '0 12px 34px rgba(0, 0, 0, 0.42)',
    },
  },
};

export type Tone = 'accent' | 'heart' | 'success' | 'warning' | 'danger' | 'muted';

/** A tone at 12%, the ground of pills, icon tiles and banners. */
export function wash(color: string): string {
  return `${color}1F`;
}

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives a style sheet for the current theme, built once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** The space between a screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? space.xl + space.xs : space.lg;
}

/** From this text size, rows wrap instead of cutting their text short. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
