import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { files } from '@/data/platform/files';
import { documentMessages } from '@/messages/documents';

import { Loading } from '../kit/states';
import { pdfReader } from './pdf-reader.web';
import type { PdfViewProps } from './pdf-view-props';

/** Sharp enough to pinch in on. */
const OVERSAMPLE = 2;
const MAX_CANVAS_WIDTH = 2400;

const openPdf = async (localPath: string) =>
  (await pdfReader())(await files.read(localPath, 0, await files.size(localPath)));

export function PdfView({ localPath, page, onLoad, onError }: PdfViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const { width, scale } = useWindowDimensions();
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    let wanted = true;
    const opening = openPdf(localPath);
    opening.then(
      (opened) => {
        if (!wanted) return;
        setPdf(opened);
        loaded(opened.numPages);
      },
      () => wanted && failed(),
    );
    return () => {
      wanted = false;
      opening.then((opened) => opened.loadingTask.destroy()).catch(() => undefined);
    };
  }, [localPath]);

  useEffect(() => {
    let wanted = true;
    async function draw(document: PDFDocumentProxy) {
      const sheet = await document.getPage(Math.min(page, document.numPages));
      if (!wanted || !canvas.current) return;
      const pixels = Math.min(width * scale * OVERSAMPLE, MAX_CANVAS_WIDTH);
      const viewport = sheet.getViewport({ scale: pixels / sheet.getViewport({ scale: 1 }).width });
      Object.assign(canvas.current, { width: viewport.width, height: viewport.height });
      await sheet.render({ canvas: canvas.current, viewport }).promise;
    }
    if (pdf) draw(pdf).catch(() => wanted && failed());
    return () => {
      wanted = false;
    };
  }, [pdf, page, width, scale]);

  if (!pdf) return <Loading />;
  return (
    // Each page gets a new canvas, scrolled to its top: pdf.js cannot draw twice at once on the same one.
    <ScrollView key={`${page}|${width}`} tabIndex={0} className="flex-1">
      <canvas ref={canvas} role="img" aria-label={documentMessages.page(page)} style={{ width: '100%' }} />
    </ScrollView>
  );
}
