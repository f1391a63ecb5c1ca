import { describe, expect, test } from 'vitest';

import { catalogueOf, pack, period, record, species, SPECIES, substance } from '../../test/fixtures.ts';
import { categoryChoice, groupChoice, MAX_QUERY_LENGTH } from '../index.ts';
import { buildIndicationIndex, buildSearchIndex } from './build.ts';
import { openSearchIndex } from './search-index.ts';

/** An index of INVENTED medicines, numbered "1 ESP", "2 ESP"… unless they say otherwise. */
async function indexOf(list) {
  const { index } = await catalogueOf(
    list.map((fields, i) => record({ registrationNumber: `${i + 1} ESP`, ...fields })),
  );
  const numbersOf = (rows) => rows.map((row) => parseInt(index.row(row).registrationNumber.replace(/^\D+/, '')));
  return { index, numbersOf, find: (...args) => numbersOf(index.search(...args).rows) };
}

describe('strengths', async () => {
  const { find } = await indexOf(
    [
      'CORDIAL 2,5 mg PARA PERROS DE 5 kg',
      'CORDIAL 5 mg',
      'CORDIAL 50 mg/ml',
      'CORDIAL 3,60 mg',
      'CORDIAL 100.000 UI',
      'CORDIAL 400 microgramos',
      'CORDIAL 250',
      'CORDIAL 1,056 g PARA PERROS DE 10 A 20 kg',
    ].map((name) => ({ name })),
  );

  test.each([
    ['cordial 5 mg', [2]],
    ['5mg cordial', [2]],
    ['cordial 5,0 mg', [2]],
    ['cordial 5 kg', [1]],
    ['cordial 2.5', [1]],
    ["cordial 2'5", [1]],
    ['cordial 3´6 mg', [4]],
    ['cordial 3.6mg', [4]],
    ['cordial 50mg/ml', [3]],
    ['cordial 5 %', [3]],
    ['100000', [5]],
    ['cordial 100 000 iu', [5]],
    ['cordial 100,000', [5]],
    ['cordial 400 µg', [6]],
    ['cordial 400 microg', [6]],
    ['cordial 250 mg', [7]],
    ['cordial 1.056 g', [8]],
    ['cordial 10 kg', [8]],
  ])('"%s", at every key press too', (query, expected) => {
    expect(find(query)).toEqual(expected);
    expect([...query].map((_, i) => query.slice(0, i + 1)).filter((start) => find(start).length === 0)).toEqual([]);
  });

  test.each([
    ['cordial 0,4 mg', [6]],
    ['cordial .4 mg', [6]],
    ['cordial 1056 mg', [8]],
    ['cordial 0,005 g', [2]],
  ])('"%s" is the same mass in another unit', (query, expected) => expect(find(query)).toEqual(expected));

  test.each(['cordial .5', 'cordial 25 mg', 'cordial 100 mg', 'cordial 400 mg'])(
    '"%s" finds no other strength',
    (query) => {
      expect(find(query)).toEqual([]);
    },
  );
});

describe('codes and numbers', async () => {
  const { index, find } = await indexOf([
    { registrationNumber: '12 ESP', packs: [pack('700001'), pack('700002')] },
    { registrationNumber: '123 ESP', name: 'OTROL 12 mg ESPUMA EUFORIA 7 13 154', packs: [pack('150000')] },
    { registrationNumber: 'EU/7/13/154/032', name: 'TERCIOL 150.000 UI' },
  ]);

  test.each([
    '700002',
    '700 002',
    '700.002',
    '700002.4',
    '7000024',
    'CN 700002',
    'c.n.: 700002',
    '8470007000024',
    '(01)08470007000024',
    'C.N. 700002.4 O',
  ])('"%s" is a national code', (query) => {
    for (const mode of ['code', 'all']) {
      expect([find(query, mode), index.search(query, mode).nationalCode]).toEqual([[12], '700002']);
    }
  });

  test.each(['70000', '70000245', 'inventol'])('"%s" is refused as a national code', (query) => {
    expect(index.search(query, 'code')).toMatchObject({ rows: [], refusal: 'notANationalCode' });
  });

  test('an unknown code finds nothing, and a code that is also a strength finds both', () => {
    expect(index.search('999999', 'code')).toEqual({
      rows: [],
      suggestions: [],
      hiddenByFilters: 0,
      nationalCode: '999999',
    });
    expect([find('150000'), find('150000', 'code')]).toEqual([[123, 7], [123]]);
  });

  test.each([
    [' 12 ESP ', 12],
    ['12esp', 12],
    ['12-Esp', 12],
    ['Nº reg. 0012 ESP', 12],
    ['número de registro: 12 ESP', 12],
    ['UE/7/13/154/032', 7],
    ['eu 7 13 154 032', 7],
  ])('"%s" is a registration number', (query, expected) => {
    expect([find(query, 'registration'), find(query)]).toEqual([[expected], [expected]]);
  });

  test('part of a registration number finds nothing, but the whole is offered', () => {
    expect(index.search('12', 'registration')).toMatchObject({ rows: [], suggestions: ['12 ESP'] });
    for (const mode of ['registration', 'all'])
      expect(index.search('EU/7/13/154', mode)).toMatchObject({ rows: [], suggestions: ['EU/7/13/154/032'] });
  });

  test('a query past the limit is refused', () => {
    expect(index.search('a'.repeat(MAX_QUERY_LENGTH + 1))).toMatchObject({ rows: [], refusal: 'tooLong' });
    expect(index.search('a'.repeat(MAX_QUERY_LENGTH)).refusal).toBeUndefined();
  });
});

describe('filters', async () => {
  const { index, find } = await indexOf([
    { targets: ['Perros'], atcvetCodes: ['QP53AC04'], prescription: false, forms: ['COLLAR'], routes: ['USO CUTÁNEO'] },
    {
      targets: ['Vacas', 'Ovino'],
      atcvetCodes: ['QJ01CA04'],
      withdrawalPeriods: [period('Vacas', 'Carne', '7', 'Días')],
    },
    { targets: ['Rumiantes'], prescription: null, marketed: false },
    { targets: ['Perros', 'Porcino'] },
  ]);
  const group = (name) => groupChoice(name);

  test.each([
    [{ species: group('Bovino') }, [2, 3]],
    [{ species: categoryChoice(species('Vacas')) }, [2]],
    [{ species: group('Gatos') }, []],
    [{ atcvetPrefix: ' qj 01' }, [2]],
    [{ atcvetPrefix: ' ' }, [1, 2, 3, 4]],
    [{ prescription: true }, [2, 4]],
    [{ prescription: false }, [1]],
    [{ form: 'COLLAR' }, [1]],
    [{ route: 'uso cutaneo' }, [1]],
    [{ marketed: false }, [3]],
    [{ marketed: true, species: group('Ovino') }, [2]],
    [{ withdrawal: 'stated' }, [2]],
    [{ withdrawal: 'notApplicable' }, [1]],
    [{ withdrawal: 'missing' }, [3, 4]],
    [{ withdrawal: 'stated', species: group('Bovino') }, [2]],
    [{ withdrawal: 'stated', species: group('Ovino') }, []],
    [{ withdrawal: 'missing', species: group('Ovino') }, [2, 3]],
    [{ withdrawal: 'notApplicable', species: group('Perros') }, [1, 4]],
    [{ withdrawal: 'notApplicable', species: group('Porcino') }, []],
  ])('%j keeps %j and counts the rest as hidden', (filters, expected) => {
    for (const query of ['', 'inventol']) {
      expect(find(query, 'all', filters).toSorted()).toEqual(expected);
      expect(index.search(query, 'all', filters).hiddenByFilters).toBe(4 - expected.length);
    }
  });

  test('a medicine asked for by number is hidden by a filter too, and counted', () => {
    expect(index.search('1 ESP', 'all', { species: group('Gatos') })).toMatchObject({ rows: [], hiddenByFilters: 1 });
  });
});

describe('order', () => {
  test('browsing is in Spanish order, with strengths by value', async () => {
    const names = ['3-VIT', 'ÁCIDOL', 'AZUL 1,25 mg', 'AZUL 1,5 mg', 'AZUL 10 mg', 'NUBE', 'ÑANDÚ', 'olmo'];
    const { index } = await indexOf(names.toReversed().map((name) => ({ name })));
    const { rows } = index.search(' \u00a0');
    expect(rows.map((row) => index.row(row).name)).toEqual(names);
    expect(rows.map(index.initial).join('')).toBe('#AAAANÑO');
  });

  test('authorised and marketed medicines lead among equals', async () => {
    const composition = [substance('FICTICINA'), substance('NOVELINA')];
    const { index, find, numbersOf } = await indexOf([
      { composition, status: 'revoked' },
      { composition, status: 'suspended' },
      { composition: composition.toReversed(), marketed: false },
      { composition },
      { composition: composition.slice(1) },
      {},
      {},
    ]);
    expect(find('ficticina')).toEqual([4, 3, 2, 1]);
    const sameAs = (id) => numbersOf(index.sameSubstances(index.rowOf(id)));
    expect([sameAs('2-ESP'), sameAs('5-ESP'), sameAs('6-ESP')]).toEqual([[4, 3, 1], [], []]);
  });
});

describe('the stored index', () => {
  const medicine = (fields) =>
    record({ targets: ['Ovino', 'Perros'], composition: [substance('FICTICINA')], ...fields });
  const stored = (records) => JSON.stringify([buildSearchIndex(records, SPECIES), buildIndicationIndex(records)]);

  test('gives a card all that it shows', () => {
    const index = openSearchIndex(JSON.stringify(buildSearchIndex([medicine({ holder: null })], SPECIES)));
    expect(index.row(0)).toEqual({
      id: '9901-ESP',
      registrationNumber: '9901 ESP',
      name: 'INVENTOL 100 mg/ml SOLUCION INYECTABLE',
      holder: null,
      forms: ['SOLUCIÓN INYECTABLE'],
      substances: ['FICTICINA'],
      species: [species('Perros'), species('Ovino')],
      status: 'authorised',
      marketed: true,
    });
    expect([index.rowOf('9901'), index.species.length]).toEqual([undefined, SPECIES.length]);
  });

  test('does not move with a withdrawal figure or a document', () => {
    const night = (days, revision) => [
      medicine({ withdrawalPeriods: [period('Ovino', 'Carne', days, 'Días')], editions: { spc: { revision } } }),
    ];
    expect(stored(night('7', 'a'))).toBe(stored(night('14', 'b')));
  });

  test.each(['', '{}', 'null'])('%j is refused as damaged', (text) => {
    expect(() => openSearchIndex(text)).toThrow(expect.objectContaining({ reason: 'damaged' }));
  });
});
