import { animalOf, EQUINES, groupChoice, matchesChoice, PETS, POULTRY, RUMINANTS } from '../../species/groups.ts';
import type { Species } from '../../species/model.ts';
import { SPECIES_MEMBERS, SPECIES_NAMES } from '../synonyms/species.ts';
import { thesaurus } from './thesaurus.ts';

const ANIMALS = [...RUMINANTS, ...EQUINES, ...POULTRY, ...PETS, 'porcino', 'conejos', 'abejas', 'peces'];

/** The phrases that find a medicine or an indication for a species. */
export function speciesPhrases(): (species: Species) => string[] {
  const otherNames = thesaurus(SPECIES_NAMES);
  const members = thesaurus(SPECIES_MEMBERS);
  const known = new Map<string, string[]>();

  function phrasesOf(species: Species): string[] {
    // "Caballos no destinados a consumo humano" must not be found by "consumo humano".
    const name = species.name.replace(/\s(no|excepto|salvo)\s.*/i, '');
    const animal = animalOf({ ...species, name });
    const groups = ANIMALS.filter((each) => matchesChoice(species, groupChoice(each)));
    const covered = groups.length > 1 ? groups : [];
    // What is for "Bovino" is for calves too, but what is for "Vacas" is not.
    const whole = [name, ...covered];
    return [animal, ...whole, ...[animal, ...whole].flatMap(otherNames), ...whole.flatMap(members)];
  }

  return (species) => {
    const phrases = known.get(species.code) ?? phrasesOf(species);
    known.set(species.code, phrases);
    return phrases;
  };
}
