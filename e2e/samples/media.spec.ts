import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PICTURES } from '@glassine/core/api/uploadsFields';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { compareNames } from '@glassine/core/library/sortItems';
import { isPictured, kindOf } from '@glassine/core/previews/kinds';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { expectUploaded, pickFiles } from '../support/uploads';
import { openLibraryOf, player, shownPhoto, viewer } from '../support/viewer';

/** The most that a preview may differ from sharp's colour-managed decode, out of 255. */
const COLOUR_TOLERANCE = 3;

function readManifest() {
  const folder = process.env.SAMPLES_DIR;
  if (!folder) throw new Error('Set SAMPLES_DIR to a folder of samples with a manifest.tsv.');
  const [, ...rows] = readFileSync(path.join(folder, 'manifest.tsv'), 'utf8').trim().split('\n');
  return rows.map((row) => {
    const file = path.join(folder, row.slice(0, row.indexOf('\t')));
    return { file, name: path.basename(file), expected: row.slice(row.lastIndexOf('\t') + 1) };
  });
}

function expectFacts({ name, record }: FileItem, expected: string) {
  const [, year, month, day, time] = /captured (\d+):(\d+):(\d+) ([^;]+)/.exec(expected) ?? [];
  const [, seconds] = /^([\d.]+) s/.exec(expected) ?? [];
  expect.soft(`${record.width}x${record.height}`, name).toBe(/\d+x\d+/.exec(expected)?.[0]);
  expect.soft(record.capturedAt, name).toBe(time && `${year}-${month}-${day}T${time}`);
  expect.soft(record.durationSeconds?.toFixed(1), name).toBe(seconds);
}

async function difference(first: Uint8Array, second: string) {
  const patches = (input: Uint8Array | string) =>
    sharp(input, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(6, 6, { fit: 'fill' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  const [a, b] = await Promise.all([patches(first), patches(second)]);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]!), 0) / a.length;
}

test('every photo and video uploads with its size, its capture time and clean, upright previews', async ({
  page,
  server,
}) => {
  const samples = readManifest().filter((sample) => isPictured(kindOf(sample)));
  const { open } = await openLibraryOf(page, server, []);
  await pickFiles(
    page,
    samples.map(({ file }) => file),
  );
  await expectUploaded(page, samples.length, 300_000);
  const uploaded = (await open.sync()).children(null).filter(isFile);

  for (const { file, name, expected } of samples) {
    const item = uploaded.find((candidate) => candidate.name === name)!;
    expectFacts(item, expected);
    expect
      .soft(readFileSync(file).equals(await readWhole(openLibraryFile(open.account, item))), name)
      .toBe(true);

    for (const picture of PICTURES) {
      expect(item[`${picture}Bytes`], name).not.toBeNull();
      const bytes = await readWhole(openLibraryFile(open.account, item, picture));
      const { width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
      expect.soft(exif ?? xmp ?? iptc, `${name}: metadata, where GPS would be`).toBeUndefined();
      expect.soft(width / height, name).toBeCloseTo(item.record.width! / item.record.height!, 1);
      if (kindOf(item) === 'photo' && item.mimeType !== 'image/heic') {
        expect.soft(await difference(bytes, file), name).toBeLessThan(COLOUR_TOLERANCE);
      }
    }
  }
});

async function expectShown(page: Page, name: string) {
  const kind = kindOf({ name });
  const refusal = viewer(page).getByRole('heading', { name: /can’t be|password/ });
  await expect(viewer(page).getByRole('button', { name: 'Download' }).first()).toBeVisible();
  if (kind === 'video') {
    await viewer(page).getByRole('button', { name: 'Play' }).click();
    await expect(viewer(page).locator('video')).toHaveJSProperty('paused', false);
  } else if (kind === 'pdf') {
    await expect(viewer(page).locator('canvas').or(refusal).first()).toBeVisible();
  } else if (kind === 'svg') {
    await expect(viewer(page).getByTitle(name).contentFrame().locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  } else if (kind !== 'audio') {
    await expect(shownPhoto(page, name).locator('img').nth(1)).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
}

test('every sample opens in the viewer or the player, or offers its download', async ({
  page,
  server,
}) => {
  const samples = readManifest();
  await page.setViewportSize({ width: 1440, height: 3000 });
  await openLibraryOf(page, server, []);
  await pickFiles(
    page,
    samples.map(({ file }) => file),
  );
  await expectUploaded(page, samples.length, 300_000);

  for (const { name } of samples.filter((sample) => kindOf(sample) === 'audio')) {
    await button(page, name).click();
    await expect(player(page).filter({ hasText: name })).toContainText(/0:0[1-9]/);
  }

  const names = samples.map(({ name }) => name).sort(compareNames);
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, names[0]!).click();
  for (const name of names) {
    await expect(viewer(page).getByRole('heading', { name, exact: true }).last()).toBeVisible();
    await test.step(name, () => expectShown(page, name));
    await page.keyboard.press('ArrowRight');
  }
});
