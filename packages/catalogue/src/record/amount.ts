const PLAIN_NUMBER = /^\d+([.,]\d+)?$/;
// The agency writes decimals with a point, but its free text writes thousands with one too.
const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

/** The value of one of the agency's amounts, or `null` where it is free text or could be read in two ways. */
export const amountValue = (amount: string): number | null =>
  PLAIN_NUMBER.test(amount) && !POINT_OR_THOUSANDS.test(amount) ? Number(amount.replace(',', '.')) : null;

/** One of the agency's amounts with a decimal comma. Free text stays as given. */
export const amountText = (amount: string): string =>
  amountValue(amount) === null ? amount : amount.replace('.', ',');
