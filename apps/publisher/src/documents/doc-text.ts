import { CATALOGUE_FORMAT, type Catalogue, type DocText, type RecordContent } from '@vdr/catalogue';
import { encodeDocText } from '@vdr/catalogue/publishing';

import type { Shelf } from '../build/shelf.ts';
import { DOC_TYPES } from './editions.ts';
import { EXTRACTOR, type Library } from './library.ts';

export type DocTextMember = (record: RecordContent) => Promise<Uint8Array<ArrayBuffer>>;

function filesOf({ id, editions }: RecordContent) {
  const files = DOC_TYPES.flatMap((type) => {
    const fileHash = editions[type]?.fileHash;
    return fileHash ? { type, fileHash } : [];
  });
  return { files, key: JSON.stringify([CATALOGUE_FORMAT, EXTRACTOR, id, files]) };
}

/** A record's `DocText` member: the text of exactly the files that its editions name. Encoding is slow, so it is kept. */
export const docTextMembers =
  (shelf: Shelf, library: Library, published: Catalogue | undefined): DocTextMember =>
  async (record) => {
    const { id } = record;
    const { files, key } = filesOf(record);
    const kept = shelf.get(key);
    if (kept) return kept;

    const text: DocText = {};
    let allFromLibrary = true;
    for (const { type, fileHash } of files) {
      let pages = library.pagesOf(type, fileHash);
      allFromLibrary &&= pages !== undefined;
      if (!pages && (await published?.record(id))?.editions[type]?.fileHash === fileHash) {
        pages = (await published?.docText(id))?.[type];
      }
      if (pages?.some((page) => page !== '')) text[type] = pages;
    }
    const member = encodeDocText(id, text);
    if (allFromLibrary && files.length > 0) shelf.put(key, member);
    return member;
  };
