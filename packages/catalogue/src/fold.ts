export const squeeze = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The form in which texts are compared: no case, accents, invisible characters or spare spaces. */
export const fold = (text: string): string =>
  squeeze(text.normalize('NFKD').replace(/[\u0300-\u036f\u00ad\u200b-\u200f\u2060]/g, '')).toLowerCase();

/** Equal for texts that differ only in case, accents or spacing. */
export const canonical = (text: string): string => fold(text).replace(/ /g, '');
