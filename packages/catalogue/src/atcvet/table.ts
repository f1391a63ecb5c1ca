import { squeeze } from '../fold.ts';
import { byCodeUnits } from '../search/store/sorted.ts';
import { cleanAtcvetCode } from './code.ts';

export interface AtcvetLabel {
  code: string;
  label: string;
}

export type StoredAtcvet = [code: string, label: string][];

/** The agency's table in code order, each code once. The bare "Q" that starts every code is no level. */
export function buildAtcvetTable(labels: readonly AtcvetLabel[]): StoredAtcvet {
  const rows = labels
    .map(({ code, label }): StoredAtcvet[number] => [cleanAtcvetCode(code), squeeze(label)])
    .filter(([code]) => code.length > 1)
    .sort((a, b) => byCodeUnits(a[0], b[0]) || byCodeUnits(a[1], b[1]));
  return [...new Map(rows)];
}
