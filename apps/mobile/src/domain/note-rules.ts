import * as z from 'zod/mini';

import { noteMessages } from '@/messages/my-data';

export const MAX_NOTE_LENGTH = 5000;

/** In characters as people count them, so that an emoji or a decomposed accent is one. */
export const noteLength = (text: string): number => [...text.trim().normalize('NFC')].length;

export const noteSchema = z.object({
  text: z.string().check(
    z.trim(),
    z.minLength(1, noteMessages.empty),
    z.refine((text) => noteLength(text) <= MAX_NOTE_LENGTH, noteMessages.tooLong(MAX_NOTE_LENGTH)),
  ),
});
