import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { newWorkspace } from '../../../dev/testing/library';
import type { TestServer } from '../../../dev/testing/server';
import { addFiles } from '../../../dev/testing/sharingStudio';
import { publishPhotos } from '../../support/activity';
import { expect } from '../../support/fixtures';
import { goTo } from '../../support/forms';
import { button, choose, folderCard } from '../../support/library';
import { watchComposer } from '../../support/signatures';

export async function setUp(server: TestServer, page: Page) {
  const shoot = await publishPhotos(server, 2);
  const folder = await createFolder(shoot.open, null, 'Selects');
  await addFiles(shoot.open, ['notes.txt'], folder.id);
  const retouching = await newWorkspace(shoot.open.account, 'Retouching');
  const count = async (rows: string) => (await server.pool.query(`select from ${rows}`)).rowCount;
  async function mailsTo(address: string) {
    await server.jobsDone();
    return server.mail.received.filter(({ to }) => to === address).length;
  }
  return {
    ...shoot,
    server,
    folder,
    retouching,
    count,
    mailsTo,
    composed: await watchComposer(page),
  };
}
export type Studio = Awaited<ReturnType<typeof setUp>>;

export const sees = (page: Page, text: string) =>
  expect(page.getByText(text).first()).toBeVisible();

export async function pressAt(page: Page, path: string, name: string | RegExp, entry?: string) {
  await goTo(page, path);
  await button(page, name).first().click();
  if (entry) await choose(page, entry);
}

export async function chooseForFolder(page: Page, entry: string) {
  await goTo(page, '/library');
  await folderCard(page, 'Selects').click({ button: 'right' });
  await choose(page, entry);
}

export const oneCodeTo =
  (email: string) =>
  async (page: Page, { mailsTo }: Studio) => {
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    expect(await mailsTo(email)).toBe(1);
  };

export const oneMoreCodeTo =
  (email: string) =>
  async (page: Page, { mailsTo }: Studio) => {
    await sees(page, 'A new code is on its way');
    expect(await mailsTo(email)).toBe(2);
  };
