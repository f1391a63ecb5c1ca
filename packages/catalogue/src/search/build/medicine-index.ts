import { fold } from '../../fold.ts';
import type { MedicineRecord } from '../../record/model.ts';
import { withdrawalState, withdrawalTable } from '../../record/withdrawal.ts';
import type { Species } from '../../species/model.ts';
import { FACET } from '../facets.ts';
import { nationalCodeOf, registrationKey } from '../identifiers.ts';
import { buildKeyTable } from '../store/key-table.ts';
import { buildNumberTable } from '../store/number-table.ts';
import { packNumbers, packRows } from '../store/packing.ts';
import { byCodeUnits } from '../store/sorted.ts';
import { standingOf, STANDINGS, STATUSES, type StoredIndex } from '../stored-index.ts';
import { buildMedicineVocabulary } from './medicine-words.ts';
import { initialOf, listOf, sortRecords, speciesListOf } from './order.ts';

const substancesOf = ({ composition }: MedicineRecord) => [...new Set(composition.map(({ substance }) => substance))];
const substanceSetName = (record: MedicineRecord) => [...new Set(substancesOf(record).map(fold))].sort().join('\n');

export function buildSearchIndex(unsorted: readonly MedicineRecord[], table: readonly Species[]): StoredIndex {
  const records = sortRecords(unsorted);
  const species = speciesListOf([...records.flatMap((record) => record.species), ...table]);
  const listedCodes = new Set(table.map(({ code }) => code));
  const holders = listOf(records.flatMap(({ holder }) => holder ?? []));
  const substances = listOf(records.flatMap(substancesOf));
  const forms = listOf(records.flatMap((record) => record.forms));
  const routes = listOf(records.flatMap((record) => record.routes));
  // The empty set sorts first, so it is set 0.
  const sets = listOf(['', ...records.map(substanceSetName)]);
  const setOf = (record: MedicineRecord) => sets.placeOf(substanceSetName(record));
  const targetsOf = ({ speciesCodes }: MedicineRecord) =>
    [...new Set(speciesCodes.map(species.placeOf))].filter((place) => place >= 0).sort((a, b) => a - b);

  const factsOf = (record: MedicineRecord) => [
    STATUSES.indexOf(record.status),
    Number(record.marketed),
    record.holder === null ? 0 : holders.placeOf(record.holder) + 1,
    setOf(record),
    record.forms.length,
    substancesOf(record).length,
    ...record.forms.map(forms.placeOf),
    ...substancesOf(record).map(substances.placeOf),
    ...targetsOf(record),
  ];

  function facetsOf(record: MedicineRecord): string[] {
    const withdrawal = withdrawalTable(record);
    return [
      ...record.atcvetCodes.filter((code) => code.trim() !== '').map(FACET.atcvet),
      ...record.forms.map((form) => FACET.form(forms.placeOf(form))),
      ...record.routes.map((route) => FACET.route(routes.placeOf(route))),
      ...targetsOf(record).map(FACET.species),
      ...(record.prescription === null ? [] : [FACET.prescription(record.prescription)]),
      FACET.marketed(record.marketed),
      FACET.withdrawal(withdrawalState(withdrawal)),
      ...withdrawal.flatMap((row) =>
        row.species ? FACET.withdrawal(withdrawalState([row]), species.placeOf(row.species.code)) : [],
      ),
    ];
  }

  const codesOf = ({ packs, nationalCode }: MedicineRecord) =>
    [nationalCode ?? '', ...packs.map((pack) => pack.nationalCode)].flatMap((code) => nationalCodeOf(code) ?? []);
  const rowsStanding = (standing: number) =>
    records.flatMap(({ status, marketed }, row) => (standingOf(status, marketed) === standing ? row : []));

  return {
    rows: {
      names: records.map(({ name }) => name),
      registrationNumbers: records.map(({ registrationNumber }) => registrationNumber),
      facts: records.map((record) => packNumbers(factsOf(record))),
      holders: holders.items,
      substances: substances.items,
      forms: forms.items,
      species: species.items,
    },
    unlistedSpecies: species.items.flatMap(({ code }, place) => (listedCodes.has(code) ? [] : place)),
    routes: routes.items,
    byId: records
      .map(({ id }, row) => ({ id, row }))
      .sort((a, b) => byCodeUnits(a.id, b.id))
      .map(({ row }) => row),
    initials: records.map(({ name }) => initialOf(name)).join(''),
    standings: STANDINGS.map((standing) => packRows(rowsStanding(standing))),
    vocabulary: buildMedicineVocabulary(records),
    facets: buildKeyTable(records.map(facetsOf)),
    substanceSets: buildKeyTable(records.map(setOf).map((set) => (set === 0 ? [] : [String(set)]))),
    nationalCodes: buildNumberTable(records.map((record) => codesOf(record).map(Number))),
    registrations: buildKeyTable(
      records.map(({ registrationNumber }) => [registrationKey(registrationNumber)].filter((key) => key !== '')),
    ),
  };
}
