import type { AtcvetLabel } from '@vdr/catalogue/publishing';

import { MAX_REPLY_BYTES, MAX_TABLE_ROWS } from '../limits.ts';
import { AGENCY_ORIGIN, type AgencyClient } from './client.ts';
import {
  atcvetRowSchema,
  pageSchema,
  parseReply,
  speciesRowSchema,
  supplyRowSchema,
  validate,
  type SpeciesRow,
  type SupplyRow,
} from './replies.ts';

const REST = `${AGENCY_ORIGIN}/cimavet/rest`;
const PAGE_SIZE = '1000';

/** Every row of a paged table. A table that ends before its stated total is a fault. */
async function* rowsOf(client: AgencyClient, path: string, query: Record<string, string> = {}): AsyncGenerator {
  let total = 0;
  for (let page = 1, count = 0; page === 1 || count < total; page++) {
    const search = new URLSearchParams({ ...query, pagesize: PAGE_SIZE, pagina: String(page) });
    const reply = parseReply(pageSchema, await client.get(`${REST}/${path}?${search}`, MAX_REPLY_BYTES));
    total = Math.max(total, reply.totalFilas);
    if (total > MAX_TABLE_ROWS) throw new Error(`it is over the limit of ${MAX_TABLE_ROWS} rows`);
    if ((reply.pagina ?? page) !== page) throw new Error(`page ${reply.pagina} came in place of page ${page}`);
    if (reply.resultados.length === 0 && count < total) throw new Error(`it ends after ${count} of ${total} rows`);
    count += reply.resultados.length;
    yield* reply.resultados;
  }
}

export const readListRows = (client: AgencyClient): AsyncGenerator => rowsOf(client, 'medicamentos', { nombre: '*' });

/** The reply as it came, or `null` where the agency says that it has no such medicine. */
export async function readDetail(client: AgencyClient, registration: string): Promise<Buffer | null> {
  const body = await client.get(`${REST}/medicamento?nregistro=${encodeURIComponent(registration)}`, MAX_REPLY_BYTES);
  return body.length === 0 ? null : body;
}

export async function readSpeciesRows(client: AgencyClient): Promise<SpeciesRow[]> {
  const rows: SpeciesRow[] = [];
  for await (const row of rowsOf(client, 'maestras', { maestra: '7' })) rows.push(validate(speciesRowSchema, row));
  if (!rows.some(({ id }) => id < 0)) throw new Error('it has no groups');
  return rows;
}

export async function readAtcvetLabels(client: AgencyClient): Promise<AtcvetLabel[]> {
  const labels: AtcvetLabel[] = [];
  for await (const row of rowsOf(client, 'maestras', { maestra: '5' })) {
    const { codigo, nombre } = validate(atcvetRowSchema, row);
    if (codigo && nombre) labels.push({ code: codigo, label: nombre });
  }
  if (labels.length === 0) throw new Error('it is empty');
  return labels;
}

/** The supply problems in force, by registration number. */
export async function readSupplyRows(client: AgencyClient): Promise<Map<string, SupplyRow[]>> {
  const rows = new Map<string, SupplyRow[]>();
  for await (const raw of rowsOf(client, 'psuministro')) {
    const row = validate(supplyRowSchema, raw);
    if (row.activo !== false) rows.set(row.nregistro, [...(rows.get(row.nregistro) ?? []), row]);
  }
  return rows;
}
