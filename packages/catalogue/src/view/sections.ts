import { groupBy } from '../group-by.ts';
import type { AdverseReaction, Composition, ForSpecies, RecordContent, SpcSection } from '../record/model.ts';
import { sortSpecies } from '../species/groups.ts';
import type { SpeciesChoice } from '../species/model.ts';
import { dateText } from '../wording/dates.ts';
import { listText, sentenceCase } from '../wording/grammar.ts';
import { recordWords as words } from '../wording/record.ts';
import { speciesFilter, targetSpecies } from './narrow.ts';
import {
  basisText,
  contraindicationText,
  doseContext,
  joined,
  packState,
  quantityText,
  shelfLives,
} from './phrases.ts';
import { withdrawalView, type WithdrawalRowView } from './withdrawal-view.ts';

/** One line of a section: an optional caption, then words, a figure or both. */
export interface Entry {
  label?: string;
  text?: string;
  figure?: string;
}

export interface Block {
  heading: string | null;
  entries: Entry[];
}

/** A section of the SPC in its own words, or where to read it. */
export interface Quote {
  caption: string;
  text: string | null;
  page: number | null;
}

export type SectionKey = Exclude<keyof typeof words.sections, 'withdrawal' | 'documents'>;

export interface Section {
  key: SectionKey;
  title: string;
  /** With none, and no quote, the section says "No consta". */
  blocks: Block[];
  quote: Quote | null;
}

export interface RecordView {
  withdrawal: { title: string; rows: WithdrawalRowView[]; quote: Quote | null };
  sections: Section[];
}

const block = (entries: Entry[], heading: string | null = null): Block[] =>
  entries.length > 0 ? [{ heading, entries }] : [];

function quoteOf(section: SpcSection | undefined): Quote | null {
  if (!section) return null;
  const { page, text } = section;
  if (page === null) return { caption: words.seeDocument, text: null, page };
  return { caption: text === null ? words.seePage(page) : words.quoteSource(page), text, page };
}

function ingredient(item: Composition): Entry {
  const quantity = quantityText(item);
  return { text: item.substance, figure: quantity ? joined([quantity, basisText(item)], ' ') : words.missingAmount };
}

function byFrequency(reactions: AdverseReaction[]): Entry[] {
  const rank = ({ frequency }: AdverseReaction) => frequency?.rank ?? Number.MAX_SAFE_INTEGER;
  const ordered = [...reactions].sort((a, b) => rank(a) - rank(b));
  return [...groupBy(ordered, ({ frequency }) => frequency?.label ?? words.missingFrequency)].map(([label, group]) => ({
    label,
    text: group.map(({ term }) => term).join(' · '),
  }));
}

function supplyEntries({ supplyProblems }: RecordContent): Entry[] {
  const texts = groupBy(supplyProblems, ({ since, until, note }) =>
    joined([words.supplyDates(since, until), note], '\n'),
  );
  return [...texts].map(([text, problems]) => ({
    label: joined(problems.map(({ nationalCode }) => nationalCode && words.nationalCode(nationalCode))) || undefined,
    text: text || words.warnings.supply,
  }));
}

function details(record: RecordContent): Entry[] {
  const labels = words.details;
  const always = (label: string, text: string | null) => ({ label, text: text || words.missing });
  const ifGiven = (label: string, text: string | null | undefined) => (text ? [{ label, text }] : []);
  const atcvet = [...new Set([...Object.keys(record.atcvetLabels), ...record.atcvetCodes])].sort();
  return [
    ...ifGiven(labels.otherNames, joined(record.otherNames)),
    always(labels.species, listText(targetSpecies(record).map(({ name }) => name))),
    always(labels.forms, joined(record.forms.map(sentenceCase))),
    always(labels.routes, joined(record.routes.map(sentenceCase))),
    ...ifGiven(labels.administration, record.administration?.label),
    ...ifGiven(labels.kind, record.kind),
    always(labels.holder, record.holder),
    ...ifGiven(labels.marketer, record.marketer),
    always(labels.authorisedOn, record.authorisedOn && dateText(record.authorisedOn)),
    always(labels.atcvet, atcvet.map((code) => joined([code, record.atcvetLabels[code]], ' ')).join('\n')),
  ];
}

/** Every section of a record, in words and in reading order. The app, its comparison and `show` all draw this. */
export function recordView(record: RecordContent, choice: SpeciesChoice | null = null): RecordView {
  const inView = speciesFilter(record, choice);

  /** A block for each species, or one for all the species of which the agency says the same. */
  function bySpecies<Row extends ForSpecies>(rows: readonly Row[], entriesOf: (rows: Row[]) => Entry[]): Block[] {
    const groups = groupBy(rows.filter(inView), ({ speciesCode }) => speciesCode);
    const named = sortSpecies(record.species).flatMap(({ code, name }) => {
      const group = groups.get(code);
      if (group) return [{ name, entries: entriesOf(group) }];
      // Beside the other species' lists, silence would read as "none".
      const isGap =
        groups.size > 0 && !groups.has(null) && record.speciesCodes.includes(code) && inView({ speciesCode: code });
      return isGap ? [{ name, entries: [{ text: words.missing }] }] : [];
    });
    const alike = [...groupBy(named, ({ entries }) => JSON.stringify(entries)).values()];
    return [
      ...block(entriesOf(groups.get(null) ?? []), words.everySpecies),
      ...alike.flatMap((same) => block(same[0]?.entries ?? [], listText(same.map(({ name }) => name)))),
    ];
  }

  const terms = (rows: { term: string }[]) => rows.map(({ term }) => ({ text: term }));
  const section = (key: SectionKey, blocks: Block[], quote: Quote | null = null): Section => ({
    key,
    title: words.sections[key],
    blocks,
    quote,
  });
  const activeSubstances = record.composition.map(ingredient);
  const composition = [
    ...block(
      activeSubstances.length === 0 && record.excipients.length > 0 ? [{ text: words.missing }] : activeSubstances,
    ),
    ...block(record.excipients.map(ingredient), words.excipients),
  ];
  const doses = bySpecies(record.doses ?? [], (rows) =>
    rows.map((dose) => ({ label: doseContext(dose) || undefined, text: dose.dose })),
  );
  const contraindications = bySpecies(record.contraindications, (rows) =>
    rows.map((row) => ({ text: contraindicationText(row) })),
  );
  const packs = record.packs.map((pack) => ({
    label: packState(pack),
    text: pack.label,
    figure: words.nationalCode(pack.nationalCode),
  }));

  return {
    withdrawal: {
      title: words.sections.withdrawal,
      rows: withdrawalView(record).filter(({ species }) => inView({ speciesCode: species?.code ?? null })),
      quote: quoteOf(record.spcSections.withdrawal),
    },
    sections: [
      section('composition', composition),
      section('indications', bySpecies(record.indications, terms)),
      section('dosing', doses, quoteOf(record.spcSections.dosing)),
      section('contraindications', contraindications),
      section('interactions', bySpecies(record.interactions, terms)),
      section('adverseReactions', bySpecies(record.adverseReactions, byFrequency)),
      section('shelfLife', block(shelfLives(record).map(({ label, value }) => ({ label, text: value })))),
      section('packs', block(packs)),
      ...(record.supplyProblems.length > 0 ? [section('supply', block(supplyEntries(record)))] : []),
      section('details', block(details(record))),
    ],
  };
}
