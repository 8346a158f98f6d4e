const palettes = require('./lib/theme/palettes.json');

// ThemeScope sets these variables to the active palette.
const colors = Object.fromEntries(Object.keys(palettes.dark).map((token) => [token, `var(--${token})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { hero: '32px', card: '24px', option: '20px', control: '18px', chip: '14px' },
    },
  },
};
