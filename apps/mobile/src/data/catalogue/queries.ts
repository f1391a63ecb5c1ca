import { useQuery } from '@tanstack/react-query';
import type { IsoDateTime, MedicineRecord } from '@vdr/catalogue';

import { readKeptRecord } from '../favourites/kept-records';
import { stored } from '../stored/store';
import { useCatalogue, type OpenCatalogue } from './state';
import { readFrom } from './sync';

/** A read of the current catalogue. Through an update it keeps showing the old answer until the new one is in. */
function useCatalogueRead<Value>(subject: string, read: (catalogue: OpenCatalogue) => Promise<Value>) {
  const catalogue = useCatalogue();
  return useQuery({
    queryKey: [subject, catalogue.folder, catalogue.meta.checkedAt],
    queryFn: () => readFrom(catalogue, read),
    placeholderData: (previous, query) => (query?.queryKey[0] === subject ? previous : undefined),
  });
}

export interface ShownRecord {
  record: MedicineRecord;
  checkedAt: IsoDateTime;
  /** False for the last known record of a favourite that has left the catalogue. */
  listed: boolean;
}

async function recordToShow(catalogue: OpenCatalogue, id: string): Promise<ShownRecord | null> {
  const record = await catalogue.record(id);
  if (record) return { record, checkedAt: catalogue.meta.checkedAt, listed: true };
  const favourite = stored().favourite.get(id);
  const kept = favourite && (await readKeptRecord(id, favourite.latestHash));
  return kept ? { ...kept, listed: false } : null;
}

export const useRecord = (id: string) => useCatalogueRead(`record/${id}`, (catalogue) => recordToShow(catalogue, id));

export const useAtcvetTree = () => useCatalogueRead('atcvet', (catalogue) => catalogue.atcvet());

/** It comes with the search index whose row numbers it uses, which an update replaces. */
export const useIndications = () =>
  useCatalogueRead('indications', async ({ index, indications }) => ({ index, indications: await indications() }));
