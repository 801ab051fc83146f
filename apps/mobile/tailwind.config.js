const colors = require('./src/constants/colors.json');

const channels = (hex) => [...Buffer.from(hex.slice(1), 'hex')].join(' ');
const mapColors = (scheme, toEntry) => Object.fromEntries(Object.entries(scheme).map(toEntry));
const variables = (scheme) => mapColors(scheme, ([name, hex]) => [`--${name}`, channels(hex)]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No class uses `dark:`. NativeWind throws on the web's development server under 'media'.
  darkMode: 'class',
  // Or every element carries fifty variables, for transforms and filters that nothing uses.
  experimental: { optimizeUniversalDefaults: true },
  // Each of these sets a variable on every coloured element. `bg-white/20` works without them.
  corePlugins: { textOpacity: false, backgroundOpacity: false, borderOpacity: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: 'white',
      black: 'black',
      ...mapColors(colors.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    borderRadius: {
      none: '0px',
      sm: '8px',
      DEFAULT: '12px',
      md: '16px',
      lg: '20px',
      xl: '24px',
      full: '9999px',
    },
    extend: { maxWidth: { narrow: '440px', form: '680px', content: '1120px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(colors.dark) },
      }),
  ],
};
