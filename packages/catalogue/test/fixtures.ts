// INVENTED medicines for tests. No name or figure here is clinical guidance.
import { createHash } from 'node:crypto';

import { makeSpecies, medicineId, openSnapshot } from '../src/index.ts';
import { contentHash, encodeDocText, writeSnapshot } from '../src/publishing.ts';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

const GROUPS = {
  Abejas: ['Abejas'],
  Asno: ['Burros'],
  Bovino: ['Bovino', 'Novillas', 'Terneros', 'Vacas', 'Vacas en lactación', 'Vacas en secado'],
  Caballos: ['Caballos', 'Caballos no destinados a consumo humano', 'Équidos'],
  Canario: ['Canarios'],
  Caprino: ['Caprino'],
  Conejos: ['Conejos'],
  Gatos: ['Gatos', 'Gatitos'],
  'Otras especies': ['Aves', 'Cobayas', 'Hurones', 'Ranas', 'Rumiantes', 'Todas las especies'],
  Ovino: ['Ovino', 'Corderos'],
  Pavos: ['Pavos'],
  Peces: ['Truchas'],
  Perros: ['Perros', 'Cachorros'],
  Pollos: ['Aves de corral', 'Gallinas ponedoras', 'Pollitas', 'Pollos de engorde'],
  Porcino: ['Porcino', 'Lechones destetados'],
};

export const SPECIES = Object.entries(GROUPS)
  .flatMap(([group, names]) => names.map((name) => [name, group]))
  .map(([name, group], i) => makeSpecies(String(i + 1), name, group));

export function species(name) {
  const found = SPECIES.find((each) => each.name === name);
  if (!found) throw new Error(`No such species in the fixtures: ${name}`);
  return found;
}

const codeOf = (name) => (name ? species(name).code : null);

export const term = (animal, text) => ({ speciesCode: codeOf(animal), term: text });
export const contraindication = (animal, text) => ({
  ...term(animal, text),
  excludedSpecies: SPECIES.find(({ name }) => name === text) ?? null,
});
export const period = (
  animal,
  tissue = null,
  amount = null,
  unit = null,
  route = 'VÍA INTRAMUSCULAR',
  form = null,
) => ({
  speciesCode: codeOf(animal),
  tissue,
  amount,
  unit,
  route,
  form,
});
export const substance = (name, amount = null, unit = null, perAmount = null, perUnit = null) => ({
  substance: name,
  amount,
  unit,
  perAmount,
  perUnit,
});
export const pack = (nationalCode, label = 'Vial de 100 ml', marketed = true) => ({
  nationalCode,
  label,
  status: 'authorised',
  marketed,
});

/** A whole record. `targets` are species names; any other field is set as given. */
export function record({ registrationNumber = '9901 ESP', targets = ['Bovino'], ...fields } = {}) {
  const content = {
    id: medicineId(registrationNumber),
    registrationNumber,
    nationalCode: fields.packs?.[0]?.nationalCode ?? null,
    name: 'INVENTOL 100 mg/ml SOLUCION INYECTABLE',
    otherNames: [],
    holder: 'Laboratorios Inventados S.A.',
    marketer: null,
    forms: ['SOLUCIÓN INYECTABLE'],
    routes: ['VÍA INTRAMUSCULAR'],
    kind: null,
    status: 'authorised',
    statusSince: null,
    authorisedOn: '2020-03-02',
    marketed: true,
    prescription: true,
    antibiotic: false,
    narcotic: false,
    psychotropic: false,
    administration: null,
    atcvetCodes: [],
    atcvetLabels: {},
    speciesCodes: targets.map(codeOf),
    composition: [],
    excipients: [],
    indications: [],
    contraindications: [],
    interactions: [],
    adverseReactions: [],
    withdrawalPeriods: [],
    doses: null,
    shelfLife: null,
    packs: [],
    supplyProblems: [],
    officialUrl: `https://agency.example/detalle.html?nregistro=${encodeURIComponent(registrationNumber)}`,
    spcUrl: null,
    leafletUrl: null,
    assessmentUrl: null,
    editions: {},
    spcSections: {},
    copiedAt: null,
    ...fields,
  };
  const { indications, contraindications, interactions, adverseReactions, withdrawalPeriods, doses } = content;
  const rows = [indications, contraindications, interactions, adverseReactions, withdrawalPeriods, doses ?? []].flat();
  const cited = new Set([...content.speciesCodes, ...rows.map((row) => row.speciesCode)]);
  const whole = { species: SPECIES.filter(({ code }) => cited.has(code)), ...content };
  return { contentHash: contentHash(whole, sha256), updatedAt: '2027-01-05', ...whole };
}

/** A snapshot and its `meta.json`, in memory. `docText` is keyed by medicine id. */
export async function publish(records, { atcvet = [], docText = {}, checkedAt = new Date().toISOString() } = {}) {
  const members = [];
  const layout = await writeSnapshot(
    { records, species: SPECIES, atcvet, docText: ({ id }) => encodeDocText(id, docText[id] ?? {}) },
    (member) => members.push(member),
    sha256,
  );
  const bytes = new Uint8Array(Buffer.concat(members));
  return { bytes, meta: { ...layout, builtAt: checkedAt, checkedAt, sha256: sha256(bytes), fictitious: true } };
}

export const open = ({ meta, bytes }) => openSnapshot(meta, (at, length) => bytes.slice(at, at + length), sha256);
export const catalogueOf = async (records, options) => open(await publish(records, options));
