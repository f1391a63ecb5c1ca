import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/data/catalogue/state';
import { searchMessages } from '@/messages/search';

import { SearchField } from '../kit/field';
import { useBackKey } from '../kit/use-back-key';
import { MedicineList } from '../search/medicine-list';
import { SearchOutcome } from '../search/search-outcome';

export function MedicinePicker({ onPick, onCancel }: { onPick: (id: string) => void; onCancel: () => void }) {
  const { index } = useCatalogue();
  const [query, setQuery] = useState('');
  const result = useMemo(() => index.search(query), [index, query]);
  useBackKey(onCancel);
  const header = <SearchOutcome result={result} browsing={query.trim() === ''} onSuggestion={setQuery} />;
  return (
    <>
      <View className="px-4 pt-3">
        <SearchField label={searchMessages.field} value={query} onChangeText={setQuery} autoFocus />
      </View>
      <MedicineList index={index} rows={result.rows} onOpen={onPick} header={header} topKey={query} />
    </>
  );
}
