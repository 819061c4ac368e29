const path = require('node:path');
const { light } = require('./src/theme/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    path.join(__dirname, 'src/{components,screens,navigation,providers,theme}/**/*.{ts,tsx}'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Or a browser works out fifty variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    animation: { 'slide-in': 'slide-in 180ms ease-out', 'fade-in': 'fade-in 180ms ease-out' },
    keyframes: {
      'slide-in': { from: { transform: 'translateX(100%)' } },
      'fade-in': { from: { opacity: '0' } },
    },
    // The only colours are the palette's roles. The theme provider gives them their values.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((role) => [role, `var(--${role})`])),
    },
  },
};
