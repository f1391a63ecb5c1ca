import type { DocType } from '../record/model.ts';
import { listText } from './grammar.ts';

/** How one kind of fact is announced. Without `added` and `removed`, only a fact on both sides is compared. */
export interface ChangeWording {
  added?: (fact: string) => string;
  removed?: (fact: string) => string;
  /** What goes before the fact's own label in a "before, now" line. */
  heading?: string;
}

const listed = (added: string, removed: string, heading?: string): ChangeWording => ({
  added: (fact) => `${added}: ${fact}`,
  removed: (fact) => `${removed}: ${fact}`,
  heading,
});

export const changeWords = {
  severity: { critical: 'Cambio importante', notable: 'Cambio', document: 'Documento revisado' },
  vanished: 'Ya no figura en el catálogo',
  beforeAndNow: (subject: string, before: string, now: string) => `${subject}: antes ${before}, ahora ${now}`,
  forSpecies: (line: string, species: string[]) => `${line} (${listText(species)})`,
  revised: (types: DocType[]) =>
    types.length > 1
      ? 'Se han revisado la ficha técnica y el prospecto'
      : `Se ha revisado ${types[0] === 'spc' ? 'la ficha técnica' : 'el prospecto'}`,
  noNote: 'sin nota de la agencia',

  status: { heading: 'Estado' },
  withdrawal: listed('Nuevo tiempo de espera', 'Ya no consta el tiempo de espera', 'Tiempo de espera'),
  species: listed('Nueva especie de destino', 'Deja de ser especie de destino'),
  contraindications: listed('Nueva contraindicación', 'Ya no consta la contraindicación'),
  composition: listed('Nuevo principio activo', 'Ya no consta el principio activo', 'Composición'),
  basis: { heading: 'Composición' },
  doses: listed('Nueva dosis', 'Ya no consta la dosis', 'Dosis'),
  routes: listed('Nueva vía de administración', 'Ya no consta la vía de administración'),
  forms: listed('Nueva forma farmacéutica', 'Ya no consta la forma farmacéutica'),
  indications: listed('Nueva indicación', 'Ya no consta la indicación'),
  interactions: listed('Nueva interacción', 'Ya no consta la interacción'),
  adverseReactions: listed('Nueva reacción adversa', 'Ya no consta la reacción adversa', 'Reacción adversa'),
  supply: {
    added: (note) => `Problema de suministro: ${note}`,
    removed: () => 'Ya no consta ningún problema de suministro',
    heading: 'Problema de suministro',
  } satisfies ChangeWording,
  marketing: { heading: 'Comercialización' },
  prescription: { heading: 'Prescripción' },
  conditions: listed('Nueva condición de uso', 'Ya no consta la condición de uso'),
  shelfLife: listed('Nuevo periodo de validez', 'Ya no consta el periodo de validez', 'Validez'),
  packs: listed('Nueva presentación', 'Ya no consta la presentación', 'Presentación'),
  name: { heading: 'Nombre' },
};
