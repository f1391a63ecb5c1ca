import type { Config } from 'tailwindcss';

import { PALETTE } from './src/ui/theme/palette';

/** Type is in rem, so that the web build follows the browser's text size as phones follow the system's. */
const type = (size: number, lineHeight: number): [string, string] => [`${size / 16}rem`, `${lineHeight / 16}rem`];

/** Spacing is in px, so that it does not grow with the text. */
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 11, 12, 14, 16, 28];

export default {
  content: ['./app/**/*.tsx', './src/ui/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset is CommonJS with no types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTE.light).map((name) => [name, `var(--${name})`])),
    },
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { control: '7px', card: '12px', sheet: '16px', full: '999px' },
    // One family for each weight: phones would otherwise fake the bold.
    fontFamily: {
      regular: 'PlexSans',
      strong: 'PlexSansSemiBold',
      heavy: 'PlexSansBold',
      figure: 'PlexMono',
      'figure-strong': 'PlexMonoSemiBold',
    },
    fontSize: {
      tiny: type(12, 16),
      small: type(13, 18),
      body: type(15, 21),
      lead: type(17, 23),
      title: type(19, 25),
      display: type(26, 32),
    },
  },
} satisfies Config;
