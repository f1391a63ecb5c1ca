import type { DocType } from '@vdr/catalogue';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { sha256 } from '../hash.ts';
import { MAX_PDF_CHARACTERS, MAX_PDF_PAGES } from '../limits.ts';
import { readDrawings, type Drawing } from './drawings.ts';
import { withoutFurniture } from './furniture.ts';
import { readLayout, type PageLayout } from './layout.ts';
import { findSections, type SpcSections } from './sections.ts';

export interface PdfTask {
  bytes: Uint8Array;
  type: DocType;
}

export interface Extraction {
  pages: string[];
  /** A hash of the words, blind to spacing, page breaks, headers and footers. `null` where there are none. */
  words: string | null;
  sections: SpcSections;
}

export default async function extract({ bytes, type }: PdfTask): Promise<Extraction> {
  const loading = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    // Text recovered from a damaged file would pass for a revision with words missing.
    stopAtErrors: true,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PDF_PAGES) throw new Error(`it is over the limit of ${MAX_PDF_PAGES} pages`);
    const layouts: PageLayout[] = [];
    for (let page = 1, characters = 0; page <= pdf.numPages; page++) {
      const layout = await readLayout(await pdf.getPage(page));
      characters += layout.text.length;
      if (characters > MAX_PDF_CHARACTERS) throw new Error(`it is over the limit of ${MAX_PDF_CHARACTERS} characters`);
      layouts.push(layout);
    }

    const drawings = new Map<number, Promise<Drawing[]>>();
    const drawingsOf = (page: number) => {
      const read = drawings.get(page) ?? pdf.getPage(page).then(readDrawings);
      drawings.set(page, read);
      return read;
    };
    const pages = withoutFurniture(layouts);
    const words = pages.flatMap(({ body }) => body.map(({ text }) => text.replaceAll(' ', ''))).join('');
    return {
      pages: layouts.map(({ text }) => text),
      words: words === '' ? null : sha256(words).slice(0, 32),
      sections: type === 'spc' ? await findSections(pages, drawingsOf) : {},
    };
  } finally {
    await loading.destroy();
  }
}
