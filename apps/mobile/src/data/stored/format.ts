import * as z from 'zod/mini';

/** Turns what one format stored into what the next one reads. `kind` is a collection, or the kind of a file. */
export type Migration = (kind: string, data: unknown) => unknown;

/** In order: the first takes format 1 to format 2. Never edit or remove one that was released. */
const MIGRATIONS: Migration[] = [];

const envelope = z.object({ format: z.int().check(z.positive()), data: z.unknown() });

export const encodeStored = (data: unknown): string => JSON.stringify({ format: MIGRATIONS.length + 1, data });

/** Throws where the text is unreadable or comes from a newer release. */
export function decodeStored(kind: string, text: string, migrations: readonly Migration[] = MIGRATIONS): unknown {
  const { format, data } = envelope.parse(JSON.parse(text));
  if (format > migrations.length + 1) throw new Error(`Stored format ${format} is newer than this release`);
  return migrations.slice(format - 1).reduce((migrated, migrate) => migrate(kind, migrated), data);
}
