import { joined, MAX_QUERY_LENGTH, searchPages } from '@vdr/catalogue';

import { View } from 'react-native';

import { documentMessages as messages } from '@/messages/documents';
import { searchMessages } from '@/messages/search';

import { SearchX } from '../kit/icons';
import { List } from '../kit/list';
import { LinkRow } from '../kit/rows';
import { StateView } from '../kit/states';
import { Text } from '../kit/text';

export function DocumentHits({
  pages,
  query,
  onPage,
}: {
  pages: string[];
  query: string;
  onPage: (page: number) => void;
}) {
  const tooLong = query.length > MAX_QUERY_LENGTH;
  const reason = tooLong ? searchMessages.refusals.tooLong : searchMessages.noResultsReason;
  return (
    <List
      data={searchPages(pages, query)}
      topKey={query}
      ListEmptyComponent={<StateView icon={SearchX} title={searchMessages.noResults} reason={reason} />}
      renderItem={({ item: { page, count, excerpt } }) => (
        <View className="border-b border-divider bg-card">
          <LinkRow onPress={() => onPage(page)}>
            <Text variant="strong">{joined([messages.page(page), messages.hits(count)])}</Text>
            <Text variant="small" colour="muted">
              {excerpt}
            </Text>
          </LinkRow>
        </View>
      )}
    />
  );
}
