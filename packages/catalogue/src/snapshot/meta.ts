import * as z from 'zod/mini';

export const CATALOGUE_FORMAT = 1;
export const MAX_SNAPSHOT_BYTES = 1024 ** 3;
export const MAX_META_BYTES = 16 * 1024;
/** What one member may inflate to. */
export const MAX_MEMBER_BYTES = 64 * 1024 ** 2;

const sha256 = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const byteCount = z.int().check(z.positive(), z.lte(MAX_SNAPSHOT_BYTES));

export const metaSchema = z
  .object({
    format: z.literal(CATALOGUE_FORMAT),
    // It becomes part of a URL and of a folder's name.
    version: z.string().check(z.regex(/^[0-9a-z]{1,64}$/)),
    builtAt: z.iso.datetime(),
    /** When the agency was last read in full. It moves every good night, even if the version stays. */
    checkedAt: z.iso.datetime(),
    medicineCount: z.int().check(z.positive()),
    sizeBytes: byteCount,
    sha256,
    /** The file's last member. */
    table: z.object({ offset: byteCount, length: byteCount, sha256 }),
    /** True where the medicines are invented. */
    fictitious: z.boolean(),
  })
  .check(z.refine(({ table, sizeBytes }) => table.offset + table.length === sizeBytes));

export type CatalogueMeta = z.infer<typeof metaSchema>;

export class SnapshotError extends Error {
  readonly reason: 'damaged' | 'newerFormat';

  constructor(reason: SnapshotError['reason'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new SnapshotError('damaged', `${what} is not JSON`, { cause });
  }
}

const newerSchema = z.object({ format: z.number().check(z.gt(CATALOGUE_FORMAT)) });

export function parseMeta(text: string): CatalogueMeta {
  const json = parseJson(text, 'meta.json');
  if (newerSchema.safeParse(json).success) throw new SnapshotError('newerFormat', 'The catalogue has a newer format');
  const meta = metaSchema.safeParse(json);
  if (!meta.success) throw new SnapshotError('damaged', 'meta.json is not valid', { cause: meta.error });
  return meta.data;
}

export const snapshotFileName = ({ version }: Pick<CatalogueMeta, 'version'>): string => `${version}.json.gz`;
