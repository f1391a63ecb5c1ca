import { dateTimeText } from '@vdr/catalogue';
import { useMemo } from 'react';

import { deleteNote, discardDraft, newestFirst, type Draft, type Note } from '@/data/notes';
import { useStored } from '@/data/stored/store';
import { noteMessages as messages } from '@/messages/my-data';

import { NotebookPen } from '../kit/icons';
import { Text } from '../kit/text';
import { withUndo } from '../kit/toast';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

const isSaved = (item: Note | Draft): item is Note => 'createdAt' in item;

/** The text is whole here, because this list stays open when the record does not. */
const noteRow = (item: Note | Draft) => (
  <EntryRow
    title={item.medicineName}
    detail={dateTimeText(item.updatedAt)}
    onOpen={() => go.record(item.medicineId)}
    onDelete={() =>
      isSaved(item) ? withUndo(messages.deleted, deleteNote(item)) : withUndo(messages.discarded, discardDraft(item.id))
    }
  >
    {!isSaved(item) && <Text variant="label">{messages.draft}</Text>}
    <Text>{item.text}</Text>
  </EntryRow>
);

// The draft of an edit has its note's id.
const keyOf = (item: Note | Draft) => `${isSaved(item) ? 'note' : 'draft'}/${item.id}`;

export function NotesList() {
  const notes = useStored(({ note }) => note);
  const drafts = useStored(({ draft }) => draft);
  const items = useMemo(
    () => [...newestFirst(drafts.values()).filter(({ text }) => text.trim()), ...newestFirst(notes.values())],
    [notes, drafts],
  );
  return <EntryList items={items} keyOf={keyOf} row={noteRow} icon={NotebookPen} messages={messages} />;
}
