/** `12.5` is the digits `125` with 2 of them before the point. */
function digitsOf(size: number): { digits: string; whole: number } {
  const [mantissa = '', exponent] = size.toExponential().split('e');
  return { digits: mantissa.replace('.', ''), whole: Number(exponent) + 1 };
}

/** The number in full, with a decimal comma. It has no exponent and no thousands separator, so it has one reading. */
export function exactText(value: number): string {
  const { digits, whole } = digitsOf(Math.abs(value));
  const padded = whole > 0 ? digits.padEnd(whole, '0') : '0'.repeat(1 - whole) + digits;
  const point = Math.max(whole, 1);
  const decimals = padded.slice(point);
  return `${value < 0 ? '-' : ''}${padded.slice(0, point)}${decimals && `,${decimals}`}`;
}

/** Drops the error that binary arithmetic leaves in the last digits, which would tip a half or a limit the wrong way. */
export const denoise = (value: number): number => Number(value.toPrecision(Math.abs(value) < 1e6 ? 12 : 15));

/** Two decimals from 1 upward and two significant digits below 1, with halves away from zero. Only for display. */
export function formatNumber(value: number): string {
  const { digits, whole } = digitsOf(denoise(Math.abs(value)));
  const kept = Math.min(Math.max(whole, 0) + 2, digits.length);
  const rounded = Number(digits.slice(0, kept)) + (digits.charAt(kept) >= '5' ? 1 : 0);
  return exactText(Math.sign(value) * Number(`${rounded}e${whole - kept}`));
}
