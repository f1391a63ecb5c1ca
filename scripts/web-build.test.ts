import { existsSync, globSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { sourcesHash } from './web-build.ts';

test.each([
  ['apps/mobile/app/(tabs)/ficha/[id].tsx', true],
  ['apps/mobile/src/ui/kit/button.tsx', true],
  ['apps/mobile/app.config.ts', true],
  ['apps/mobile/public/index.html', true],
  ['packages/catalogue/src/fold.ts', true],
  ['pnpm-lock.yaml', true],
  ['apps/mobile/src/domain/rules.test.ts', false],
  ['apps/mobile/expo-env.d.ts', false],
  ['apps/mobile/dist/web/index.html', false],
  ['apps/publisher/src/main.ts', false],
])('a change to %s calls for a new export: %s', (file, matters) => {
  const root = mkdtempSync(join(tmpdir(), 'web-build-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(dirname(join(root, file)), { recursive: true });
  const hashes = ['before', 'after'].map((text) => {
    writeFileSync(join(root, file), text);
    return sourcesHash(root);
  });
  expect(hashes[0] !== hashes[1]).toBe(matters);
});

test('a web twin has the extension of its phone module, which Metro would otherwise prefer to it', () => {
  const twins = globSync('apps/mobile/src/**/*.web.*');
  expect(twins.length).toBeGreaterThan(0);
  expect(twins.filter((twin) => !existsSync(twin.replace('.web.', '.')))).toEqual([]);
});
