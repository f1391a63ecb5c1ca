import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { MAX_MEMBER_BYTES, SnapshotError } from './meta.ts';

/** The SHA-256 of some bytes, in hex. Each platform brings its own native one. */
export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => string | Promise<string>;

/** Members are found by their number: these four, then a record and its documents' text for each row of the index. */
export const MEMBER = { opening: 0, index: 1, atcvet: 2, indications: 3 } as const;
const FIRST_RECORD = 4;
export const recordMember = (row: number): number => FIRST_RECORD + 2 * row;
export const docTextMember = (row: number): number => recordMember(row) + 1;

export const recordKey = (id: string): string => `record/${id}`;
export const docTextKey = (id: string): string => `docText/${id}`;

// The whole file's hash backs these up, so they can be short, which keeps the table small.
export const MEMBER_HASH_LENGTH = 12;
export const memberHash = async (bytes: Uint8Array<ArrayBuffer>, sha256: Sha256): Promise<string> =>
  (await sha256(bytes)).slice(0, MEMBER_HASH_LENGTH);

/** With no timestamp and a pinned compressor, the bytes depend on the text alone. */
export function compress(text: string): Uint8Array<ArrayBuffer> {
  const plain = strToU8(text);
  if (plain.length > MAX_MEMBER_BYTES) throw new RangeError(`A member is over the limit of ${MAX_MEMBER_BYTES} bytes`);
  return gzipSync(plain, { level: 6, mtime: 0 });
}

/** One property of the snapshot's JSON object. The last one closes the object. */
export const encodeMember = (key: string, value: unknown, ending: ',' | '}' = ','): Uint8Array<ArrayBuffer> =>
  compress(`${JSON.stringify(key)}:${JSON.stringify(value)}${ending}\n`);

function inflate(bytes: Uint8Array): string {
  const size = new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(bytes.length - 4, true);
  if (size > MAX_MEMBER_BYTES) throw new RangeError(`It is over the limit of ${MAX_MEMBER_BYTES} bytes`);
  return strFromU8(gunzipSync(bytes));
}

/** The JSON text of a member's value. */
export function decodeMember(key: string, bytes: Uint8Array): string {
  const opening = `${JSON.stringify(key)}:`;
  try {
    const text = inflate(bytes);
    if (!text.startsWith(opening)) throw new Error('Another member is in its place');
    return text.slice(opening.length, -2);
  } catch (cause) {
    throw new SnapshotError('damaged', `The member ${key} cannot be read`, { cause });
  }
}
