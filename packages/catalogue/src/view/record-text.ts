import type { RecordContent } from '../record/model.ts';
import { recordWords as words } from '../wording/record.ts';
import { attribution, recordFlags, recordIdentity, recordWarnings, type Reading } from './header.ts';
import { joined } from './phrases.ts';
import { recordView, type Block, type Quote } from './sections.ts';
import { cellText } from './withdrawal-view.ts';

const indented = (text: string) => text.replace(/^/gm, '  ');

const quoteLines = (quote: Quote | null): string[] =>
  quote ? [quote.text === null ? quote.caption : `${quote.caption}:\n${indented(quote.text)}`] : [];

function blockLines({ heading, entries }: Block): string[] {
  const lines = entries.map(({ label, text, figure }) => joined([label, joined([text, figure], ' ')], ': '));
  return heading === null ? lines : [`${heading}:`, ...lines.map(indented)];
}

/** The record as plain text, in the app's own wording. Each withdrawal cell is one line. */
export function recordText(record: RecordContent, reading: Reading & { fictitious?: boolean }): string {
  const { withdrawal, sections } = recordView(record, reading.species);
  const titled = (title: string, lines: string[]) => [
    title.toUpperCase(),
    ...(lines.length > 0 ? lines : [words.missing]),
  ];
  const parts = [
    [
      record.name,
      ...recordWarnings(record, reading).map(({ title, detail }) => joined([title, detail], ': ')),
      ...recordIdentity(record, reading).map(({ label, value }) => `${label}: ${value}`),
      joined(recordFlags(record)),
    ],
    titled(withdrawal.title, [
      ...withdrawal.rows.flatMap((row) =>
        row.cells.map((cell) => joined([`${row.label} · ${cell.label}: ${cellText(cell)}`, cell.note], '. ')),
      ),
      ...quoteLines(withdrawal.quote),
    ]),
    ...sections.map(({ title, blocks, quote }) => titled(title, [...blocks.flatMap(blockLines), ...quoteLines(quote)])),
    titled(words.sections.documents, [
      `${words.documents.spc}: ${record.spcUrl ?? words.missing}`,
      `${words.documents.leaflet}: ${record.leafletUrl ?? words.missing}`,
      ...(record.assessmentUrl ? [`${words.documents.assessment}: ${record.assessmentUrl}`] : []),
      `${words.officialRecord}: ${record.officialUrl}`,
    ]),
    [attribution(record.copiedAt ?? reading.checkedAt, reading.fictitious ?? false)],
  ];
  return parts.map((lines) => lines.join('\n')).join('\n\n');
}
