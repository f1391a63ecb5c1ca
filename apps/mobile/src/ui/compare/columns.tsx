import type { ReactNode } from 'react';
import { View } from 'react-native';

import { compareMessages } from '@/messages/record';

import { Text } from '../kit/text';
import { useCramped } from '../theme/theme';

/** Side by side or, where large text leaves no room for two whole words, one under the other and numbered. */
export function Columns({ cells }: { cells: ReactNode[] }) {
  const cramped = useCramped();
  return (
    <View className={cramped ? '' : 'flex-row'}>
      {cells.map((cell, i) => (
        <View
          key={i}
          className={`min-w-0 gap-1 border-divider p-2.5 ${cramped ? '' : 'flex-1'} ${i === 0 ? '' : cramped ? 'border-t' : 'border-l'}`}
        >
          {cramped && (
            <Text variant="tiny" colour="muted">
              {compareMessages.column(i + 1)}
            </Text>
          )}
          {cell}
        </View>
      ))}
    </View>
  );
}
