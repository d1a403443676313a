import { leaveStudio } from '@glassine/core/api/contracts/team';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import { bytesToText } from '@glassine/core/bytes';
import { decryptWhole } from '@glassine/core/crypto/content';
import { workspaceKey } from '@glassine/core/crypto/workspaceKeys';
import { createFolder } from '@glassine/core/library/createFolder';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { loadStudios } from '@glassine/core/team/studios';
import { loadWorkspace } from '@glassine/core/workspaces/loadWorkspaces';
import type { Page } from '@playwright/test';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../dev/testing/library';
import { shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../dev/testing/sharingStudio';
import { addMember, studioOf } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, folderCard, storedKeys } from '../support/library';
import { shownWords, signUpInBrowser } from '../support/signIn';
import { expectUploaded, pickFiles } from '../support/uploads';

const switcher = (page: Page) => button(page, /^Workspace:/);

test('acceptance 8: a removed member loses the workspace, and new files use the next key', async ({
  page,
  context,
  server,
  anotherBrowser,
}) => {
  const owner = await signUp(server, 'mara@studio.example', 'Mara');
  const member = await signUp(server, 'jonas@studio.example', 'Jonas Weber');
  const open = await newWorkspace(owner, 'Workspace A');
  const { id } = open.workspace;
  const [old] = await addFiles(open, ['call-sheet.txt']);
  await addMember(owner, member, { [id]: 'editor' });
  await shareItems(await openWorkspace(member, id), [old.id]);

  const theirs = await anotherBrowser();
  await openApp(theirs, member, '/library');
  await switcher(theirs).click();
  await choose(theirs, 'Workspace A · Mara');
  await expect(button(theirs, 'call-sheet.txt')).toBeVisible();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, owner, '/settings/team');
  await button(page, /Jonas Weber/).click();
  await button(page, 'Remove from team').click();
  await button(page, 'Remove').click();

  await expect(theirs.getByText('You no longer have access to “Workspace A”')).toBeVisible();
  await button(theirs, 'Workspace: My studio').press('Enter');
  await expect(theirs.getByRole('menu')).not.toContainText('Workspace A');
  await expect.poll(async () => (await storedKeys(theirs)).join()).not.toContain(id);

  await button(page, 'Copy the link to call-sheet.txt').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const freshUrl = await page.evaluate(() => navigator.clipboard.readText());
  expect(await namesSeen(await visit(server, freshUrl))).toEqual(['call-sheet.txt']);

  await page.goto('/library');
  await pickFiles(page, {
    name: 'invoice.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Due'),
  });
  await expectUploaded(page, 1);
  await expect(button(page, 'call-sheet.txt')).toBeVisible();
  const { rows } = await server.pool.query('select key_version from files order by created_at');
  expect(rows).toEqual([{ key_version: 1 }, { key_version: 2 }]);
  await expectNoLeak(server, [
    'Workspace A',
    new URL(freshUrl).hash.slice(1),
    workspaceKey((await loadWorkspace(owner, id)).keyring),
  ]);
});

test('someone with no account is invited, confirmed, made a viewer, and leaves', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const email = 'priya@retouch.example';
  const owner = await signUp(server, 'mara@studio.example', 'Mara');
  const { workspace } = await newWorkspace(owner, 'Commercial');
  await openApp(page, owner, '/settings/team');
  await button(page, 'Invite someone').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('Priya@Retouch.example');
  await button(page, 'Send invitation').click();
  await button(page, /priya@retouch.example.*Editor in Commercial/).click();

  await server.jobsDone();
  const theirs = await anotherBrowser();
  await theirs.goto(String(/http\S+/.exec(server.mail.received[0].text)));
  await signUpInBrowser(theirs, server, email);
  await button(theirs, 'Accept invitation').click();
  expect(await shownWords(page, 'Safety words')).toEqual(await shownWords(theirs, 'Safety words'));
  await button(page, 'The words match').click();
  await expect(theirs.getByText('Editor', { exact: true })).toBeVisible();

  await expect(page.getByRole('heading', { name: 'Member', exact: true })).toBeVisible();
  await button(page, 'Commercial, Editor').click();
  await choose(page, 'Viewer');
  await expect(theirs.getByText('You’re now a viewer in “Commercial”')).toBeVisible();
  await expect(theirs.getByText('Viewer', { exact: true })).toBeVisible();

  await button(theirs, 'Leave team').click();
  await theirs.getByRole('dialog').getByRole('button', { name: 'Leave team' }).click();
  await expect(page.getByText('This invitation or membership has ended.')).toBeVisible();
  await expect
    .poll(async () => (await loadWorkspace(owner, workspace.id)).keyring.keyVersion)
    .toBe(2);
});

test('a folder is copied to another workspace under new keys', async ({ page, server }) => {
  const open = await newStudio(server);
  const { account } = open;
  const retouching = await newWorkspace(account, 'Retouching');
  const selects = await createFolder(open, null, 'Selects');
  const [original] = await addFiles(
    open,
    ['notes.txt'],
    (await createFolder(open, selects.id, 'Day 1')).id,
  );

  await openApp(page, account, '/library');
  await folderCard(page, 'Selects').click({ button: 'right' });
  await choose(page, 'Copy to workspace');
  await button(page, /^Retouching/).click();
  await expectUploaded(page, 1);

  const copied = (await retouching.sync()).descendants(null);
  expect(copied.map(({ name }) => name)).toEqual(['Selects', 'Day 1', 'notes.txt']);
  const { id, key } = copied[2];
  expect(key).not.toEqual(original.key);
  const bytes = await account.api.download(getRendition, { params: { id, rendition: 'original' } });
  const content = await decryptWhole(
    account.primitives,
    { fileId: id, rendition: 'original', key },
    bytes,
  );
  expect(bytesToText(content)).toBe('original of notes.txt');
});

test('a first invitation can be to a workspace made for it', async ({ page, server }) => {
  const { account } = await newStudio(server);
  await openApp(page, account, '/settings/team');
  await button(page, 'Invite someone').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('jonas@weber.example');
  await button(page, 'New workspace').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Retouching');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'New workspace' })).toBeHidden();
  await button(page, 'Send invitation').click();
  await expect(
    button(page, /jonas/).getByText('Editor in Retouching', { exact: true }),
  ).toBeVisible();
});

test('the studio’s “My studio” is told from a teammate’s own', async ({ page, server }) => {
  const owner = await signUp(server, 'mara@studio.example', 'Mara');
  const member = await signUp(server);
  const studio = await newWorkspace(owner, 'My studio');
  const [file] = await addFiles(studio, ['call-sheet.txt']);
  await shareItems(studio, [file.id]);
  await openApp(page, member, '/clients/links');
  await expect(page.getByText('No links yet')).toBeVisible();

  await addMember(owner, member, { [studio.workspace.id]: 'editor' });

  await expect(page.getByText('You can now edit “My studio · Mara”')).toBeVisible();
  await expect(button(page, /^call-sheet.txt.*My studio · Mara/)).toBeVisible();
  await button(page, 'Workspace: My studio').press('Enter');
  await choose(page, 'My studio · Mara');
  await expect(button(page, 'Workspace: My studio · Mara')).toBeVisible();
});

test('the owner reviews the links of someone made a viewer, and again when they leave', async ({
  page,
  server,
}) => {
  const [client, second] = ['anna@example.com', 'jonas@elsewhere.example'];
  const owner = await signUp(server);
  const member = await signUp(server, 'jonas@studio.example', 'Jonas Weber');
  const open = await newWorkspace(owner, 'Weddings');
  const [proofs, prices] = await addFiles(open, ['proofs.txt', 'prices.txt']);
  await addMember(owner, member, { [open.workspace.id]: 'editor' });
  const theirs = await openWorkspace(member, open.workspace.id);
  const replaced = await shareItems(theirs, [proofs.id], { recipients: [client, second] });
  const kept = await shareItems(theirs, [prices.id]);
  const card = (name: string) => page.getByRole('article').filter({ hasText: name });

  await openApp(page, owner, '/settings/team');
  await button(page, /Jonas Weber/).click();
  await button(page, 'Weddings, Editor').click();
  await choose(page, 'Viewer');
  await card('proofs.txt').getByRole('checkbox', { name: second }).click();
  await card('prices.txt').getByRole('radio', { name: 'Keep' }).click();
  await button(page, 'Make viewer').click();
  await expect(button(page, 'Weddings, Viewer')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^proofs.txt\s*anna@example.com$/).click();
  await expect(button(page, 'Email')).toBeVisible();
  await expect(visit(server, replaced.url)).rejects.toMatchObject({ code: 'link_revoked' });
  expect(await namesSeen(await visit(server, kept.url))).toEqual(['prices.txt']);

  await page.goto('/home');
  await member.api.call(leaveStudio, { params: { id: (await studioOf(member, owner)).id } });
  await button(page, /^1 link to review/).click();
  await expect(card('prices.txt')).toContainText('Anyone with the link');
  await button(page, 'Confirm').click();
  await expect(page.getByText('2 links to send again')).toBeVisible();
  await expect(page.getByText('1 link to review')).toBeHidden();
});

test('an invitation opened in another account is taken only by Accept', async ({
  page,
  server,
}) => {
  const [owner, invited, other] = await Promise.all([1, 2, 3].map(() => signUp(server)));
  await inviteTeammate(owner, invited.email, {});
  await server.jobsDone();
  const { text } = server.mail.received.find(({ subject }) => subject.includes('invited'));

  await openApp(page, other, /\/join\S+/.exec(text)[0]);
  await expect(page.getByText(`This was sent to ${invited.email}`)).toBeVisible();
  expect(await loadStudios(invited)).toHaveLength(1);

  await button(page, 'Accept invitation').click();
  await expect(button(page, 'Leave team')).toBeVisible();
  expect(await loadStudios(invited)).toEqual([]);
});
