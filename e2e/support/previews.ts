import { writeFile } from 'node:fs/promises';
import type { Account } from '@glassine/core/accounts/account';
import { PICTURES } from '@glassine/core/api/contracts/uploadsFields';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import type { FileItem } from '@glassine/core/library/item';
import { backdropFor, greyColour } from '@glassine/core/previews/backdrop';
import { kindOf } from '@glassine/core/previews/kinds';
import sharp from 'sharp';
import { expect, test } from './fixtures';

/** The most that a picture may differ from sharp's colour-managed decode, out of 255. */
const COLOUR_TOLERANCE = 3;
/** Browsers show a press's black as the dark grey that it is, and sharp stretches it to black. */
const CMYK_TOLERANCE = 12;

/** By default sharp refuses a file about which its decoder only warns. */
const opened = (picture: Uint8Array) => sharp(picture, { autoOrient: true, failOn: 'error' });

async function backdropOf(picture: Uint8Array) {
  const small = opened(picture).resize(640, 640, { fit: 'inside', withoutEnlargement: true });
  const pixels = small.toColourspace('srgb').ensureAlpha().raw();
  const { data, info } = await pixels.toBuffer({ resolveWithObject: true });
  return greyColour(backdropFor({ ...info, data }) ?? 255);
}

/** In two steps: one step from an uneven size weighs the picture's edges unevenly. */
async function patchesOf(picture: Uint8Array, background = 'white') {
  const { data, info } = await opened(picture)
    .flatten({ background })
    .resize(192, 192, { fit: 'fill', fastShrinkOnLoad: false })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(6, 6).raw().toBuffer();
}

const difference = (a: Buffer, b: Buffer) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]!), 0) / a.length;

/** The original is untouched, and its pictures look like it and carry no metadata. They are kept with the test's results. */
export async function expectFaithful(
  account: Account,
  item: FileItem,
  original: Buffer,
  lookalike?: Buffer,
) {
  const { name, record } = item;
  expect.soft(original.equals(await readWhole(openLibraryFile(account, item))), name).toBe(true);
  expect.soft(item.pictures.preview, `${name} has pictures`).toBeDefined();
  if (!item.pictures.preview) return;

  const sharpReadsIt = kindOf(item) === 'photo' && !/hei[cf]|jxl|photoshop|bmp/.test(item.mimeType);
  const model = lookalike ?? (sharpReadsIt && original);
  const expected = model && (await patchesOf(model, await backdropOf(model)));
  const isCmyk = model && (await opened(model).metadata()).space === 'cmyk';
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
