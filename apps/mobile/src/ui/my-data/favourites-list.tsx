import { changeWords, recordWords } from '@vdr/catalogue';
import { useMemo } from 'react';

import { useCatalogueState } from '@/data/catalogue/state';
import { removeFavourite } from '@/data/favourites/actions';
import { useStored } from '@/data/stored/store';
import { sortFavourites, type Favourite } from '@/domain/favourite-rules';
import { favouriteMessages as messages } from '@/messages/favourites';

import { Star } from '../kit/icons';
import { Text } from '../kit/text';
import { withUndo } from '../kit/toast';
import { toneOfChanges } from '../record/severity';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

function FavouriteRow({ medicineId, medicineName, registrationNumber, changes, vanished }: Favourite) {
  const status = useCatalogueState(({ catalogue }) => {
    const row = catalogue?.index.rowOf(medicineId);
    return row === undefined ? undefined : catalogue?.index.row(row).status;
  });
  const withdrawn = status !== undefined && status !== 'authorised';
  const [main, ...others] = changes;
  // A supply note can run to many lines, which the record shows whole.
  const headline = main ? main.text.split('\n')[0] : vanished && changeWords.vanished;
  return (
    <EntryRow
      title={medicineName}
      detail={registrationNumber}
      tone={withdrawn ? 'danger' : (toneOfChanges(changes) ?? (vanished ? 'missing' : null))}
      onOpen={() => go.record(medicineId)}
      onDelete={() => withUndo(messages.removed, removeFavourite(medicineId))}
    >
      {withdrawn && <Text variant="label">{recordWords.status[status]}</Text>}
      {main && <Text variant="label">{changeWords.severity[main.severity]}</Text>}
      {headline ? <Text>{headline}</Text> : null}
      {others.length > 0 && (
        <Text variant="small" colour="muted">
          {messages.moreChanges(others.length)}
        </Text>
      )}
    </EntryRow>
  );
}

export function FavouritesList() {
  const favourites = useStored(({ favourite }) => favourite);
  const items = useMemo(() => sortFavourites(favourites.values()), [favourites]);
  return (
    <EntryList
      items={items}
      keyOf={({ medicineId }) => medicineId}
      row={(item) => <FavouriteRow {...item} />}
      icon={Star}
      messages={messages}
    />
  );
}
