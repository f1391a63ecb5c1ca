import { recordWords, sentenceCase, type SearchFilters } from '@vdr/catalogue';

import { filterMessages as messages } from '@/messages/search';

import { Chip, Wrap } from '../kit/chip';
import { X } from '../kit/icons';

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

/** They stay in view, because the control that set one may be closed or scrolled away. */
export function ActiveFilters({
  filters,
  onRemove,
}: {
  filters: SearchFilters;
  onRemove: (key: keyof SearchFilters) => void;
}) {
  return (
    <Wrap className="gap-x-2 px-4">
      {activeFilters(filters).map(({ key, label }) => (
        <Chip key={key} icon={X} label={label} accessibleLabel={messages.remove(label)} onPress={() => onRemove(key)} />
      ))}
    </Wrap>
  );
}
