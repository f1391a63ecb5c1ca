import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, existsSync, globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, dirname, join, relative } from 'node:path';

import { WEB_FOLDER } from '../apps/publisher/src/start/web-folder.ts';

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');
const STAMP = `${WEB_FOLDER}.hash`;
const SOURCES = [
  'apps/mobile/*.*',
  'apps/mobile/{app,assets,public,src}/**/*.*',
  'packages/catalogue/{package.json,src/**/*.*}',
  'pnpm-lock.yaml',
  'scripts/web-build.ts',
];

/** A hash of the names and contents of everything that goes into the web build. */
export function sourcesHash(root: string): string {
  const hash = createHash('sha256');
  const files = globSync(SOURCES, { cwd: root }).filter((file) => !/\.(test|d)\.tsx?$/.test(file));
  for (const file of files.sort()) hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

async function exportWeb(folder: string): Promise<void> {
  // Through pnpm's launcher, whose NODE_PATH is how Babel finds NativeWind's plugins.
  const expo = spawn(`expo export --platform web --output-dir ${relative(APP, folder)}`, {
    cwd: APP,
    shell: true,
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      PATH: [dirname(process.execPath), join(APP, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      NODE_ENV: 'production',

      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_BILLING: 'simulated',
      EXPO_PUBLIC_CATALOGUE_URL: undefined,
    },
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error("The web build failed. Expo's output is above.");
  const { resolve } = createRequire(join(APP, 'package.json'));
  copyFileSync(resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs'), join(folder, 'pdf.worker.min.mjs'));
}

/** Exports the app for the web unless its sources are as last time, and returns the build's folder. */
export async function ensureWebBuild(): Promise<string> {
  const hash = sourcesHash(ROOT);
  const isThere = existsSync(join(WEB_FOLDER, 'index.html')) && existsSync(STAMP);
  if (isThere && readFileSync(STAMP, 'utf8') === hash) return WEB_FOLDER;

  // The last build stays in place, and can be served, until the new one is whole.
  const draft = `${WEB_FOLDER}-${process.pid}`;
  try {
    await exportWeb(draft);
    for (const path of [STAMP, WEB_FOLDER]) rmSync(path, { recursive: true, force: true });
    renameSync(draft, WEB_FOLDER);
    writeFileSync(STAMP, hash);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  return WEB_FOLDER;
}

if (import.meta.main) console.log(await ensureWebBuild());
