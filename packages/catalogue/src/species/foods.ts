import { fold } from '../fold.ts';
import type { Tissue } from '../record/model.ts';
import { animalOf, EQUINES, PETS, POULTRY, RUMINANTS } from './groups.ts';
import type { Species } from './model.ts';

const FUR_ANIMALS = ['hurones', 'turones', 'visones', 'zorros', 'chinchillas', 'animales para produccion de piel'];
const RODENTS = ['roedores', 'cobayas', 'hamsteres', 'jerbos', 'ratas', 'ratones'];
const REPTILES = ['reptiles', 'lagartos', 'serpientes', 'tortugas terrestres'];

const FOODS: [animals: string[], foods: Tissue[]][] = [
  [
    [...RUMINANTS, ...EQUINES, 'rumiantes'],
    ['meat', 'milk'],
  ],
  [['porcino', 'conejos', 'liebre', 'peces'], ['meat']],
  [
    [...POULTRY, 'aves', 'otras aves'],
    ['meat', 'eggs'],
  ],
  [['abejas'], ['honey']],
  [[...PETS, ...FUR_ANIMALS, ...RODENTS, ...REPTILES], []],
];

export const isBarredFromFood = (species: Species | null): boolean =>
  species !== null && fold(species.name) === 'caballos no destinados a consumo humano';

/**
 * What people eat of this animal. It goes by group, never by category: heifers will give milk, and pullets eggs.
 * An unknown animal may give anything.
 */
export function foodsOf(species: Species | null): Tissue[] {
  if (isBarredFromFood(species)) return [];
  const animal = species ? animalOf(species) : '';
  return FOODS.find(([animals]) => animals.includes(animal))?.[1] ?? ['meat', 'milk', 'eggs'];
}
