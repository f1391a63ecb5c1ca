import type { WithdrawalRowView, WithdrawalValueView } from '@vdr/catalogue';
import { View } from 'react-native';

import { Card } from '../kit/card';
import { Wrap } from '../kit/chip';
import { Text } from '../kit/text';

const LOOKS = {
  stated: { variant: 'figure', colour: 'main' },
  barred: { variant: 'strong', colour: 'main' },
  // A gap must not fade away as "No procede" does.
  missing: { variant: 'body', colour: 'main' },
  notApplicable: { variant: 'body', colour: 'muted' },
} as const;

export function WithdrawalValue({ value }: { value: WithdrawalValueView }) {
  return (
    <View className="max-w-full">
      <Wrap className="">
        <Text {...LOOKS[value.state]} selectable>
          {value.text}
        </Text>
        {value.inDays ? <Text variant="figureSmall">{` ${value.inDays}`}</Text> : null}
      </Wrap>
      {value.use ? (
        <Text variant="smallStrong" colour="muted">
          {value.use}
        </Text>
      ) : null}
    </View>
  );
}

/** A card for each species and a line for each value. A value that does not fit moves down whole. */
export function WithdrawalTable({ rows }: { rows: WithdrawalRowView[] }) {
  return rows.map(({ species, label, tone, cells }) => (
    <Card key={species?.code ?? label} tone={tone} className="px-3.5 pb-1 pt-3">
      <Text role="heading" aria-level={3} variant="strong" className="pb-2">
        {label}
      </Text>
      {cells.map((cell) => (
        <View key={cell.label} className="gap-2 border-t border-divider py-2">
          {cell.values.map((value, i) => (
            <View key={i} accessible className="flex-row flex-wrap gap-x-2">
              <Text colour="muted" className="min-w-16">{`${cell.label}: `}</Text>
              <View className={value.state === 'stated' ? 'max-w-full' : 'min-w-[8rem] flex-1'}>
                <WithdrawalValue value={value} />
              </View>
            </View>
          ))}
          {cell.note ? <Text variant="smallStrong">{cell.note}</Text> : null}
        </View>
      ))}
    </Card>
  ));
}
