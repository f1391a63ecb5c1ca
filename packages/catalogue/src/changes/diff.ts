import { canonical } from '../fold.ts';
import { groupBy } from '../group-by.ts';
import type { DocType, DocumentEdition, RecordContent } from '../record/model.ts';
import { joined } from '../view/phrases.ts';
import { changeWords as words, type ChangeWording } from '../wording/changes.ts';
import { ASPECTS, indexFacts, SEVERITIES, type Fact, type Severity } from './aspects.ts';

export interface Change {
  severity: Severity;
  text: string;
}

function lineFor(before: Fact | undefined, now: Fact | undefined, wording: ChangeWording): string | undefined {
  if (before && now) {
    const same = before.signature === now.signature || canonical(before.value) === canonical(now.value);
    return same ? undefined : words.beforeAndNow(joined([wording.heading, now.label]), before.value, now.value);
  }
  const fact = now ?? before;
  if (!fact || fact.blank) return undefined;
  return (now ? wording.added : wording.removed)?.(joined([fact.label, fact.value], ': '));
}

function aspectLines(beforeFacts: Fact[], nowFacts: Fact[], wording: ChangeWording): string[] {
  const [before, now] = [indexFacts(beforeFacts), indexFacts(nowFacts)];
  const lines = [...new Set([...now.keys(), ...before.keys()])].flatMap((key) => {
    const line = lineFor(before.get(key), now.get(key), wording);
    return line === undefined ? [] : [{ line, species: (now.get(key) ?? before.get(key))?.species }];
  });
  return [...groupBy(lines, ({ line }) => line)].map(([line, same]) => {
    const species = same.flatMap((each) => each.species ?? []);
    return species.length > 0 ? words.forSpecies(line, species) : line;
  });
}

function wasRevised(before: DocumentEdition | undefined, now: DocumentEdition | undefined): boolean {
  const moved = (field: 'fileHash' | 'revision') =>
    Boolean(before?.[field] && now?.[field] && before[field] !== now[field]);
  return moved('fileHash') && moved('revision');
}

/** What the owner of a favourite is told, worst first. `now` is `null` where the medicine has left the catalogue. */
export function diffRecords(before: RecordContent, now: RecordContent | null): Change[] {
  if (!now) return [{ severity: 'critical', text: words.vanished }];
  const changes = ASPECTS.flatMap(({ severity, wording, facts }) => {
    const [beforeFacts, nowFacts] = [facts(before), facts(now)];
    return beforeFacts && nowFacts
      ? aspectLines(beforeFacts, nowFacts, wording).map((text) => ({ severity, text }))
      : [];
  });
  const types: DocType[] = ['spc', 'leaflet'];
  const revised = types.filter((type) => wasRevised(before.editions[type], now.editions[type]));
  return revised.length > 0 ? [...changes, { severity: 'document', text: words.revised(revised) }] : changes;
}

export const worstSeverity = (changes: readonly Change[]): Severity | undefined =>
  SEVERITIES.find((severity) => changes.some((change) => change.severity === severity));
