import type { AgencyClient } from '../agency/client.ts';
import { listRowSchema, type ListRow } from '../agency/replies.ts';
import { readListRows } from '../agency/rest.ts';
import { PublisherError, reasonOf } from '../errors.ts';
import { sha256 } from '../hash.ts';
import type { Report } from './report.ts';

export interface Listing {
  rows: Map<string, ListRow>;
  /** Differs if anything in any row does. */
  hash: string;
}

export async function readListing(client: AgencyClient, report: Report): Promise<Listing> {
  const rows = new Map<string, ListRow>();
  const hashes: string[] = [];
  try {
    for await (const raw of readListRows(client)) {
      hashes.push(sha256(JSON.stringify(raw)));
      const row = listRowSchema.safeParse(raw).data;
      if (!row) report.problem(`Row ${hashes.length} of the list`, 'it has no registration number');
      else if (rows.has(row.nregistro)) report.remark('the list repeats a medicine', row.nregistro);
      else rows.set(row.nregistro, row);
    }
  } catch (cause) {
    throw new PublisherError(`The list of medicines could not be read: ${reasonOf(cause)}.`, { cause });
  }
  if (rows.size === 0) throw new PublisherError('The list of medicines is empty.');
  report.say(`Listed: ${rows.size} medicines`);
  return { rows, hash: sha256(hashes.sort().join()) };
}

export const isMassLoss = (lost: number, before: number): boolean => lost > before / 10;

export function refuseMassLoss(lost: number, before: number): void {
  if (!isMassLoss(lost, before)) return;
  throw new PublisherError(
    `${lost} of the ${before} published medicines have vanished, which is more than a tenth. ` +
      'If the agency has really removed them, build with --allow-removals.',
  );
}
