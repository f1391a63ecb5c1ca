import { lightFormat } from 'date-fns/lightFormat';

import type { IsoDate, IsoDateTime } from '../record/model.ts';

let madridClock: Intl.DateTimeFormat | undefined;

/** Madrid's calendar day and time of day. Hermes can format in a time zone, but cannot give a zone's offset. */
function inMadrid(instant: number | IsoDateTime): { date: IsoDate; time: string } {
  madridClock ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Madrid',
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const [day, month, year, hour, minute] = madridClock.format(new Date(instant)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const madridDate = (instant: number | IsoDateTime): IsoDate => inMadrid(instant).date;

/** `21/02/2024`, for a calendar day or for the day in Madrid of an instant. */
export function dateText(value: IsoDate | IsoDateTime): string {
  const date = value.includes('T') ? madridDate(value) : value;
  return lightFormat(new Date(`${date}T12:00:00`), 'dd/MM/yyyy');
}

export function dateTimeText(instant: IsoDateTime): string {
  const { date, time } = inMadrid(instant);
  return `${dateText(date)}, ${time}`;
}
