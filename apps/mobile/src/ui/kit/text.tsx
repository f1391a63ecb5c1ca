import { Text as NativeText, type TextProps } from 'react-native';

import { useCramped } from '../theme/theme';
import { keepFiguresWhole } from './keep-whole';

const VARIANTS = {
  display: 'font-heavy text-display',
  title: 'font-heavy text-title',
  lead: 'font-strong text-lead',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
  tiny: 'font-strong text-tiny',
  label: 'font-strong text-tiny uppercase tracking-wider',
  // Every number that a vet compares or copies is in the monospaced face.
  figureLarge: 'font-figure-strong text-display',
  figure: 'font-figure-strong text-body',
  figureSmall: 'font-figure text-small',
};

const TIGHT = `${VARIANTS.strong} tracking-tight`;

/** Text that is already very large needs its long words whole more than it needs bigger headings. */
const CRAMPED_VARIANTS = {
  ...VARIANTS,
  display: VARIANTS.title,
  title: TIGHT,
  lead: TIGHT,
  strong: TIGHT,
  figureLarge: VARIANTS.figure,
  label: VARIANTS.tiny,
};

const COLOURS = {
  main: 'text-main',
  muted: 'text-muted',
  brand: 'text-brand',
  link: 'text-link',
  error: 'text-error',
  screen: 'text-screen',
  bar: 'text-bar',
  'on-brand': 'text-on-brand',
  'on-bar': 'text-on-bar',
  'on-bar-muted': 'text-on-bar-muted',
};

export type TextColour = keyof typeof COLOURS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
}

/** All text. It wraps and grows with the system's text size, and is never cut. */
export function Text({ variant = 'body', colour = 'main', className = '', children, ...props }: Props) {
  const type = (useCramped() ? CRAMPED_VARIANTS : VARIANTS)[variant];
  return (
    <NativeText className={`max-w-full ${type} ${COLOURS[colour]} ${className}`} {...props}>
      {typeof children === 'string' ? keepFiguresWhole(children) : children}
    </NativeText>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" colour="muted">
      {children}
    </Text>
  );
}
