import type { IsoDateTime, RecordContent } from '../record/model.ts';
import { bearsOn } from '../species/groups.ts';
import type { SpeciesChoice } from '../species/model.ts';
import { dateText } from '../wording/dates.ts';
import { recordWords as words } from '../wording/record.ts';
import { targetSpecies, wholeAnimal } from './narrow.ts';
import { conditionsOfUse, contraindicationText } from './phrases.ts';
import type { Tone } from './tone.ts';

const STALE_AFTER_MS = 7 * 24 * 3_600_000;

export interface Warning {
  tone: Tone;
  title: string;
  detail: string;
}

/** How a record is being read. */
export interface Reading {
  /** When the catalogue that it comes from was checked against the agency. */
  checkedAt: IsoDateTime;
  now?: number;
  species?: SpeciesChoice | null;
  /** The pack that was searched for. */
  nationalCode?: string;
}

function speciesWarnings(record: RecordContent, choice: SpeciesChoice): Warning[] {
  const { warnings } = words;
  const targets = targetSpecies(record);
  const excluded = record.contraindications
    .filter(({ excludedSpecies }) => excludedSpecies && bearsOn(excludedSpecies, wholeAnimal(choice)))
    .map(contraindicationText);
  const found = [...new Set(excluded)].map((title): Warning => ({
    tone: 'danger',
    title,
    detail: warnings.contraindicated,
  }));
  if (targets.length === 0) {
    found.push({ tone: 'missing', title: warnings.noTargets, detail: warnings.checkSheet });
  } else if (!targets.some((species) => bearsOn(species, choice))) {
    const detail = warnings.targets(targets.map(({ name }) => name));
    found.push({ tone: 'danger', title: warnings.notTarget(choice.name), detail });
  }
  return found;
}

function supplyDetail({ supplyProblems }: RecordContent): string {
  const [note = null, ...others] = new Set(supplyProblems.map((problem) => problem.note));
  if (note === null && others.length === 0) return '';
  return note === null || others.length > 0 || note.includes('\n') ? words.warnings.supplyBelow : note;
}

/** What should stop a vet, gravest first. */
export function recordWarnings(record: RecordContent, { checkedAt, now = Date.now(), species }: Reading): Warning[] {
  const { warnings } = words;
  const found: Warning[] = [];
  if (record.status !== 'authorised') {
    const detail = warnings.withdrawn(record.status, record.statusSince);
    found.push({ tone: 'danger', title: words.status[record.status], detail });
  }
  if (species) found.push(...speciesWarnings(record, species));
  if (record.supplyProblems.length > 0)
    found.push({ tone: 'caution', title: warnings.supply, detail: supplyDetail(record) });
  if (record.copiedAt) {
    found.push({ tone: 'missing', title: warnings.oldCopy, detail: warnings.oldCopyDetail(record.copiedAt) });
  } else if (now - Date.parse(checkedAt) > STALE_AFTER_MS) {
    found.push({ tone: 'missing', title: warnings.oldCatalogue, detail: warnings.oldCatalogueDetail(checkedAt) });
  }
  return found;
}

export const recordFlags = (record: RecordContent): string[] => [
  words.prescription(record.prescription),
  ...conditionsOfUse(record),
  words.marketed(record.marketed),
];

/** The numbers that identify a record, its status and the date of its data. */
export function recordIdentity(record: RecordContent, reading: Reading): { label: string; value: string }[] {
  const searched = record.packs.find(({ nationalCode }) => nationalCode === reading.nationalCode);
  return [
    { label: words.details.registration, value: record.registrationNumber },
    { label: words.details.nationalCode, value: searched?.nationalCode ?? record.nationalCode ?? words.missing },
    { label: words.details.status, value: words.status[record.status] },
    { label: words.details.catalogueDate, value: dateText(record.copiedAt ?? reading.checkedAt) },
  ];
}

/** The credit that the agency's terms of reuse ask for. Invented medicines must not carry it. */
export const attribution = (date: IsoDateTime, fictitious: boolean): string =>
  fictitious ? `${words.fictitious}.` : `${words.source}. ${words.obtainedOn(date)}`;
