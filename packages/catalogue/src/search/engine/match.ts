import { addAll, countOnes, isEmpty, keepOnly, type Bits } from '../store/bits.ts';

/** The rows that match one part of a query, cheapest first. A row counts at its first layer. Never changed in place. */
export type Match = readonly { cost: number; bits: Bits }[];

export const either = (...matches: Match[]): Match => matches.flat().sort((a, b) => a.cost - b.cost);

export const costlier = (match: Match, extra: number): Match =>
  match.map(({ cost, bits }) => ({ cost: cost + extra, bits }));

export function both(first: Match, second: Match): Match {
  const byCost = new Map<number, Bits>();
  for (const a of first) {
    for (const b of second) {
      const bits = keepOnly(a.bits.slice(), b.bits);
      const held = byCost.get(a.cost + b.cost);
      if (held) addAll(held, bits);
      else if (!isEmpty(bits)) byCost.set(a.cost + b.cost, bits);
    }
  }
  return either([...byCost].map(([cost, bits]) => ({ cost, bits })));
}

export interface Ranking {
  /** The rows at each cost, cheapest first, each group in ascending order. */
  groups: number[][];
  /** Matching rows that `allowed` left out. */
  hidden: number;
}

export const isBlank = ({ groups, hidden }: Ranking): boolean => groups.length === 0 && hidden === 0;
export const rankedRows = ({ groups }: Ranking): number[] => ([] as number[]).concat(...groups);

/** Room in each cost for the tie-breaker's, which must stay under it. */
const TIE_RANGE = 4;

/** The rows that every match holds, ordered by their summed cost and then by `ties`, which must hold every row. */
export function rank(matches: readonly Match[], ties: Match, allowed?: Bits): Ranking {
  const levels = [...matches, ties];
  const tieLevel = matches.length;
  const byCost: number[][] = [];
  const clz32 = Math.clz32;
  let hidden = 0;

  // Parts 32 rows among one match's layers, and hands each part on to the next match.
  function part(block: number, rows: number, level: number, sum: number) {
    const layers = levels[level] as Match;
    let rest = rows;
    for (let i = 0, count = layers.length; i < count && rest !== 0; i++) {
      const layer = layers[i] as Match[number];
      let hit = rest & (layer.bits[block] as number);
      if (hit === 0) continue;
      rest &= ~hit;
      if (level < tieLevel) {
        part(block, hit, level + 1, sum + layer.cost);
        continue;
      }
      if (allowed) {
        hidden += countOnes(hit & ~(allowed[block] as number));
        hit &= allowed[block] as number;
        if (hit === 0) continue;
      }
      const group = (byCost[sum * TIE_RANGE + layer.cost] ??= []);
      const last = block * 32 + 31;
      // On Hermes, writing past the end takes half the time of `push`.
      for (let length = group.length; hit !== 0; hit &= hit - 1) group[length++] = last - clz32(hit & -hit);
    }
  }

  const first = levels[0] as Match;
  const layerCount = first.length;
  for (let block = 0, blocks = first[0]?.bits.length ?? 0; block < blocks; block++) {
    let rows = 0;
    for (let i = 0; i < layerCount; i++) rows |= (first[i] as Match[number]).bits[block] as number;
    if (rows !== 0) part(block, rows, 0, 0);
  }
  return { groups: Object.values(byCost), hidden };
}
