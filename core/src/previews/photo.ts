import type { Bytes } from '../bytes';
import { findEmbeddedJpeg, withOrientation } from './embeddedJpeg';
import { readExif } from './exif';
import { kindOf } from './kinds';
import { uprightSize } from './orientation';
import type { Pictures, PreviewSet, PreviewSource } from './previews';
import { readSensorSize } from './sensorSize';
import type { PixelSize } from './sizes';

/** What one decode yields. The size is the upright original's. */
export interface Rendered extends PixelSize, Pictures {
  blurhash: string;
}

/** Decodes a RAW file's embedded JPEG when given one, and the file itself otherwise. */
type Render = (embeddedJpeg?: Bytes) => Promise<Rendered>;

export function toPreviewSet({ thumbnail, preview, ...facts }: Rendered): PreviewSet {
  return { facts, pictures: { thumbnail, preview } };
}

async function renderRaw(
  source: PreviewSource,
  orientation: number,
  render: Render,
): Promise<Rendered> {
  const rendered = await render(withOrientation(await findEmbeddedJpeg(source), orientation));
  const sensor = uprightSize(await readSensorSize(source), orientation);
  return sensor.width > rendered.width ? { ...rendered, ...sensor } : rendered;
}

/** A photo that cannot be decoded keeps what its EXIF says. */
export async function previewPhoto(source: PreviewSource, render: Render): Promise<PreviewSet> {
  const { orientation, ...exif } = await readExif(source);
  try {
    const isRaw = kindOf(source) === 'raw';
    const set = toPreviewSet(await (isRaw ? renderRaw(source, orientation, render) : render()));
    return { ...set, facts: { ...exif, ...set.facts } };
  } catch {
    return { facts: exif, pictures: null };
  }
}
