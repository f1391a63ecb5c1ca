import { countText, type SearchIndex } from '@vdr/catalogue';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { searchMessages } from '@/messages/search';

import { List } from '../kit/list';
import { SectionLabel, Text } from '../kit/text';
import { MedicineCard } from './medicine-card';

interface Props {
  index: SearchIndex;
  rows: readonly number[];
  onOpen: (id: string) => void;
  header?: ReactElement;
  /** Letter dividers, for rows in alphabetical order. */
  lettered?: boolean;
  matchOf?: (row: number) => string;
  isOutside?: (row: number) => boolean;
  /** The list returns to its top when this changes. */
  topKey?: unknown;
}

export function MedicineList({ index, rows, onOpen, header, lettered = false, matchOf, isOutside, topKey }: Props) {
  function letterAt(position: number): string | null {
    const [before, letter] = [rows[position - 1], rows[position]].map((row) =>
      row === undefined ? null : index.initial(row),
    );
    return letter === before ? null : (letter ?? null);
  }

  return (
    <List
      data={rows}
      topKey={topKey}
      ListHeaderComponent={header}
      renderItem={({ item: row, index: position }) => {
        const letter = lettered && letterAt(position);
        return (
          <View className="px-4 pb-2">
            {letter ? (
              <Text role="heading" aria-level={3} variant="figure" colour="muted" className="px-1 pb-1">
                {letter}
              </Text>
            ) : null}
            <MedicineCard
              medicine={index.row(row)}
              onOpen={onOpen}
              match={matchOf?.(row)}
              mark={isOutside?.(row) ? searchMessages.outsideFilters : undefined}
            />
          </View>
        );
      }}
    />
  );
}

export function ListLabel({ label, count }: { label: string; count: number }) {
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-2 px-4 py-2">
      <SectionLabel>{label}</SectionLabel>
      <Text variant="figureSmall" colour="muted">
        {countText(count)}
      </Text>
    </View>
  );
}
