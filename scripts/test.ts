// Every check, in the order that fails soonest. Name some to run only those: `npm test -- lint unit`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync, globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

import { ensureWebBuild } from './web-build.ts';

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;

async function run(command: string, cwd = ROOT): Promise<void> {
  const PATH = [join(cwd, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const [status] = await once(
    spawn(command, { cwd, shell: true, stdio: 'inherit', env: { ...process.env, PATH } }),
    'exit',
  );
  if (status !== 0) throw new Error(`Failed: ${command}`);
}

/** Fails only once every job has ended, so that none is left running. */
const finish = (jobs: Promise<void>[]) => Promise.allSettled(jobs).then(() => Promise.all(jobs));

/** For commands that use one core each. */
const together = (commands: string[]) => finish(commands.map((command) => run(command)));

async function checkExports(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  // One after another: NativeWind shares one cache folder between platforms.
  await run(`expo export --platform android --output-dir dist/android ${flags}`, APP);
  const bundles = globSync(join(APP, 'dist/android/_expo/static/js/android/*'));
  const size = bundles.reduce((sum, path) => sum + statSync(path).size, 0);
  if (size > MAX_ANDROID_BUNDLE_BYTES)
    throw new Error(`The Android bundle is ${size} bytes, over ${MAX_ANDROID_BUNDLE_BYTES}.`);
  // Only its imports differ, so it is not compiled again.
  await run('expo export --platform ios --output-dir dist/ios --no-bytecode --no-minify', APP);
}

const CHECKS: Record<string, () => Promise<unknown>> = {
  lint: () => together(['prettier --check --log-level warn .', 'eslint --max-warnings 0']),
  types: () => together(['packages/catalogue', 'apps/mobile', '.'].map((project) => `tsc -p ${project}`)),
  unit: () => run(`vitest run --maxWorkers ${availableParallelism()}`),
  phones: () => run(`jest --maxWorkers ${availableParallelism()}`, APP),
  browser: () => ensureWebBuild().then(() => run('playwright test')),
  exports: checkExports,
};

async function check(name: string): Promise<void> {
  const steps = CHECKS[name];
  if (!steps) throw new Error(`There is no check named "${name}". Use: ${Object.keys(CHECKS).join(', ')}.`);
  console.time(name);
  await steps();
  console.timeEnd(name);
}

// The first stage shares the cores, because none of its checks keeps them all busy.
const STAGES = [['lint', 'types', 'unit'], ['phones'], ['browser'], ['exports']];

const asked = process.argv.slice(2);
for (const stage of asked.length > 0 ? asked.map((name) => [name]) : STAGES) await finish(stage.map(check));
