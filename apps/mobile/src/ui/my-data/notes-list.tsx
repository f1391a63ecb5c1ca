import { dateTimeText } from '@vdr/catalogue';
import { useMemo } from 'react';

import { deleteNote, newestNotesFirst, type Note } from '@/data/notes';
import { useStored } from '@/data/stored/store';
import { noteMessages as messages } from '@/messages/my-data';

import { NotebookPen } from '../kit/icons';
import { Text } from '../kit/text';
import { withUndo } from '../kit/toast';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

function DraftMark({ noteId }: { noteId: string }) {
  return useStored(({ draft }) => draft.has(noteId)) ? <Text variant="smallStrong">{messages.unsavedEdit}</Text> : null;
}

/** The text is whole here, because this list stays open when the record does not. */
const noteRow = (note: Note) => (
  <EntryRow
    title={note.medicineName}
    detail={dateTimeText(note.updatedAt)}
    onOpen={() => go.record(note.medicineId)}
    onDelete={() => withUndo(messages.deleted, deleteNote(note))}
  >
    <Text>{note.text}</Text>
    <DraftMark noteId={note.id} />
  </EntryRow>
);

export function NotesList() {
  const notes = useStored(({ note }) => note);
  const items = useMemo(() => newestNotesFirst(notes.values()), [notes]);
  return <EntryList items={items} keyOf={({ id }) => id} row={noteRow} icon={NotebookPen} messages={messages} />;
}
