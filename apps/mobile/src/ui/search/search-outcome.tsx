import type { SearchResult } from '@vdr/catalogue';
import { View } from 'react-native';

import { filterMessages, searchMessages as messages } from '@/messages/search';

import { Button } from '../kit/button';
import { Card } from '../kit/card';
import { Chip, Wrap } from '../kit/chip';
import { SearchX } from '../kit/icons';
import { StateView } from '../kit/states';
import { Text } from '../kit/text';
import { ListLabel } from './medicine-list';
import type { Reveal } from './use-reveal';

interface Props {
  result: SearchResult;
  reveal?: Reveal<SearchResult>;
  /** Nothing is typed, so the list is the catalogue itself. */
  browsing?: boolean;
  onSuggestion: (query: string) => void;
  /** Set while any filter is active. */
  onClearFilters?: () => void;
  /** Set while the search looks in one field only. */
  narrowMode?: { name: string; onWiden: () => void };
}

function NoResults({ result, browsing, onClearFilters, narrowMode }: Props) {
  // The way out is then the button above, which keeps the chosen species for the record's warnings.
  const hasHidden = result.hiddenByFilters > 0 && !browsing;
  const way = result.refusal
    ? { reason: messages.refusals[result.refusal] }
    : onClearFilters
      ? {
          reason: messages.tryWithoutFilters,
          action: hasHidden ? undefined : { label: filterMessages.clear, onPress: onClearFilters },
        }
      : narrowMode
        ? {
            reason: messages.noResultsInMode(narrowMode.name),
            action: { label: messages.searchEverything, onPress: narrowMode.onWiden },
          }
        : { reason: messages.noResultsReason };
  return <StateView icon={SearchX} title={messages.noResults} {...way} />;
}

/** What stands between the filters and the first card: suggestions, hidden matches, and the count or why there is none. */
export function SearchOutcome(props: Props) {
  const { result, reveal, browsing = false, onSuggestion } = props;
  const { suggestions, hiddenByFilters } = result;
  const { rows } = reveal ?? result;
  return (
    <>
      {suggestions.length > 0 && (
        <Wrap className="gap-x-2 px-4 pt-1">
          <Text variant="strong">{messages.didYouMean}</Text>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onSuggestion(suggestion)} />
          ))}
        </Wrap>
      )}
      {hiddenByFilters > 0 && reveal && !browsing && (
        <View className="px-4 pt-1">
          <Card className="flex-row flex-wrap items-center justify-between py-0.5 pl-3.5 pr-1">
            <Text variant="small">
              {reveal.unfiltered ? messages.revealed(hiddenByFilters) : messages.hidden(hiddenByFilters)}
            </Text>
            <Button
              kind="link"
              label={reveal.unfiltered ? messages.hideAgain : messages.showHidden(hiddenByFilters)}
              onPress={reveal.toggle}
            />
          </Card>
        </View>
      )}
      {rows.length > 0 ? (
        <ListLabel label={browsing ? messages.catalogue : messages.results} count={rows.length} />
      ) : (
        <NoResults {...props} />
      )}
    </>
  );
}
