/** Design tokens, read by tailwind.config.js and by code that draws icons and charts. */

const LIGHT_COLORS = {
  background: '#F8F9F8',
  surface: '#FFFFFF',
  'surface-muted': '#F0F1F0',
  border: '#E1E3E2',
  outline: '#8F9190',
  foreground: '#191C1C',
  'foreground-muted': '#5C5F5E',
  placeholder: '#707372',
  primary: '#296C24',
  'on-primary': '#FFFFFF',
  'on-primary-muted': '#CAFFBB',
  'primary-text': '#296C24',
  'primary-subtle': '#E8F5E2',
  'primary-bar': '#42863A',
  'chart-bar': '#90D882',
  'accent-subtle': '#CAFFBB',
  'accent-text': '#0A530C',
  secondary: '#944A00',
  'secondary-text': '#944A00',
  'secondary-subtle': '#FFEDE4',
  'secondary-bar': '#EC8632',
  'tertiary-text': '#983F6A',
  'tertiary-subtle': '#FFECF1',
  error: '#BA1A1A',
  'error-subtle': '#FFEDEA',
  'gradient-start': '#ABF59C',
  'gradient-end': '#FFDCC6',
  'picture-peach': '#FFDCC6',
  'picture-pink': '#FFD8E6',
  'picture-green': '#CAFFBB',
  scrim: '#191C1C99',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#191C1C',
  surface: '#2E3131',
  'surface-muted': '#454747',
  border: '#454747',
  foreground: '#E1E3E2',
  'foreground-muted': '#C5C7C6',
  placeholder: '#AAABAB',
  'primary-text': '#90D882',
  'primary-subtle': '#003A03',
  'primary-bar': '#76BC69',
  'chart-bar': '#42863A',
  'accent-subtle': '#0A530C',
  'accent-text': '#CAFFBB',
  'secondary-text': '#FFB784',
  'secondary-subtle': '#4F2500',
  'tertiary-text': '#FFB0D0',
  'tertiary-subtle': '#5E0D3B',
  error: '#FF8080',
  'error-subtle': '#4A1214',
  'gradient-start': '#0A530C',
  'gradient-end': '#4F2500',
  'picture-peach': '#5A3A24',
  'picture-pink': '#553043',
  'picture-green': '#2A4A28',
  scrim: '#000000B3',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  heading: 'Epilogue_700Bold',
  display: 'Epilogue_800ExtraBold',
  body: 'BeVietnamPro_400Regular',
  strong: 'BeVietnamPro_600SemiBold',
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08), 0 1px 2px rgba(0, 0, 0, 0.05)' },
  actionBar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)' },
};

export const MOTION_DURATION_MS = 220;
