export const SPECIES_NAMES = 'porcino, cerdos';
export const SPECIES_MEMBERS = 'bovino > terneros';
