import { countText } from '@vdr/catalogue';
import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, type ScrollViewInstance } from 'react-native';

import { useTextScale } from '../theme/system';
import { haptics } from './haptics';
import { Text } from './text';

/** A longer label takes two lines, so that more segments are in view. */
const LABEL_WIDTH = 102;
/** How much of the segment before the selected one stays in view. */
const PEEK = 40;

interface Props<Key extends string> {
  label: string;
  segments: readonly { key: Key; label: string; count?: number }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

export function Segments<Key extends string>({ label, segments, selected, onSelect }: Props<Key>) {
  const textScale = useTextScale();
  const row = useRef<ScrollViewInstance>(null);
  const [starts, setStarts] = useState<Partial<Record<Key, number>>>({});
  const start = starts[selected] ?? 0;
  // A link or Historial can select one that is off the screen.
  useEffect(() => row.current?.scrollTo({ x: Math.max(0, start - PEEK) }), [start]);
  return (
    <ScrollView
      ref={row}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0 border-b border-divider"
      contentContainerClassName="px-2"
    >
      {segments.map((segment) => {
        const active = segment.key === selected;
        return (
          <Pressable
            key={segment.key}
            role="tab"
            aria-selected={active}
            onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [segment.key]: layout.x }))}
            onPress={() => {
              haptics.choice();
              onSelect(segment.key);
            }}
            className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 border-b-2 px-2 active:opacity-60 ${active ? 'border-brand' : 'border-transparent'}`}
          >
            <Text
              variant="smallStrong"
              colour={active ? 'brand' : 'muted'}
              className="text-center"
              style={{ maxWidth: LABEL_WIDTH * textScale }}
            >
              {segment.label}
            </Text>
            {segment.count ? (
              <Text variant="figureSmall" colour="muted">
                {countText(segment.count)}
              </Text>
            ) : null}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
