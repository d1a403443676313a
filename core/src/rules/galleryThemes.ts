export const LAYOUTS = ['cards', 'grid', 'list'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** A title of more characters than this is set smaller on its cover. */
export const LONG_TITLE = 40;

export interface GalleryTheme {
  name: 'paper' | 'studio' | 'darkroom' | 'blush' | 'cyanotype' | 'sage';
  page: string;
  text: string;
  muted: string;
  /** Text on the accent takes the page's colour. */
  accent: string;
  dark: boolean;
  titleFace: string;
  /** Where the title stands by the cover. On a phone, all but `over` put it underneath. */
  cover: 'over' | 'masthead' | 'mounted' | 'beside' | 'mirrored';
}

/** A gallery stores its theme's index, so new themes go at the end. */
export const THEMES: readonly [GalleryTheme, ...GalleryTheme[]] = [
  {
    name: 'paper',
    page: '#FAF7F2',
    text: '#26211C',
    muted: '#6E655B',
    accent: '#8A5A2B',
    dark: false,
    titleFace: 'Cormorant Garamond',
    cover: 'over',
  },
  {
    name: 'studio',
    page: '#FFFFFF',
    text: '#111111',
    muted: '#666666',
    accent: '#111111',
    dark: false,
    titleFace: 'Space Grotesk',
    cover: 'masthead',
  },
  {
    name: 'darkroom',
    page: '#0E0E0F',
    text: '#F1EEE9',
    muted: '#A19C94',
    accent: '#E9C9A0',
    dark: true,
    titleFace: 'Jost',
    cover: 'over',
  },
  {
    name: 'blush',
    page: '#F8EDE8',
    text: '#3B2626',
    muted: '#7A5C59',
    accent: '#9C3F4F',
    dark: false,
    titleFace: 'DM Serif Display',
    cover: 'beside',
  },
  {
    name: 'cyanotype',
    page: '#0F2744',
    text: '#EEF3F9',
    muted: '#A5B8CF',
    accent: '#F2DDB0',
    dark: true,
    titleFace: 'Libre Caslon Text',
    cover: 'mounted',
  },
  {
    name: 'sage',
    page: '#E9EDE4',
    text: '#1F2A21',
    muted: '#55634F',
    accent: '#3C5A3E',
    dark: false,
    titleFace: 'Fraunces',
    cover: 'mirrored',
  },
];

export const themeAt = (index: number): GalleryTheme => THEMES[index] ?? THEMES[0];
