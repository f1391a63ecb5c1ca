import { medicineId } from '../record/id.ts';
import type { Status } from '../record/model.ts';
import { unpackNumbers } from './store/packing.ts';
import { STATUSES, type StoredRows } from './stored-index.ts';
import type { MedicineRow } from './types.ts';

const LISTS_START = 6;

export const substanceSetOf = (stored: StoredRows, row: number): number =>
  unpackNumbers(stored.facts[row] ?? '')[3] ?? 0;

/** A row is unpacked when a list first shows it, and is the same object from then on. */
export function rowReader(stored: StoredRows): (row: number) => MedicineRow {
  const unpacked = new Map<number, MedicineRow>();

  function unpack(row: number): MedicineRow {
    const name = stored.names[row];
    const registrationNumber = stored.registrationNumbers[row];
    if (name === undefined || registrationNumber === undefined) throw new RangeError(`There is no row ${row}`);
    const facts = unpackNumbers(stored.facts[row] as string);
    const formsEnd = LISTS_START + (facts[4] as number);
    const substancesEnd = formsEnd + (facts[5] as number);
    const pick = <Item>(items: Item[], from: number, to?: number) =>
      facts.slice(from, to).map((at) => items[at] as Item);
    return {
      id: medicineId(registrationNumber),
      registrationNumber,
      name,
      holder: stored.holders[(facts[2] as number) - 1] ?? null,
      forms: pick(stored.forms, LISTS_START, formsEnd),
      substances: pick(stored.substances, formsEnd, substancesEnd),
      species: pick(stored.species, substancesEnd),
      status: STATUSES[facts[0] as number] as Status,
      marketed: facts[1] === 1,
    };
  }

  return (row) => {
    let known = unpacked.get(row);
    if (!known) unpacked.set(row, (known = unpack(row)));
    return known;
  };
}
