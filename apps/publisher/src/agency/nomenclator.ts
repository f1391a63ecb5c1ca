import { MAX_ZIP_BYTES } from '../limits.ts';
import type { AgencyClient } from './client.ts';
import { childText, descendants, openZippedXml, type ReadElements, type XmlElement } from './zipped-xml.ts';

const NOMENCLATOR_URL = 'https://listadomedicamentos.aemps.gob.es/prescripcionVET.zip';

/** What the nomenclátor says of a medicine that the REST service does not. */
export type NomenclatorFact =
  | { kind: 'basis'; substanceId: number; amount: string | null; perAmount: string | null; perUnit: string | null }
  | { kind: 'afterOpening' | 'afterReconstitution'; text: string }
  | {
      kind: 'dose';
      species: { code: string; name: string | null } | null;
      category: string | null;
      route: string | null;
      indication: string | null;
      dose: string;
    };

/** The facts of all of a medicine's packs, or `undefined` where the nomenclátor does not list it. */
export type Nomenclator = (registration: string) => NomenclatorFact[] | undefined;

type Dictionary = (code: string | null) => string | null;
type Dictionaries = Record<'unit' | 'species' | 'route', Dictionary>;

async function readDictionary(read: ReadElements, file: string, record: string, key: string, text: string) {
  const words = new Map<string | null, string | null>();
  await read(`DICCIONARIO_${file}.xml`, record, (row) => words.set(childText(row, key), childText(row, text)));
  return (code: string | null) => (code === null ? null : (words.get(code) ?? null));
}

function* factsOf(pack: XmlElement, words: Dictionaries): Generator<NomenclatorFact> {
  for (const form of descendants(pack, 'formafarmaceutica')) {
    // An ingredient's own unit code is left out: the shipped dictionary resolves it to the wrong word.
    for (const ingredient of descendants(form, 'principiosactivos')) {
      yield {
        kind: 'basis',
        substanceId: Number(childText(ingredient, 'cod_principio_activo')),
        amount: childText(ingredient, 'cantidad'),
        perAmount: childText(form, 'cantidad_concentracion'),
        perUnit: words.unit(childText(form, 'unidad_cantidad_concentracion')),
      };
    }
  }
  for (const row of descendants(pack, 'dosisrecomendadaespecie')) {
    const [dose, species, route] = ['dosisrecomendada', 'especie', 'cod_via_admin'].map((name) => childText(row, name));
    if (!dose) continue;
    yield {
      kind: 'dose',
      species: !species || /^todas$/i.test(species) ? null : { code: species, name: words.species(species) },
      category: childText(row, 'categoria'),
      // A dose that lost its route would read as if it held for every route.
      route: route ? (words.route(route) ?? `Vía no identificada (${route})`) : null,
      indication: childText(row, 'indicacion'),
      dose,
    };
  }
  for (const row of descendants(pack, 'caducidad')) {
    const opened = childText(row, 'caducidad_tras_primera_apertura');
    const reconstituted = childText(row, 'caducidad_tras_reconstitucion');
    if (opened) yield { kind: 'afterOpening', text: opened };
    if (reconstituted) yield { kind: 'afterReconstitution', text: reconstituted };
  }
}

export async function parseNomenclator(zip: Buffer): Promise<Nomenclator> {
  const read = await openZippedXml(zip);
  const words: Dictionaries = {
    unit: await readDictionary(
      read,
      'UNIDAD_COMPOSICION',
      'unidadescomposicion',
      'codigounidadcomposicion',
      'unidadcomposicion',
    ),
    species: await readDictionary(read, 'ESPECIES_DESTINO', 'especiesdestino', 'cod_espdes', 'des_espdes'),
    route: await readDictionary(
      read,
      'VIAS_ADMINISTRACION',
      'viasadministracion',
      'codigoviaadministracion',
      'viaadministracion',
    ),
  };

  // Keys and facts are kept as JSON: a slice of the parser's text would keep its whole chunk in memory.
  const medicines = new Map<string, Set<string>>();
  await read('PrescripcionVET.xml', 'prescription', (pack) => {
    const registration = childText(pack, 'nro_definitivo');
    if (registration === null) return;
    const key = JSON.stringify(registration);
    const facts = medicines.get(key) ?? new Set();
    for (const fact of factsOf(pack, words)) facts.add(JSON.stringify(fact));
    medicines.set(key, facts);
  });
  if (medicines.size === 0) throw new Error('it lists no medicine');

  return (registration) => {
    const facts = medicines.get(JSON.stringify(registration));
    return facts && [...facts].map((fact) => JSON.parse(fact) as NomenclatorFact);
  };
}

export const readNomenclator = async (client: AgencyClient): Promise<Nomenclator> =>
  parseNomenclator(await client.get(NOMENCLATOR_URL, MAX_ZIP_BYTES));
