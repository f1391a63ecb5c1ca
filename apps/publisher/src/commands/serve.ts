import type { Command } from 'commander';

import { withPublished } from '../published.ts';
import { parsePort } from './arguments.ts';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve a published catalogue on loopback, and print its URL')
    .argument('<dir>', 'the folder that holds catalogue/')
    .option('--port <n>', 'the port, 0 for a free one', parsePort, 0)
    .action(async (dir: string, { port }: { port: number }) => {
      // Phones must not be handed a catalogue that cannot be opened.
      await withPublished(dir, () => Promise.resolve());
      const { serveCatalogue } = await import('../serve/catalogue-server.ts');
      console.log((await serveCatalogue(dir, port)).url);
    });
}
