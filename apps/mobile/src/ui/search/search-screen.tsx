import { SEARCH_MODES, type SearchMode, type SearchResult, type SpeciesChoice } from '@vdr/catalogue';
import { useIsFocused } from 'expo-router';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useCatalogue } from '@/data/catalogue/state';
import { rememberSearch } from '@/data/history';
import { changeFilters, clearFilters, useSearch, type Search } from '@/data/search-state';
import { tabNames } from '@/messages/common';
import { filterMessages, searchMessages as messages } from '@/messages/search';

import { IconButton } from '../kit/button';
import { SearchField } from '../kit/field';
import { SlidersHorizontal } from '../kit/icons';
import { Segments } from '../kit/segments';
import { saving } from '../kit/toast';
import { go } from '../shell/routes';
import { Screen } from '../shell/screen';
import { ActiveFilters, activeFilters } from './active-filters';
import { FilterSheet } from './filter-sheet';
import { MedicineList } from './medicine-list';
import { SearchOutcome } from './search-outcome';
import { SpeciesRow } from './species-row';
import { useReveal } from './use-reveal';

const MODES = SEARCH_MODES.map((key) => ({ key, label: messages.modes[key] }));
const setQuery = (query: string) => useSearch.setState({ query });
const setMode = (mode: SearchMode) => useSearch.setState({ mode });
const chooseSpecies = (species: SpeciesChoice | undefined) => changeFilters({ species });

function remember() {
  const { query, mode } = useSearch.getState();
  saving(rememberSearch(query, mode));
}

/** The field is outside the list and never remounts, so typing never loses the keyboard. */
function SearchBar({ onFilters }: { onFilters: () => void }) {
  const { query, mode } = useSearch();
  return (
    <View className="flex-row items-center gap-1 pl-4 pr-2 pt-3">
      <View className="min-w-0 flex-1">
        <SearchField
          label={messages.field}
          placeholder={messages.placeholders[mode]}
          inputMode={mode === 'code' ? 'numeric' : 'search'}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={remember}
        />
      </View>
      <IconButton label={filterMessages.title} icon={SlidersHorizontal} colour="brand" onPress={onFilters} />
    </View>
  );
}

const Modes = memo(function Modes({ mode }: { mode: SearchMode }) {
  return <Segments label={messages.modesLabel} segments={MODES} selected={mode} onSelect={setMode} />;
});

const Results = memo(function Results({ search, result }: { search: Search; result: SearchResult }) {
  const { index } = useCatalogue();
  const { query, mode, filters } = search;
  const reveal = useReveal(result, () => index.search(query, mode));
  const browsing = query.trim() === '';

  const { nationalCode } = reveal.unfiltered ?? result;
  const open = useCallback(
    (id: string) => {
      remember();
      // The species chosen now, which the cards may not have caught up with.
      go.record(id, { species: useSearch.getState().filters.species, nationalCode });
    },
    [nationalCode],
  );

  const header = (
    <>
      <Modes mode={mode} />
      <View className="pt-1">
        <SpeciesRow table={index.species} chosen={filters.species} onChoose={chooseSpecies} />
      </View>
      <ActiveFilters filters={filters} onRemove={(key) => changeFilters({ [key]: undefined })} />
      <SearchOutcome
        result={result}
        reveal={reveal}
        browsing={browsing}
        onSuggestion={setQuery}
        onClearFilters={activeFilters(filters).length > 0 ? clearFilters : undefined}
        narrowMode={mode === 'all' ? undefined : { name: messages.modes[mode], onWiden: () => setMode('all') }}
      />
    </>
  );
  return (
    <MedicineList
      index={index}
      rows={reveal.rows}
      isOutside={reveal.isOutside}
      onOpen={open}
      header={header}
      lettered={browsing}
      topKey={search}
    />
  );
});

/** Apart from the screen, so that a key press does not draw the header again. */
function Content() {
  const { index } = useCatalogue();
  // The letter appears at once; the cards follow as fast as the phone can draw them.
  const typed = useSearch();
  const search = useDeferredValue(typed);
  const result = useMemo(() => index.search(search.query, search.mode, search.filters), [index, search]);
  const [sheetOpen, setSheetOpen] = useState(false);

  const focused = useIsFocused();
  if (sheetOpen && !focused) setSheetOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  return (
    <>
      <SearchBar onFilters={openSheet} />
      <View aria-busy={search !== typed} className="flex-1">
        <Results search={search} result={result} />
      </View>
      {sheetOpen && <FilterSheet index={index} count={result.rows.length} onClosed={() => setSheetOpen(false)} />}
    </>
  );
}

export function SearchScreen() {
  return (
    <Screen title={tabNames.search} kind="tab">
      <Content />
    </Screen>
  );
}
