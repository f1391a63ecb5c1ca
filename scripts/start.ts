import { ensureWebBuild } from './web-build.ts';

await ensureWebBuild();
process.argv.splice(2, 0, 'start');
await import('../apps/publisher/src/main.ts');
