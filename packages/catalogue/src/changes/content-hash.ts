import { strToU8 } from 'fflate';

import type { RecordContent } from '../record/model.ts';
import { ASPECTS, indexFacts, type Fact } from './aspects.ts';

const canonicalFacts = (facts: Fact[]): string[] =>
  [...indexFacts(facts).values()].flatMap(({ key, signature, blank }) => (blank ? [] : `${key}=${signature}`)).sort();

/** Moves when what the record states moves, or a document is revised: never for order, spacing, URLs or dates. */
export function contentHash(record: RecordContent, sha256: (bytes: Uint8Array) => string): string {
  const stated = ASPECTS.map(({ facts }) => facts(record)).map((facts) => facts && canonicalFacts(facts));
  const { spc, leaflet } = record.editions;
  return sha256(strToU8(JSON.stringify([stated, spc?.revision ?? null, leaflet?.revision ?? null]))).slice(0, 32);
}
