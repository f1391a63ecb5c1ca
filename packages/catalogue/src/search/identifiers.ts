import { fold } from '../fold.ts';

/** A registration number without case or separators. */
export const registrationKey = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

// Six digits, with or without a label, a barcode's start and a check digit.
const NATIONAL_CODE = /^(?:cn|codigonacional)?(?:0?847000)?(\d{6})\d?$/;

/** The six digits of a national code, however it was typed. */
export const nationalCodeOf = (text: string): string | undefined =>
  NATIONAL_CODE.exec(fold(text).replace(/[\s.:/_\u2010-\u2015-]/g, ''))?.[1];
