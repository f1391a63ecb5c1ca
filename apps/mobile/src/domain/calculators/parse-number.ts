export type ParsedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'ambiguous'; thousands: number; decimal: number }
  | { kind: 'invalid' };

const MINUS = /^[-\u2212\u2013] ?/;
const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([. ])\d{3}(\1\d{3})*(,\d*)?$/;
const PLAIN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads a number as people in Spain type it. It reads all of the text or none, and never picks between two readings. */
export function parseNumber(typed: string): ParsedNumber {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (text === '') return { kind: 'empty' };

  const digits = text.replace(MINUS, '');
  const sign = digits === text ? 1 : -1;
  if (POINT_OR_THOUSANDS.test(digits)) {
    return { kind: 'ambiguous', thousands: sign * Number(digits.replace('.', '')), decimal: sign * Number(digits) };
  }

  const ungrouped = GROUPED.test(digits) ? digits.replace(/[. ]/g, '') : digits;
  if (!PLAIN.test(ungrouped)) return { kind: 'invalid' };
  if (!/[1-9]/.test(ungrouped)) return { kind: 'number', value: 0 };
  const size = Number(ungrouped.replace(',', '.'));
  return size > 0 && Number.isFinite(size) ? { kind: 'number', value: sign * size } : { kind: 'invalid' };
}
