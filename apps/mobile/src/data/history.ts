import { fold, MAX_QUERY_LENGTH, squeeze, type SearchMode } from '@vdr/catalogue';
import { randomUUID } from 'expo-crypto';

import { serial } from './serial';
import type { Item, MedicineRef } from './stored/schema';
import { loadStored, put, remove, stored } from './stored/store';

export type HistoryEntry = Item<'history'>;
type Subject = MedicineRef | { query: string; mode: string };

export const HISTORY_LIMIT = 500;
const MIN_QUERY_LENGTH = 3;
const inOrder = serial();

export const newestEntriesFirst = (entries: Iterable<HistoryEntry>): HistoryEntry[] =>
  [...entries].reverse().sort((a, b) => (a.at < b.at ? 1 : -Number(a.at > b.at)));

const subjectKey = (subject: Subject) =>
  'query' in subject ? `${subject.mode}:${fold(subject.query)}` : subject.medicineId;

/** A repeated search or record moves to the top instead of filling the list. */
const add = (subject: Subject) =>
  inOrder(async () => {
    await loadStored();
    const entries = newestEntriesFirst(stored().history.values());
    const key = subjectKey(subject);
    const id = entries.find((entry) => subjectKey(entry) === key)?.id ?? randomUUID();
    await put('history', id, { ...subject, id, at: new Date().toISOString() });
    const dropped = entries.filter((entry) => entry.id !== id).slice(HISTORY_LIMIT - 1);
    if (dropped.length > 0)
      await remove(
        'history',
        dropped.map((entry) => entry.id),
      );
  });

export const rememberView = (medicine: MedicineRef): Promise<void> => add(medicine);

export async function rememberSearch(typed: string, mode: SearchMode | 'indication'): Promise<void> {
  const query = squeeze(typed);
  if (query.length >= MIN_QUERY_LENGTH && query.length <= MAX_QUERY_LENGTH) await add({ query, mode });
}
