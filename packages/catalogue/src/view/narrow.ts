import type { ForSpecies, RecordContent } from '../record/model.ts';
import { animalChoice, bearsOn, sortSpecies } from '../species/groups.ts';
import type { Species, SpeciesChoice } from '../species/model.ts';

export const targetSpecies = (record: RecordContent): Species[] =>
  sortSpecies(record.species.filter(({ code }) => record.speciesCodes.includes(code)));

/** A record is read by whole animal, so that choosing "Vacas" never hides what is said of "Vacas en lactación". */
export const wholeAnimal = (choice: SpeciesChoice): SpeciesChoice =>
  choice.kind === 'group' ? choice : animalChoice(choice.species);

/** The animals that a record's species switch offers. */
export function animalsOf(record: RecordContent): SpeciesChoice[] {
  const choices = targetSpecies(record).map(animalChoice);
  return [...new Map(choices.map((choice) => [choice.name, choice])).values()];
}

/** Whether the record has anything to say for these animals. If not, narrowing it would leave it empty. */
export const canNarrow = (record: RecordContent, choice: SpeciesChoice): boolean =>
  targetSpecies(record).some((species) => bearsOn(species, wholeAnimal(choice)));

/** Tells whether a species, or a row of the record, stays in view for this choice. */
export function speciesFilter(record: RecordContent, choice: SpeciesChoice | null): (row: ForSpecies) => boolean {
  if (!choice || !canNarrow(record, choice)) return () => true;
  const kept = record.species.filter((species) => bearsOn(species, wholeAnimal(choice))).map(({ code }) => code);
  return ({ speciesCode }) => speciesCode === null || kept.includes(speciesCode);
}
