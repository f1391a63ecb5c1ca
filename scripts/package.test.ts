import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import publisher from '../apps/publisher/package.json' with { type: 'json' };
import manifest from '../package.json' with { type: 'json' };
import { writePackage } from './package.ts';
import { needsPackage, wouldDangle } from './prepare.js';

const ROOT = join(import.meta.dirname, '..');

test("the package depends on the publisher's own versions", () => {
  expect(publisher.dependencies).toMatchObject(manifest.dependencies);
});

test.each([
  ['npm pack', { npm_command: 'pack' }, true],
  ['an install from git', { npm_command: 'install', INIT_CWD: tmpdir() }, true],
  ['npm install -g .', { npm_command: 'install', npm_config_global: 'true' }, true],
  ['npm install in the checkout', { npm_command: 'install' }, false],
  ['pnpm install', { npm_command: 'install', npm_execpath: '/bin/pnpm.cjs', INIT_CWD: join(ROOT, 'apps') }, false],
])('prepare on %s', (_, env, builds) => {
  expect(needsPackage({ npm_execpath: '/bin/npm-cli.js', INIT_CWD: ROOT, ...env })).toBe(builds);
});

test('only a global install from git without --install-links is refused', () => {
  const fromGit = { _PACOTE_NO_PREPARE_: 'git+file:///checkout' };
  expect(wouldDangle({ ...fromGit, npm_config_global: 'true' })).toBe(true);
  expect(wouldDangle({ ...fromGit, npm_config_global: 'true', npm_config_install_links: 'true' })).toBe(false);
  expect(wouldDangle(fromGit)).toBe(false);
  expect(wouldDangle({ npm_config_global: 'true' })).toBe(false);
});

test('the bundle, with only its declared dependencies, serves the demonstration and reads its PDFs', async () => {
  const installed = mkdtempSync(join(tmpdir(), 'package-'));
  onTestFinished(() => rmSync(installed, { recursive: true }));
  for (const folder of ['export', 'node_modules']) mkdirSync(join(installed, folder));
  writeFileSync(join(installed, 'export/index.html'), 'the app');
  writeFileSync(join(installed, 'package.json'), JSON.stringify(manifest));
  for (const name of Object.keys(manifest.dependencies)) {
    symlinkSync(realpathSync(join(ROOT, 'node_modules', name)), join(installed, 'node_modules', name), 'junction');
  }
  await writePackage(join(installed, 'dist'), join(installed, 'export'));

  const bin = join(installed, manifest.bin['vet-drug-reference']);
  const options = { cwd: installed, env: { ...process.env, NODE_PATH: undefined } };
  const run = async (...words) => (await promisify(execFile)(process.execPath, [bin, ...words], options)).stdout;
  const server = spawn(process.execPath, [bin, 'start', '--port', '0'], { ...options, stdio: ['ignore', 'pipe', 2] });
  onTestFinished(() => void server.kill());
  const exit = once(server, 'exit');
  const url = String(await Promise.race([once(server.stdout, 'data'), exit])).trim();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await (await fetch(url)).text()).toBe('the app');

  expect(await run('build', '--out', 'out', '--source', url, '--rate', '0')).toContain('Problems: 0');
  expect(await run('show', 'out', '99001 ESP')).toContain('Su uso no está autorizado en ovejas');
  server.kill();
  expect(await exit).toEqual([0, null]);
});
