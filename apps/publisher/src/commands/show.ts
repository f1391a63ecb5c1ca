import { recordText, squeeze } from '@vdr/catalogue';
import type { Command } from 'commander';

import { PublisherError } from '../errors.ts';
import { withPublished } from '../published.ts';

async function show(dir: string, words: string[]): Promise<void> {
  const typed = squeeze(words.join(' '));
  await withPublished(dir, async ({ catalogue, meta }) => {
    const { rows, suggestions } = catalogue.index.search(typed, 'registration');
    const found = typed === '' ? [] : rows.map((row) => catalogue.index.row(row));
    const match = found.length === 1 ? found[0] : found.find(({ registrationNumber }) => registrationNumber === typed);
    const record = match && (await catalogue.record(match.id));
    if (record) return console.log(recordText(record, { checkedAt: meta.checkedAt }));
    const hint = suggestions.length > 0 ? ` Did you mean ${suggestions.join(' or ')}?` : '';
    throw new PublisherError(
      found.length > 1
        ? `"${typed}" could be any of: ${found.map(({ registrationNumber }) => registrationNumber).join(', ')}.`
        : `No medicine has the registration number "${typed}".${hint}`,
    );
  });
}

export function addShowCommand(program: Command): void {
  program
    .command('show')
    .description("print a medicine's record in the app's wording")
    .argument('<dir>', 'the folder that holds catalogue/')
    .argument('<registration...>', 'its registration number, such as "4188 ESP"')
    .action(show);
}
