import path from 'node:path';
import { createGallery } from '@glassine/core/galleries/editGallery';
import type { Page } from '@playwright/test';
import { drawPhoto } from '../../dev/testing/pictures';
import type { TestServer } from '../../dev/testing/server';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { button } from '../support/library';
import { dragOnto, onDisk } from './support';

/** The request that carries a photo's original. */
export const ORIGINALS = /^PUT \/files\/[^/]+$/;

/** Each photo was taken a minute after the one with the number before it. */
export const photoOnDisk = async (name: string, number: number, grain?: number) =>
  onDisk(name, await drawPhoto(number, undefined, { grain }));

/** Gives the folder, which has `each` photos in Getting ready, from 1, and as many in Ceremony, from 101. */
export async function shootOnDisk(title: string, each: number) {
  let last = '';
  for (let n = 1; n <= each; n++) {
    await photoOnDisk(`${title}/Getting ready/DSC_${n}.jpg`, n);
    last = await photoOnDisk(`${title}/Ceremony/DSC_${100 + n}.jpg`, 100 + n);
  }
  return path.dirname(path.dirname(last));
}

export async function openEmptyGallery(page: Page, server: TestServer) {
  const studio = await newStudio(server);
  const { id } = await createGallery(studio, { title: 'Anna and Ben' }, []);
  await openApp(page, studio.account, '/clients/galleries');
  await page.getByText('Anna and Ben').click();
  return { studio, id };
}

export async function openKeepInStep(page: Page) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Keep in step with a folder' }).click();
}

export async function dragOntoSection(page: Page, file: string, name: string) {
  const { x, y } = (await page.getByRole('heading', { name, exact: true }).boundingBox())!;
  return dragOnto(page, file, { x: x + 5, y: y + 5 });
}
