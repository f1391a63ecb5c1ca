import type { IsoDateTime } from '@vdr/catalogue';

import type { ListRow } from '../agency/replies.ts';
import { byCodeUnits } from './canonical.ts';

const DOCUMENT_TYPES = { spc: 1, leaflet: 2, assessment: 3 };

export interface DocumentLink {
  url: string;
  publishedAt: IsoDateTime | null;
}

export const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url) && URL.canParse(url);

/** The newest document of a type that has an http(s) address. */
export function linkOf({ docs }: Pick<ListRow, 'docs'>, type: keyof typeof DOCUMENT_TYPES): DocumentLink | undefined {
  return docs
    .filter(({ tipo }) => tipo === DOCUMENT_TYPES[type])
    .map(({ url, fecha }) => ({
      url: url?.trim() ?? '',
      publishedAt: typeof fecha === 'number' ? new Date(fecha).toISOString() : null,
    }))
    .filter(({ url }) => isWebAddress(url))
    .sort((a, b) => byCodeUnits(b.publishedAt ?? '', a.publishedAt ?? '') || byCodeUnits(a.url, b.url))[0];
}

export const recordPage = (origin: string, registration: string): string =>
  `${origin}/cimavet/publico/detalle.html?nregistro=${encodeURIComponent(registration).replaceAll('%2F', '/')}`;
