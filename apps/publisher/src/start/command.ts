import type { Command } from 'commander';

import { parseFolder, parsePort } from '../commands/arguments.ts';

// A browser keeps its data by origin, so a steady port keeps favourites and notes from one run to the next.
const USUAL_PORT = 8642;

async function start({ catalogue, port }: { catalogue?: string; port: number }): Promise<void> {
  const { startAppServer } = await import('./app-server.ts');
  const server = await startAppServer({ catalogue, port });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= server.close()));
  console.log(server.url);
}

export function addStartCommand(program: Command): void {
  program
    .command('start')
    .description("serve the app's web build with a catalogue on loopback, and print its URL")
    .option('--catalogue <dir>', 'the folder that holds catalogue/ (default: the invented demonstration)', parseFolder)
    .option('--port <n>', 'the port, 0 for a free one', parsePort, USUAL_PORT)
    .action(start);
}
