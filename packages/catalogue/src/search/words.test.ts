import { describe, expect, test } from 'vitest';

import { catalogueOf, record, substance } from '../../test/fixtures.ts';

// INVENTED products. The first word of each name stands for it in the expectations.
const PRODUCTS = [
  ['ALFAMOX 150 mg/ml SUSPENSION INYECTABLE', ['AMOXICILINA TRIHIDRATO'], ['Porcino']],
  ['BICLAVO 50 mg COMPRIMIDOS PARA PERROS PEQUEÑOS', ['AMOXICILINA TRIHIDRATO', 'CLAVULANATO POTASIO'], ['Perros']],
  ['CALMEDO 1 mg/ml SOLUCIÓN INYECTABLE', ['MEDETOMIDINA HIDROCLORURO'], ['Perros']],
  ['DORMIDEX 0,5 mg/ml SOLUCION INYECTABLE', ['DEXMEDETOMIDINA HIDROCLORURO'], ['Perros']],
  ['ENROFIX 100 mg/ml SOLUCION ORAL', ['ENROFLOXACINO'], ['Aves de corral']],
  ['FULGOR SOLUCION SPOT-ON PARA GATOS', ['FIPRONILO'], ['Gatos']],
  ['GOTALIN SOLUCION PARA UNCION DORSAL PUNTUAL', ['ESPINOSAD', 'PRAZICUANTEL'], ['Gatos']],
  ['HEMOFIX', ['FITOMENADIONA'], ['Perros']],
  ['IRIVIT', ['CIANOCOBALAMINA'], ['Caballos']],
  ['JOVITAL', ['TIAMINA HIDROCLORURO'], ['Caballos']],
  ['KINOPEN SUSPENSION PARA CERDOS', ['BENCILPENICILINA PROCAINA', 'DIHIDROESTREPTOMICINA SULFATO'], ['Porcino']],
  ['LUMIXIL PARA TERNEROS', ['XILACINA HIDROCLORURO'], ['Terneros']],
  ['MUGIDOX', ['DOXICICLINA HICLATO'], ['Bovino']],
  ['NOCTAL', ['PENTOBARBITAL SODICO'], ['Vacas']],
  ['OTILUZ', ['POLIMIXINA B SULFATO'], ['Perros']],
  ['PAUSAL', ['FENOBARBITAL'], ['Perros']],
  ['QUIETAL', ['KETAMINA'], ['Gatos']],
  ['RABIFIN L4', ['VIRUS RABIA INACTIVADO, CEPA LR-72'], ['Hurones']],
  ['SOLANO TRI-ACT', ['CEFALEXINA MONOHIDRATO'], ['Perros']],
  ['TIROFIN', ['TIAMAZOL'], ['Gatos']],
  ['UBRECOL', ['GONADOTROPINA CORIONICA EQUINA'], ['Ovino']],
  ['WYN-A-DEL', ['RETINOL', 'COLECALCIFEROL', 'ALFA-TOCOFERILO ACETATO'], ['Conejos']],
  ['YESAL', ['SODIO CLORURO', 'ALUMINIO', 'GLUCOSA MONOHIDRATO'], ['Conejos']],
  ['ANTE-ZURCIL', ['BUTILESCOPOLAMINA BROMURO'], ['Conejos']],
  ['ZURCIL', ['PROTEINA Z RECOMBINANTE DE LEISHMANIA INVENTADA'], ['Conejos']],
  ['VERDIMEL', [], ['Abejas'], ['ZUMBAFIN']],
];

const { index } = await catalogueOf(
  PRODUCTS.map(([name, substances, targets, otherNames = []], i) =>
    record({
      registrationNumber: `${9100 + i} ESP`,
      name,
      otherNames,
      targets,
      forms: [],
      routes: [],
      composition: substances.map((each) => substance(each)),
    }),
  ),
);
const brands = (query, mode) => index.search(query, mode).rows.map((row) => index.row(row).name.split(' ')[0]);

const KINDS = {
  'names and substances': {
    amoxi: 'ALFAMOX BICLAVO',
    'clav amoxi': 'BICLAVO',
    'comprimidos amoxicilina': 'BICLAVO',
    '  FULGOR  ': 'FULGOR',
    zumbafin: 'VERDIMEL',
    'rabifin l4': 'RABIFIN',
    'rabifin l 4': 'RABIFIN',
    'alfa mox': 'ALFAMOX',
    triact: 'SOLANO',
    wynadel: 'WYN-A-DEL',
    'Fulgor™ gatos': 'FULGOR',
    zurcil: 'ZURCIL ANTE-ZURCIL',
  },
  'a salt that the agency leaves out': {
    'fenobarbital sódico': 'PAUSAL',
    'phenobarbital sodium': 'PAUSAL',
    'pentobarbital sódico': 'NOCTAL',
    'enrofloxacino sódico solución': 'ENROFIX',
    'cloruro sódico': 'YESAL',
  },
  spelling: {
    enrofloxacina: 'ENROFIX',
    enrofloxacin: 'ENROFIX',
    fipronil: 'FULGOR',
    praziquantel: 'GOTALIN',
    spinosad: 'GOTALIN',
    xylazine: 'LUMIXIL',
    doxycycline: 'MUGIDOX',
    cephalexin: 'SOLANO',
    phenobarbital: 'PAUSAL',
    thiamazole: 'TIROFIN',
    quetamina: 'QUIETAL',
    dihydrostreptomycin: 'KINOPEN',
    'potassium clavulanate': 'BICLAVO',
  },
  synonyms: {
    'amoxicilina con ácido clavulánico': 'BICLAVO',
    metimazol: 'TIROFIN',
    penicilina: 'KINOPEN',
    'clorhidrato de xilacina': 'LUMIXIL',
    'ketamina clorhidrato': 'QUIETAL',
    'vitamina K': 'HEMOFIX',
    'vit. B 12': 'IRIVIT',
    b12: 'IRIVIT',
    pipeta: 'FULGOR GOTALIN',
    'spot on gatos': 'FULGOR GOTALIN',
    'pastillas de amoxicilina': 'BICLAVO',
    'vacuna contra la rabia': 'RABIFIN',
    pmsg: 'UBRECOL',
    amoxiclavulánico: 'BICLAVO',
    'vitamina AD3E': 'WYN-A-DEL',
    'n-butilbromuro de hioscina': 'ANTE-ZURCIL',
    'vacuna leishmania': 'ZURCIL',
    'irivit vitamina b12': 'IRIVIT',
    'biclavo comps': 'BICLAVO',
  },
  'species words, with names first': {
    cerdos: 'KINOPEN ALFAMOX',
    'amoxicilina cerdo': 'ALFAMOX',
    ternero: 'LUMIXIL MUGIDOX',
    vacuno: 'LUMIXIL MUGIDOX NOCTAL',
    'enrofloxacino gallinas': 'ENROFIX',
  },
  'look-alikes': {
    medetomidina: 'CALMEDO',
    dexmedetomidina: 'DORMIDEX',
    'vitamina B1': 'JOVITAL',
    tiamina: 'JOVITAL',
    vacuna: 'RABIFIN ZURCIL',
  },
};

describe.each(Object.entries(KINDS))('%s', (_, cases) => {
  test.each(Object.entries(cases))('"%s" finds %s', (query, expected) => {
    expect(brands(query).join(' ')).toBe(expected);
  });

  test.each(Object.keys(cases))('results stay while "%s" is typed', (query) => {
    const typed = [...query].map((_, i) => query.slice(0, i + 1));
    expect(typed.filter((start) => brands(start).length === 0)).toEqual([]);
  });
});

test.each([
  'colistina',
  'hcg',
  'tetracosactida',
  'gonadorelina',
  'metamizol',
  'vitamina C',
  'estreptomicina',
  'cloruro potásico',
  'sulfato de aluminio',
  'xilacina sódica',
  'zzqqxx',
  '(*[\\',
])('"%s" finds no other drug in its place', (query) => expect(brands(query)).toEqual([]));

test.each([
  ['solucion', ['SOLUCIÓN', 'solucio\u0301n', ' solucion\u00a0', 'solu\u00adción']],
  ['perros pequeños', ['perros pequenos', 'PERROS\u00a0PEQUEN\u0303OS', 'pequeños   perros']],
])('"%s" gives the same results however it is typed', (clean, variants) => {
  for (const mode of ['all', 'name']) {
    expect(brands(clean, mode)).not.toEqual([]);
    for (const variant of variants) expect(brands(variant, mode)).toEqual(brands(clean, mode));
  }
});

test('a salt may come before its substance', () => expect(brands('sulfato de ketamina')).toEqual(['QUIETAL']));

test('each mode keeps to its own field', () => {
  expect([brands('amoxicilina', 'name'), brands('alfamox', 'substance')]).toEqual([[], []]);
  expect([brands('alfamox', 'name'), brands('metimazol', 'substance')]).toEqual([['ALFAMOX'], ['TIROFIN']]);
});

test('from the first letter, brands come before substances, and those before other words', () => {
  expect(brands('f')).toEqual(['FULGOR', 'HEMOFIX', 'PAUSAL']);
  expect(brands('l')).toEqual(['LUMIXIL', 'RABIFIN', 'ZURCIL']);
});

describe('suggestions', () => {
  test.each([
    ['amoxicilna', 'amoxicilina'],
    ['fenobrabital', 'fenobarbital'],
    ['fulgpr', 'fulgor'],
    ['amoxcil', 'amoxicilina'],
    ['Biclabbo  50mg pequeoñs', 'biclavo 50mg pequeños'],
    ['estreptomicina', 'dihidroestreptomicina'],
    ['detomidina', 'medetomidina'],
  ])('"%s" finds nothing and offers "%s"', (query, offer) => {
    const { rows, suggestions } = index.search(query);
    expect([rows, suggestions[0]]).toEqual([[], offer]);
    expect(brands(offer)).not.toEqual([]);
  });

  test('a word found by another spelling shows the spelling that it was taken for', () => {
    expect(index.search('enrofloxacina').suggestions).toEqual(['enrofloxacino']);
  });

  test('a rightly spelt drug is never corrected to another', () => {
    expect(index.search('fenobarbital sódico').suggestions).not.toContain('pentobarbital sódico');
    expect(index.search('fenobarbital').suggestions).toEqual([]);
  });

  test('words that no one medicine has get a shorter query', () => {
    expect(index.search('fulgor perros').suggestions).toEqual(['fulgor']);
  });
});
