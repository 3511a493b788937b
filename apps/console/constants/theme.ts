// The look, as LOOK.md describes it. No other file holds a colour.

const light = {
  header: '#0a3f39',
  onHeader: '#ffffff',
  onHeaderQuiet: '#bae2dd',
  page: '#f5f5f5',
  surface: '#ffffff',
  outline: '#bae2dd',
  fieldOutline: '#5e948d',
  backdrop: '#00000099',
  shadow: '#06201c29',

  text: '#262626',
  quiet: '#566663',
  accent: '#0d6e64',
  danger: '#a6192a',
  caution: '#7d4f00',
  good: '#17692f',
  info: '#005f85',
  priority: '#6b35b0',
  /** Text on a solid fill of any tone. */
  onTone: '#ffffff',

  mapGround: '#f1f5f4',
  mapStreet: '#cfd8d6',
  road: { green: '#2e9440', amber: '#c77700', red: '#b3121f', grey: '#7d8785' },
  lamp: { green: '#2e9440', yellow: '#e8a100', red: '#d1202f', dark: '#7d8785' },
  asphalt: '#dfe7e5',
  scene: { sky: '#cdebe6', glow: '#fff3cf', far: '#9fd0c9', near: '#3f8f85', window: '#e9f7f4', road: '#0a3f39' },
};

export type Palette = typeof light;

const dark: Palette = {
  header: '#0d4f48',
  onHeader: '#ffffff',
  onHeaderQuiet: '#bae2dd',
  page: '#060e0d',
  surface: '#0a1916',
  outline: '#17504a',
  fieldOutline: '#3f7f77',
  backdrop: '#000000b3',
  shadow: '#00000080',

  text: '#fcfcfc',
  quiet: '#9fb3af',
  accent: '#4fd1c0',
  danger: '#ff8f8f',
  caution: '#f5b942',
  good: '#5fd38a',
  info: '#5cc8f5',
  priority: '#c4a3ff',
  onTone: '#06201c',

  mapGround: '#0b1614',
  mapStreet: '#243532',
  road: { green: '#4cd07d', amber: '#ffc043', red: '#ff5a5f', grey: '#7d8785' },
  lamp: { green: '#4cd07d', yellow: '#ffc043', red: '#ff5a5f', dark: '#7d8785' },
  asphalt: '#1a2926',
  scene: { sky: '#071c22', glow: '#dcefee', far: '#0e3538', near: '#0d4f48', window: '#f5c969', road: '#04100e' },
};

export const palettes = { light, dark };

/** The hues that carry meaning. Each is readable as text on the page, on a surface and on its own tint. */
export type Tone = 'accent' | 'danger' | 'caution' | 'good' | 'info' | 'priority' | 'quiet';

export const withOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** A hue as a fill and an outline, for badges, notices and icon discs. */
export const tinted = (color: string) => ({
  backgroundColor: withOpacity(color, 0.13),
  borderColor: withOpacity(color, 0.33),
});

export const fonts = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  black: 'Poppins_900Black',
} as const;

export const typeScale = {
  pageTitle: { fontFamily: fonts.black, fontSize: 28, lineHeight: 38 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16, letterSpacing: 0.3 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16 },
} as const;

export const space = { tight: 4, small: 8, between: 12, card: 16, gutter: 20 } as const;
export const radius = { field: 12, card: 16, dock: 20, sheet: 24, pill: 999 } as const;
export const motionMs = { press: 110, sheet: 280, sheetOut: 220 } as const;
export const TOUCH_TARGET = 44;

export const desk = { fromWidth: 1024, railWidth: 96, listWidth: 390, detailWidth: 400, readingWidth: 960 } as const;
