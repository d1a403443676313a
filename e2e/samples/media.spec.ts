import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { compareNames } from '@glassine/core/library/sortItems';
import { isPictured, kindOf } from '@glassine/core/previews/kinds';
import type { Page } from '@playwright/test';
import { corners, tiffWithPrivateTag } from '../../dev/testing/taggedFiles';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { expectFaithful } from '../support/previews';
import { expectUploaded, pickFiles } from '../support/uploads';
import { openLibraryOf, player, shownDocument, shownPhoto, viewer } from '../support/viewer';

function readManifest() {
  const folder = process.env.SAMPLES_DIR;
  if (!folder) throw new Error('Set SAMPLES_DIR to a folder of samples with a manifest.tsv.');
  const [, ...rows] = readFileSync(path.join(folder, 'manifest.tsv'), 'utf8').trim().split('\n');
  return rows.map((row) => {
    const file = path.join(folder, row.slice(0, row.indexOf('\t')));
    return { file, name: path.basename(file), expected: row.slice(row.lastIndexOf('\t') + 1) };
  });
}

async function drawWarnedTiff() {
  const name = 'warned.tif';
  const file = test.info().outputPath(name);
  writeFileSync(file, await tiffWithPrivateTag(corners(300, 200)));
  return { file, name, expected: '300x200; captured none' };
}

function expectFacts({ name, record }: FileItem, expected: string) {
  const [, year, month, day, time] = /captured (\d+):(\d+):(\d+) ([^;]+)/.exec(expected) ?? [];
  const [, seconds] = /^([\d.]+) s/.exec(expected) ?? [];
  expect.soft(`${record.width}x${record.height}`, name).toBe(/\d+x\d+/.exec(expected)?.[0]);
  // The manifest gives no fractions of a second, and no video's time.
  if (expected.includes('captured')) {
    const toTheSecond = record.capturedAt?.replace(/\.\d+/, '');
    expect.soft(toTheSecond, name).toBe(time && `${year}-${month}-${day}T${time}`);
  }
  expect.soft(record.durationSeconds?.toFixed(1), name).toBe(seconds);
}

async function expectShown(page: Page, name: string) {
  const kind = kindOf({ name });
  const frame = shownDocument(page, name);
  await expect(viewer(page).getByRole('button', { name: 'Download' }).first()).toBeVisible();
  if (kind === 'video') {
    await viewer(page).getByRole('button', { name: 'Play' }).click();
    await expect(viewer(page).locator('video')).toHaveJSProperty('paused', false);
  } else if (kind === 'pdf') {
    await expect(
      frame
        .locator('canvas')
        .or(frame.getByText(/password/i))
        .first(),
    ).toBeVisible();
  } else if (kind === 'svg') {
    await expect(frame.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  } else if (kind !== 'audio') {
    await expect(shownPhoto(page, name).locator('img').nth(1)).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
}

test('every sample uploads with its facts and clean previews, and opens or offers its download', async ({
  page,
  server,
}) => {
  const samples = [...readManifest(), await drawWarnedTiff()];
  // Room for every tile, since a grid that scrolls or reflows reuses them under the pointer.
  await page.setViewportSize({ width: 1440, height: 3000 });
  const { open } = await openLibraryOf(page, server, []);
  await pickFiles(
    page,
    samples.map(({ file }) => file),
  );
  await expectUploaded(page, samples.length, 300_000);
  const uploaded = (await open.sync()).children(null).filter(isFile);

  for (const { file, name, expected } of samples.filter((sample) => isPictured(kindOf(sample)))) {
    const item = uploaded.find((candidate) => candidate.name === name)!;
    expectFacts(item, expected);
    await expectFaithful(open.account, item, readFileSync(file));
  }

  for (const { name } of samples.filter((sample) => kindOf(sample) === 'audio')) {
    await button(page, name).click();
    await expect(player(page).filter({ hasText: name })).toContainText(/0:0[1-9]/);
  }

  const names = samples.map(({ name }) => name).sort(compareNames);
  await button(page, names[0]!).click();
  await page.setViewportSize({ width: 390, height: 844 });
  for (const name of names) {
    await expect(viewer(page).getByRole('heading', { name, exact: true }).last()).toBeVisible();
    await test.step(name, () => expectShown(page, name));
    await page.keyboard.press('ArrowRight');
  }
});
