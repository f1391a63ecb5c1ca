import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { discardDraft, draftIdOf, keepDraft, saveNote, type Note } from '@/data/notes';
import type { MedicineRef } from '@/data/stored/schema';
import { stored } from '@/data/stored/store';
import { MAX_NOTE_LENGTH, noteLength, noteSchema } from '@/domain/note-rules';
import { commonMessages } from '@/messages/common';
import { noteMessages as messages } from '@/messages/my-data';

import { Button } from '../kit/button';
import { Card } from '../kit/card';
import { Wrap } from '../kit/chip';
import { Field } from '../kit/field';
import { haptics } from '../kit/haptics';
import { Text } from '../kit/text';
import { saving, showToast, withUndo } from '../kit/toast';

interface Props {
  medicine: MedicineRef;
  note?: Note;
  onClose?: () => void;
}

/** What is typed is kept as a draft, so that leaving the screen or a killed app loses nothing. */
export function NoteEditor({ medicine, note, onClose }: Props) {
  const draftId = draftIdOf(medicine, note);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: stored().draft.get(draftId)?.text ?? note?.text ?? '' },
  });

  const save = handleSubmit(async ({ text }) => {
    try {
      await saveNote(medicine, text, note);
    } catch {
      return setError('text', { message: commonMessages.saveFailed });
    }
    haptics.saved();
    showToast(messages.saved);
    reset({ text: '' });
    onClose?.();
  });

  function cancel() {
    if (stored().draft.has(draftId)) withUndo(messages.discarded, discardDraft(draftId));
    onClose?.();
  }

  return (
    <Card>
      <Controller
        control={control}
        name="text"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            <Field
              label={note ? messages.edit : messages.field}
              placeholder={messages.placeholder}
              multiline
              textAlignVertical="top"
              className="!min-h-28 font-regular text-body"
              value={value}
              error={error?.message}
              onChangeText={(text) => {
                onChange(text);
                saving(keepDraft(medicine, text, note));
              }}
            />
            <Text variant="figureSmall" colour={noteLength(value) > MAX_NOTE_LENGTH ? 'error' : 'muted'}>
              {messages.length(noteLength(value), MAX_NOTE_LENGTH)}
            </Text>
          </>
        )}
      />
      <Wrap className="gap-2">
        <Button label={messages.save} busy={formState.isSubmitting} onPress={() => void save()} />
        {note && <Button kind="link" label={commonMessages.cancel} onPress={cancel} />}
      </Wrap>
    </Card>
  );
}
