// npm runs `prepare` to pack this project and to install it from git, and both need the package built.
// npm and pnpm also run it when a checkout installs its own dependencies, which needs nothing.
// It is plain JavaScript because it must start on a bare Node 20.
import { spawnSync } from 'node:child_process';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = resolve(fileURLToPath(new URL('..', import.meta.url)));

/** @param {NodeJS.ProcessEnv} env */
export function needsPackage({ npm_command, npm_execpath = '', npm_config_global, INIT_CWD = root }) {
  if (npm_command === 'pack' || npm_command === 'publish') return true;
  if (basename(npm_execpath).startsWith('pnpm')) return false;
  return resolve(INIT_CWD) !== root || npm_command === 'link' || npm_config_global === 'true';
}

/**
 * On a global install from git, npm 10 and 11 link the command to their temporary clone, delete it and report success.
 * @param {NodeJS.ProcessEnv} env
 */
export const wouldDangle = ({ _PACOTE_NO_PREPARE_: inClone, npm_config_global, npm_config_install_links }) =>
  inClone !== undefined && npm_config_global === 'true' && npm_config_install_links !== 'true';

if (process.argv[1] === fileURLToPath(import.meta.url) && needsPackage(process.env)) {
  if (wouldDangle(process.env)) {
    console.error('Add --install-links: without it, npm leaves a global install from git broken.');
    process.exit(1);
  }
  // These settings belong to the install that asked for the package, and would misdirect the workspace's own.
  const foreign = /^npm_(command|execpath|config_(global|location|prefix|local_prefix|omit|dry_run|json))$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !foreign.test(name)));
  const { status } = spawnSync(process.execPath, [join(root, 'scripts/with-tools.js'), 'scripts/package.ts'], {
    // Standard output belongs to `npm pack`.
    stdio: ['ignore', 2, 2],
    env,
  });
  process.exit(status ?? 1);
}
