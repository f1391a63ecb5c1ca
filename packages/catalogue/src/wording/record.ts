import type { IsoDate, IsoDateTime, Status } from '../record/model.ts';
import { dateText } from './dates.ts';
import { listText } from './grammar.ts';

const status: Record<Status, string> = { authorised: 'Autorizado', suspended: 'Suspendido', revoked: 'Anulado' };

export const recordWords = {
  status,
  missing: 'No consta',
  missingAmount: 'cantidad: no consta',
  missingFrequency: 'Frecuencia no indicada',
  everySpecies: 'Todas las especies de destino',
  marketed: (marketed: boolean) => (marketed ? 'Comercializado' : 'No comercializado'),
  prescription: (needed: boolean | null) =>
    needed === null ? 'Receta: no consta' : needed ? 'Con receta' : 'Sin receta',
  antibiotic: 'Antibiótico',
  narcotic: 'Estupefaciente',
  psychotropic: 'Psicótropo',
  noUnit: '(unidad no indicada)',
  per: (amount: string, unit: string) => `por ${amount} ${unit}`,
  doNotUseIn: (species: string) => `No usar en ${species}`,
  afterOpening: 'Tras la primera apertura',
  afterReconstitution: 'Tras la reconstitución',
  nationalCode: (code: string) => `CN ${code}`,
  supplyDates: (since: IsoDate | null, until: IsoDate | null) =>
    [since && `Desde el ${dateText(since)}.`, until && `Fin previsto: ${dateText(until)}.`].filter(Boolean).join(' '),
  documents: { spc: 'Ficha técnica', leaflet: 'Prospecto', assessment: 'Informe público de evaluación' },
  officialRecord: 'Registro oficial',
  quoteSource: (page: number) => `Texto de la ficha técnica, página ${page}`,
  seePage: (page: number) => `Lee este apartado en la página ${page} de la ficha técnica.`,
  seeDocument: 'La ficha técnica tiene varios apartados con este título. Busca en ella el de este medicamento.',

  sections: {
    withdrawal: 'Tiempos de espera',
    composition: 'Composición',
    indications: 'Indicaciones',
    dosing: 'Posología',
    contraindications: 'Contraindicaciones',
    interactions: 'Interacciones',
    adverseReactions: 'Reacciones adversas',
    shelfLife: 'Validez',
    packs: 'Presentaciones',
    supply: 'Suministro',
    details: 'Datos del registro',
    documents: 'Documentos',
  },
  excipients: 'Excipientes',
  details: {
    registration: 'Nº de registro',
    nationalCode: 'Código nacional',
    status: 'Estado',
    catalogueDate: 'Datos del',
    otherNames: 'Otros nombres',
    species: 'Especies de destino',
    forms: 'Forma farmacéutica',
    routes: 'Vía de administración',
    administration: 'Administración',
    kind: 'Tipo de medicamento',
    holder: 'Titular',
    marketer: 'Comercializador',
    authorisedOn: 'Fecha de autorización',
    atcvet: 'ATCvet',
  },

  warnings: {
    withdrawn: (state: Status, since: IsoDate | null) =>
      `La autorización de este medicamento está ${state === 'revoked' ? 'anulada' : 'suspendida'}${since ? ` desde el ${dateText(since)}` : ''}.`,
    supply: 'Problema de suministro',
    supplyBelow: 'Tienes la nota de la agencia en el apartado Suministro.',
    notTarget: (species: string) => `${species}: no es especie de destino`,
    targets: (names: string[]) =>
      `${names.length === 1 ? 'Su especie de destino es' : 'Sus especies de destino son'} ${listText(names)}.`,
    noTargets: 'No constan sus especies de destino',
    checkSheet: 'Compruébalo en la ficha técnica.',
    contraindicated: 'Está contraindicado, según la agencia.',
    oldCopy: 'Ficha sin actualizar',
    oldCopyDetail: (date: IsoDateTime) =>
      `No se ha podido leer este medicamento en la agencia desde el ${dateText(date)}. Puede haber cambiado.`,
    oldCatalogue: 'Catálogo de hace más de 7 días',
    oldCatalogueDetail: (date: IsoDateTime) => `Estos datos son del ${dateText(date)} y pueden haber cambiado.`,
  },

  source: 'Fuente de la información: Agencia Española de Medicamentos y Productos Sanitarios www.aemps.gob.es',
  obtainedOn: (date: IsoDateTime) => `Datos obtenidos el ${dateText(date)}.`,
  fictitious: 'Demostración: medicamentos ficticios, sin valor clínico',
};
