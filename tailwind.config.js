const loadConfig = require('tailwindcss/loadConfig');

const { COLORS_BY_SCHEME, FONT_FAMILIES } = loadConfig(`${__dirname}/lib/theme/tokens.ts`);

module.exports = {
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
  // 'media' throws in the web dev server. ThemeProvider sets the color variables, so no class depends on it.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLORS_BY_SCHEME.light).map((token) => [token, `var(--color-${token})`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      '2xs': ['11px', '16px'],
      xs: ['12px', '18px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '24px'],
      xl: ['20px', '26px'],
      '2xl': ['24px', '30px'],
      '3xl': ['28px', '34px'],
      '5xl': ['44px', '52px'],
    },
    extend: { borderRadius: { control: '16px', card: '20px', sheet: '24px' } },
  },
};
