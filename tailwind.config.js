const {TAILWIND_THEME} = require('./core/tailwindTheme');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/{panel,preview,fakes}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {extend: TAILWIND_THEME},
};
