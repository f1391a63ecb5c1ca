import { Text as NativeText, type TextProps } from 'react-native';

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
export function Text({ variant = 'body', colour = 'main', className = '', ...props }: Props) {
  return <NativeText className={`max-w-full ${VARIANTS[variant]} ${COLOURS[colour]} ${className}`} {...props} />;
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" colour="muted">
      {children}
    </Text>
  );
}
