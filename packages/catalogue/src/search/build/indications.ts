import type { MedicineRecord } from '../../record/model.ts';
import { FIELD } from '../engine/fields.ts';
import { packNumbers, packRows } from '../store/packing.ts';
import { byCodeUnits } from '../store/sorted.ts';
import type { StoredIndications } from '../stored-index.ts';
import { CLINICAL_TERMS } from '../synonyms/clinical.ts';
import { ANTIGENS, VITAMINS } from '../synonyms/substances.ts';
import { listOf, sortRecords, speciesListOf } from './order.ts';
import { speciesPhrases } from './species-phrases.ts';
import { thesaurus } from './thesaurus.ts';
import { memoised, vocabularyBuilder } from './vocabulary-builder.ts';

export function buildIndicationIndex(unsorted: readonly MedicineRecord[]): StoredIndications {
  const records = sortRecords(unsorted);
  const terms = listOf(records.flatMap(({ indications }) => indications.map(({ term }) => term)));
  const species = speciesListOf(records.flatMap((record) => record.species));

  const found = new Map<string, { term: string; place: number; rows: Set<number> }>();
  records.forEach(({ indications, speciesCodes }, row) => {
    for (const { term, speciesCode } of indications) {
      // An indication that names no species is one use for each target.
      const places = (speciesCode === null ? speciesCodes : [speciesCode]).map(species.placeOf);
      for (const place of places.length > 0 ? places : [-1]) {
        const packed = packNumbers([terms.placeOf(term), place + 1, Number(speciesCode === null)]);
        const use = found.get(packed) ?? { term, place, rows: new Set<number>() };
        found.set(packed, use);
        use.rows.add(row);
      }
    }
  });
  const uses = [...found].sort((a, b) => byCodeUnits(a[0], b[0])).map(([packed, use]) => ({ packed, ...use }));

  const { keys, build } = vocabularyBuilder();
  const synonymsOf = thesaurus(CLINICAL_TERMS, ANTIGENS, VITAMINS);
  const termKeys = memoised((term) => [...keys([term], FIELD.name), ...keys(synonymsOf(term), FIELD.nameSynonym)]);
  const phrasesOf = speciesPhrases();
  const speciesKeys = species.items.map((each) => keys(phrasesOf(each), FIELD.species));

  return {
    terms: terms.items,
    species: species.items,
    uses: uses.map(({ packed }) => packed),
    medicines: uses.map(({ rows }) => packRows([...rows])),
    vocabulary: build(uses.map(({ term, place }) => [...termKeys(term), ...(speciesKeys[place] ?? [])])),
  };
}
