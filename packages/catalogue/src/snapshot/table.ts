import * as z from 'zod/mini';

import { decodeMember, MEMBER_HASH_LENGTH, recordMember, type Sha256 } from './member.ts';
import { parseJson, SnapshotError, type CatalogueMeta } from './meta.ts';

/** Where a member is in the file. */
export interface Place {
  offset: number;
  length: number;
  hash: string;
}

const tableSchema = z.object({
  lengths: z.array(z.int().check(z.positive())),
  hashes: z.string().check(z.regex(/^[0-9a-f]*$/)),
});

export const tableOf = (places: readonly Place[]): z.infer<typeof tableSchema> => ({
  lengths: places.map(({ length }) => length),
  hashes: places.map(({ hash }) => hash).join(''),
});

/** The places of all other members, from the bytes of the last one. */
export async function parseTable(
  bytes: Uint8Array<ArrayBuffer>,
  meta: CatalogueMeta,
  sha256: Sha256,
): Promise<Place[]> {
  if ((await sha256(bytes)) !== meta.table.sha256)
    throw new SnapshotError('damaged', 'The table does not match its hash');
  const table = tableSchema.safeParse(parseJson(decodeMember('table', bytes), 'The table'));
  if (!table.success) throw new SnapshotError('damaged', 'The table is not valid', { cause: table.error });

  const { lengths, hashes } = table.data;
  let end = 0;
  const places = lengths.map((length, member) => {
    end += length;
    const hash = hashes.slice(member * MEMBER_HASH_LENGTH, (member + 1) * MEMBER_HASH_LENGTH);
    return { offset: end - length, length, hash };
  });
  const fits =
    end === meta.table.offset &&
    places.length === recordMember(meta.medicineCount) &&
    hashes.length === places.length * MEMBER_HASH_LENGTH;
  if (!fits) throw new SnapshotError('damaged', 'The table does not describe this file');
  return places;
}
