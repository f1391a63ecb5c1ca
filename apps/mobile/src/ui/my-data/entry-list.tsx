import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';

import { problemMessages } from '@/messages/common';

import { List } from '../kit/list';
import { StateView } from '../kit/states';
import { go } from '../shell/routes';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  header?: ReactElement;
  icon: LucideIcon;
  messages: { emptyTitle: string; emptyReason: string };
}

export function EntryList<Item>({ items, keyOf, row, header, icon, messages }: Props<Item>) {
  return (
    <List
      data={items}
      keyExtractor={keyOf}
      // The key stops a recycled row from arriving already swiped open.
      renderItem={({ item }) => <Fragment key={keyOf(item)}>{row(item)}</Fragment>}
      ListHeaderComponent={items.length > 0 ? header : undefined}
      ListEmptyComponent={
        <StateView
          icon={icon}
          title={messages.emptyTitle}
          reason={messages.emptyReason}
          action={{ label: problemMessages.goToSearch, onPress: go.search }}
        />
      }
    />
  );
}
