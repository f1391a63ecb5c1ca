import { useEffect, useMemo, useRef, useState } from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { fileUri } from '@/data/platform/files';

import { Loading } from '../kit/states';
import { usePalette } from '../theme/theme';
import type { PdfViewProps } from './pdf-view-props';

const FIT_WIDTH = 0;

export function PdfView({ localPath, page, onPage, onLoad, onError }: PdfViewProps) {
  const pdf = useRef<PdfRef>(null);
  const source = useMemo(() => ({ uri: fileUri(localPath) }), [localPath]);
  // A changed `page` prop makes the native view load again, so scrolling must not feed back into it.
  const [firstPage] = useState(page);
  const shownPage = useRef(page);
  useEffect(() => {
    if (page !== shownPage.current) pdf.current?.setPage(page);
  }, [page]);

  return (
    <Pdf
      ref={pdf}
      source={source}
      page={firstPage}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      renderActivityIndicator={() => <Loading />}
      onLoadComplete={onLoad}
      onPageChanged={(shown) => {
        shownPage.current = shown;
        onPage(shown);
      }}
      onError={onError}
      style={{ flex: 1, backgroundColor: usePalette().screen }}
    />
  );
}
