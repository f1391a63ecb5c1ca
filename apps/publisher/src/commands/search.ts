import {
  categoryChoice,
  fold,
  groupChoice,
  MAX_QUERY_LENGTH,
  officialGroups,
  SEARCH_MODES,
  type Catalogue,
  type QueryRefusal,
  type SearchIndex,
  type SearchMode,
  type SearchResult,
  type SpeciesChoice,
} from '@vdr/catalogue';
import { Option, type Command } from 'commander';

import { PublisherError } from '../errors.ts';
import { withPublished } from '../published.ts';

interface SearchOptions {
  json?: boolean;
  mode: SearchMode | 'indication';
  species?: string;
}

const REFUSALS: Record<QueryRefusal, string> = {
  tooLong: `it is over the limit of ${MAX_QUERY_LENGTH} characters`,
  notANationalCode: 'a national code has 6 or 7 digits',
};

function speciesChoice({ species }: SearchIndex, typed: string): SpeciesChoice {
  const groups = officialGroups(species);
  const group = groups.find((name) => fold(name) === fold(typed));
  if (group) return groupChoice(group);
  const category = species.find(({ name }) => fold(name) === fold(typed));
  if (category) return categoryChoice(category);
  throw new PublisherError(
    `"${typed}" is neither a species group nor a category. The groups are: ${groups.join(', ')}.`,
  );
}

async function searcher(
  catalogue: Catalogue,
  { mode, species: typed }: SearchOptions,
): Promise<(query: string) => SearchResult> {
  const species = typed === undefined ? undefined : speciesChoice(catalogue.index, typed);
  if (mode !== 'indication') return (query) => catalogue.index.search(query, mode, { species });
  const indications = await catalogue.indications();
  return (query) => indications.search(query, species);
}

async function search(dir: string, queries: string[], options: SearchOptions): Promise<void> {
  await withPublished(dir, async ({ catalogue }) => {
    const find = await searcher(catalogue, options);
    for (const query of queries) {
      const { rows, suggestions, hiddenByFilters, refusal } = find(query);
      const label = JSON.stringify(query.length > MAX_QUERY_LENGTH ? `${query.slice(0, 40)}…` : query);
      if (refusal) console.error(`${label} was not searched: ${REFUSALS[refusal]}.`);
      if (/^--[a-z]/.test(query)) console.error(`${label} is no option, so it was taken as a query.`);
      const results = rows.map((row) => {
        const { registrationNumber, name } = catalogue.index.row(row);
        return { registrationNumber, name };
      });
      const lines = [
        `${label}: ${results.length} found${hiddenByFilters > 0 ? `, and ${hiddenByFilters} hidden by --species` : ''}`,
        ...results.map(({ registrationNumber, name }) => `${registrationNumber}\t${name}`),
        ...suggestions.map((suggestion) => `Did you mean "${suggestion}"?`),
      ];
      console.log(options.json ? JSON.stringify({ results, suggestions, hiddenByFilters }) : lines.join('\n'));
    }
  });
}

export function addSearchCommand(program: Command): void {
  program
    .command('search')
    .description("run the app's search")
    .argument('<dir>', 'the folder that holds catalogue/')
    .argument('<query...>', 'each argument is one query')
    .option('--json', 'print one line of JSON for each query')
    .addOption(new Option('--mode <mode>', 'what to search').choices([...SEARCH_MODES, 'indication']).default('all'))
    .option('--species <group>', 'an official group, or an exact category')
    // A query may start with a dash.
    .helpOption('--help')
    .allowUnknownOption()
    .action(search);
}
