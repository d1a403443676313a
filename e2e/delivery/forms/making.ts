import { withText } from '@glassine/core/activity/comments';
import { replyToClient } from '@glassine/core/api/contracts/activity';
import { putBrand } from '@glassine/core/api/contracts/brand';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { patchClients } from '@glassine/core/api/contracts/clients';
import { postGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { postFolders } from '@glassine/core/api/contracts/library';
import { putPresets } from '@glassine/core/api/contracts/presets';
import { postRequest } from '@glassine/core/api/contracts/requests';
import { createLink, replaceLink } from '@glassine/core/api/contracts/sharing';
import { postInvitation } from '@glassine/core/api/contracts/team';
import { postWorkspace } from '@glassine/core/api/contracts/workspaces';
import { loadBrand } from '@glassine/core/brand/brand';
import { loadPresets } from '@glassine/core/presets/presets';
import { openInvitation } from '@glassine/core/requests/drop';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import type { Page } from '@playwright/test';
import { arriveAs } from '../../../dev/testing/activity';
import { pathsOnServer } from '../../../dev/testing/library';
import { rowsOf } from '../../../dev/testing/rows';
import { draftGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { namesSeen } from '../../../dev/testing/sharingStudio';
import { expect } from '../../support/fixtures';
import { goTo, textbox, type Form } from '../../support/forms';
import { button, choose, heading } from '../../support/library';
import { answer, copiedText } from '../../support/sharing';
import { expectUploaded } from '../../support/uploads';
import { chooseForFolder, pressAt, sees, type Studio } from './studio';

async function linkShown(page: Page) {
  await sees(page, 'Copied, and ready to paste');
  await button(page, 'Done').click();
  return copiedText(page);
}

export const MAKING: Form<Studio>[] = [
  {
    name: 'folder',
    by: 'owner',
    open: (page) => pressAt(page, '/library', 'Add', 'New folder'),
    field: ['Name', 'Day 1', 'Day 2'],
    press: 'Create',
    call: postFolders,
    async expectOne(page, { open }) {
      await expect(page.getByRole('dialog')).toBeHidden();
      expect((await pathsOnServer(open)).filter((path) => /Day/.test(path))).toEqual(['Day 2']);
    },
  },
  {
    name: 'new client',
    by: 'owner',
    open: (page) => pressAt(page, '/clients/clients', 'New client'),
    field: ['Client’s name', 'Ana', 'Ana & Ben'],
    press: 'Add client',
    call: patchClients,
    async expectOne(page, { open }) {
      await expect(heading(page, 'Ana & Ben')).toBeVisible();
      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await rowsOf(open, 'clients')).toMatchObject([{ name: 'Ana & Ben' }]);
    },
  },
  {
    name: 'file request',
    by: 'owner',
    open: (page) => pressAt(page, '/clients/requests', 'New file request'),
    field: ['Title', 'Logo', 'Logos'],
    press: 'Create link',
    call: postRequest,
    async expectOne(page, { server, count }) {
      await sees(page, 'Link copied');
      const link = await visit(server, await copiedText(page));
      expect(await openInvitation(link)).toMatchObject({ title: 'Logos' });
      expect(await count('file_requests')).toBe(1);
    },
  },
  {
    name: 'link',
    by: 'owner',
    open: (page) => chooseForFolder(page, 'Share'),
    async edit(page) {
      await textbox(page, 'Who can open it').fill('ana@client.example');
      await button(page, /^Passcode/).click();
      await answer(page, 'Passcode', 'tulip', 'Done');
    },
    press: 'Create link',
    call: createLink,
    async expectOne(page, { server, open, folder }) {
      const gates = { passcode: 'tulip', email: 'ana@client.example' };
      expect(await namesSeen(await visit(server, await linkShown(page), gates))).toHaveLength(1);
      const links = (await rowsOf(open, 'links')).filter((one) => one.firstTargetId === folder.id);
      expect(links).toMatchObject([{ hasPasscode: true, recipients: [gates.email] }]);
    },
  },
  {
    name: 'copy to a workspace',
    by: 'owner',
    open: (page) => chooseForFolder(page, 'Copy to workspace'),
    press: /^Retouching/,
    call: postFolders,
    sentBy: 'upload queue',
    async expectOne(page, { retouching }) {
      await expectUploaded(page, 1);
      expect(await pathsOnServer(retouching)).toEqual(['Selects', 'Selects/notes.txt']);
    },
  },
  {
    name: 'replaced link',
    by: 'owner',
    open: async (page, { open, photos }) =>
      goTo(page, `/link/${(await shareItems(open, photos)).linkId}`),
    beforeEachPress: (page) => button(page, /^Replace link/).click(),
    press: 'Replace',
    lastPress: 'See the new link',
    call: replaceLink,
    async expectOne(page, { server, open }) {
      await button(page, 'Copy link').click();
      await sees(page, 'Link copied');
      expect(await namesSeen(await visit(server, await copiedText(page)))).toHaveLength(2);
      expect((await rowsOf(open, 'links')).filter((one) => one.targetCount === 2)).toHaveLength(2);
    },
  },
  {
    name: 'gallery',
    by: 'owner',
    open: (page) => chooseForFolder(page, 'New gallery'),
    field: ['Title', 'Proof', 'Proofs'],
    press: 'Create gallery',
    call: postGallery,
    async expectOne(page, { open }) {
      await expect(heading(page, 'Proofs').first()).toBeVisible();
      const titles = (await rowsOf(open, 'galleries')).map(({ title }) => title);
      expect(titles.filter((title) => /Proof/.test(title))).toEqual(['Proofs']);
    },
  },
  {
    name: 'duplicated gallery',
    by: 'owner',
    open: (page, { gallery }) =>
      pressAt(page, `/gallery/${gallery.id}`, 'More', 'Duplicate gallery'),
    field: ['Title', 'Parent', 'Parents'],
    press: 'Duplicate',
    call: postGallery,
    async expectOne(page, { open }) {
      await expect(heading(page, 'Parents').first()).toBeVisible();
      const copies = (await rowsOf(open, 'galleries')).filter(({ title }) => /Parent/.test(title));
      expect(copies).toMatchObject([{ title: 'Parents', itemCount: 2 }]);
    },
  },
  {
    name: 'saved wording',
    by: 'owner',
    open: (page) => pressAt(page, '/settings/messages', /^Guests/),
    field: ['Subject', 'Photo', 'Photos'],
    press: 'Save',
    call: putPresets,
    async expectOne(page, { open }) {
      await expect(page.getByRole('dialog')).toBeHidden();
      expect((await loadPresets(open)).wordings).toMatchObject([{ subject: 'Photos' }]);
    },
  },
  {
    name: 'saved defaults',
    by: 'owner',
    open: (page) => goTo(page, '/settings/new-galleries'),
    field: ['Welcome note', 'Enjoy', 'Enjoy them'],
    press: 'Save',
    call: putPresets,
    async expectOne(page, { open }) {
      await sees(page, 'Saved for new galleries');
      expect((await loadPresets(open)).gallery.note).toBe('Enjoy them');
    },
  },
  {
    name: 'brand',
    by: 'owner',
    open: (page) => goTo(page, '/settings/brand'),
    field: ['Studio name', 'North', 'Northlight'],
    press: 'Save',
    call: putBrand,
    async expectOne(page, { open }) {
      await sees(page, 'Brand saved');
      expect((await loadBrand(open.account)).name).toBe('Northlight');
    },
  },
  {
    name: 'invitation',
    by: 'owner',
    async open(page) {
      await pressAt(page, '/settings/team', 'Invite someone');
      await button(page, /^Retouching/).click();
      await choose(page, 'Editor');
    },
    field: ['Email address', 'pria@retouch.example', 'priya@retouch.example'],
    press: 'Send invitation',
    call: postInvitation,
    async expectOne(page, { count, mailsTo }) {
      await sees(page, 'Invitation sent to priya');
      expect([await count('teammates'), await mailsTo('priya@retouch.example')]).toEqual([1, 1]);
    },
  },
  {
    name: 'reply',
    by: 'owner',
    async open(page, { server, url, photos, gallery }) {
      const ana = await arriveAs(server, url, 'Ana', { email: 'ana@client.example' });
      await ana.comment(photos[0], 'Warmer, please');
      await pressAt(page, `/gallery/${gallery.id}/activity`, /Warmer, please/);
    },
    field: ['Reply to Ana', 'By Monday', 'By Friday'],
    press: 'Send reply',
    call: replyToClient,
    async expectOne(page, { server, url, gallery }) {
      await expect(textbox(page, 'Reply to Ana')).toHaveValue('');
      const { api, cipher } = await visit(server, url, { email: 'ana@client.example' });
      const { comments } = await api.call(readOwnPicks, { query: {} });
      const opened = await Promise.all(comments.map((row) => withText(cipher, gallery.key, row)));
      expect(opened.map(({ text }) => text)).toEqual(['Warmer, please', 'By Friday']);
      await button(page, 'Close').first().click();
    },
  },
  {
    name: 'Publish',
    by: 'owner',
    async open(page, { open, photos }) {
      const { id } = await draftGallery(open, { title: 'Finals', itemIds: photos });
      await pressAt(page, `/gallery/${id}`, 'Publish');
    },
    edit: (page) => page.getByRole('switch', { name: /download/i }).click(),
    press: 'Publish and create link',
    call: putGalleryPublished,
    async expectOne(page, { server, count }) {
      const { targetId, allowDownload } = await visit(server, await linkShown(page));
      expect([await count(`shares where target_id = '${targetId}'`), allowDownload]).toEqual([
        1,
        false,
      ]);
    },
  },
  {
    name: 'workspace',
    by: 'owner',
    open: (page) => pressAt(page, '/library', /^Workspace: /, 'New workspace'),
    field: ['Name', 'Shop', 'Shops'],
    press: 'Create',
    call: postWorkspace,
    async expectOne(page, { open }) {
      await expect(button(page, 'Workspace: Shops')).toBeVisible();
      const names = (await loadWorkspaces(open.account)).map(({ name }) => name);
      expect(names.filter((name) => /Shop/.test(name))).toEqual(['Shops']);
      await pressAt(page, '/library', 'Workspace: Shops', open.workspace.name);
    },
  },
  {
    name: 'invitation sent again',
    by: 'owner',
    async open(page, { open: { account, workspace } }) {
      await inviteTeammate(account, 'sam@retouch.example', { [workspace.id]: 'viewer' });
      const sam = (await loadTeam(account)).teammates.find(({ email }) => /^sam/.test(email));
      await page.goto(`/settings/team/${sam.id}`);
    },
    press: 'Send again',
    call: postInvitation,
    async expectOne(page, { mailsTo }) {
      await sees(page, 'Invitation sent to sam');
      expect(await mailsTo('sam@retouch.example')).toBe(2);
    },
  },
];
