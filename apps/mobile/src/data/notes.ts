import { randomUUID } from 'expo-crypto';

import { noteSchema } from '@/domain/note-rules';

import type { Item, MedicineRef } from './stored/schema';
import { put, remove, update } from './stored/store';

export type Note = Item<'note'>;
export type Draft = Item<'draft'>;

/** Far above a note's limit, so that an overlong paste survives to be shortened, and far below what Android can read back. */
const MAX_DRAFT_LENGTH = 100_000;

/** A draft belongs to the note being edited or, for a new note, to its medicine. */
export const draftIdOf = (medicine: MedicineRef, note?: Note): string => note?.id ?? medicine.medicineId;

function written({ medicineId, medicineName, registrationNumber }: MedicineRef, id: string, text: string): Draft {
  return { id, medicineId, medicineName, registrationNumber, text, updatedAt: new Date().toISOString() };
}

export async function keepDraft(medicine: MedicineRef, text: string, note?: Note): Promise<void> {
  const draft = written(medicine, draftIdOf(medicine, note), text);
  if (text.length <= MAX_DRAFT_LENGTH) await put('draft', draft.id, draft);
}

export const discardDraft = (draftId: string): Promise<() => Promise<unknown>> => remove('draft', [draftId]);

/** Rejects a text that is empty or too long. */
export async function saveNote(medicine: MedicineRef, typed: string, note?: Note): Promise<void> {
  const { text } = noteSchema.parse({ text: typed });
  const saved = written(medicine, note?.id ?? randomUUID(), text);
  await update('note', saved.id, (old) => ({ ...saved, createdAt: old?.createdAt ?? saved.updatedAt }));
  await discardDraft(draftIdOf(medicine, note));
}

export async function deleteNote({ id }: Note): Promise<() => Promise<unknown>> {
  const undos = [await remove('note', [id]), await discardDraft(id)];
  return () => Promise.all(undos.map((undo) => undo()));
}

export const newestFirst = <Written extends Draft>(notes: Iterable<Written>): Written[] =>
  [...notes].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
