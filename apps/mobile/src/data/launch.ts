import { refreshEntitlement } from './billing/entitlement';
import { checkCatalogue, openStoredCatalogue } from './catalogue/sync';
import { sweepDocuments } from './documents/documents';
import { sweepKeptRecords } from './favourites/kept-records';
import { loadStored } from './stored/store';

let opening: Promise<void> | null = null;

/** All that the first screen waits for: the stored state and the search index. Never the network or the store. */
export async function openApp(): Promise<void> {
  await loadStored();
  opening ??= openStoredCatalogue().then(() => {
    Promise.all([sweepKeptRecords(), sweepDocuments()]).catch(console.warn);
  });
  await opening;
}

/** At launch, on return to the foreground and in the background. Tells whether the catalogue's check went well. */
export async function catchUp(): Promise<boolean> {
  await openApp();
  void refreshEntitlement();
  return checkCatalogue();
}
