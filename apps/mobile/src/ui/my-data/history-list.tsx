import { dateTimeText, joined, SEARCH_MODES } from '@vdr/catalogue';
import { useMemo } from 'react';

import { newestEntriesFirst, type HistoryEntry } from '@/data/history';
import { useIndicationSearch, useSearch } from '@/data/search-state';
import { remove, useStored } from '@/data/stored/store';
import { tabNames } from '@/messages/common';
import { historyMessages as messages } from '@/messages/my-data';
import { searchMessages } from '@/messages/search';

import { Button } from '../kit/button';
import { History } from '../kit/icons';
import { withUndo } from '../kit/toast';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

/** `undefined` for a search in Indicaciones. */
const modeOf = (stored: string) => SEARCH_MODES.find((each) => each === stored);

function whereSearched(stored: string): string {
  const mode = modeOf(stored);
  if (!mode) return tabNames.indications;
  return mode === 'all' ? tabNames.search : searchMessages.modes[mode];
}

function reopen(entry: HistoryEntry): void {
  if (!('query' in entry)) return go.record(entry.medicineId);
  const mode = modeOf(entry.mode);
  if (mode) {
    useSearch.setState({ query: entry.query, mode });
    go.search();
  } else {
    useIndicationSearch.setState({ query: entry.query });
    go.indications();
  }
}

const historyRow = (entry: HistoryEntry) => (
  <EntryRow
    title={'query' in entry ? messages.search(entry.query) : entry.medicineName}
    detail={joined(['query' in entry ? whereSearched(entry.mode) : entry.registrationNumber, dateTimeText(entry.at)])}
    onOpen={() => reopen(entry)}
    onDelete={() => withUndo(messages.deleted, remove('history', [entry.id]))}
  />
);

export function HistoryList() {
  const history = useStored((state) => state.history);
  const items = useMemo(() => newestEntriesFirst(history.values()), [history]);
  const clear = () => withUndo(messages.cleared, remove('history', [...history.keys()]));
  const header = <Button kind="link" label={messages.clear} onPress={clear} className="-mb-2 mr-2 self-end" />;
  return (
    <EntryList
      items={items}
      keyOf={({ id }) => id}
      row={historyRow}
      header={header}
      icon={History}
      messages={messages}
    />
  );
}
