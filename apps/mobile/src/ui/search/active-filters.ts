import { recordWords, sentenceCase, type SearchFilters } from '@vdr/catalogue';

import { filterMessages as messages } from '@/messages/search';

/** The filters that are set, each in words. */
export function activeFilters(filters: SearchFilters): { key: keyof SearchFilters; label: string }[] {
  const { species, atcvetPrefix, prescription, form, route, marketed, withdrawal } = filters;
  const labels: [keyof SearchFilters, string | false | undefined][] = [
    ['species', species?.name],
    ['atcvetPrefix', atcvetPrefix?.trim() && messages.atcvetChip(atcvetPrefix.trim().toUpperCase())],
    ['prescription', prescription !== undefined && recordWords.prescription(prescription)],
    ['form', form && sentenceCase(form)],
    ['route', route && sentenceCase(route)],
    ['marketed', marketed !== undefined && recordWords.marketed(marketed)],
    ['withdrawal', withdrawal && messages.withdrawalChips[withdrawal]],
  ];
  return labels.flatMap(([key, label]) => (label ? { key, label } : []));
}
