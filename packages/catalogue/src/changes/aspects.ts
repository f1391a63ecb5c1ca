import { canonical } from '../fold.ts';
import { groupBy } from '../group-by.ts';
import { amountValue } from '../record/amount.ts';
import type { Composition, ForSpecies, RecordContent, Term } from '../record/model.ts';
import { targetSpecies } from '../view/narrow.ts';
import * as phrase from '../view/phrases.ts';
import { cellText, withdrawalView } from '../view/withdrawal-view.ts';
import { changeWords as words, type ChangeWording } from '../wording/changes.ts';
import { sentenceCase } from '../wording/grammar.ts';
import { recordWords } from '../wording/record.ts';

export const SEVERITIES = ['critical', 'notable', 'document'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** One thing that a record states. */
export interface Fact {
  /** What it is about: the same on two nights, whatever its order or spelling. */
  key: string;
  label: string;
  value: string;
  /** Equal for values that mean the same. */
  signature: string;
  species?: string;
  /** Set for a fact that only says "nothing is stated", which is no news when it comes or goes. */
  blank?: boolean;
}

interface Aspect {
  severity: Severity;
  wording: ChangeWording;
  /** `null` where the source was not read, which says nothing about the medicine. */
  facts: (record: RecordContent) => Fact[] | null;
}

const fact = (label: string, value = '', signature = canonical(value)): Fact => ({
  key: canonical(label),
  label,
  value,
  signature,
});

const ofSpecies = (record: RecordContent, { speciesCode }: ForSpecies, base: Fact): Fact => ({
  ...base,
  key: `${speciesCode}|${base.key}`,
  species: record.species.find(({ code }) => code === speciesCode)?.name,
});

const terms = (record: RecordContent, rows: Term[]) => rows.map((row) => ofSpecies(record, row, fact(row.term)));
const measure = (amount: string | null, unit: string | null) =>
  canonical(`${amountValue(amount ?? '') ?? amount}|${unit}`);

const withdrawalFacts = (record: RecordContent): Fact[] =>
  withdrawalView(record).flatMap((row) =>
    row.cells.map((cell) => {
      const stated = cell.values.filter(({ state }) => state === 'stated');
      const signature = stated.map(({ length, route, form }) => canonical(`${length}|${route}|${form}`)).sort();
      return {
        ...fact(`${row.label} · ${cell.label}`, cellText(cell, { withDays: false }), signature.join()),
        key: `${row.species?.code}|${canonical(cell.label)}`,
        blank: stated.length === 0,
      };
    }),
  );

const quantityFact = (item: Composition) =>
  fact(item.substance, phrase.quantityText(item) ?? recordWords.missing, measure(item.amount, item.unit));

function basisFacts(item: Composition): Fact[] {
  const basis = phrase.basisText(item);
  return basis === null ? [] : [fact(item.substance, basis, measure(item.perAmount, item.perUnit))];
}

const packFacts = (record: RecordContent) =>
  record.packs.map((pack) => ({
    ...fact(
      `${pack.label} (${recordWords.nationalCode(pack.nationalCode)})`,
      phrase.packState(pack),
      // A pack that only follows its medicine's state is no further news.
      `${pack.status === record.status || pack.status}|${pack.marketed === record.marketed || pack.marketed}`,
    ),
    key: pack.nationalCode,
  }));

const aspect = (severity: Severity, wording: ChangeWording, facts: Aspect['facts']): Aspect => ({
  severity,
  wording,
  facts,
});

/** Everything that can raise an alert, in the order in which it is told. The content hash covers the same list. */
export const ASPECTS: Aspect[] = [
  aspect('critical', words.status, (r) => [fact('', recordWords.status[r.status])]),
  aspect('critical', words.withdrawal, withdrawalFacts),
  aspect('critical', words.species, (r) => targetSpecies(r).map(({ code, name }) => ({ ...fact(name), key: code }))),
  aspect('critical', words.contraindications, (r) =>
    r.contraindications.map((row) => ({
      ...ofSpecies(r, row, fact(row.term)),
      label: phrase.contraindicationText(row),
    })),
  ),
  aspect('critical', words.composition, (r) => r.composition.map(quantityFact)),
  aspect('critical', words.basis, (r) => r.composition.flatMap(basisFacts)),
  aspect(
    'notable',
    words.doses,
    (r) => r.doses?.map((dose) => ofSpecies(r, dose, fact(phrase.doseContext(dose), dose.dose))) ?? null,
  ),
  aspect('notable', words.routes, (r) => r.routes.map((route) => fact(sentenceCase(route)))),
  aspect('notable', words.forms, (r) => r.forms.map((form) => fact(sentenceCase(form)))),
  aspect('notable', words.indications, (r) => terms(r, r.indications)),
  aspect('notable', words.interactions, (r) => terms(r, r.interactions)),
  aspect('notable', words.adverseReactions, (r) =>
    r.adverseReactions.map((row) =>
      ofSpecies(r, row, fact(row.term, row.frequency?.label ?? recordWords.missingFrequency)),
    ),
  ),
  aspect('notable', words.supply, (r) => r.supplyProblems.map(({ note }) => fact('', note ?? words.noNote))),
  aspect('notable', words.marketing, (r) => [fact('', recordWords.marketed(r.marketed))]),
  aspect('notable', words.prescription, (r) => [fact('', recordWords.prescription(r.prescription))]),
  aspect('notable', words.conditions, (r) => phrase.conditionsOfUse(r).map((flag) => fact(flag))),
  aspect(
    'notable',
    words.shelfLife,
    (r) => r.shelfLife && phrase.shelfLives(r).map(({ label, value }) => fact(label, value)),
  ),
  aspect('notable', words.packs, packFacts),
  aspect('notable', words.name, (r) => [fact('', r.name)]),
];

/** Facts by key. Several about the same thing become one, with their values in a fixed order. */
export function indexFacts(facts: Fact[]): Map<string, Fact> {
  const indexed = new Map<string, Fact>();
  for (const [key, group] of groupBy(facts, (each) => each.key)) {
    const values = new Map(group.map(({ signature, value }) => [signature, value]));
    const signatures = [...values.keys()].sort();
    const value = signatures.map((signature) => values.get(signature)).join('; ');
    if (group[0]) indexed.set(key, { ...group[0], signature: signatures.join(';'), value });
  }
  return indexed;
}
