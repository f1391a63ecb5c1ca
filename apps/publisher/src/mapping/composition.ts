import { amountValue, type Composition } from '@vdr/catalogue';

import type { NomenclatorFact } from '../agency/nomenclator.ts';
import type { Ingredient } from '../agency/replies.ts';
import { canonical } from './canonical.ts';

type Basis = Pick<Composition, 'perAmount' | 'perUnit'>;
export type BasisOf = (ingredient: Ingredient) => Basis | undefined;

const valueOf = (amount: string | null) => (amount === null ? null : amountValue(amount));

/** The nomenclátor's basis holds only if it is for the same amount, and every pack and form gives the same one. */
export const listedBasis =
  (facts: readonly NomenclatorFact[]): BasisOf =>
  ({ id, cantidad }) => {
    const bases = facts.flatMap((fact) => {
      if (fact.kind !== 'basis' || fact.substanceId !== id) return [];
      const [listed, given] = [valueOf(fact.amount), valueOf(cantidad)];
      return listed !== null && given !== null && listed !== given
        ? []
        : { perAmount: fact.perAmount, perUnit: fact.perUnit };
    });
    const [basis, ...others] = canonical(bases);
    return basis?.perAmount && basis.perUnit && others.length === 0 ? basis : undefined;
  };

/** The basis that was last published, for a row that has not changed since. */
export const lastBasis =
  (last: readonly Composition[]): BasisOf =>
  ({ nombre, cantidad, unidad }) =>
    last.find(({ substance, amount, unit }) => substance === nombre && amount === cantidad && unit === unidad);

/** `joinedNames` is the reply's summary of the same list, and stands in where the list itself is absent. */
export function compositionOf(ingredients: Ingredient[], joinedNames: string | null, basisOf?: BasisOf): Composition[] {
  const names = (joinedNames ?? '').split(';').flatMap((name) => name.trim() || []);
  const rows =
    ingredients.length > 0
      ? ingredients
      : names.map((nombre): Ingredient => ({ nombre, cantidad: null, unidad: null }));
  const ordered = canonical(rows, ({ orden, nombre }) => `${orden ?? ''} ${nombre}`).map((ingredient) => {
    const basis = ingredient.cantidad === null ? undefined : basisOf?.(ingredient);
    return {
      substance: ingredient.nombre,
      amount: ingredient.cantidad,
      unit: ingredient.unidad,
      perAmount: basis?.perAmount ?? null,
      perUnit: basis?.perUnit ?? null,
    };
  });
  return [...new Map(ordered.map((row) => [JSON.stringify(row), row])).values()];
}
