import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { useStored } from '@/data/stored/store';
import { tabNames } from '@/messages/common';
import { myDataMessages } from '@/messages/my-data';

import { Segments } from '../kit/segments';
import { Screen } from '../shell/screen';
import { DocumentsList } from './documents-list';
import { FavouritesList } from './favourites-list';
import { HistoryList } from './history-list';
import { NotesList } from './notes-list';

const SEGMENTS = [
  { key: 'favoritos', collection: 'favourite', Content: FavouritesList },
  { key: 'notas', collection: 'note', Content: NotesList },
  { key: 'historial', collection: 'history', Content: HistoryList },
  { key: 'documentos', collection: 'savedDoc', Content: DocumentsList },
] as const;

export function MyDataScreen({ segment }: { segment?: string }) {
  const counts = useStored(useShallow((state) => SEGMENTS.map(({ collection }) => state[collection].size)));
  const { key: selected, Content } = SEGMENTS.find(({ key }) => key === segment) ?? SEGMENTS[0];
  return (
    <Screen title={tabNames.myData} kind="tab">
      <Segments
        label={tabNames.myData}
        segments={SEGMENTS.map(({ key }, i) => ({ key, label: myDataMessages.segments[key], count: counts[i] }))}
        selected={selected}
        onSelect={(key) => router.setParams({ ver: key })}
      />
      <Content />
    </Screen>
  );
}
