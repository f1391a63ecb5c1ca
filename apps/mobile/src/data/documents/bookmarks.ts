import type { DocType } from '@vdr/catalogue';

import { documentMessages } from '@/messages/documents';

import type { Item } from '../stored/schema';
import { put, remove, stored, useStored } from '../stored/store';

export function useBookmarks(medicineId: string, docType: DocType): Item<'bookmark'>[] {
  return [...useStored(({ bookmark }) => bookmark).values()]
    .filter((each) => each.medicineId === medicineId && each.docType === docType)
    .sort((a, b) => a.page - b.page);
}

export function toggleBookmark(medicineId: string, docType: DocType, page: number): Promise<unknown> {
  const id = `${medicineId}.${docType}.${page}`;
  return stored().bookmark.has(id)
    ? remove('bookmark', [id])
    : put('bookmark', id, { id, medicineId, docType, page, label: documentMessages.page(page) });
}
