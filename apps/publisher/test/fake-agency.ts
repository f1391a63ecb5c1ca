// A small agency of INVENTED medicines, whose data and faults a test changes between builds.
import { strToU8, zipSync } from 'fflate';

import { AGENCY_ORIGIN } from '../src/agency/client.ts';
import { listen } from '../src/serve/catalogue-server.ts';
import { pdfOf, spcLines } from './pdfs.ts';

export const SPECIES_ROWS = [
  [-1, 'Bovino'],
  [1, 'Bovino'],
  [2, 'Vacas en lactación'],
  [-2, 'Gatos'],
  [3, 'Gatos'],
  [-3, 'Peces'],
  [4, 'Truchas'],
].map(([id, nombre]) => ({ id, nombre }));
export const COWS = SPECIES_ROWS[2];
export const DAY = 86_400_000;
const PAGE_CAP = 5;

export const period = (tissue, cantidad, unit) => ({
  especie: COWS,
  tejido: { id: 1, nombre: tissue },
  cantidad,
  unidadTiempo: unit && { id: 2, nombre: unit },
  viaAdministracion: { id: 3, nombre: 'VÍA INTRAMUSCULAR' },
});

export const detailOf = (number, fields = {}) => ({
  nregistro: `${number} ESP`,
  nombre: `INVENTOL ${number}`,
  estado: { aut: Date.parse('2021-06-30T22:00:00Z') },
  dispensacion: { id: 1, nombre: 'Sujeto a prescripción veterinaria' },
  comerc: true,
  atcs: [{ codigo: 'QZ01AA01', nombre: 'Inventina' }],
  principiosActivos: [{ id: 7, nombre: 'INVENTINA', cantidad: '12.5', unidad: 'mg', orden: 1 }],
  viasAdministracion: [{ id: 3, nombre: 'VÍA INTRAMUSCULAR' }],
  especies: [COWS],
  indicaciones: [{ especie: COWS, nombre: 'Mastitis' }],
  tiemposEspera: [period('Leche', '60', 'Horas')],
  presentaciones: [{ cn: `98${number}`, nombre: `INVENTOL ${number}, Vial de 100 ml`, comerc: true }],
  ...fields,
});

export const xml = (name, ...children) => `<${name}>${children.join('')}</${name}>`;
export const fields = (values) =>
  Object.entries(values)
    .map(([name, value]) => xml(name, value))
    .join('');

export const packXml = (registration, { per = '1', amount = '12,50', species = 2, dose = '5 mg/kg', more = '' } = {}) =>
  xml(
    'prescription',
    xml('nro_definitivo', registration),
    xml(
      'formafarmaceutica',
      fields({ cantidad_concentracion: per, unidad_cantidad_concentracion: 2 }),
      xml('principiosactivos', fields({ cod_principio_activo: 7, cantidad: amount, cod_unidad_cantidad: 2 })),
    ),
    xml('dosisrecomendadaespecie', fields({ especie: species, cod_via_admin: 9, dosisrecomendada: dose })),
    xml('caducidad', fields({ caducidad_tras_primera_apertura: '28 días' })),
    more,
  );

export function zipOf(packs) {
  const files = {
    'PrescripcionVET.xml': packs.join('\n'),
    'DICCIONARIO_UNIDAD_COMPOSICION.xml': xml(
      'unidadescomposicion',
      fields({ codigounidadcomposicion: 2, unidadcomposicion: 'ml' }),
    ),
    'DICCIONARIO_ESPECIES_DESTINO.xml': xml('especiesdestino', fields({ cod_espdes: 2, des_espdes: COWS.nombre })),
    'DICCIONARIO_VIAS_ADMINISTRACION.xml': xml(
      'viasadministracion',
      fields({ codigoviaadministracion: 9, viaadministracion: 'VÍA INTRAMUSCULAR' }),
    ),
  };
  const entries = Object.entries(files).map(([name, body]) => [
    name,
    strToU8(`<raiz xmlns="urn:inventado">${body}</raiz>`),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export const milkSpc = (hours, options) => pdfOf(spcLines({ withdrawal: [`Leche: ${hours} horas.`] }), options);
export const spcLink = (fecha) => ({ tipo: 1, url: `${AGENCY_ORIGIN}/pdfs/9901+ESP.pdf`, fecha });
export const FIRST_EDITION = Date.parse('2026-05-05T10:00:00Z');

/** Twelve medicines, 9901 to 9912 ESP. The first has an SPC and the second a supply problem. */
export async function startAgency() {
  const agency = {
    details: Array.from({ length: 12 }, (_, i) =>
      detailOf(9901 + i, i === 0 ? { docs: [spcLink(FIRST_EDITION)] } : {}),
    ),
    spc: await milkSpc(60),
    supply: [{ nregistro: '9902 ESP', cn: '989902', activo: true, observ: 'Hay  alternativas:\r\n* INVENTOL 9903' }],
    listed: () => true,
    /** Returns true where it has answered the request itself. */
    intercept: () => false,
    requests: [],
    fail(pattern, status = 500, body = '<html>Error</html>') {
      agency.intercept = (url, response) => pattern.test(url) && response.writeHead(status).end(body);
    },
    asked: (pattern) => agency.requests.filter((url) => pattern.test(url)).length,
  };

  function answer({ pathname, searchParams }) {
    const pagina = Number(searchParams.get('pagina'));
    const page = (rows) => ({
      totalFilas: rows.length,
      pagina,
      resultados: rows.slice((pagina - 1) * PAGE_CAP, pagina * PAGE_CAP),
    });
    const atcvet = [
      { codigo: 'QZ', nombre: 'INVENTADOS' },
      { codigo: 'QY01', nombre: 'SIN MEDICAMENTOS' },
    ];
    if (pathname.endsWith('.pdf')) return agency.spc;
    if (pathname.endsWith('.zip')) return zipOf(agency.details.map(({ nregistro }) => packXml(nregistro)));
    if (pathname.endsWith('psuministro')) return page(agency.supply);
    if (pathname.endsWith('maestras')) return page(searchParams.get('maestra') === '7' ? SPECIES_ROWS : atcvet);
    if (pathname.endsWith('medicamento'))
      return agency.details.find(({ nregistro }) => nregistro === searchParams.get('nregistro'));
    return page(
      agency.details
        .filter((each, i) => agency.listed(each, i))
        .map(({ nregistro, estado, docs }) => ({ nregistro, estado, docs })),
    );
  }

  const server = await listen((request, response) => {
    agency.requests.push(request.url);
    if (agency.intercept(request.url, response)) return;
    const body = answer(new URL(`http://127.0.0.1${request.url}`));
    response.writeHead(body ? 200 : 204).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }, 0);
  return Object.assign(agency, server);
}
