import { fold, type MedicineRecord } from '@vdr/catalogue';

import { prefillReasons as reasons } from '@/messages/calculators';

import { denoise } from './format-number';
import { parseNumber } from './parse-number';

export type Prefill = { mgPerMl: number } | { reason: string };

// The patterns run on folded text, where "baño" is "bano" and the micro sign is a Greek mu.
const MG_PER_UNIT: [unit: RegExp, mg: number][] = [
  [/^(\u03bcg|ug|mcg|microg|microgramos?)$/, 0.001],
  [/^(mg|miligramos?)$/, 1],
  [/^(g|gramos?)$/, 1000],
];
const DILUTED = /\b(concentrad|conc\.|dilu[ic]|banos?\b|inmersion|sumersion|agua\b|bebida|premezcla)/;
const PER_ML = /([\d.,]*\d) ?([a-z\u03bc]+) ?(?:\/|por ) ?([\d.,]*\d)? ?ml\b/;
const ANY_STRENGTH = /\d ?(%|(\u03bcg|ug|mcg|microg|microgramos?|mg|miligramos?|g|gramos?|u\.?i|meq|mmol)\b)/;
/** What stands before a strength that is the end of a longer one: `50/`, `50 + `, `5-`, `2 x `, `b` of `b12`. */
const JOINED_BEFORE = /(\d ?([-\u2013/+:x\u00bf]|[ayo] ) ?|[a-z]|[+/] ?)$/;
const JOINED_AFTER = /^ ?[+/]/;

function positive(text: string): number | null {
  const parsed = parseNumber(text);
  return parsed.kind === 'number' && parsed.value > 0 && /^\d/.test(text) ? parsed.value : null;
}

function strengthIn(name: string): Prefill {
  const match = PER_ML.exec(name);
  const [whole = '', amountText = '', unit = '', volumeText = '1'] = match ?? [];
  const mg = MG_PER_UNIT.find(([pattern]) => pattern.test(unit))?.[1];
  if (!match || mg === undefined) return { reason: reasons.noStrength };

  const before = name.slice(0, match.index);
  const after = name.slice(match.index + whole.length);
  // "2 500 mg/ml" is either 2500 or a brand that ends in 2.
  const spacedThousands = /(^| )\d{1,3} $/.test(before) && /^\d{3}\b/.test(amountText);
  const alone = !JOINED_BEFORE.test(before) && !JOINED_AFTER.test(after) && !ANY_STRENGTH.test(`${before}|${after}`);
  const [amount, volume] = [positive(amountText), positive(volumeText)];
  if (!alone || spacedThousands || amount === null || volume === null) return { reason: reasons.unclearStrength };
  return { mgPerMl: denoise((amount * mg) / volume) };
}

/**
 * The concentration for "Calcular dosis". It comes from the name and never from the composition,
 * whose amount is often the salt's.
 */
export function concentrationPrefill(
  record: Pick<MedicineRecord, 'name' | 'composition' | 'forms' | 'routes'>,
): Prefill {
  if (record.composition.length === 0) return { reason: reasons.noSubstance };
  if (record.composition.length > 1) return { reason: reasons.severalSubstances };
  if (DILUTED.test(fold([record.name, ...record.forms, ...record.routes].join(' '))))
    return { reason: reasons.diluted };
  return strengthIn(fold(record.name));
}
