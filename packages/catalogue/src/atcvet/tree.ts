import type { SearchIndex } from '../search/types.ts';
import { parseJson } from '../snapshot/meta.ts';
import { cleanAtcvetCode, parentCodeOf } from './code.ts';
import type { StoredAtcvet } from './table.ts';

export interface AtcvetNode {
  code: string;
  /** The code itself where the agency gives no label. */
  label: string;
  parentCode: string | null;
  /** The medicines under this code or its descendants, each counted once. */
  count: number;
  hasChildren: boolean;
}

export interface AtcvetTree {
  /** In code order. `null` asks for the roots. */
  children(code: string | null): AtcvetNode[];
  node(code: string): AtcvetNode | undefined;
}

/** The agency's table, with any code that a medicine has and the table lacks, and all their ancestors. */
export function openAtcvetTree(text: string, index: SearchIndex): AtcvetTree {
  const labels = new Map(parseJson(text, 'The ATCvet table') as StoredAtcvet);
  const childCodes = new Map<string | null, string[]>();
  const known = new Set<string>();
  const place = (code: string) => {
    if (known.has(code)) return;
    known.add(code);
    const parent = parentCodeOf(code);
    const siblings = childCodes.get(parent);
    if (siblings) siblings.push(code);
    else childCodes.set(parent, [code]);
    if (parent !== null) place(parent);
  };
  labels.forEach((_, code) => place(code));
  index.atcvetCodes().forEach(place);

  const nodes = new Map<string, AtcvetNode>();
  function nodeOf(code: string): AtcvetNode {
    const node = nodes.get(code) ?? {
      code,
      label: labels.get(code) || code,
      parentCode: parentCodeOf(code),
      count: index.search('', 'all', { atcvetPrefix: code }).rows.length,
      hasChildren: childCodes.has(code),
    };
    nodes.set(code, node);
    return node;
  }

  return {
    children: (code) => (childCodes.get(code === null ? null : cleanAtcvetCode(code)) ?? []).sort().map(nodeOf),
    node: (code) => (known.has(cleanAtcvetCode(code)) ? nodeOf(cleanAtcvetCode(code)) : undefined),
  };
}
