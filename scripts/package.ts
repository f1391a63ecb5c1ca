// Builds what the npm package ships: the publisher as plain JavaScript for Node 20, and the app's web build.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };
import { ensureWebBuild } from './web-build.ts';

const ROOT = join(import.meta.dirname, '..');

/** Writes `cli/` and `web/` in `dist`. */
export async function writePackage(dist: string, webFolder: string): Promise<void> {
  const [cli, web] = [join(dist, 'cli'), join(dist, 'web')];
  for (const folder of [cli, web]) rmSync(folder, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'apps/publisher/src/main.ts', 'pdf-worker': 'apps/publisher/src/documents/pdf-worker.ts' },
    outdir: cli,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These load files of their own at run time, so they are installed beside the bundle.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nconst require = (await import('node:module')).createRequire(import.meta.url);",
    },
    // write-file-atomic seeds its temporary names with it.
    define: { __filename: 'import.meta.url' },
    logLevel: 'warning',
  });
  cpSync(webFolder, web, { recursive: true });
}

if (import.meta.main) await writePackage(join(ROOT, 'dist'), await ensureWebBuild());
