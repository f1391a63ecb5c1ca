import { canonical } from '../fold.ts';
import type { RecordContent } from '../record/model.ts';
import { withdrawalView, type WithdrawalCellView } from './withdrawal-view.ts';

export interface ComparedCell {
  species: string;
  tissue: string;
  /** `null` for a medicine that has no such row: the species is not one of its targets, or it lists no such tissue. */
  cells: [WithdrawalCellView | null, WithdrawalCellView | null];
  /** Whether each medicine has a row for this species at all. */
  covers: [boolean, boolean];
  differs: boolean;
}

function signatures(cells: ComparedCell['cells']): string[] {
  // Where either medicine has several values, which route has which one matters too.
  const byRoute = cells.some((cell) => (cell?.values.length ?? 0) > 1);
  return cells.map((cell) =>
    (cell?.values ?? [])
      .map(({ length, route }) => (byRoute ? canonical(`${length}|${route}`) : length))
      .sort()
      .join(),
  );
}

/** The two withdrawal tables, row against row. */
export function compareWithdrawal(left: RecordContent, right: RecordContent): ComparedCell[] {
  const tables = [withdrawalView(left), withdrawalView(right)];
  return [...new Set(tables.flat().map(({ label }) => label))].flatMap((species) => {
    const [a, b] = tables.map((rows) => rows.find(({ label }) => label === species)?.cells);
    const tissues = new Set([...(a ?? []), ...(b ?? [])].map(({ label }) => label));
    return [...tissues].map((tissue): ComparedCell => {
      const cellOf = (cells: WithdrawalCellView[] | undefined) => cells?.find(({ label }) => label === tissue) ?? null;
      const cells: ComparedCell['cells'] = [cellOf(a), cellOf(b)];
      const [first, second] = signatures(cells);
      return { species, tissue, cells, covers: [Boolean(a), Boolean(b)], differs: first !== second };
    });
  });
}
