export const byCodeUnits = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** The place of the first key that is not before `key`. */
export function lowerBound(keys: readonly string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((keys[middle] as string) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The place after the last key that starts with `prefix`. */
export const prefixEnd = (keys: readonly string[], prefix: string): number => lowerBound(keys, `${prefix}\uffff`);

export const keysWithPrefix = (keys: readonly string[], prefix: string): string[] =>
  keys.slice(lowerBound(keys, prefix), prefixEnd(keys, prefix));

// Long lists are stored as one string, which parses several times faster than an array and is split on first use.
export const joinList = (items: readonly string[]): string => items.join('!');
export const splitList = (list: string): string[] => (list === '' ? [] : list.split('!'));
