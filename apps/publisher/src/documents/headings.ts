import { fold } from '@vdr/catalogue';

import type { Line } from './layout.ts';

/**
 * The headings that matter, in the order that both SPC templates share. They go by their words, because the same
 * number means different things in each template. Centrally authorised medicines may come in English.
 */
const HEADINGS = {
  name: /^(denominacion|nombre) del medicamento( veterinario)?$|^name of the veterinary medicinal product$/,
  dosing:
    /^posologia(,| y) (modo y |forma y )?(vias?|modo|forma)( y vias?)? de administracion$|^vias? de administracion y posologia$|^amounts? to be administered and administration routes?$|^administration routes? and dosage$/,
  overdose: /^((sintomas de )?sobredosi(s|ficacion)|(symptoms of )?overdose)( ?\((?!ve[ar]|see).*)?$/,
  restrictions: /^restricciones y condiciones especiales de uso|^special restrictions for use/,
  withdrawal: /^(tiempos?|periodos?) de espera$|^withdrawal periods?$/,
  properties:
    /^(propiedades|informacion|datos) (farmacologic|inmunologic)[ao]s?( ?[/oy] ?inmunologic[ao]s?)?$|^(pharmacological|immunological) (properties|information)$/,
  pharmaceutical: /^datos farmaceuticos$|^pharmaceutical particulars$/,
};

export type HeadingKind = keyof typeof HEADINGS;
export const HEADING_ORDER = Object.keys(HEADINGS) as HeadingKind[];

export interface Heading {
  kind: HeadingKind;
  /** Its place among the document's lines. */
  at: number;
  /** `[4, 11]` for 4.11. */
  number: [major: number, minor: number] | null;
}

const NUMBERED = /^(\d{1,2})(?:\. ?(\d{1,2}))?(?:\.?-|\.)? ?(?=\p{Lu})/u;
const LONGEST_HEADING = 160;
// The labels and the leaflet that follow an EU summary repeat its headings.
const NEXT_ANNEX = /^(ANEXO|ANNEX) II$/;
const LEADS_ON =
  /(?:[,(]|\b(?:seccion(?:es)?|apartados?|puntos?|epigrafes?|vea(?:n?se)?|ver|consult(?:e|ar)|el|la|los|las|del?|en|al|sobre|tambien|sections?|see|the)|\s[yo])$/;
const PARAGRAPH_GAP = 1.9;

export function numberOf({ text }: Line): Heading['number'] {
  const match = NUMBERED.exec(text);
  return match && [Number(match[1]), Number(match[2] ?? 0)];
}

/** Whether a line goes on with the sentence above it, as "4.11 Tiempo de espera" does after "véase la sección". */
export function continuesSentence(lines: readonly Line[], at: number): boolean {
  const [above, line] = [lines[at - 1], lines[at]];
  if (!above || !line) return false;
  if (above.page === line.page && line.baseline - above.baseline > PARAGRAPH_GAP * line.size) return false;
  return LEADS_ON.test(fold(above.text));
}

function kindOf({ text }: Line): HeadingKind | undefined {
  const title = text.replace(NUMBERED, '');
  if (title.length > LONGEST_HEADING || !/^\p{Lu}/u.test(title)) return undefined;
  const words = fold(title)
    .replace(/ ?\(s\)|\/s\b/g, 's')
    .replace(/ ?[.:]$/, '');
  return HEADING_ORDER.find((kind) => HEADINGS[kind].test(words));
}

export function findHeadings(lines: readonly Line[]): Heading[] {
  const found: (Heading & { doubt: number })[] = [];
  for (const [at, line] of lines.entries()) {
    if (found.length > 0 && NEXT_ANNEX.test(line.text)) break;
    const kind = kindOf(line);
    if (!kind || continuesSentence(lines, at)) continue;
    const number = numberOf(line);
    found.push({ kind, at, number, doubt: /[.:]$/.test(line.text) ? (number ? 1 : 2) : 0 });
  }
  // Beside a clean heading, the same words with a full stop or a colon are a sentence's end or a label.
  return found.filter(
    ({ kind, doubt }) =>
      !found.some((other) => other.kind === kind && other.doubt < doubt && (kind !== 'name' || doubt === 2)),
  );
}
