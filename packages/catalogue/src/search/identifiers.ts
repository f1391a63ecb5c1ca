import { fold } from '../fold.ts';

/** A registration number without case or separators. */
export const registrationKey = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

/** A typed key without its label ("Nº reg.") and leading zeros, and with "UE" as the agency spells it. */
export const plainRegistrationKey = (key: string): string =>
  key.replace(/^(?:n(?:o|um|umero)?)?(?:de)?(?:reg(?:istro)?)?0*(?=\d|eu|ue)/, '').replace(/^ue/, 'eu');

/** Whether a key lacks only its letters ("1553") or, in a European number, its pack ("EU/2/13/154"). */
export const isStartOfNumber = (start: string, key: string): boolean =>
  (/^eu\d{6}$/.test(start) ? /^\d{3}$/ : /^[a-z]+$/).test(key.slice(start.length));

// Six digits, with or without a label, a barcode's start, a check digit and the circle that packs print after it.
const NATIONAL_CODE = /^(?:cn|codigonacional)?(?:(?:010|0)?847000)?(\d{6})(?:\do?)?$/;

/** The six digits of a national code, however it was typed. */
export const nationalCodeOf = (text: string): string | undefined =>
  NATIONAL_CODE.exec(fold(text).replace(/[\s().:/_\u2010-\u2015-]/g, ''))?.[1];
