import { MINUTE } from '../clock';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// Neither uses Intl, whose wording differs between devices and would change a signed PDF's bytes.

/** "4 Jan 2027", where the signer is. */
export function signingDate(time: number, utcOffsetMinutes: number): string {
  const date = new Date(time + utcOffsetMinutes * MINUTE);
  return `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** "4 Jan 2027, 11:08:42 UTC" */
export const certifiedTime = (time: number): string =>
  `${signingDate(time, 0)}, ${new Date(time).toISOString().slice(11, 19)} UTC`;

export const utcOffsetAt = (time: number): number => 0 - new Date(time).getTimezoneOffset();

/** The local day that `signingDate` wrote this way, if it is one. */
export function dayOf(text: string): Date | undefined {
  const [day, month = '', year] = text.split(' ');
  const date = new Date(Number(year), MONTHS.indexOf(month), Number(day), 12);
  return localDate(date.getTime()) === text ? date : undefined;
}

export const localDate = (time: number): string => signingDate(time, utcOffsetAt(time));
