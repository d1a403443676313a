import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { Download, Page, TestInfo } from '@playwright/test';
import { unpack, type Exported } from '../../dev/testing/exporting';
import { button } from './library';

/** As in Safari and Firefox. Call it before the app loads. */
export const withoutFolderAccess = (page: Page) =>
  page.addInitScript('window.showDirectoryPicker = undefined');

export async function pressForZip(page: Page, label: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  return download;
}

export const unpackDownload = async (download: Download, files?: Exported) =>
  unpack(await readFile(await download.path()), files);

/** Puts it on the disk, and gives its front page's address. */
export async function writeExport(files: Exported, testInfo: TestInfo) {
  for (const [path, bytes] of files) {
    const place = testInfo.outputPath('export', path);
    await (path.endsWith('/') ? mkdir(place, { recursive: true }) : writeFile(place, bytes));
  }
  return pathToFileURL(testInfo.outputPath('export/index.html')).href;
}
