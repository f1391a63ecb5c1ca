async function load() {
  const { getDocument, GlobalWorkerOptions, PDFWorker } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = '/pdf.worker.min.mjs';
  const worker = new PDFWorker();
  return (data: Uint8Array) => getDocument({ data, worker }).promise;
}

let loading: ReturnType<typeof load> | null = null;

export const pdfReader = (): ReturnType<typeof load> =>
  (loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  }));

/** A saved document must open with no connection, so its reader is fetched while there is one. */
export const preparePdfReader = (): void => void pdfReader().catch(console.warn);
