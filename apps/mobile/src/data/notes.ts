import { randomUUID } from 'expo-crypto';

import { noteSchema } from '@/domain/note-rules';

import type { Item, MedicineRef } from './stored/schema';
import { put, remove, update } from './stored/store';

export type Note = Item<'note'>;

/** Far above a note's limit, so that an overlong paste survives to be shortened, and far below what Android can read back. */
const MAX_DRAFT_LENGTH = 100_000;

/** A draft belongs to the note being edited or, for a new note, to its medicine. */
export const draftIdOf = (medicine: MedicineRef, note?: Note): string => note?.id ?? medicine.medicineId;

export async function keepDraft(draftId: string, text: string): Promise<void> {
  if (text.length <= MAX_DRAFT_LENGTH) await put('draft', draftId, { text });
}

export const discardDraft = (draftId: string): Promise<() => Promise<unknown>> => remove('draft', [draftId]);

/** Rejects a text that is empty or too long. */
export async function saveNote(medicine: MedicineRef, typed: string, note?: Note): Promise<void> {
  const { text } = noteSchema.parse({ text: typed });
  const { medicineId, medicineName, registrationNumber } = medicine;
  const id = note?.id ?? randomUUID();
  const updatedAt = new Date().toISOString();
  await update('note', id, (old) => ({
    id,
    medicineId,
    medicineName,
    registrationNumber,
    text,
    createdAt: old?.createdAt ?? updatedAt,
    updatedAt,
  }));
  await discardDraft(draftIdOf(medicine, note));
}

export async function deleteNote({ id }: Note): Promise<() => Promise<unknown>> {
  const undo = await remove('note', [id]);
  await discardDraft(id);
  return undo;
}

export const newestNotesFirst = (notes: Iterable<Note>): Note[] =>
  [...notes].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
