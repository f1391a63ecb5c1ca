import { strFromU8 } from 'fflate';

import { MEMBER_HASH_LENGTH } from './member.ts';
import { MAX_MEMBER_BYTES } from './meta.ts';
import type { ReadBytes } from './reader.ts';
import type { Place } from './table.ts';

// The table as lines of one width, which the app keeps beside the snapshot:
// finding a member is then one small read, however large the catalogue is.
const DIGITS = 8;
const LINE_LENGTH = 2 * DIGITS + MEMBER_HASH_LENGTH + 1;
const LINE = /^[0-9a-f]+\n$/;

const hex = (value: number) => value.toString(16).padStart(DIGITS, '0');

export const encodePlaceList = (places: readonly Place[]): string =>
  places.map(({ offset, length, hash }) => `${hex(offset)}${hex(length)}${hash}\n`).join('');

export async function readPlace(read: ReadBytes, member: number): Promise<Place | undefined> {
  const line = strFromU8(await read(member * LINE_LENGTH, LINE_LENGTH));
  const length = parseInt(line.slice(DIGITS, 2 * DIGITS), 16);
  if (line.length !== LINE_LENGTH || !LINE.test(line) || length > MAX_MEMBER_BYTES) return undefined;
  return { offset: parseInt(line.slice(0, DIGITS), 16), length, hash: line.slice(2 * DIGITS, -1) };
}
