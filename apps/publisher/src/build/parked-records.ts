import type { MedicineRecord } from '@vdr/catalogue';

import { getJson, type Shelf } from './shelf.ts';

/** Parking costs time, so a catalogue of today's size stays in memory. */
const KEPT_WHOLE = 5000;

/** Most of a record's bytes. The indexes read none of them, so they are needed only while it is being written. */
const PARKED = new Set<PropertyKey>([
  'contraindications',
  'interactions',
  'adverseReactions',
  'excipients',
  'doses',
  'shelfLife',
  'editions',
  'spcSections',
  'supplyProblems',
  'officialUrl',
  'spcUrl',
  'leafletUrl',
  'assessmentUrl',
] satisfies (keyof MedicineRecord)[]);

/**
 * The writer takes all records at once. The returned function gives it stand-ins that read the same, but whose bulk
 * waits on `shelf`, with one record's in memory at a time.
 */
export function recordParker(shelf: Shelf, keptWhole = KEPT_WHOLE): (record: MedicineRecord) => MedicineRecord {
  let loaded: { id: string; bulk: object } | undefined;
  const handler: ProxyHandler<MedicineRecord> = {
    get(light, field): unknown {
      if (!PARKED.has(field)) return Reflect.get(light, field);
      if (loaded?.id !== light.id) {
        const bulk = getJson<object>(shelf, light.id);
        if (!bulk) throw new Error(`The cache lost ${light.registrationNumber} during the build`);
        loaded = { id: light.id, bulk };
      }
      return Reflect.get(loaded.bulk, field);
    },
  };
  let count = 0;
  return (record) => {
    if (++count <= keptWhole) return record;
    const fields = Object.entries(record);
    shelf.put(record.id, JSON.stringify(Object.fromEntries(fields.filter(([field]) => PARKED.has(field)))));
    // Through JSON, the rest becomes compact and lets go of the reply that it was cut from.
    const light = JSON.stringify(
      Object.fromEntries(fields.map(([field, value]) => [field, PARKED.has(field) ? null : value])),
    );
    return new Proxy(JSON.parse(light) as MedicineRecord, handler);
  };
}
