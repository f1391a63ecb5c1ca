// Draws INVENTED documents. A line is a string, or a function that draws at the line's height.
import { PDFDocument, StandardFonts } from 'pdf-lib';

export const LEFT = 60;
export const PAGE_BREAK = '\f';
const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const pageFooter = ({ text, number, count }) =>
  text(`DOCUMENTO INVENTADO   Página ${number} de ${count}`, LEFT, { y: 40, size: 8 });

export async function pdfOf(lines, { furniture = pageFooter, title = 'Inventado' } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const symbol = await pdf.embedFont(StandardFonts.Symbol);
  const image = await pdf.embedPng(PIXEL);
  const toolsFor = (page, y) => ({
    page,
    y,
    image,
    font,
    symbol,
    width: (words) => font.widthOfTextAtSize(words, 10),
    text: (words, x = LEFT, options = {}) => page.drawText(words, { x, y, size: 10, font, ...options }),
  });

  let [page, y] = [pdf.addPage([595, 842]), 760];
  for (const line of lines) {
    if (line === PAGE_BREAK || y < 90) [page, y] = [pdf.addPage([595, 842]), 760];
    if (line === PAGE_BREAK) continue;
    if (typeof line === 'string') toolsFor(page, y).text(line);
    else line(toolsFor(page, y));
    y -= 14;
  }
  pdf.getPages().forEach((each, i, all) => furniture({ ...toolsFor(each, 0), number: i + 1, count: all.length }));
  return Buffer.from(await pdf.save());
}

export const TEMPLATES = {
  current: [
    '3.9 Posología y vías de administración',
    '3.10 Síntomas de sobredosificación (y, en su caso, procedimientos de urgencia',
    '3.12 Tiempos de espera',
    '4. INFORMACIÓN FARMACOLÓGICA',
  ],
  old: [
    '4.9. Posología y vía(s) de administración',
    '4.10. Sobredosificación (síntomas, medidas de urgencia, antídotos), en caso necesario',
    '4.11. Tiempo(s) de espera',
    '5. PROPIEDADES INMUNOLÓGICAS',
  ],
  unnumbered: [
    'Posología y vía de administración',
    'Sobredosificación (síntomas, medidas de urgencia, antídotos)',
    'Tiempo de espera',
    'PROPIEDADES FARMACOLÓGICAS',
  ],
};

export const spcLines = ({
  warnings = ['Lavarse las manos.'],
  dosing = ['Dosis única.'],
  withdrawal = ['Carne: 7 días.'],
  headings = TEMPLATES.current,
} = {}) => [
  '1. DENOMINACIÓN DEL MEDICAMENTO VETERINARIO',
  'INVENTOL',
  ...warnings,
  headings[0],
  ...dosing,
  headings[1],
  'No se han descrito.',
  headings[2],
  ...withdrawal,
  headings[3],
  'Texto inventado.',
];
