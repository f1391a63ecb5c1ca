import { fold } from '../../fold.ts';
import { amountValue } from '../../record/amount.ts';
import type { MedicineRecord } from '../../record/model.ts';
import { FIELD, wordKey } from '../engine/fields.ts';
import type { StoredVocabulary } from '../engine/vocabulary.ts';
import { FILLERS, PLAIN_SALTS, saltlessKey, tokensOf } from '../language/tokens.ts';
import { FORMS } from '../synonyms/forms.ts';
import { SPECIES_NAMES } from '../synonyms/species.ts';
import { ANTIGENS, COMBINATIONS, SALTS, SUBSTANCES, VITAMINS } from '../synonyms/substances.ts';
import { speciesPhrases } from './species-phrases.ts';
import { percentagesOf } from './text-keys.ts';
import { thesaurus } from './thesaurus.ts';
import { memoised, vocabularyBuilder } from './vocabulary-builder.ts';

const CLASS_WORDS = new Set(['acido', 'acetato', 'complejo', 'virus']);
const namesSubstance = (token: string) => !CLASS_WORDS.has(token) && !FILLERS.has(token) && !PLAIN_SALTS.has(token);

/** A salt of one of these is another substance. */
const ELEMENTS = new Set(
  'aluminio azufre calcio cobalto cobre fosforo hierro magnesio manganeso plata potasio selenio sodio yodo zinc'.split(
    ' ',
  ),
);

function saltlessKeys(substance: string): string[] {
  const words = tokensOf(substance).filter((token) => !/^(mono|di|tri|hemi)hidrato$/.test(token));
  return words.length === 1 ? words.filter((word) => !ELEMENTS.has(word)).map(saltlessKey) : [];
}

/** "CEN-A-PEN" as one word. Two parts need no key, because a query is split in two as it is read. */
const runTogether = (name: string) => /^[a-z]+(?:-[a-z]+){2,}/.exec(fold(name))?.[0].replaceAll('-', '') ?? [];

function kindsOf({ kind, atcvetCodes, antibiotic, composition }: MedicineRecord): string[] {
  const isVaccine =
    atcvetCodes.some((code) => /^QI\d\d[A-Z][A-LN-QUV]/.test(code)) ||
    composition.some(({ substance }) =>
      /\b(inactivad|atenuad|cepa\b|toxoide|antigeno|plasmidic|proteina .*recombinante)|virus\b/.test(fold(substance)),
    );
  return [kind ?? [], isVaccine ? 'vacuna' : [], antibiotic ? 'antibiótico' : []].flat();
}

/** The vocabulary of the medicines. Synonyms are filed under the rows that they find, so they match by prefix too. */
export function buildMedicineVocabulary(records: readonly MedicineRecord[]): StoredVocabulary {
  const { keys, build } = vocabularyBuilder();
  const nameSynonyms = thesaurus(FORMS, SPECIES_NAMES, SUBSTANCES, SALTS, VITAMINS);
  const substanceSynonyms = thesaurus(SUBSTANCES, SALTS, VITAMINS, ANTIGENS);
  const combinationNames = thesaurus(COMBINATIONS);
  const formSynonyms = thesaurus(FORMS);
  const phrasesOf = speciesPhrases();

  const nameKeys = (name: string) => {
    const brand = [tokensOf(name).slice(0, 1), runTogether(name)].flat().map((token) => wordKey(token, FIELD.brand));
    const percentages = percentagesOf(name).map((key) => wordKey(key, FIELD.nameSynonym));
    return [...brand, ...keys([name], FIELD.name), ...keys(nameSynonyms(name), FIELD.nameSynonym), ...percentages];
  };
  const substanceKeys = memoised((substance) => [
    ...tokensOf(substance)
      .filter(namesSubstance)
      .slice(0, 1)
      .map((token) => wordKey(token, FIELD.substance)),
    ...keys([substance], FIELD.substanceDetail),
    ...saltlessKeys(substance).map((key) => wordKey(key, FIELD.substanceDetail)),
    ...keys(substanceSynonyms(substance), FIELD.substanceSynonym),
  ]);
  const namesOfSubstance = memoised((substance) => [substance, ...substanceSynonyms(substance)].join('; '));
  const combinationKeys = memoised((names) => keys(combinationNames(names), FIELD.substanceSynonym));
  const descriptionKeys = memoised((text) => keys([text, ...formSynonyms(text)], FIELD.description));

  return build(
    records.map((record) => {
      const targets = record.species.filter(({ code }) => record.speciesCodes.includes(code));
      const amounts = record.composition.flatMap(({ amount, unit, perUnit }) =>
        amount !== null && unit !== null && amountValue(amount) !== null ? `${amount} ${unit}/${perUnit ?? ''}` : [],
      );
      return cheapestOnly([
        ...[record.name, ...record.otherNames].flatMap(nameKeys),
        ...record.composition.flatMap(({ substance }) => substanceKeys(substance)),
        ...combinationKeys(record.composition.map(({ substance }) => namesOfSubstance(substance)).join('; ')),
        ...keys(targets.flatMap(phrasesOf), FIELD.species),
        ...[...record.forms, ...record.routes, ...kindsOf(record)].flatMap(descriptionKeys),
        ...keys(amounts, FIELD.amount),
      ]);
    }),
  );
}

/** For each field, the better ones that every mode searches along with it. */
const OUTRANKED_BY: Partial<Record<string, string[]>> = {
  [FIELD.name]: [FIELD.brand],
  [FIELD.nameSynonym]: [FIELD.brand, FIELD.name],
  [FIELD.species]: [FIELD.brand, FIELD.name, FIELD.nameSynonym],
  [FIELD.description]: [FIELD.brand, FIELD.name, FIELD.nameSynonym],
  [FIELD.substanceDetail]: [FIELD.substance],
  [FIELD.substanceSynonym]: [FIELD.substance, FIELD.substanceDetail],
};

/** Drops the keys that could never decide a row's rank, which keeps the index small. */
function cheapestOnly(keys: string[]): string[] {
  const held = new Set(keys);
  return [...held].filter((key) => !OUTRANKED_BY[key.slice(-1)]?.some((field) => held.has(key.slice(0, -1) + field)));
}
