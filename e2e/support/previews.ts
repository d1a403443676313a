import { writeFile } from 'node:fs/promises';
import type { Account } from '@glassine/core/accounts/account';
import { PICTURES } from '@glassine/core/api/contracts/uploadsFields';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import type { FileItem } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import sharp from 'sharp';
import { expect, test } from './fixtures';

/** The most that a picture may differ from sharp's colour-managed decode, out of 255. */
const COLOUR_TOLERANCE = 3;
/** Browsers show a press's black as the dark grey that it is, and sharp stretches it to black. */
const CMYK_TOLERANCE = 12;

/** In two steps: one step from an uneven size weighs the picture's edges unevenly. */
async function patchesOf(picture: Uint8Array) {
  const { data, info } = await sharp(picture, { autoOrient: true })
    .flatten({ background: 'white' })
    .resize(192, 192, { fit: 'fill', fastShrinkOnLoad: false })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(6, 6).raw().toBuffer();
}

const difference = (a: Buffer, b: Buffer) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]!), 0) / a.length;

/** The original is untouched, and its pictures look like it and carry no metadata. They are kept with the test's results. */
export async function expectFaithful(account: Account, item: FileItem, original: Buffer) {
  const { name, record } = item;
  expect.soft(original.equals(await readWhole(openLibraryFile(account, item))), name).toBe(true);
  expect.soft(item.pictures.preview, `${name} has pictures`).toBeDefined();
  if (!item.pictures.preview) return;

  const sharpReadsIt = kindOf(item) === 'photo' && item.mimeType !== 'image/heic';
  const expected = sharpReadsIt && (await patchesOf(original));
  const isCmyk = sharpReadsIt && (await sharp(original).metadata()).space === 'cmyk';
  const tolerance = isCmyk ? CMYK_TOLERANCE : COLOUR_TOLERANCE;
  for (const picture of PICTURES) {
    const bytes = await readWhole(openLibraryFile(account, item, picture));
    await writeFile(test.info().outputPath(`${name}.${picture}.jpg`), bytes);
    const { width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
    expect.soft(exif ?? xmp ?? iptc, `${name}: metadata, where GPS would be`).toBeUndefined();
    expect.soft(width / height, name).toBeCloseTo(record.width! / record.height!, 1);
    if (expected) {
      expect.soft(difference(await patchesOf(bytes), expected), name).toBeLessThan(tolerance);
    }
  }
}
