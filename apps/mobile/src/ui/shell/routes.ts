import type { DocType, SearchIndex, SpeciesChoice } from '@vdr/catalogue';
import { categoryChoice, groupChoice, officialGroups } from '@vdr/catalogue';
import { router, type Href } from 'expo-router';

import type { myDataMessages } from '@/messages/my-data';

export type MyDataSegment = keyof typeof myDataMessages.segments;
export type SpeciesParams = { especie?: string; categoria?: string };
export type RecordParams = { id: string; cn?: string } & SpeciesParams;
export type CalculatorParams = { id: string; medicamento?: string } & SpeciesParams;
export type DocumentParams = { id: string; tipo?: string; pagina?: string };

const DOCUMENT_NAMES: Record<DocType, string> = { spc: 'ficha-tecnica', leaflet: 'prospecto' };

export const docTypeFrom = ({ tipo }: DocumentParams): DocType => (tipo === DOCUMENT_NAMES.leaflet ? 'leaflet' : 'spc');

export const pageFrom = ({ pagina = '' }: DocumentParams): number =>
  /^[1-9]\d{0,4}$/.test(pagina) ? Number(pagina) : 1;

export function speciesFrom({ especie, categoria }: SpeciesParams, { species }: SearchIndex): SpeciesChoice | null {
  const category = species.find(({ code }) => code === categoria);
  if (category) return categoryChoice(category);
  return especie && officialGroups(species).includes(especie) ? groupChoice(especie) : null;
}

function speciesParams(species?: SpeciesChoice | null): SpeciesParams {
  if (!species) return {};
  return species.kind === 'group' ? { especie: species.name } : { categoria: species.species.code };
}

/** Closes whatever is stacked over the tabs, and shows one of them. */
export function showTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export const go = {
  back: () => (router.canGoBack() ? router.back() : router.replace('/')),
  search: () => showTab('/'),
  indications: () => showTab('/indicaciones'),
  myData: (segment: MyDataSegment) => showTab({ pathname: '/mis-datos', params: { ver: segment } }),
  settings: () => router.navigate('/ajustes'),
  paywall: () => router.navigate('/suscripcion'),
  comparison: () => router.navigate('/comparar'),
  atcvetGroup: (code: string) => router.navigate({ pathname: '/grupo/[codigo]', params: { codigo: code } }),

  record(id: string, { species, nationalCode }: { species?: SpeciesChoice | null; nationalCode?: string } = {}) {
    const params: RecordParams = {
      id,
      ...(nationalCode && { cn: nationalCode }),
      ...speciesParams(species),
    };
    router.navigate({ pathname: '/ficha/[id]', params });
  },

  document(id: string, docType: DocType, page: number | null = null) {
    const params: DocumentParams = { id, tipo: DOCUMENT_NAMES[docType], ...(page && { pagina: String(page) }) };
    router.navigate({ pathname: '/documento/[id]', params });
  },

  calculator(id: string, medicineId?: string, species?: SpeciesChoice | null) {
    const params: CalculatorParams = { id, ...(medicineId && { medicamento: medicineId }), ...speciesParams(species) };
    router.navigate({ pathname: '/calculadora/[id]', params });
  },
};
