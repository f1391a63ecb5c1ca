import { useMutation, useQuery } from '@tanstack/react-query';
import type { DocType, MedicineRecord } from '@vdr/catalogue';
import { useEffect, useId } from 'react';

import { useCatalogue } from '../catalogue/state';
import { Failure } from '../failure';
import { queryClient } from '../query-client';
import { stored, useStored } from '../stored/store';
import { fetchDocument, openSaved, release, saveDocument, savedDocId, sourceChanged } from './documents';

/** The saved copy of a document or else a download of it, which lasts while the viewer is open. */
export function useDocument(medicineId: string, docType: DocType, record: MedicineRecord | null) {
  const catalogue = useCatalogue();
  const id = savedDocId({ medicineId, docType });
  const saved = useStored(({ savedDoc }) => savedDoc.get(id));
  const queryKey = ['document', id, useId()];
  const fetchCurrent = () =>
    record ? fetchDocument(catalogue, record, docType) : Promise.reject(new Failure('refused'));

  const query = useQuery({
    queryKey,
    gcTime: 0,
    async queryFn({ signal }) {
      const entry = stored().savedDoc.get(id);
      const document = (entry && (await openSaved(entry))) ?? (await fetchCurrent());
      if (signal.aborted) await release(document.localPath);
      return document;
    },
  });

  const localPath = query.data?.localPath;
  useEffect(() => () => void (localPath && release(localPath).catch(console.warn)), [localPath]);

  const refresh = useMutation({
    async mutationFn() {
      const document = await fetchCurrent();
      await saveDocument(document).catch(async (error: unknown) => {
        await release(document.localPath);
        throw error;
      });
      // There is no query to replace if the viewer has closed meanwhile.
      if (queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, document);
      else await release(document.localPath);
    },
  });

  return {
    query,
    refresh,
    saved: saved?.localPath === localPath ? saved : undefined,
    outdated: Boolean(saved && record && sourceChanged(saved, record)),
  };
}
