import type { ItemRecord, StudioRecord } from '@glassine/core/crypto/itemKeys';
import { originalNameOf, studioOf, type FileItem } from '@glassine/core/library/item';
import { takenAt } from '@glassine/core/library/timeline';
import { formatDuration } from '@glassine/core/previews/duration';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { TFunction } from 'i18next';
import { formatDateTime, joinFacts } from '../../../locales/format';
import { holderOf } from '../../uploads/words';

type Words = TFunction<'viewer'>;

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** As a camera shows it: "1/250", "0.5", "30". */
const shutterSpeed = (seconds: number): string =>
  seconds < 0.3 ? `1/${Math.round(1 / seconds)}` : String(tenths(seconds));

function dimensions(t: Words, { width, height }: ItemRecord): string | undefined {
  if (!width || !height) return undefined;
  const amount = tenths((width * height) / 1e6);
  return joinFacts(
    t('info.pixelSize', { width, height }),
    amount >= 1 && t('info.megapixels', { amount }),
  );
}

function exposure(t: Words, camera: StudioRecord['camera'] = {}): string {
  const { focalLengthMm, aperture, exposureSeconds, iso } = camera;
  return joinFacts(
    focalLengthMm !== undefined && t('info.millimetres', { amount: tenths(focalLengthMm) }),
    aperture !== undefined && t('info.aperture', { amount: tenths(aperture) }),
    exposureSeconds !== undefined && t('info.seconds', { amount: shutterSpeed(exposureSeconds) }),
    iso !== undefined && t('info.iso', { amount: iso }),
  );
}

type Fact = [label: string, value: string | undefined];

/** The info panel's rows, in groups, leaving out whatever the file does not say. */
export function fileFacts(t: Words, file: FileItem): Fact[][] {
  const { name, record, sizeBytes, createdAt } = file;
  const originalName = originalNameOf(file);
  const { durationSeconds } = record;
  const taken = takenAt(record);
  const { camera } = studioOf(file);
  const aboutFile: Fact[] = [
    [t('info.name'), name],
    [t('info.originalName'), originalName === name ? undefined : originalName],
    [t('info.size'), formatBytes(sizeBytes)],
    [t('info.originalOn'), holderOf(file)],
    [t('info.pixels'), dimensions(t, record)],
    [t('info.length'), durationSeconds ? formatDuration(durationSeconds) : undefined],
    [t('info.added'), formatDateTime(createdAt)],
  ];
  const aboutShot: Fact[] = [
    [t('info.taken'), taken ? formatDateTime(taken) : undefined],
    [t('info.camera'), camera?.model],
    [t('info.lens'), camera?.lens],
    [t('info.exposure'), exposure(t, camera)],
  ];
  const credits = (['creator', 'copyright', 'credit'] as const).map((kind): Fact => [
    t(`info.${kind}`),
    record.credits?.[kind],
  ]);
  return [aboutFile, aboutShot, credits]
    .map((facts) => facts.filter(([, value]) => value))
    .filter((facts) => facts.length > 0);
}
