/** The length of a code at each of the five levels: QJ, QJ01, QJ01C, QJ01CA, QJ01CA04. */
const LEVEL_LENGTHS = [2, 4, 5, 6, 8];

export const cleanAtcvetCode = (code: string): string => code.replace(/\s/g, '').toUpperCase();

export function parentCodeOf(code: string): string | null {
  const length = LEVEL_LENGTHS.filter((each) => each < code.length).pop();
  return length === undefined ? null : code.slice(0, length);
}
