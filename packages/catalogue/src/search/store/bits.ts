/** A set of row numbers, one bit each. Hermes has no JIT, so working on 32 rows a step is what keeps typing quick. */
export type Bits = Int32Array;

export const noBits = (size: number): Bits => new Int32Array((size + 31) >> 5);

export function allBits(size: number): Bits {
  const bits = noBits(size).fill(-1);
  if (size & 31) bits[bits.length - 1] = ~(-1 << size);
  return bits;
}

export const hasRow = (bits: Bits, row: number): boolean => ((bits[row >> 5] ?? 0) & (1 << row)) !== 0;

export function addRow(bits: Bits, row: number): void {
  (bits[row >> 5] as number) |= 1 << row;
}

export function addAll(target: Bits, other: Bits): Bits {
  for (let i = target.length - 1; i >= 0; i--) (target[i] as number) |= other[i] as number;
  return target;
}

export function keepOnly(target: Bits, other: Bits): Bits {
  for (let i = target.length - 1; i >= 0; i--) (target[i] as number) &= other[i] as number;
  return target;
}

export function removeAll(target: Bits, other: Bits): Bits {
  for (let i = target.length - 1; i >= 0; i--) (target[i] as number) &= ~(other[i] as number);
  return target;
}

export function countOnes(block: number): number {
  let count = 0;
  for (let rest = block; rest !== 0; rest &= rest - 1) count++;
  return count;
}

export function isEmpty(bits: Bits): boolean {
  for (let i = bits.length - 1; i >= 0; i--) if (bits[i] !== 0) return false;
  return true;
}
