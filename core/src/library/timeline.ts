// Puts the clocks of several cameras, which know more or less about their time zones, on one line.
import { HOUR, MINUTE } from '../clock';
import type { ItemRecord } from '../crypto/itemKeys';
import { groupBy, remembered } from '../lists';
import { kindOf } from '../previews/kinds';
import { studioOf, type Item } from './item';

/** A clock with no zone is given one afresh after a break this long, as on the next day's shoot. */
const BREAK_MS = 6 * HOUR;

/** How many milliseconds each camera's photos are moved by, under its `cameraOf`. */
export type ClockShifts = Record<string, number>;

interface Reading {
  /** What the clock showed, as if that were UTC. */
  shown: number;
  /** How far it was ahead of UTC. A video may tell UTC itself, and nothing of where it was. */
  zone: number | 'utc' | 'unknown';
}

const readings = new WeakMap<ItemRecord, Reading | null>();

function readingOf({ record }: Item): Reading | null {
  return remembered(readings, record, () => {
    const [, time, fraction = 0, sign, hours, minutes] =
      /^(.{19})(\.\d+)?(?:(Z|[+-])(?:(\d\d):(\d\d))?)?/.exec(record.capturedAt ?? '') ?? [];
    const shown = Date.parse(`${time}Z`) + 1000 * Number(fraction);
    if (Number.isNaN(shown)) return null;
    if (!hours) return { shown, zone: sign === 'Z' ? 'utc' : 'unknown' };
    return { shown, zone: Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE) };
  });
}

/** The moment at which this device's clock shows what the camera's did. For showing, not ordering. */
export function takenAt({ capturedAt = '' }: Pick<ItemRecord, 'capturedAt'>): number | undefined {
  return Date.parse(capturedAt.endsWith('Z') ? capturedAt : capturedAt.slice(0, 19)) || undefined;
}

const modelOf = (item: Item): string =>
  studioOf(item).camera?.model ?? (kindOf(item) === 'video' ? 'video' : '');

/** The same for all of one camera body's files. Videos that name no camera count as one. */
export const cameraOf = (item: Item): string =>
  [modelOf(item), studioOf(item).camera?.serial ?? []].flat().join('\n');

/** A file from release 1.0 may have been lined up before its serial number was read. */
export const shiftOf = (shifts: ClockShifts | undefined, item: Item): number =>
  (shifts && Number(shifts[cameraOf(item)] ?? shifts[modelOf(item)])) || 0;

export const isDated = (item: Item): boolean => readingOf(item) !== null;

/** A stretch of shooting, in whole hours as its clocks showed them. */
interface Stretch {
  hours: number[];
  first: number;
  last: number;
  count: number;
}

const hourOf = (time: number): number => Math.floor(time / HOUR) * HOUR;

function stretchesOf(some: readonly Reading[], ahead = 0): Stretch[] {
  const byHour = groupBy(some, ({ shown }) => hourOf(shown + ahead));
  const stretches: Stretch[] = [];
  for (const [hour, { length }] of [...byHour].sort(([a], [b]) => a - b)) {
    let stretch = stretches.at(-1);
    if (!stretch || hour - stretch.last > BREAK_MS) {
      stretches.push((stretch = { hours: [], first: hour, last: hour, count: 0 }));
    }
    stretch.hours.push(hour);
    stretch.last = hour;
    stretch.count += length;
  }
  return stretches;
}

const deviceZoneAt = (time: number): number => -new Date(time).getTimezoneOffset() * MINUTE;

/** With only videos to go by, the shoot was where this device is, or their "UTC" is the camera's clock. */
function knownStretches(byZone: Map<Reading['zone'], Reading[]>): (Stretch & { zone: number })[] {
  const inZone = (zone: number, some: Reading[]): (Stretch & { zone: number })[] =>
    stretchesOf(some, some[0]?.zone === 'utc' ? zone : 0).map((one) => ({ ...one, zone }));
  const told = [...byZone].flatMap(([zone, some]) =>
    typeof zone === 'number' ? inZone(zone, some) : [],
  );
  if (told.length > 0) return told.sort((a, b) => b.count - a.count || a.zone - b.zone);
  const videos = byZone.get('utc') ?? [];
  const here = groupBy(videos, ({ shown }) => deviceZoneAt(shown));
  return [...here, [0, videos] as const].flatMap(([zone, some]) => inZone(zone, some));
}

/** Clocks with no zone take that of the cameras whose hours cover theirs best, or else the busiest. */
function guessZones(all: readonly Reading[]): Map<number, number> {
  const byZone = groupBy(all, ({ zone }) => zone);
  const unknown = stretchesOf(byZone.get('unknown') ?? []);
  const known = unknown.length > 0 ? knownStretches(byZone) : [];
  const zoneByHour = new Map<number, number>();
  for (const { hours, first, last } of unknown) {
    let best = { zone: deviceZoneAt(first), uncovered: Infinity };
    for (const other of known) {
      const uncovered = Math.max(0, other.first - first) + Math.max(0, last - other.last);
      if (uncovered < best.uncovered) best = { zone: other.zone, uncovered };
    }
    for (const hour of hours) zoneByHour.set(hour, best.zone);
  }
  return zoneByHour;
}

/**
 * Gives the function that tells when each of these items was shot. An undated video goes by its
 * file's date, which is when its camera closed it, and anything else by when it was added.
 */
export function timelineOf(items: readonly Item[], shifts?: ClockShifts): (item: Item) => number {
  const guessed = guessZones(items.flatMap((item) => readingOf(item) ?? []));
  return (item) => {
    const reading = readingOf(item);
    if (!reading) return (item.record.durationSeconds && item.record.modifiedAt) || item.createdAt;
    const { shown, zone } = reading;
    const ahead =
      zone === 'unknown' ? (guessed.get(hourOf(shown)) ?? 0) : zone === 'utc' ? 0 : zone;
    return shown - ahead + shiftOf(shifts, item);
  };
}
