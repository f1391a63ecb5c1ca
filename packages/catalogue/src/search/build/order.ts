import { fold } from '../../fold.ts';
import type { MedicineRecord } from '../../record/model.ts';
import { sortSpecies } from '../../species/groups.ts';
import type { Species } from '../../species/model.ts';
import { canonicalNumber } from '../language/strengths.ts';
import { byCodeUnits } from '../store/sorted.ts';

const INITIALS = '#ABCDEFGHIJKLMNÑOPQRSTUVWXYZ';
const spanish = new Intl.Collator('es', { sensitivity: 'base' }).compare;

export function initialOf(name: string): string {
  const first = name.normalize('NFC').trim().slice(0, 1).toUpperCase();
  const letter = first === 'Ñ' ? first : fold(first).toUpperCase();
  return letter.length === 1 && INITIALS.includes(letter) ? letter : '#';
}

/** Numbers get one width, so that 2,5 mg comes before 10 mg and 1,25 before 1,5. */
const withEvenNumbers = (name: string) =>
  name.replace(/\d+(?:[.,]\d+)*/g, (number) => {
    const [whole = '', fraction = ''] = canonicalNumber(number).split('.');
    return whole.padStart(10, '0') + fraction.padEnd(4, '0');
  });

/** The order of the index's rows: by name in Spanish, and namesakes by registration number. */
export function sortRecords(records: readonly MedicineRecord[]): MedicineRecord[] {
  return records
    .map((record) => ({
      record,
      initial: INITIALS.indexOf(initialOf(record.name)),
      name: withEvenNumbers(record.name.trim()),
      number: withEvenNumbers(record.registrationNumber),
    }))
    .sort(
      (a, b) =>
        a.initial - b.initial ||
        spanish(a.name, b.name) ||
        byCodeUnits(a.number, b.number) ||
        byCodeUnits(a.record.id, b.record.id),
    )
    .map(({ record }) => record);
}

/** Some texts, each once and in Spanish order, and a way to find their places. */
export function listOf(texts: readonly string[]): { items: string[]; placeOf: (text: string) => number } {
  const items = [...new Set(texts)].sort((a, b) => spanish(a, b) || byCodeUnits(a, b));
  const places = new Map(items.map((item, place) => [item, place]));
  return { items, placeOf: (text) => places.get(text) ?? -1 };
}

/** Each code once, in display order. Where two share a code, the later one stands. */
export function speciesListOf(all: readonly Species[]): { items: Species[]; placeOf: (code: string) => number } {
  const distinct = [...new Map(all.map((species) => [species.code, species])).values()];
  const items = sortSpecies(distinct.sort((a, b) => byCodeUnits(a.code, b.code))).map(
    ({ code, name, officialGroup, groupCode }) => ({ code, name, officialGroup, groupCode }),
  );
  const places = new Map(items.map(({ code }, place) => [code, place]));
  return { items, placeOf: (code) => places.get(code) ?? -1 };
}
