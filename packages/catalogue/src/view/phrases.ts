// The phrases that a record and its list of changes have in common.
import { amountText } from '../record/amount.ts';
import type { Composition, Contraindication, Dose, Pack, RecordContent } from '../record/model.ts';
import { recordWords as words } from '../wording/record.ts';

export const joined = (parts: (string | null | undefined | false)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

export const quantityText = ({ amount, unit }: Composition): string | null =>
  amount === null ? null : `${amountText(amount)} ${unit ?? words.noUnit}`;

export const basisText = ({ perAmount, perUnit }: Composition): string | null =>
  perAmount === null || perUnit === null ? null : words.per(amountText(perAmount), perUnit);

export const contraindicationText = ({ term, excludedSpecies }: Contraindication): string =>
  excludedSpecies ? words.doNotUseIn(term) : term;

export const doseContext = ({ category, indication, route }: Dose): string =>
  joined([category, indication, route?.toLowerCase()]);

export const packState = ({ status, marketed }: Pack): string =>
  joined([status !== 'authorised' && words.status[status], words.marketed(marketed)]);

/** The agency's flags, besides the prescription. */
export const conditionsOfUse = (record: RecordContent): string[] =>
  [
    record.antibiotic && words.antibiotic,
    record.narcotic && words.narcotic,
    record.psychotropic && words.psychotropic,
    record.administration?.vetOnly === true && record.administration.label,
  ].filter((flag) => flag !== false);

export const shelfLives = ({ shelfLife }: RecordContent): { label: string; value: string }[] => [
  ...(shelfLife?.afterOpening ?? []).map((value) => ({ label: words.afterOpening, value })),
  ...(shelfLife?.afterReconstitution ?? []).map((value) => ({ label: words.afterReconstitution, value })),
];
