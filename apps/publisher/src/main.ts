import { SnapshotError } from '@vdr/catalogue';
import { Command } from 'commander';

import { addBuildCommand } from './commands/build.ts';
import { addDiffCommand } from './commands/diff.ts';
import { addSearchCommand } from './commands/search.ts';
import { addServeCommand } from './commands/serve.ts';
import { addShowCommand } from './commands/show.ts';
import { PublisherError } from './errors.ts';
import { addStartCommand } from './start/command.ts';

const program = new Command('vet-drug-reference')
  .description('Publishes and inspects the catalogue of the veterinary medicines authorised in Spain.')
  .enablePositionalOptions();

addBuildCommand(program);
addServeCommand(program);
addSearchCommand(program);
addShowCommand(program);
addDiffCommand(program);
addStartCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  const isSystemFault = error instanceof Error && 'syscall' in error;
  if (error instanceof SnapshotError) console.error(`Error: The catalogue cannot be read. ${error.message}.`);
  else console.error(error instanceof PublisherError || isSystemFault ? `Error: ${error.message}` : error);
  process.exitCode = 1;
}
