import type { Bytes } from '../bytes';
import { findEmbeddedJpeg, withOrientation } from './embeddedJpeg';
import { kindOf } from './kinds';
import { readMetadata } from './metadata';
import { uprightSize, withoutOrientation } from './orientation';
import type { Pictures, PreviewSet, PreviewSource } from './previews';
import { readSensorSize } from './rawDirectories';
import type { PixelSize } from './sizes';

/** What one decode yields. The size is the upright original's. */
export interface Rendered extends PixelSize, Pictures {
  blurhash: string;
  needsTurning?: boolean;
}

/**
 * Decodes the file, or `bytes` in its place, such as a RAW file's embedded JPEG. An orientation is
 * one that the bytes do not state, to be applied after decoding.
 */
type Render = (bytes?: Bytes, orientation?: number) => Promise<Rendered>;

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

async function renderUpright(
  source: PreviewSource,
  orientation: number,
  render: Render,
): Promise<Rendered> {
  if (kindOf(source) === 'raw') return renderRaw(source, orientation, render);
  const stored = orientation > 1 && (await withoutOrientation(source));
  return stored ? { ...(await render(stored, orientation)), needsTurning: true } : render();
}

/** A photo that cannot be decoded keeps what its metadata says. */
export async function previewPhoto(source: PreviewSource, render: Render): Promise<PreviewSet> {
  const { facts, orientation } = await readMetadata(source);
  try {
    const set = toPreviewSet(await renderUpright(source, orientation, render));
    return { ...set, facts: { ...facts, ...set.facts } };
  } catch {
    return { facts, pictures: null };
  }
}
