import type { Tone } from '@vdr/catalogue';
import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../theme/palette';
import { SectionLabel, Text } from './text';

const BARS: Record<Tone, string> = {
  danger: 'bg-danger',
  caution: 'bg-caution',
  clear: 'bg-clear',
  missing: 'bg-missing',
};
const SHADOW = { boxShadow: CARD_SHADOW };

interface CardProps {
  /** Draws the left bar, which is only ever for clinical meaning. */
  tone?: Tone | null;
  className?: string;
}

export function Card({ tone, className = 'gap-2 px-3.5 py-3', children }: PropsWithChildren<CardProps>) {
  return (
    <View className="flex-row overflow-hidden rounded-card border border-divider bg-card" style={SHADOW}>
      {tone ? <View className={`w-1 ${BARS[tone]}`} /> : null}
      <View className={`min-w-0 flex-1 ${className}`}>{children}</View>
    </View>
  );
}

/** A card whose children are rows with a line between each. */
export function RowsCard({ children }: PropsWithChildren) {
  return (
    <Card className="">
      {Children.toArray(children).map((row, i) => (
        <Fragment key={i}>
          {i > 0 && <View className="border-t border-divider" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Notice({
  tone,
  title,
  detail,
  children,
}: PropsWithChildren<{ tone?: Tone; title: string; detail?: string }>) {
  return (
    <Card tone={tone} className="gap-1 px-3.5 py-3">
      <Text variant="strong">{title}</Text>
      {detail ? <Text>{detail}</Text> : null}
      {children}
    </Card>
  );
}

export function Labelled({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

/** A caption over its figure. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="max-w-full">
      <Text variant="small" colour="muted">
        {label}
      </Text>
      <Text variant="figure" selectable>
        {value}
      </Text>
    </View>
  );
}
