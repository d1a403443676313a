import { currentRendition } from '@glassine/core/crypto/renditions';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { visit } from '../../dev/testing/sharing';
import { readBytes } from '../../dev/testing/sharingStudio';

const LEVELS = { 'black.jpg': 0, 'white.jpg': 255 };
export const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

export const plain = (background: string, width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background } });

/** The quarters of a picture that are no longer all of one grey. */
export async function markedQuarters(picture: Uint8Array, level: number) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const found = new Set();
  data.forEach((value, at) => {
    if (Math.abs(value - level) > 20)
      found.add(2 * +(at >= data.length / 2) + +(at % info.width >= info.width / 2));
  });
  return CORNERS.filter((_, index) => found.has(index)).join();
}

/** Every picture that the link is served bears the mark in these quarters, and in no other. */
export const expectMarks = (server, url: string, quarters: string[]) =>
  expect(async () => {
    const link = await visit(server, url);
    const found = [];
    for (const file of link.listing.items) {
      for (const picture of ['thumbnail', 'preview']) {
        const bytes = await readBytes(link, file, currentRendition(file, picture));
        found.push(await markedQuarters(bytes, LEVELS[file.name]));
      }
    }
    expect(found).toEqual(Array(4).fill(quarters.join()));
  }).toPass({ timeout: 60_000 });
