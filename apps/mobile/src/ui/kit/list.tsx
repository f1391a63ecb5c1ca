import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** About a card beyond the screen. Every card that is drawn is drawn again on each key press. */
const DRAW_DISTANCE = 150;
const CONTENT = { paddingBottom: 72 };
// These lists are replaced whole, so following a row to its new place would only make them jump.
const NO_ANCHOR = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  topKey?: unknown;
}

export function List<Item>({ topKey, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={CONTENT}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...props}
      />
    </View>
  );
}
