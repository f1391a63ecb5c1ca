import type { Catalogue, DocType, MedicineRecord } from '@vdr/catalogue';
import { randomUUID } from 'expo-crypto';

import { Failure } from '../failure';
import { download } from '../network/download';
import { appending, removeAllBut } from '../platform/file-store';
import { files } from '../platform/files';
import { decodeStored, encodeStored } from '../stored/format';
import { refTo, type Item, type MedicineRef } from '../stored/schema';
import { put, remove, stored } from '../stored/store';

export type SavedDoc = Item<'savedDoc'>;

/** A PDF on this device, saved or only being read. */
export interface LocalDocument extends Omit<SavedDoc, 'savedAt'> {
  /** The text of this very file, page by page, or `null` where the catalogue had none for it. */
  pages: string[] | null;
}

const FOLDER = 'documents';
const MAX_PDF_BYTES = 50 * 1024 ** 2;
const MIN_FREE_BYTES = 50 * 1024 ** 2;
const PDF_MARK_WITHIN = 1024;

export const savedDocId = ({ medicineId, docType }: Pick<MedicineRef, 'medicineId'> & { docType: DocType }): string =>
  `${medicineId}.${docType}`;
export const documentUrl = (record: MedicineRecord, docType: DocType): string | null =>
  docType === 'spc' ? record.spcUrl : record.leafletUrl;

const textPath = (localPath: string) => `${localPath}.text.json`;
const sourceVersionOf = ({ editions }: MedicineRecord, docType: DocType) =>
  `${editions[docType]?.publishedAt ?? ''}|${editions[docType]?.fileHash ?? ''}`;

export function sourceChanged({ docType, fileHash, sourceVersion }: SavedDoc, record: MedicineRecord): boolean {
  const edition = record.editions[docType];
  // The agency often gives the same file a new date.
  const sameFile = edition?.fileHash === fileHash && !edition.superseded;
  return documentUrl(record, docType) !== null && sourceVersion !== sourceVersionOf(record, docType) && !sameFile;
}

/** Files that a viewer has open, or is still downloading. */
const held = new Set<string>();

const pathsInUse = () => [...held, ...[...stored().savedDoc.values()].map(({ localPath }) => localPath)];

/** Removes the files that are neither saved nor open. */
export async function sweepDocuments(): Promise<void> {
  // An entry that could not be read may own one of them.
  if (stored().unreadable > 0) return;
  await removeAllBut(files, FOLDER, (path) => pathsInUse().some((used) => path.startsWith(used)));
}

async function removeIfUnused(localPath: string): Promise<void> {
  if (pathsInUse().includes(localPath)) return;
  await files.remove(localPath);
  await files.remove(textPath(localPath));
}

/** Every document that `openSaved` or `fetchDocument` returns must be released. */
export function release(localPath: string): Promise<void> {
  held.delete(localPath);
  return removeIfUnused(localPath);
}

async function isWholePdf(path: string): Promise<boolean> {
  const size = await files.size(path);
  const has = async (mark: string, offset: number) =>
    String.fromCharCode(...(await files.read(path, offset, PDF_MARK_WITHIN))).includes(mark);
  return size > 0 && (await has('%PDF-', 0)) && (await has('%%EOF', Math.max(0, size - PDF_MARK_WITHIN)));
}

export async function fetchDocument(
  { docText }: Pick<Catalogue, 'docText'>,
  record: MedicineRecord,
  docType: DocType,
): Promise<LocalDocument> {
  const url = documentUrl(record, docType);
  if (url === null) throw new Failure('refused');
  const localPath = `${FOLDER}/${randomUUID()}.pdf`;
  held.add(localPath);
  try {
    await appending(files, localPath, (file) =>
      download({ url, maxBytes: MAX_PDF_BYTES }, (chunk) => file.write(chunk)),
    );
    if (!(await isWholePdf(localPath))) throw new Failure('damaged');
    const fileHash = await files.sha256(localPath);
    // The agency may have replaced the file since the catalogue was built, and then its pages would not match.
    const matches = fileHash === record.editions[docType]?.fileHash;
    const pages = matches ? (await docText(record.id).catch(() => null))?.[docType] : null;
    return {
      ...refTo(record),
      docType,
      localPath,
      sizeBytes: await files.size(localPath),
      fileHash,
      sourceVersion: sourceVersionOf(record, docType),
      pages: pages?.some((page) => page.trim()) ? pages : null,
    };
  } catch (error) {
    await release(localPath);
    throw error;
  }
}

/** `null` where its file is gone or cut short. */
export async function openSaved({ savedAt, ...saved }: SavedDoc): Promise<LocalDocument | null> {
  if ((await files.size(saved.localPath)) !== saved.sizeBytes) return null;
  held.add(saved.localPath);
  const pages = await files
    .readText(textPath(saved.localPath))
    .then((text) => decodeStored('documentText', text) as string[] | null)
    .catch(() => null);
  return { ...saved, pages };
}

/** The earlier copy, if there is one, goes only once the new one is whole and pointed to. */
export async function saveDocument({ pages, ...document }: LocalDocument): Promise<void> {
  if ((await files.freeBytes()) < MIN_FREE_BYTES) throw new Failure('noSpace');
  const id = savedDocId(document);
  const earlier = stored().savedDoc.get(id);
  await files.writeText(textPath(document.localPath), encodeStored(pages));
  await put('savedDoc', id, { ...document, savedAt: new Date().toISOString() });
  if (earlier) await removeIfUnused(earlier.localPath);
}

export async function deleteDocument(saved: SavedDoc): Promise<void> {
  await remove('savedDoc', [savedDocId(saved)]);
  await removeIfUnused(saved.localPath);
}
