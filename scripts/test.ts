// Every check, in the order that fails soonest. Name some to run only those: `npm test -- lint unit`.
import { spawnSync } from 'node:child_process';
import { statSync, globSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { ensureWebBuild } from './web-build.ts';

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;

function run(command: string, cwd = ROOT): void {
  const PATH = [join(cwd, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status } = spawnSync(command, { cwd, shell: true, stdio: 'inherit', env: { ...process.env, PATH } });
  if (status !== 0) throw new Error(`Failed: ${command}`);
}

/** Returns the size of the bundle. */
function exportFor(platform: 'android' | 'ios'): number {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  run(`expo export --platform ${platform} --output-dir dist/${platform} ${flags}`, APP);
  const bundles = globSync(join(APP, `dist/${platform}/_expo/static/js/${platform}/*`));
  return bundles.reduce((sum, path) => sum + statSync(path).size, 0);
}

const CHECKS: Record<string, () => unknown> = {
  lint: () => ['prettier --check --log-level warn .', 'eslint --max-warnings 0'].forEach((command) => run(command)),
  types: () => ['packages/catalogue', 'apps/mobile', '.'].forEach((project) => run(`tsc -p ${project}`)),
  unit: () => run('vitest run'),
  phones: () => run('jest', APP),
  browser: () => ensureWebBuild().then(() => run('playwright test')),
  // One after another: NativeWind shares one cache folder between platforms.
  exports() {
    const size = exportFor('android');
    if (size > MAX_ANDROID_BUNDLE_BYTES)
      throw new Error(`The Android bundle is ${size} bytes, over ${MAX_ANDROID_BUNDLE_BYTES}.`);
    exportFor('ios');
  },
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  const check = CHECKS[name];
  if (!check) throw new Error(`There is no check named "${name}". Use: ${Object.keys(CHECKS).join(', ')}.`);
  console.time(name);
  await check();
  console.timeEnd(name);
}
