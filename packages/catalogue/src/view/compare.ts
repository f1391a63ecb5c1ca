import { canonical } from '../fold.ts';
import type { RecordContent } from '../record/model.ts';
import { animalChoice, bearsOn, sortSpecies } from '../species/groups.ts';
import { joined } from './phrases.ts';
import { withdrawalView, type WithdrawalRowView, type WithdrawalValueView } from './withdrawal-view.ts';
import { withdrawalWords } from '../wording/withdrawal.ts';

export interface ComparedCell {
  species: string;
  tissue: string;
  /** Each medicine's values. It is `null` where the medicine says nothing of this animal, and empty where only of this tissue. */
  sides: (WithdrawalValueView[] | null)[];
  /** Each medicine's warnings about those values, as its own record shows them. */
  notes: string[][];
  differs: boolean;
}

const cellOf = ({ cells }: WithdrawalRowView, tissue: string) => cells.find(({ label }) => label === tissue);

/** A medicine's values for one animal and tissue, each naming its category where that is not the animal itself. */
const valuesOf = (rows: WithdrawalRowView[], animal: string, tissue: string): WithdrawalValueView[] =>
  rows.flatMap((row) =>
    (cellOf(row, tissue)?.values ?? []).map((value) => ({
      ...value,
      use: joined([row.label !== animal && row.label, value.use], ', ') || null,
    })),
  );

const notesOf = (rows: WithdrawalRowView[], tissue: string): string[] => [
  ...new Set(rows.flatMap((row) => cellOf(row, tissue)?.note ?? [])),
];

function differ(sides: ComparedCell['sides']): boolean {
  const waits = sides.map((values) => (values ?? []).filter(({ state }) => state !== 'notApplicable'));
  // Where a medicine has several lengths, which category and route has which one matters too.
  const byUse = waits.some((values) => new Set(values.map(({ length }) => length)).size > 1);
  const [first, second] = waits.map((values) =>
    [...new Set(values.map(({ length, use }) => (byUse ? canonical(`${length}|${use}`) : length)))].sort().join(),
  );
  return first !== second;
}

/** The two withdrawal tables, animal against animal, so that "Vacas en lactación" meets "Bovino" in one row. */
export function compareWithdrawal(left: RecordContent, right: RecordContent): ComparedCell[] {
  const tables = [withdrawalView(left), withdrawalView(right)];
  const animals = sortSpecies(tables.flat().flatMap(({ species }) => species ?? [])).map(animalChoice);
  const groups = [...new Map(animals.map((animal) => [animal.name, animal])).values()].map((animal) => ({
    name: animal.name,
    rows: tables.map((table) => table.filter(({ species }) => species && bearsOn(species, animal))),
  }));
  groups.push({
    name: withdrawalWords.noSpecies,
    rows: tables.map((table) => table.filter(({ species }) => !species)),
  });

  return groups.flatMap(({ name, rows }) => {
    const tissues = new Set(rows.flat().flatMap(({ cells }) => cells.map(({ label }) => label)));
    return [...tissues].map((tissue) => {
      const sides = rows.map((own) => (own.length > 0 ? valuesOf(own, name, tissue) : null));
      return { species: name, tissue, sides, notes: rows.map((own) => notesOf(own, tissue)), differs: differ(sides) };
    });
  });
}
