import {
  fold,
  madridDate,
  squeeze,
  type IsoDate,
  type Pack,
  type RecordContent,
  type SupplyProblem,
} from '@vdr/catalogue';

import type { Detail, State, SupplyRow } from '../agency/replies.ts';
import { canonical } from './canonical.ts';

const NAME_SEPARATOR = ' # ';
const VET_ONLY_ID = 1;

export const dateOf = (instant: number | null | undefined): IsoDate | null =>
  typeof instant === 'number' ? madridDate(instant) : null;

export function statusOf({ rev, susp }: State): Pick<RecordContent, 'status' | 'statusSince'> {
  const status = typeof rev === 'number' ? 'revoked' : typeof susp === 'number' ? 'suspended' : 'authorised';
  return { status, statusSince: dateOf(rev ?? susp) };
}

export function namesOf({ nombre }: Detail): Pick<RecordContent, 'name' | 'otherNames'> {
  const [name = nombre, ...others] = nombre.split(NAME_SEPARATOR);
  return { name, otherNames: canonical(others.filter((other) => other !== name)) };
}

/** The wording decides. The `receta` flag is only for replies that lack it, as it is known to be wrong at times. */
export function prescriptionOf({ dispensacion, receta }: Detail): boolean | null {
  const wording = fold(dispensacion?.nombre ?? '');
  if (wording.startsWith('no sujeto')) return false;
  if (wording.startsWith('sujeto')) return true;
  return dispensacion && !receta ? null : (receta ?? null);
}

export const administrationOf = ({ administracion }: Detail): RecordContent['administration'] =>
  administracion ? { label: administracion.nombre, vetOnly: administracion.id === VET_ONLY_ID } : null;

/** A pack is named "name, pack", or "name, pack # former name, pack". */
function packLabel(fullLabel: string, fullName: string): string {
  const after = (name: string, label: string) =>
    label.startsWith(name) ? /^ ?, ?(.+)/.exec(label.slice(name.length))?.[1] : undefined;
  const [name = fullName, ...others] = fullName.split(NAME_SEPARATOR);
  const [label = fullLabel] = others.length > 0 ? fullLabel.split(NAME_SEPARATOR) : [];
  return after(fullName, fullLabel) ?? after(name, label) ?? fullLabel;
}

export const packsOf = (detail: Detail): Pack[] =>
  canonical(
    detail.presentaciones.flatMap(({ cn, nombre, estado, comerc }) =>
      cn === null
        ? []
        : {
            nationalCode: cn,
            label: packLabel(nombre ?? '', detail.nombre),
            status: statusOf(estado ?? detail.estado).status,
            marketed: comerc ?? false,
          },
    ),
    ({ nationalCode }) => nationalCode,
  );

const noteOf = (text: string): string | null =>
  text
    .split(/\r\n?|\n/)
    .map(squeeze)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim() || null;

/** `rows` is `null` where the list of supply problems could not be read. */
export function supplyProblemsOf(
  detail: Detail,
  rows: SupplyRow[] | null,
  last: SupplyProblem[] | undefined,
): SupplyProblem[] {
  if (rows === null && last) return last;
  if (rows?.length) {
    const problems = rows.map(({ cn, fini, ffin, observ }) => ({
      nationalCode: cn,
      since: dateOf(fini),
      until: dateOf(ffin),
      note: noteOf(observ ?? ''),
    }));
    return canonical(problems, ({ nationalCode }) => nationalCode ?? '');
  }
  if (!detail.psum && !detail.presentaciones.some(({ psum }) => psum)) return [];
  // Still flagged, so the problem goes on even though the list has left it out.
  return last?.length ? last : [{ nationalCode: null, since: null, until: null, note: null }];
}
