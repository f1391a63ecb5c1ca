import {
  amountValue,
  medicineId,
  type Dose,
  type RecordContent,
  type ShelfLife,
  type Species,
  type Term,
} from '@vdr/catalogue';

import type { NomenclatorFact } from '../agency/nomenclator.ts';
import type { Detail, Item, SupplyRow } from '../agency/replies.ts';
import { canonical } from './canonical.ts';
import { compositionOf, lastBasis, listedBasis } from './composition.ts';
import { linkOf, recordPage } from './links.ts';
import {
  administrationOf,
  dateOf,
  namesOf,
  packsOf,
  prescriptionOf,
  statusOf,
  supplyProblemsOf,
} from './registration.ts';
import type { SpeciesTable } from './species-table.ts';

const UNRANKED_FREQUENCY = 99;

export interface MappingInput {
  species: SpeciesTable;
  /** `undefined` where the nomenclátor failed or does not list the medicine. */
  facts: NomenclatorFact[] | undefined;
  /** `null` where the list of supply problems failed. */
  supply: SupplyRow[] | null;
  /** The record as last published, which stands in for whatever source failed. */
  last: RecordContent | null;
  pageOrigin: string;
}

const wordOf = (item: Item | null | undefined) => item?.nombre ?? null;
const wordsOf = (items: Item[]) => canonical(items.map(({ nombre }) => nombre));
const byTerm = <Row extends Term>(rows: Row[]) => canonical(rows, ({ term }) => term);

/** "7" and "7.0" in rows that are otherwise alike are one period. */
function withoutRepeats(periods: RecordContent['withdrawalPeriods']): RecordContent['withdrawalPeriods'] {
  const keys = periods.map((row) => JSON.stringify({ ...row, amount: amountValue(row.amount ?? '') ?? row.amount }));
  return periods.filter((_, i) => keys.indexOf(keys[i] as string) === i);
}

/** The agency lists a code's ancestors beside it. */
function atcvetOf({ atcs }: Detail): Pick<RecordContent, 'atcvetCodes' | 'atcvetLabels'> {
  const rows = canonical(atcs, ({ codigo }) => codigo);
  const codes = [...new Set(rows.map(({ codigo }) => codigo))];
  return {
    atcvetCodes: codes.filter((code) => !codes.some((other) => other !== code && other.startsWith(code))),
    atcvetLabels: Object.fromEntries(rows.flatMap(({ codigo, nombre }) => (nombre ? [[codigo, nombre]] : []))),
  };
}

function shelfLifeOf(facts: NomenclatorFact[]): ShelfLife {
  const texts = (kind: keyof ShelfLife) => canonical(facts.flatMap((fact) => (fact.kind === kind ? fact.text : [])));
  return { afterOpening: texts('afterOpening'), afterReconstitution: texts('afterReconstitution') };
}

function dosesOf(facts: NomenclatorFact[], table: SpeciesTable, cite: (species: Species) => string): Dose[] {
  const speciesOf = ({ code, name }: { code: string; name: string | null }) =>
    (name === null ? table.withCode(code) : undefined) ??
    table.resolve({
      id: Number(code),
      nombre: name ?? (/^\d+$/.test(code) ? `Especie no identificada (${code})` : code),
    });
  const doses = facts.flatMap((fact) => {
    if (fact.kind !== 'dose') return [];
    const { species, category, route, indication, dose } = fact;
    return { speciesCode: species && cite(speciesOf(species)), category, route, indication, dose };
  });
  return canonical(doses, ({ indication }) => indication ?? '');
}

/** A medicine's record, as yet without what its documents add. The same facts give the same bytes, in any order. */
export function mapRecord(detail: Detail, { species, facts, supply, last, pageOrigin }: MappingInput): RecordContent {
  const cited = new Map<string, Species>();
  const cite = (each: Species) => {
    cited.set(each.code, each);
    return each.code;
  };
  const codeOf = (item: Item | null | undefined) => (item ? cite(species.resolve(item)) : null);
  const termOf = (row: Detail['indicaciones'][number]): Term => ({
    speciesCode: codeOf(row.especie),
    term: row.nombre,
  });

  const doses = facts ? dosesOf(facts, species, cite) : (last?.doses ?? null);
  for (const each of last?.species ?? []) {
    if (!cited.has(each.code) && doses?.some(({ speciesCode }) => speciesCode === each.code)) cite(each);
  }
  const clinical = {
    speciesCodes: canonical(detail.especies.map((item) => cite(species.resolve(item)))),
    indications: byTerm(detail.indicaciones.map(termOf)),
    contraindications: byTerm(
      detail.contraindicaciones.map((row) => ({ ...termOf(row), excludedSpecies: species.named(row.nombre) ?? null })),
    ),
    interactions: byTerm(detail.interacciones.map(termOf)),
    adverseReactions: byTerm(
      detail.reaccionesAdversas.map(({ frecuencia, ...row }) => ({
        ...termOf(row),
        frequency: frecuencia ? { label: frecuencia.nombre, rank: frecuencia.id ?? UNRANKED_FREQUENCY } : null,
      })),
    ),
    withdrawalPeriods: withoutRepeats(
      canonical(
        detail.tiemposEspera.map((row) => ({
          speciesCode: codeOf(row.especie),
          tissue: wordOf(row.tejido),
          amount: row.cantidad,
          unit: wordOf(row.unidadTiempo),
          route: wordOf(row.viaAdministracion),
          form: wordOf(row.formaFarmaceutica),
        })),
        ({ tissue, route, form, amount }) => [tissue, route, form, amount].join(' '),
      ),
    ),
  };
  const packs = packsOf(detail);
  const basisOf = facts ? listedBasis(facts) : lastBasis(last?.composition ?? []);

  return {
    id: medicineId(detail.nregistro),
    registrationNumber: detail.nregistro,
    nationalCode: (packs.find(({ marketed }) => marketed) ?? packs[0])?.nationalCode ?? null,
    ...namesOf(detail),
    holder: detail.labtitular,
    marketer: detail.labcomercializador,
    forms: wordsOf(detail.formasFarmaceuticas),
    routes: wordsOf(detail.viasAdministracion),
    kind: wordOf(detail.tipoMedicamento),
    ...statusOf(detail.estado),
    authorisedOn: dateOf(detail.primeraAutorizacion ?? detail.estado.aut),
    marketed: detail.comerc ?? false,
    prescription: prescriptionOf(detail),
    antibiotic: detail.antibiotico ?? false,
    narcotic: detail.estupefaciente ?? false,
    psychotropic: detail.psicotropo ?? false,
    administration: administrationOf(detail),
    ...atcvetOf(detail),
    species: canonical([...cited.values()], ({ code }) => code),
    composition: compositionOf(detail.principiosActivos, detail.pactivos, basisOf),
    excipients: compositionOf(detail.excipientes, detail.excip),
    ...clinical,
    doses,
    shelfLife: facts ? shelfLifeOf(facts) : (last?.shelfLife ?? null),
    packs,
    supplyProblems: supplyProblemsOf(detail, supply, last?.supplyProblems),
    officialUrl: recordPage(pageOrigin, detail.nregistro),
    spcUrl: linkOf(detail, 'spc')?.url ?? null,
    leafletUrl: linkOf(detail, 'leaflet')?.url ?? null,
    assessmentUrl: linkOf(detail, 'assessment')?.url ?? null,
    editions: {},
    spcSections: {},
    copiedAt: null,
  };
}
