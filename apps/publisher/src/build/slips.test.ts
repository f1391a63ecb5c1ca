import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { filesOf, setUp } from '../../test/harness.ts';
import { catalogueFolder, metaPath } from '../published.ts';

describe("an operator's slip", () => {
  it.each([
    ['damaged', (path) => writeFileSync(path, '{')],
    ['deleted', (path) => rmSync(path)],
  ])('a %s meta.json lets no short list through, and a whole one mends it', async (_, spoil) => {
    const { agency, build, out } = await setUp();
    await build({ documents: false });
    spoil(metaPath(out));
    writeFileSync(join(catalogueFolder(out), `${'0'.repeat(16)}.json.gz`), 'a newer file that is no snapshot');
    const files = filesOf(out);

    const dropped = agency.details.splice(6);
    await expect(build({ documents: false })).rejects.toThrow(/6 of the 12 published medicines have vanished/);
    expect(filesOf(out)).toEqual(files);

    agency.details.push(...dropped);
    expect((await build({ documents: false })).meta.medicineCount).toBe(12);
  });

  it('a build into catalogue/ itself, or where a file stands, is refused and writes nothing', async () => {
    const { build, out } = await setUp();
    await build({ documents: false });
    const files = filesOf(out);
    await expect(build({ out: catalogueFolder(out) })).rejects.toThrow(/is the catalogue itself/);
    await expect(build({ out: metaPath(out) })).rejects.toThrow(/a file is in its way/);
    expect(filesOf(out)).toEqual(files);
  });
});
