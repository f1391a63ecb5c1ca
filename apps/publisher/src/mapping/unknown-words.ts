import { amountValue, fold, type RecordContent } from '@vdr/catalogue';

import { detailSchema, withdrawalSchema, type Detail } from '../agency/replies.ts';
import { isWebAddress } from './links.ts';

const DETAIL_FIELDS = [...Object.keys(detailSchema.shape), 'notas', 'ema', 'pilotoProspectoElectronico'];
const WITHDRAWAL_FIELDS = Object.keys(withdrawalSchema.shape);
const STATES = Object.keys(detailSchema.shape.estado.shape);
const TISSUE = /^(carne( y visceras)?|leche|huevos?|miel)$/;
const TIME_UNIT = /^(horas?|dias?|semanas?|mes(es)?|grados?-dias?)$/;

const extraKeys = (value: object, known: string[]) => Object.keys(value).filter((key) => !known.includes(key));

/** What a reply holds that the publisher has no rule for, so that an operator sees the agency's format move. */
export function* unknownWords(detail: Detail, record: RecordContent): Generator<string> {
  for (const key of extraKeys(detail, DETAIL_FIELDS)) yield `the field "${key}" is not read`;
  for (const key of extraKeys(detail.estado, STATES)) yield `the status "${key}" is not read`;
  for (const row of detail.tiemposEspera) {
    for (const key of extraKeys(row, WITHDRAWAL_FIELDS)) yield `the withdrawal field "${key}" is not read`;
  }
  for (const { tissue, amount, unit } of record.withdrawalPeriods) {
    if (tissue !== null && !TISSUE.test(fold(tissue))) yield `the tissue "${tissue}" is kept as given`;
    if (unit !== null && !TIME_UNIT.test(fold(unit))) yield `the withdrawal unit "${unit}" is kept as given`;
    if (amount !== null && amountValue(amount) === null) yield `the withdrawal amount "${amount}" is kept as given`;
    if (amount !== null && unit === null) yield 'a withdrawal amount has no unit';
  }
  for (const { name, officialGroup } of record.species) {
    if (officialGroup === null) yield `the species "${name}" is in no official group`;
  }
  if (detail.dispensacion && !/^(no )?sujeto/.test(fold(detail.dispensacion.nombre))) {
    yield `the dispensing condition "${detail.dispensacion.nombre}" is not known`;
  }
  if (detail.presentaciones.some(({ cn }) => cn === null)) yield 'a pack with no national code is left out';
  if (detail.docs.some(({ url }) => !isWebAddress(url?.trim() ?? '')))
    yield 'a document with no http(s) address is left out';
}
