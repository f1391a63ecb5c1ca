import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { COWS, detailOf, packXml, period, SPECIES_ROWS, zipOf } from '../../test/fake-agency.ts';
import { parseNomenclator } from '../agency/nomenclator.ts';
import { detailSchema, validate } from '../agency/replies.ts';
import { mapRecord } from './record.ts';
import { speciesOfRows, speciesTable } from './species-table.ts';
import { unknownWords } from './unknown-words.ts';

const species = speciesTable(speciesOfRows(SPECIES_ROWS));
const parsed = (fields) => validate(detailSchema, detailOf(9901, fields));
const map = (fields, input) =>
  mapRecord(parsed(fields), { species, supply: [], last: null, pageOrigin: 'http://127.0.0.1', ...input });
const terms = (...names) => names.map((nombre) => ({ especie: COWS, nombre }));

describe('a reply', () => {
  it('gives the same bytes in any order and spacing', async () => {
    const lists = {
      especies: [COWS, SPECIES_ROWS[4], SPECIES_ROWS[6]],
      indicaciones: [...terms('Mastitis', 'mastitis', 'Neumonía'), { nombre: 'Mastitis' }],
      tiemposEspera: [
        period('Leche', '36', 'Horas'),
        period('Leche', '45', 'Días'),
        period('Leche'),
        period('Carne', '0', 'Días'),
      ],
      principiosActivos: [{ nombre: 'B', orden: 1 }, { nombre: 'A', orden: 2 }, { nombre: 'C' }, { nombre: 'D' }],
      atcs: [{ codigo: 'QZ01', nombre: 'Uno' }, { codigo: 'QZ01AA01', nombre: 'Dos' }, { codigo: 'QY02' }],
      presentaciones: [{ cn: '980002', comerc: true }, { cn: '980001' }, { cn: '980003', comerc: true }],
    };
    const shuffles = Object.entries(lists).map(([key, rows]) => [
      key,
      fc.shuffledSubarray(rows, { minLength: rows.length }),
    ]);
    const expected = map(lists);
    await fc.assert(
      fc.property(fc.record(Object.fromEntries(shuffles)), (shuffled) => {
        expect(JSON.stringify(map({ ...shuffled, nombre: ' INVENTOL\u00a0 9901 ' }))).toBe(JSON.stringify(expected));
      }),
      { seed: 1, numRuns: 50 },
    );
    expect(expected).toMatchObject({ nationalCode: '980002', atcvetCodes: ['QY02', 'QZ01AA01'] });
    expect([expected.indications.length, expected.withdrawalPeriods.length]).toEqual([4, 4]);
    expect(expected.composition.map(({ substance }) => substance).join('')).toContain('BA');
  });

  it.each([
    [period('Carne', 0, 'Días'), { amount: '0', unit: 'Días' }],
    [period('Carne', '', 'Días'), { amount: null }],
    [period('Carne', '7'), { amount: '7', unit: null }],
    [
      { tejido: 'Hígado', cantidad: 1.5, unidadTiempo: 'Meses' },
      { speciesCode: null, tissue: 'Hígado', amount: '1.5', unit: 'Meses' },
    ],
    [
      { especie: COWS, tejido: null, unidadTiempo: '' },
      { speciesCode: '2', tissue: null, amount: null, unit: null },
    ],
  ])('keeps the withdrawal row %j as given', (row, expected) => {
    expect(map({ tiemposEspera: [row] }).withdrawalPeriods).toMatchObject([expected]);
  });

  it('holds one period where two rows differ only in how the figure is written', () => {
    const amounts = (...list) =>
      map({ tiemposEspera: list.map((each) => period('Carne', each, 'Días')) }).withdrawalPeriods.map(
        (row) => row.amount,
      );
    expect(amounts('7', '7.0', 7)).toHaveLength(1);
    expect(amounts('1.500', '1,5', 'ver texto')).toHaveLength(3);
  });

  it('loses the control characters that a terminal would obey', () => {
    expect(map({ nombre: 'INVENTOL\u001b[2J\u009b 5\u0000mg' }).name).toBe('INVENTOL [2J 5 mg');
  });

  it('is unreadable where a species has no name, which would pass for all species', () => {
    expect(() => parsed({ tiemposEspera: [{ especie: { id: 2 }, cantidad: '0' }] })).toThrow(/tiemposEspera.0.especie/);
  });

  it('reads a bare species or group among the contraindications as excluded, never as a target', () => {
    const record = map({ contraindicaciones: terms('GATOS', 'Gatos con anuria', 'Peces') });
    expect(record.contraindications.map(({ excludedSpecies }) => excludedSpecies?.officialGroup)).toEqual([
      'Gatos',
      undefined,
      'Peces',
    ]);
    expect(record.speciesCodes).toEqual(['2']);
  });

  it('splits off a former name, also from the packs', () => {
    const presentaciones = [
      { cn: '980001', nombre: 'NUEVO <b>, Vial, con jeringa # VIEJO, Vial' },
      { cn: '980002', nombre: 'NUEVO <b> # VIEJO, Caja' },
      { cn: '980003', nombre: 'OTRO, Bolsa' },
    ];
    expect(map({ nombre: 'NUEVO <b> # VIEJO', presentaciones })).toMatchObject({
      name: 'NUEVO <b>',
      otherNames: ['VIEJO'],
      packs: [{ label: 'Vial, con jeringa' }, { label: 'Caja' }, { label: 'OTRO, Bolsa' }],
    });
  });

  it('takes dates in Madrid, and the gravest status', () => {
    const estado = { aut: Date.parse('2021-06-30T22:00:00Z'), susp: 1, rev: Date.parse('2024-01-31T23:00:00Z') };
    expect(map({ estado })).toMatchObject({ authorisedOn: '2021-07-01', status: 'revoked', statusSince: '2024-02-01' });
  });

  it.each([
    [{ receta: false }, true],
    [{ dispensacion: { nombre: 'No sujeto a prescripción veterinaria' } }, false],
    [{ dispensacion: { nombre: 'Uso restringido' }, receta: false }, null],
    [{ dispensacion: undefined }, null],
  ])('reads the prescription of %j as %s', (fields, prescription) => {
    expect(map(fields).prescription).toBe(prescription);
  });

  it('keeps what it does not know, or says what it left out', () => {
    const fields = {
      especies: [{ id: 2, nombre: 'Unicornios' }],
      tiemposEspera: [{ ...period('Grasa', 'ver texto', 'Lunas'), observaciones: 'x' }],
      docs: [{ tipo: 1, url: 'javascript:alert(1)' }],
    };
    const record = map(fields);
    expect(record.spcUrl).toBeNull();
    expect(record.species.find(({ code }) => code === record.speciesCodes[0])).toMatchObject({
      name: 'Unicornios',
      officialGroup: null,
    });
    const told = [...unknownWords(parsed(fields), record)].join();
    for (const word of ['Unicornios', 'Grasa', 'ver texto', 'Lunas', 'observaciones', 'http(s)'])
      expect(told).toContain(word);
  });

  it('keeps a supply problem that the list leaves out while the medicine is still flagged', () => {
    const last = map({}, { supply: [{ cn: '989901', observ: 'Hasta marzo.' }] });
    expect(map({ psum: true }, { last }).supplyProblems).toEqual(last.supplyProblems);
    expect(map({ psum: true }).supplyProblems).toMatchObject([{ nationalCode: null }]);
    expect(map({}, { last }).supplyProblems).toEqual([]);
  });
});

describe('the nomenclátor', () => {
  const withPacks = async (...packs) =>
    map({}, { facts: (await parseNomenclator(zipOf(packs.map((pack) => packXml('9901 ESP', pack)))))('9901 ESP') });

  it('gives each fact of several packs once, and never the unit of an ingredient', async () => {
    expect(await withPacks({}, {}, { species: 'todas', dose: '<![CDATA[< 2 ml]]> &amp; más' })).toMatchObject({
      composition: [{ unit: 'mg', perAmount: '1', perUnit: 'ml' }],
      doses: [
        { speciesCode: '2', route: 'VÍA INTRAMUSCULAR', dose: '5 mg/kg' },
        { speciesCode: null, dose: '< 2 ml & más' },
      ],
      shelfLife: { afterOpening: ['28 días'], afterReconstitution: [] },
    });
  });

  it.each([
    ['its packs disagree', [{ per: '1' }, { per: '2' }]],
    ['it is for another amount', [{ amount: '25' }]],
  ])('gives no basis where %s', async (_, packs) => {
    expect((await withPacks(...packs)).composition).toMatchObject([{ perAmount: null, perUnit: null }]);
  });

  it('never widens the dose of a species that it does not name to all species', async () => {
    const { doses, species: cited } = await withPacks({ species: 777 });
    expect(cited.find(({ code }) => code === doses[0].speciesCode).name).toBe('Especie no identificada (777)');
  });

  it('lends its last basis only to an amount that has not changed', async () => {
    const last = await withPacks({});
    const principiosActivos = [{ id: 7, nombre: 'INVENTINA', cantidad: '25', unidad: 'mg' }];
    expect(
      [map({}, { last }), map({ principiosActivos }, { last })].map(({ composition }) => composition[0].perUnit),
    ).toEqual(['ml', null]);
  });

  it('is refused when it is empty, broken or too large', async () => {
    await expect(parseNomenclator(zipOf([]))).rejects.toThrow('lists no medicine');
    await expect(parseNomenclator(zipOf([packXml('9901 ESP'), '<prescription>']))).rejects.toThrow(/close tag/);
    const zip = zipOf([packXml('9901 ESP')]);
    zip.writeUInt32LE(2 ** 31, zip.indexOf('PK\x01\x02') + 24);
    await expect(parseNomenclator(zip)).rejects.toThrow('over the limit of 1024 MiB');
  });
});
