import { dateTimeText } from '@vdr/catalogue';
import { useState } from 'react';
import { View } from 'react-native';

import { deleteNote, newestFirst, type Note } from '@/data/notes';
import type { MedicineRef } from '@/data/stored/schema';
import { useStored } from '@/data/stored/store';
import { noteMessages as messages } from '@/messages/my-data';

import { IconButton } from '../kit/button';
import { Card } from '../kit/card';
import { Pencil, Trash } from '../kit/icons';
import { Text } from '../kit/text';
import { withUndo } from '../kit/toast';
import { NoteEditor } from './note-editor';

function EditableNote({ note }: { note: Note }) {
  const [editing, setEditing] = useState(false);
  const hasDraft = useStored(({ draft }) => draft.has(note.id));
  if (editing || hasDraft) return <NoteEditor medicine={note} note={note} onClose={() => setEditing(false)} />;
  return (
    <Card className="pl-3.5 pt-3">
      <Text selectable className="pr-3.5">
        {note.text}
      </Text>
      <View className="flex-row items-center">
        <Text variant="small" colour="muted" className="min-w-0 flex-1">
          {dateTimeText(note.updatedAt)}
        </Text>
        <IconButton label={messages.edit} icon={Pencil} onPress={() => setEditing(true)} />
        <IconButton label={messages.delete} icon={Trash} onPress={() => withUndo(messages.deleted, deleteNote(note))} />
      </View>
    </Card>
  );
}

export function MedicineNotes({ medicine }: { medicine: MedicineRef }) {
  const notes = [...useStored(({ note }) => note).values()].filter(
    ({ medicineId }) => medicineId === medicine.medicineId,
  );
  return (
    <>
      {newestFirst(notes).map((note) => (
        <EditableNote key={note.id} note={note} />
      ))}
      <NoteEditor medicine={medicine} />
    </>
  );
}
