import type { SearchFilters, SearchMode, SpeciesChoice } from '@vdr/catalogue';
import { create } from 'zustand';

export interface Search {
  query: string;
  mode: SearchMode;
  filters: SearchFilters;
}

/** What is typed and chosen in Buscar and Indicaciones. Historial sets it too. */
export const useSearch = create<Search>(() => ({
  query: '',
  mode: 'all',
  filters: {},
}));

export const useIndicationSearch = create<{ query: string; species?: SpeciesChoice }>(() => ({ query: '' }));

export const changeFilters = (changes: SearchFilters): void =>
  useSearch.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

export const clearFilters = (): void => useSearch.setState({ filters: {} });

export const clearAdvancedFilters = (): void =>
  useSearch.setState(({ filters: { species } }) => ({ filters: { species } }));
