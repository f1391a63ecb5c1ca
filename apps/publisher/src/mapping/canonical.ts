const spanish = new Intl.Collator('es', { numeric: true });

export const byCodeUnits = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/**
 * The rows without exact repeats, in an order that depends on their content alone:
 * Spanish order of `sortKey`, then every field.
 */
export function canonical<Row>(rows: readonly Row[], sortKey: (row: Row) => string = String): Row[] {
  if (rows.length < 2) return [...rows];
  const distinct = new Map(rows.map((row) => [JSON.stringify(row), row]));
  return [...distinct]
    .map(([json, row]) => ({ json, row, key: sortKey(row) }))
    .sort((a, b) => spanish.compare(a.key, b.key) || byCodeUnits(a.json, b.json))
    .map(({ row }) => row);
}
