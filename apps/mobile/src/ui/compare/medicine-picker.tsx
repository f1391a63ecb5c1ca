import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/data/catalogue/state';
import { commonMessages } from '@/messages/common';
import { searchMessages } from '@/messages/search';

import { IconButton } from '../kit/button';
import { SearchField } from '../kit/field';
import { X } from '../kit/icons';
import { MedicineList } from '../search/medicine-list';
import { SearchOutcome } from '../search/search-outcome';

export function MedicinePicker({ onPick, onCancel }: { onPick: (id: string) => void; onCancel: () => void }) {
  const { index } = useCatalogue();
  const [query, setQuery] = useState('');
  const result = useMemo(() => index.search(query), [index, query]);
  const header = <SearchOutcome result={result} browsing={query.trim() === ''} onSuggestion={setQuery} />;
  return (
    <>
      <View className="flex-row items-center gap-1 pl-4 pr-2 pt-3">
        <View className="min-w-0 flex-1">
          <SearchField label={searchMessages.field} value={query} onChangeText={setQuery} autoFocus />
        </View>
        <IconButton label={commonMessages.cancel} icon={X} onPress={onCancel} />
      </View>
      <MedicineList index={index} rows={result.rows} onOpen={onPick} header={header} topKey={query} />
    </>
  );
}
