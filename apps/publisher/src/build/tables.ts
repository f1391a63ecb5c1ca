import type { Catalogue, RecordContent } from '@vdr/catalogue';
import type { AtcvetLabel } from '@vdr/catalogue/publishing';

import type { AgencyClient } from '../agency/client.ts';
import { readNomenclator, type Nomenclator } from '../agency/nomenclator.ts';
import type { SupplyRow } from '../agency/replies.ts';
import { readAtcvetLabels, readSpeciesRows, readSupplyRows } from '../agency/rest.ts';
import { PublisherError, reasonOf } from '../errors.ts';
import { byCodeUnits } from '../mapping/canonical.ts';
import { speciesOfRows, speciesTable, type SpeciesTable } from '../mapping/species-table.ts';
import type { Report } from './report.ts';

/** What the agency says of all medicines at once. A source that failed is `null`, or its last published copy. */
export interface Tables {
  species: SpeciesTable;
  atcvet: AtcvetLabel[];
  supply: Map<string, SupplyRow[]> | null;
  nomenclator: Nomenclator | null;
}

async function publishedLabels(catalogue: Catalogue | undefined): Promise<AtcvetLabel[]> {
  const tree = await catalogue?.atcvet();
  const under = (parent: string | null): AtcvetLabel[] =>
    (tree?.children(parent) ?? []).flatMap(({ code, label }) => [
      ...(label === code ? [] : [{ code, label }]),
      ...under(code),
    ]);
  return under(null);
}

export async function readTables(
  client: AgencyClient,
  published: Catalogue | undefined,
  report: Report,
): Promise<Tables> {
  const attempt = <Value>(name: string, reading: Promise<Value>) =>
    reading.catch((error: unknown) => {
      report.problem(name, `${reasonOf(error)}${published ? '; its last published copy stays' : ''}`);
      return null;
    });

  const [freshSpecies, atcvet, supply, nomenclator] = await Promise.all([
    attempt('The species table', readSpeciesRows(client).then(speciesOfRows)),
    attempt('The ATCvet table', readAtcvetLabels(client)),
    attempt('The list of supply problems', readSupplyRows(client)),
    attempt('The nomenclátor (prescripcionVET.zip)', readNomenclator(client)),
  ]);
  const species = freshSpecies ?? published?.index.species;
  if (!species) throw new PublisherError('The species table could not be read, and there is no earlier copy.');
  return {
    species: speciesTable(species),
    atcvet: atcvet ?? (await publishedLabels(published)),
    supply,
    nomenclator,
  };
}

/** The agency's table, and the labels that only records give. */
export function atcvetLabels(table: readonly AtcvetLabel[], records: readonly RecordContent[]): AtcvetLabel[] {
  const cited = records.flatMap((record) =>
    Object.entries(record.atcvetLabels).map(([code, label]) => ({ code, label })),
  );
  const byLabel = (a: AtcvetLabel, b: AtcvetLabel) => byCodeUnits(a.label, b.label);
  const labels = new Map([...cited.sort(byLabel), ...table.toSorted(byLabel)].map((row) => [row.code, row]));
  return [...labels.values()].sort((a, b) => byCodeUnits(a.code, b.code));
}
