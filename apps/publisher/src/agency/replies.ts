import { squeeze } from '@vdr/catalogue';
import * as z from 'zod';

// A terminal would obey control characters.
const printable = z.string().transform((value) => value.replace(/(?![\t\n\r])\p{Cc}/gu, ' '));
// The agency's API document and its replies disagree on types, so a text may come as a number and an item as a text.
const anyText = z.union([printable, z.number()]).transform((value) => squeeze(String(value)));
const text = anyText.refine((value) => value !== '', 'Empty text');
const optionalText = anyText.nullish().transform((value) => value || null);
const flag = z.boolean().nullish();
const instant = z.number().min(Date.UTC(1900, 0)).max(Date.UTC(9999, 0)).nullish();
const id = z.coerce.number().nullish();
const list = <Row extends z.ZodType>(row: Row) =>
  z
    .array(row)
    .nullish()
    .transform((rows) => rows ?? []);

const item = z.union([z.object({ id, nombre: text }), text.transform((nombre) => ({ id: null, nombre }))]);
const optionalItem = z.union([item.nullish(), z.union([z.literal(''), z.strictObject({})]).transform(() => null)]);

const state = z.looseObject({ aut: instant, susp: instant, rev: instant });
const term = z.object({ especie: optionalItem, nombre: text });
const ingredient = z.object({ id, nombre: text, cantidad: optionalText, unidad: optionalText, orden: id });
const documents = list(z.object({ tipo: id, url: z.string().nullish(), fecha: instant }));

export const withdrawalSchema = z.looseObject({
  especie: optionalItem,
  tejido: optionalItem,
  cantidad: optionalText,
  unidadTiempo: optionalItem,
  viaAdministracion: optionalItem,
  formaFarmaceutica: optionalItem,
});

/** Only the number is needed of a row. The rest serves where the medicine's detail fails. */
export const listRowSchema = z.object({
  nregistro: text,
  estado: state.optional().catch(undefined),
  docs: documents.catch([]),
});

export const detailSchema = z.looseObject({
  nregistro: text,
  nombre: text,
  pactivos: optionalText,
  excip: optionalText,
  labtitular: optionalText,
  labcomercializador: optionalText,
  dispensacion: optionalItem,
  tipoMedicamento: optionalItem,
  administracion: optionalItem,
  primeraAutorizacion: instant,
  estado: state,
  comerc: flag,
  psum: flag,
  receta: flag,
  estupefaciente: flag,
  psicotropo: flag,
  antibiotico: flag,
  docs: documents,
  atcs: list(z.object({ codigo: text, nombre: optionalText })),
  formasFarmaceuticas: list(item),
  viasAdministracion: list(item),
  principiosActivos: list(ingredient),
  excipientes: list(ingredient),
  especies: list(item),
  indicaciones: list(term),
  contraindicaciones: list(term),
  interacciones: list(term),
  reaccionesAdversas: list(term.extend({ frecuencia: optionalItem })),
  tiemposEspera: list(withdrawalSchema),
  presentaciones: list(
    z.object({ cn: optionalText, nombre: optionalText, estado: state.nullish(), comerc: flag, psum: flag }),
  ),
});

export const speciesRowSchema = z.object({ id: z.coerce.number(), nombre: text });
export const atcvetRowSchema = z.object({ codigo: optionalText, nombre: optionalText });
export const supplyRowSchema = z.object({
  nregistro: text,
  cn: optionalText,
  fini: instant,
  ffin: instant,
  activo: flag,
  observ: printable.nullish(),
});

export const pageSchema = z.object({
  totalFilas: z.int().nonnegative(),
  pagina: z.int().nullish(),
  resultados: list(z.unknown()),
});

export type Item = z.infer<typeof item>;
export type State = z.infer<typeof state>;
export type Ingredient = z.infer<typeof ingredient>;
export type ListRow = z.infer<typeof listRowSchema>;
export type Detail = z.infer<typeof detailSchema>;
export type SpeciesRow = z.infer<typeof speciesRowSchema>;
export type SupplyRow = z.infer<typeof supplyRowSchema>;

/** Fails with a reason of one line, which names the first field at fault. */
export function validate<Schema extends z.ZodType>(schema: Schema, value: unknown): z.infer<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`unexpected reply at ${issue?.path.join('.') || 'its top'}: ${issue?.message}`);
}

export function parseReply<Schema extends z.ZodType>(schema: Schema, body: Uint8Array): z.infer<Schema> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch (cause) {
    throw new Error('the reply is not JSON', { cause });
  }
  return validate(schema, json);
}
