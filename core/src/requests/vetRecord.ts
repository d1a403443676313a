import { isBlurhashValid } from 'blurhash';
import type { UnpartedRecord } from '../crypto/itemKeys';
import { FACTS_VERSION } from '../previews/previews';
import { tidyCredits, tidyMarks, tidySource } from '../previews/tidyFacts';
import { repairName, type ItemKind } from '../rules/names';
import { MAX_DROP_DEPTH } from '../rules/fileRequests';

const MOST_PIXELS_A_SIDE = 1_000_000;
const CAPTURE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)?$/;

/** Direction overrides can make a name that ends in "gpj.exe" read as a JPEG’s. */
const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;

const pixels = (side = 0): number | undefined =>
  side >= 1 && side <= MOST_PIXELS_A_SIDE ? Math.round(side) : undefined;

const shortLine = (text?: string): string | undefined => text?.replace(/\p{C}/gu, '').slice(0, 80);

const vetName = (name: string, kind: ItemKind): string =>
  repairName(name.replace(DIRECTION_MARKS, '').replace(/\p{Cs}/gu, ''), kind);

/** The folders that a received file was sent in, outermost first. */
export function vetFolders({ originalName = '' }: UnpartedRecord): string[] {
  const folders = originalName.split('/').slice(0, -1);
  return folders
    .map((name) => vetName(name, 'folder'))
    .filter((name) => name !== '.' && name !== '..')
    .slice(0, MAX_DROP_DEPTH);
}

/** Whoever holds a request's link writes its records, so only what is checked here is kept. */
export function vetRecord(record: UnpartedRecord): UnpartedRecord {
  const { capturedAt = '', blurhash = '', camera } = record;
  return {
    name: vetName(record.name, 'file'),
    width: pixels(record.width),
    height: pixels(record.height),
    durationSeconds: record.durationSeconds,
    capturedAt: CAPTURE_TIME.test(capturedAt) && Date.parse(capturedAt) ? capturedAt : undefined,
    blurhash: /^[!-~]+$/.test(blurhash) && isBlurhashValid(blurhash).result ? blurhash : undefined,
    modifiedAt: record.modifiedAt,
    credits: tidyCredits(record.credits),
    marks: tidyMarks(record.marks),
    exportedFrom: tidySource(record.exportedFrom),
    factsVersion: record.factsVersion && Math.min(record.factsVersion, FACTS_VERSION),
    camera: camera && {
      model: shortLine(camera.model),
      serial: shortLine(camera.serial),
      lens: shortLine(camera.lens),
      focalLengthMm: camera.focalLengthMm,
      aperture: camera.aperture,
      exposureSeconds: camera.exposureSeconds,
      iso: camera.iso,
    },
  };
}
