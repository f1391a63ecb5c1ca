import { metaSchema, SEVERITIES } from '@vdr/catalogue';
import * as z from 'zod/mini';

const dateTime = z.iso.datetime();
const docType = z.enum(['spc', 'leaflet']);
const changes = z.array(z.object({ severity: z.enum(SEVERITIES), text: z.string() }));

/** The name is kept with each entry, so that it still reads when the medicine or the catalogue is gone. */
const medicine = { medicineId: z.string(), medicineName: z.string(), registrationNumber: z.string() };

/** Everything that the app stores. Each item of a collection is an AsyncStorage entry of its own. */
export const SCHEMAS = {
  settings: z.object({
    theme: z.enum(['system', 'light', 'dark']),
    alertsOn: z.boolean(),
    disclaimerAcceptedAt: z.nullable(dateTime),
    lastSyncAt: z.nullable(dateTime),
    /** Android 13 reports "denied" before anyone was asked, so the app keeps its own note of asking. */
    permissionAsked: z.boolean(),
    /** The catalogue version against which all favourites were last compared. */
    reviewedVersion: z.nullable(z.string()),
  }),
  entitlement: z.object({
    active: z.boolean(),
    plan: z.nullable(z.enum(['monthly', 'yearly'])),
    inTrial: z.boolean(),
    expiresAt: z.nullable(dateTime),
    checkedAt: dateTime,
    /** How much time had passed since `checkedAt` when the clock last read `agedAt`. */
    ageMs: z.number(),
    agedAt: dateTime,
  }),
  catalogue: z.object({ meta: metaSchema, folder: z.string(), indexHash: z.string(), damaged: z.boolean() }),
  favourite: z.object({
    ...medicine,
    addedAt: dateTime,
    seenHash: z.string(),
    /** The hash of the newest record that any catalogue had. */
    latestHash: z.string(),
    changed: z.boolean(),
    vanished: z.boolean(),
    /** While `changed`, all that differs from what was last seen. */
    changes,
    /** The last catalogue version that added to `changes`. */
    newsIn: z.nullable(z.string()),
    lastRead: z.nullable(z.object({ at: dateTime, changes })),
  }),
  note: z.object({ id: z.string(), ...medicine, text: z.string(), createdAt: dateTime, updatedAt: dateTime }),
  /** What is in a note's editor, kept until it is saved or discarded. */
  draft: z.object({ id: z.string(), ...medicine, text: z.string(), updatedAt: dateTime }),
  history: z.union([
    z.object({ id: z.string(), at: dateTime, ...medicine }),
    z.object({ id: z.string(), at: dateTime, query: z.string(), mode: z.string() }),
  ]),
  bookmark: z.object({ id: z.string(), medicineId: z.string(), docType, page: z.int(), label: z.string() }),
  savedDoc: z.object({
    ...medicine,
    docType,
    localPath: z.string(),
    sizeBytes: z.int(),
    savedAt: dateTime,
    fileHash: z.string(),
    /** What the catalogue said of the agency's file when this copy was downloaded. */
    sourceVersion: z.string(),
  }),
  calcRun: z.object({ calculatorId: z.string(), inputs: z.record(z.string(), z.number()), at: dateTime }),
};

export type Collection = keyof typeof SCHEMAS;
export type Item<Name extends Collection> = z.infer<(typeof SCHEMAS)[Name]>;
export type MedicineRef = z.infer<z.ZodMiniObject<typeof medicine>>;

export const refTo = (record: { id: string; name: string; registrationNumber: string }): MedicineRef => ({
  medicineId: record.id,
  medicineName: record.name,
  registrationNumber: record.registrationNumber,
});
