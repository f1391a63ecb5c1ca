import * as pdf from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { LEFT, PAGE_BREAK, pageFooter, pdfOf, spcLines, TEMPLATES } from '../../test/pdfs.ts';
import extract from './pdf-worker.ts';

const read = async (lines, options) => extract({ bytes: await pdfOf(lines, options), type: 'spc' });
const sectionsOf = async (parts, options) => (await read(spcLines(parts), options)).sections;
const row =
  (...cells) =>
  ({ text }) =>
    cells.forEach((cell, i) => text(cell, LEFT + 90 * i));
const rule = (page, from, to) =>
  page.drawLine({ start: { x: from[0], y: from[1] }, end: { x: to[0], y: to[1] }, thickness: 0.5 });
const power =
  (rise, size) =>
  ({ text, width, y }) => {
    text('Administrar 10');
    text('3', LEFT + width('Administrar 10'), { y: y + rise, size });
    text('UFC.', LEFT + width('Administrar 103 '));
  };
const slightRise = ({ page, y, font }) => {
  const show = (words) => pdf.showText(font.encodeText(words));
  page.pushOperators(pdf.beginText(), pdf.setFontAndSize(page.node.newFontDictionary(font.name, font.ref), 10));
  page.pushOperators(
    pdf.setTextMatrix(1, 0, 0, 1, LEFT, y + 100),
    pdf.setLineHeight(100),
    pdf.nextLine(),
    show('Dosis: 10'),
  );
  page.pushOperators(pdf.setTextRise(2), show('3'), pdf.setTextRise(0), pdf.endText());
};
const LONG = 'Administrar cinco miligramos de inventina por cada kilo de peso vivo, una vez al día y durante';

describe('a section of running text', () => {
  it.each(Object.keys(TEMPLATES))('is quoted whole under %s headings', async (template) => {
    const dosing = [LONG, '3 días: 50 µg/m³.', '- Terneros', '- Vacas'];
    const withdrawal = ['Carne: 7 días', 'Leche: 60 horas'];
    expect(await sectionsOf({ headings: TEMPLATES[template], dosing, withdrawal })).toEqual({
      dosing: { page: 1, text: `${LONG} 3 días: 50 µg/m³.\n- Terneros\n- Vacas` },
      withdrawal: { page: 1, text: 'Carne: 7 días\nLeche: 60 horas' },
    });
  });

  it.each([
    ['a page label', pageFooter],
    ['a bare page number', ({ text, number }) => text(String(number), 290, { y: 40 })],
    [
      'a header with a logo and a rule, and a footer of several lines',
      ({ text, page, image, number, count }) => {
        page.drawImage(image, { x: LEFT, y: 795, width: 30, height: 30 });
        text('AGENCIA INVENTADA', 200, { y: 805 });
        rule(page, [LEFT, 790], [540, 790]);
        text('MINISTERIO', 400, { y: 60, size: 7 });
        text(`Página ${number} de ${count}`, 250, { y: 50, size: 7 });
        text(number === 1 ? 'CORREO ELECTRÓNICO' : 'F-01', LEFT, { y: 40, size: 7 });
        text('Copia inventada', 20, { y: 400, rotate: pdf.degrees(90) });
      },
    ],
  ])('crosses pages without %s', async (_, furniture) => {
    const withdrawal = [
      'Carne: 7 días.',
      PAGE_BREAK,
      'Leche: 5 días.',
      '',
      'Ovino.',
      PAGE_BREAK,
      'Leche: 6 días.',
      '',
      'Caprino.',
    ];
    expect((await sectionsOf({ withdrawal }, { furniture })).withdrawal).toEqual({
      page: 1,
      text: 'Carne: 7 días.\nLeche: 5 días.\nOvino.\nLeche: 6 días.\nCaprino.',
    });
  });

  it('keeps a line that happens to start two pages', async () => {
    const withdrawal = ['Bovino:', PAGE_BREAK, 'Carne: 7 días.', 'Ovino:', PAGE_BREAK, 'Carne: 7 días.', 'Fin.'];
    expect((await sectionsOf({ withdrawal })).withdrawal.text).toBe(
      'Bovino:\nCarne: 7 días.\nOvino:\nCarne: 7 días.\nFin.',
    );
  });

  it('keeps a paragraph that happens to start two pages', async () => {
    const page = [PAGE_BREAK, 'Carne: 7 días.', '', 'Otra especie:'];
    const { text } = (await sectionsOf({ withdrawal: ['Bovino:', ...page.slice(0, 3), 'Ovino:', ...page] })).withdrawal;
    expect(text).toBe('Bovino:\nCarne: 7 días.\nOvino:\nCarne: 7 días.\nOtra especie:');
  });

  it('may have underlined words, tabbed list items and a white background', async () => {
    const underlined = ({ text, page, y, width }) => {
      page.drawRectangle({ x: LEFT, y: y - 3, width: 400, height: 13, color: pdf.rgb(1, 1, 1) });
      text('Bovino:');
      rule(page, [LEFT, y - 1.5], [LEFT + width('Bovino:'), y - 1.5]);
    };
    const item = ({ text }) => [text('•'), text('5 mg/kg.', LEFT + 25)];
    expect((await sectionsOf({ dosing: [underlined, item] })).dosing.text).toBe('Bovino:\n• 5 mg/kg.');
  });

  it.each([
    [['Véase la sección', '3.12 Tiempos de espera', 'antes de tratar.']],
    [['Respetar lo indicado (véase', '3.10 Síntomas de sobredosificación).', 'No repetir.']],
    [['Lea también la información dada bajo', '3.12 Tiempos de espera.', 'No repetir.']],
    [['Véase el apartado', '3.5 Precauciones especiales de uso.', 'No repetir.']],
    [['Deben respetarse siempre', 'tiempos de espera', 'largos.']],
    [['Sobredosificación:', 'Evitarla pesando al animal.']],
    [['1. Agitar.', '2. Diluir en', '3.10 ml de agua.', '4. Inyectar.']],
  ])('is not cut short or doubled by %j', async (dosing) => {
    const sections = await sectionsOf({ dosing });
    expect(sections.dosing.text.replaceAll('\n', ' ')).toBe(dosing.join(' '));
    expect(sections.withdrawal.text).toBe('Carne: 7 días.');
  });

  it('is not confused with its namesake in the annexes', async () => {
    const { sections } = await read([...spcLines(), PAGE_BREAK, 'ANEXO II', '10. Tiempos de espera', 'Carne: 7 días.']);
    expect(sections.withdrawal).toEqual({ page: 1, text: 'Carne: 7 días.' });
  });
});

describe('a section that extraction could change', () => {
  it.each([
    ['columns', [row('Peso', 'Dosis'), row('10 kg', '1 ml')]],
    ['columns made of spaces', ['10 kg      1 ml', '20 kg      2 ml']],
    ['narrow columns', ['10   1,5', '20   3,0']],
    ['columns at different heights', ['Perros', ({ text }) => text('1 ml', 300)]],
    [
      'a ruled table',
      [({ text, page, y }) => [text('10 kg 1 ml'), rule(page, [LEFT + 26, y - 3], [LEFT + 26, y + 10])]],
    ],
    ['a superscript', [power(3.5, 6.5)]],
    ['a superscript of full size', [power(3, 10)]],
    ['a superscript set very high', [power(6, 10)]],
    ['a subscript', [power(-2, 7)]],
    ['a slight text rise', [slightRise]],
    [
      'a fraction',
      [
        ({ text, page, y }) => [text('dosis x peso'), rule(page, [LEFT, y - 4], [LEFT + 150, y - 4])],
        'consumo de agua',
      ],
    ],
    ['struck-out words', [({ text, page, y }) => [text('5 mg 10 mg'), rule(page, [LEFT, y + 3], [LEFT + 22, y + 3])]]],
    [
      'an image',
      ['Según la tabla:', ({ page, image, y }) => page.drawImage(image, { x: LEFT, y, width: 200, height: 10 })],
    ],
    [
      'an image at the foot of its page',
      [
        'Según la tabla:',
        ({ page, image }) => page.drawImage(image, { x: LEFT, y: 70, width: 200, height: 40 }),
        PAGE_BREAK,
        'Fin.',
      ],
    ],
    [
      'an unmapped glyph',
      [({ text, symbol }) => [text('Peso'), text('\uf8e8', LEFT + 25, { font: symbol }), text('5 kg', LEFT + 35)]],
    ],
    ['turned text', ['Tabla:', ({ text }) => text('Peso', LEFT + 10, { rotate: pdf.degrees(90) })]],
    ['a footnote', ['5 mg/kg*', ({ text }) => text('* Salvo en terneros.', LEFT, { size: 7 })]],
    ['no text', []],
  ])('is only located where it has %s', async (_, dosing) => {
    const sections = await sectionsOf({ warnings: [PAGE_BREAK], dosing });
    expect(sections.dosing).toEqual({ page: 2, text: null });
    expect(sections.withdrawal.text).toBe('Carne: 7 días.');
  });

  it('is only located where it would run past a heading that is not known', async () => {
    const headings = TEMPLATES.current.with(1, '3.10 Otra cosa');
    expect((await sectionsOf({ headings })).dosing).toEqual({ page: 1, text: null });
  });

  it('is only located where its end is not found', async () => {
    expect((await read(spcLines().slice(0, -2))).sections.withdrawal).toEqual({ page: 1, text: null });
  });

  it.each([
    ['both have it', spcLines({ headings: TEMPLATES.unnumbered })],
    ['only one has it', spcLines().slice(0, 2)],
  ])('is not even located in a document of two products where %s', async (_, second) => {
    const nowhere = { page: null, text: null };
    expect((await read([...spcLines(), PAGE_BREAK, ...second])).sections).toEqual({
      dosing: nowhere,
      withdrawal: nowhere,
    });
  });
});

it('gives the text page by page, and refuses too many pages', async () => {
  expect((await read(['Uno', 'Dos', PAGE_BREAK, PAGE_BREAK, 'Tres'], { furniture: () => {} })).pages).toEqual([
    'Uno\nDos',
    '',
    'Tres',
  ]);
  await expect(read(Array(1000).fill(PAGE_BREAK), { furniture: () => {} })).rejects.toThrow(
    'over the limit of 1000 pages',
  );
});
