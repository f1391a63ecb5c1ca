// Runs a TypeScript entry point on the workspace's own Node 24, after installing the workspace if the lockfile moved.
// It is plain JavaScript because it must start on a bare Node 20.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PNPM = 'pnpm@10.34.11';
const root = fileURLToPath(new URL('..', import.meta.url));
const modules = join(root, 'node_modules');
const stampFile = join(modules, '.installed-lockfile');
const stamp = createHash('sha256')
  .update(readFileSync(join(root, 'pnpm-lock.yaml')))
  .digest('hex');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  const install = spawnSync(
    `npx --yes ${PNPM} install --frozen-lockfile --prod=false --config.confirmModulesPurge=false`,
    {
      cwd: root,
      shell: true,
      // Standard output belongs to the command's results.
      stdio: ['ignore', 2, 2],
    },
  );
  if (install.status !== 0) process.exit(install.status ?? 1);
  writeFileSync(stampFile, stamp);
}

const [entry = '', ...rest] = process.argv.slice(2);
const nodeFolder = join(modules, 'node', 'bin');
const child = spawn(join(nodeFolder, 'node'), [join(root, entry), ...rest], {
  // npm moves to the package's root, but paths on the command line are relative to where it was typed.
  cwd: process.env.INIT_CWD ?? process.cwd(),
  stdio: 'inherit',
  env: {
    ...process.env,
    PATH: [nodeFolder, join(modules, '.bin'), process.env.PATH].join(delimiter),
    // Every worker thread and child process would otherwise compile the same modules again.
    NODE_COMPILE_CACHE: join(modules, '.cache', 'node'),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM'])) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
