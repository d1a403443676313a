// Makes up, in one gallery's order, for a camera whose clock was wrong. No file or record changes.
import { DAY, HOUR, MINUTE, SECOND } from '../clock';
import { filesAmong, type FileItem } from '../library/item';
import type { Library } from '../library/library';
import { cameraOf, isDated, shiftOf, timelineOf, type ClockShifts } from '../library/timeline';
import { ascending, groupBy } from '../lists';
import { fileIdsOf, orderBy, type Arrangement } from './arrangement';

export interface Camera {
  id: string;
  files: [FileItem, ...FileItem[]];
}

/** The busiest first. A file with no capture time belongs to none. */
export const camerasAmong = (files: readonly FileItem[]): Camera[] =>
  [...groupBy(files.filter(isDated), cameraOf)]
    .map(([id, its]) => ({ id, files: its as Camera['files'] }))
    .sort((a, b) => b.files.length - a.files.length || ascending(a.id, b.id));

/** The shift, in whole seconds, that brings one photo to the moment of another camera's. */
export function shiftToMatch(
  files: readonly FileItem[],
  shifts: ClockShifts | undefined,
  moving: FileItem,
  fixed: FileItem,
): number {
  const momentOf = timelineOf(files, shifts);
  const shift = shiftOf(shifts, moving) + momentOf(fixed) - momentOf(moving);
  return Math.round(shift / SECOND) * SECOND;
}

/** Sets a camera's whole shift, so it is safe to repeat. Photos that are added later follow it. */
export function lineUp(
  arrangement: Arrangement,
  library: Pick<Library, 'get'>,
  cameraId: string,
  shift: number,
): Arrangement {
  const before = arrangement.clockShifts;
  // Each camera gets an entry, so that none falls back on that of another body of its model.
  const held = camerasAmong(filesAmong(library, fileIdsOf(arrangement))).map(
    ({ id, files }) => [id, shiftOf(before, files[0])] as const,
  );
  const clockShifts = { ...before, ...Object.fromEntries(held), [cameraId]: shift };
  return orderBy({ ...arrangement, clockShifts }, library, 'captured');
}

const LENGTHS = { days: DAY, hours: HOUR, minutes: MINUTE, seconds: SECOND };
type Unit = keyof typeof LENGTHS;
export const SHIFT_UNITS = Object.keys(LENGTHS) as Unit[];

export type TypedShift = Partial<Record<Unit, string>> & { isEarlier: boolean };

export function asTyped(shift: number): TypedShift {
  const typed: TypedShift = { isEarlier: shift < 0 };
  let rest = Math.abs(shift);
  for (const unit of SHIFT_UNITS) {
    typed[unit] = String(Math.floor(rest / LENGTHS[unit]) || '');
    rest %= LENGTHS[unit];
  }
  return typed;
}

/** A sign before the number chooses the direction. */
export function typeInto(typed: TypedShift, unit: Unit, text: string): TypedShift {
  const [signed = '', minus] = /^\s*(?:[+＋]|([-−–－]))/.exec(text) ?? [];
  const isEarlier = signed ? Boolean(minus) : typed.isEarlier;
  return { ...typed, isEarlier, [unit]: text.slice(signed.length) };
}

/**
 * NaN for anything but a plain number, with a point or a comma, or hours as a clock shows them.
 * Under minutes, "0:50" could mean 50 minutes or 50 seconds.
 */
export function amountOf(typed: TypedShift, unit: Unit): number {
  const plain = (typed[unit] ?? '').normalize('NFKC').trim().replace(',', '.');
  const [, hours, minutes, seconds = 0] = /^(\d{1,5}):([0-5]\d)(?::([0-5]\d))?$/.exec(plain) ?? [];
  if (hours && unit === 'hours')
    return Number(hours) + (Number(minutes) * MINUTE + Number(seconds) * SECOND) / HOUR;
  return /^\d{0,5}(\.\d{0,2})?$/.test(plain) ? Number(`0${plain}`) : NaN;
}

export function fromTyped(typed: TypedShift): number {
  const length = SHIFT_UNITS.reduce((sum, unit) => sum + amountOf(typed, unit) * LENGTHS[unit], 0);
  return Math.round(typed.isEarlier ? 0 - length : length);
}
