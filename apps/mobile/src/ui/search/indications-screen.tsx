import { joined, recordWords, type IndicationIndex, type SearchIndex, type SpeciesChoice } from '@vdr/catalogue';
import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { useIndications } from '@/data/catalogue/queries';
import { rememberSearch } from '@/data/history';
import { useIndicationSearch } from '@/data/search-state';
import { tabNames } from '@/messages/common';
import { indicationMessages as messages } from '@/messages/search';

import { SearchField } from '../kit/field';
import { Stethoscope } from '../kit/icons';
import { StateView } from '../kit/states';
import { saving } from '../kit/toast';
import { Unread } from '../shell/problems';
import { go } from '../shell/routes';
import { Screen } from '../shell/screen';
import { ActiveFilters } from './active-filters';
import { MedicineList } from './medicine-list';
import { SearchOutcome } from './search-outcome';
import { SpeciesRow } from './species-row';
import { useReveal } from './use-reveal';

const setQuery = (query: string) => useIndicationSearch.setState({ query });
const chooseSpecies = (species?: SpeciesChoice) => useIndicationSearch.setState({ species });
const remember = () => saving(rememberSearch(useIndicationSearch.getState().query, 'indication'));

function open(id: string) {
  remember();
  go.record(id, { species: useIndicationSearch.getState().species });
}

interface Props {
  index: SearchIndex;
  indications: IndicationIndex;
  query: string;
  species?: SpeciesChoice;
}

const Results = memo(function Results({ index, indications, query, species }: Props) {
  const result = useMemo(() => indications.search(query, species), [indications, query, species]);
  const reveal = useReveal(result, () => indications.search(query));
  const matchOf = (row: number) =>
    (reveal.unfiltered && reveal.isOutside(row) ? reveal.unfiltered : result)
      .matched(row)
      .map((match) => joined([match.species?.name ?? recordWords.everySpecies, match.term], ': '))
      .join('\n');

  const header = (
    <>
      <SpeciesRow table={index.species} chosen={species} onChoose={chooseSpecies} />
      <ActiveFilters filters={{ species }} onRemove={() => chooseSpecies()} />
      {query.trim() === '' ? (
        <StateView icon={Stethoscope} title={messages.promptTitle} reason={messages.promptReason} />
      ) : (
        <SearchOutcome
          result={result}
          reveal={reveal}
          onSuggestion={setQuery}
          onClearFilters={species && (() => chooseSpecies())}
        />
      )}
    </>
  );
  return (
    <MedicineList
      index={index}
      rows={reveal.rows}
      isOutside={reveal.isOutside}
      onOpen={open}
      header={header}
      matchOf={matchOf}
      topKey={query}
    />
  );
});

/** Apart from the screen, so that a key press does not draw the header again. */
function Content() {
  const read = useIndications();
  const search = useIndicationSearch();
  const deferred = useDeferredValue(search);
  return (
    <>
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label={messages.field}
          placeholder={messages.placeholder}
          value={search.query}
          onChangeText={setQuery}
          onSubmitEditing={remember}
        />
      </View>
      {read.data ? <Results {...read.data} {...deferred} /> : <Unread query={read} />}
    </>
  );
}

export function IndicationsScreen() {
  return (
    <Screen title={tabNames.indications} kind="tab">
      <Content />
    </Screen>
  );
}
