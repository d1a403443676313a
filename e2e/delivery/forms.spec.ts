// A new form is one more row. `FORM=<part of a name>` runs only the rows that match.
import { startEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { replyToClient } from '@glassine/core/api/contracts/activity';
import { putBrand } from '@glassine/core/api/contracts/brand';
import { putList, readLists } from '@glassine/core/api/contracts/choosing';
import { readOwnPicks, sendClientActions } from '@glassine/core/api/contracts/clientActions';
import { patchClients } from '@glassine/core/api/contracts/clients';
import { postGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { postFolders } from '@glassine/core/api/contracts/library';
import { putPresets } from '@glassine/core/api/contracts/presets';
import { postRequest } from '@glassine/core/api/contracts/requests';
import { createLink, replaceLink } from '@glassine/core/api/contracts/sharing';
import * as signatures from '@glassine/core/api/contracts/signatures';
import { declineSigning, submitAnswers } from '@glassine/core/api/contracts/signing';
import * as templateApi from '@glassine/core/api/contracts/templates';
import { postInvitation } from '@glassine/core/api/contracts/team';
import { enterPasscode, sendVisitorCode } from '@glassine/core/api/contracts/visitors';
import { postWorkspace } from '@glassine/core/api/contracts/workspaces';
import { withText } from '@glassine/core/activity/comments';
import { loadBrand } from '@glassine/core/brand/brand';
import { withName } from '@glassine/core/choosing/namedLists';
import { createFolder } from '@glassine/core/library/createFolder';
import { loadPresets } from '@glassine/core/presets/presets';
import { openInvitation } from '@glassine/core/requests/drop';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import type { Page } from '@playwright/test';
import { arriveAs } from '../../dev/testing/activity';
import { keepTemplate } from '../../dev/testing/inPerson';
import { newWorkspace, pathsOnServer } from '../../dev/testing/library';
import { rowsOf } from '../../dev/testing/rows';
import type { TestServer } from '../../dev/testing/server';
import { draftGallery, shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen } from '../../dev/testing/sharingStudio';
import { openAsSigner, requestSignatures } from '../../dev/testing/signatures';
import { drawAgreement } from '../../dev/testing/signaturesDocuments';
import { openApp } from '../support/accounts';
import { heartOf, publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { goTo, putThroughFaults, textbox, type Form } from '../support/forms';
import { button, choose, folderCard, heading } from '../support/library';
import { answer, copiedText } from '../support/sharing';
import { choosePdf, openSignerLink, typeSignature, watchComposer } from '../support/signatures';
import { expectUploaded } from '../support/uploads';

async function setUp(server: TestServer, page: Page) {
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
type Studio = Awaited<ReturnType<typeof setUp>>;

const sees = (page: Page, text: string) => expect(page.getByText(text).first()).toBeVisible();

async function pressAt(page: Page, path: string, name: string | RegExp, entry?: string) {
  await goTo(page, path);
  await button(page, name).first().click();
  if (entry) await choose(page, entry);
}

async function chooseForFolder(page: Page, entry: string) {
  await goTo(page, '/library');
  await folderCard(page, 'Selects').click({ button: 'right' });
  await choose(page, entry);
}

async function linkShown(page: Page) {
  await sees(page, 'Copied, and ready to paste');
  await button(page, 'Done').click();
  return copiedText(page);
}

async function pressAsSigner(page: Page, { open, server }: Studio, name: string) {
  const { urls, emails } = await requestSignatures(open);
  await openSignerLink(page, server, urls[0], emails[0]);
  await button(page, name).click();
}

const oneCodeTo =
  (email: string) =>
  async (page: Page, { mailsTo }: Studio) => {
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    expect(await mailsTo(email)).toBe(1);
  };

const oneMoreCodeTo =
  (email: string) =>
  async (page: Page, { mailsTo }: Studio) => {
    await sees(page, 'A new code is on its way');
    expect(await mailsTo(email)).toBe(2);
  };

const oneAction =
  (type: string) =>
  async (page: Page, { count, gallery }: Studio) => {
    const outbox = () => page.evaluate((id) => localStorage[`glassine.outbox.${id}`], gallery.id);
    await expect.poll(outbox).toBe('[]');
    expect(await count(`client_actions where type = '${type}' and client_label = 'Maya'`)).toBe(1);
  };

const FORMS: Form<Studio>[] = [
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
    name: 'signature request',
    by: 'owner',
    async open(page) {
      await goTo(page, '/new-signature');
      await choosePdf(page, 'Release.pdf', await drawAgreement());
    },
    field: ['Signer’s email', 'bem@client.example', 'ben@client.example'],
    // The draft that comes back is still the same request.
    edit: (page) => page.reload(),
    press: 'Send',
    call: signatures.createSignatureRequest,
    async expectOne(page, { server, count, composed }) {
      await expect(page).toHaveURL(/\/signature\//);
      expect(composed).toMatchObject([{ to: 'ben@client.example' }]);
      await openAsSigner(server, { urls: [composed[0].link], emails: [composed[0].to] });
      expect(await count('signature_requests')).toBe(1);
      expect(await count(`files where purpose = 'signature'`)).toBe(1);
    },
  },
  {
    name: 'template',
    by: 'owner',
    open: async (page, { open }) =>
      pressAt(
        page,
        `/signature/${(await requestSignatures(open)).id}`,
        'More',
        'Keep as a template',
      ),
    field: ['Template name', 'Lease', 'Release'],
    press: 'Keep template',
    call: templateApi.createSignatureTemplate,
    async expectOne(page, { open }) {
      await sees(page, 'Kept as a template');
      expect(await rowsOf(open, 'templates')).toMatchObject([{ name: 'Release' }]);
    },
  },
  ...[
    ['Duplicate', 'Duplicate', templateApi.createSignatureTemplate, 2],
    ['Rename', 'Rename', templateApi.changeSignatureTemplate, 1],
    ['Edit template', 'Save', templateApi.changeSignatureTemplate, 1],
  ].map(([entry, press, call, count]) => ({
    name: `template: ${press}`,
    by: 'owner',
    async open(page, { open }) {
      await keepTemplate(open, `${press} 1`);
      await pressAt(page, '/clients/signatures', `More for ${press} 1`, entry);
    },
    field: ['Template name', `${press} 2`, `${press} 3`],
    press,
    call,
    async expectOne(page, { open }) {
      await expect(button(page, `Use the template ${press} 3`)).toBeVisible();
      expect(
        (await rowsOf(open, 'templates')).filter(({ name }) => name.startsWith(press)),
      ).toHaveLength(count);
    },
  })),
  {
    name: 'template: New',
    by: 'owner',
    async open(page) {
      await pressAt(page, '/clients/signatures', /^New template/);
      await choosePdf(page, 'Minor.pdf', await drawAgreement());
    },
    field: ['Template name', 'Minor 1', 'Minor 2'],
    press: 'Save',
    call: templateApi.createSignatureTemplate,
    async expectOne(page) {
      await expect(button(page, 'Use the template Minor 2')).toBeVisible();
      await expect(button(page, /^Use the template Minor/)).toHaveCount(1);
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
      await goTo(page, `/settings/team/${sam.id}`);
    },
    press: 'Send again',
    call: postInvitation,
    async expectOne(page, { mailsTo }) {
      await sees(page, 'Invitation sent to sam');
      expect(await mailsTo('sam@retouch.example')).toBe(2);
    },
  },
  {
    name: 'sign-in: Send code',
    by: 'newcomer',
    open: (page, { server }) =>
      page.goto(server.url).then(() => button(page, 'Continue with email').click()),
    field: ['Email address', 'noor@studio.example'],
    press: 'Send code',
    call: startEmailSignIn,
    expectOne: oneCodeTo('noor@studio.example'),
  },
  {
    name: 'sign-in: Send a new code',
    by: 'newcomer',
    press: 'Send a new code',
    call: startEmailSignIn,
    expectOne: oneMoreCodeTo('noor@studio.example'),
  },
  {
    name: 'passcode',
    by: 'newcomer',
    open: async (page, { open, folder }) =>
      page.goto((await shareItems(open, [folder.id], { passcode: 'tulip' })).url),
    field: ['Passcode', 'tulip'],
    press: 'Open',
    call: enterPasscode,
    expectOne: (page) => sees(page, 'notes.txt'),
  },
  {
    name: 'signer: sign',
    by: 'newcomer',
    async open(page, studio) {
      await pressAsSigner(page, studio, 'Sign');
      await typeSignature(page, 'Ana Ruiz');
      await page.getByRole('checkbox', { name: 'I agree to sign electronically' }).click();
    },
    press: 'Sign document',
    call: submitAnswers,
    findsOut: true,
    async expectOne(page, { count }) {
      await expect(heading(page, 'Signed')).toBeVisible();
      expect(await count('signature_submissions')).toBe(1);
    },
  },
  {
    name: 'signer: decline',
    by: 'newcomer',
    open: (page, studio) => pressAsSigner(page, studio, 'Decline'),
    field: ['Reason (optional)', 'Not this fee'],
    press: 'Decline to sign',
    call: declineSigning,
    findsOut: true,
    expectOne: (page) => expect(heading(page, 'You declined to sign')).toBeVisible(),
  },
  {
    name: 'recipient: Send code',
    by: 'client',
    open: async (page, { open, folder }) =>
      page.goto((await shareItems(open, [folder.id], { recipients: ['li@client.example'] })).url),
    field: ['Email address', 'li@client.example'],
    press: 'Send code',
    call: sendVisitorCode,
    expectOne: oneCodeTo('li@client.example'),
  },
  {
    name: 'recipient: Send a new code',
    by: 'client',
    press: 'Send a new code',
    call: sendVisitorCode,
    expectOne: oneMoreCodeTo('li@client.example'),
  },
  {
    name: 'guest: name and address',
    by: 'client',
    async open(page, { url }) {
      await page.goto(url);
      await heartOf(page, 1).click();
      await textbox(page, 'Your name').fill('Maya');
    },
    field: ['Email (optional)', 'maya@client.example'],
    press: 'Continue',
    call: sendVisitorCode,
    expectOne: oneCodeTo('maya@client.example'),
  },
  {
    name: 'guest: comment',
    by: 'client',
    async open(page, { server }) {
      await page.getByLabel('6-digit code').fill(server.mail.codeFor('maya@client.example'));
      await button(page, 'Open DSC_4101.jpg').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Comments' }).click();
    },
    field: ['Add a comment', 'This one'],
    press: 'Send',
    call: sendClientActions,
    sentBy: 'outbox',
    expectOne: oneAction('comment'),
  },
  {
    name: 'guest: selection',
    by: 'client',
    open: (page) => page.goBack().then(() => button(page, 'Send selection').click()),
    field: ['Note (optional)', 'For the album'],
    press: /^Send 1 photo/,
    call: sendClientActions,
    sentBy: 'outbox',
    expectOne: oneAction('selection'),
  },
  {
    name: 'named list',
    by: 'owner',
    open: (page, { gallery }) => pressAt(page, `/gallery/${gallery.id}/design`, 'Use named lists'),
    field: ['Name', 'Book', 'Album'],
    press: 'Save',
    call: putList,
    async expectOne(page, { owner, gallery }) {
      await expect(page.getByRole('dialog')).toBeHidden();
      const { lists } = await owner.api.call(readLists, { params: { id: gallery.id } });
      const named = lists.map((list) => withName(owner.primitives, gallery.key, list));
      expect(await Promise.all(named)).toMatchObject([{ name: 'Album' }]);
    },
  },
];

test('every form makes one thing through a 502, a lost reply and double presses', async ({
  server,
  page,
  anotherBrowser,
}) => {
  test.slow();
  const studio = await setUp(server, page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, studio.open.account, '/library');
  await expect(folderCard(page, 'Selects')).toBeVisible();
  const pages = { owner: page, newcomer: await anotherBrowser(), client: await anotherBrowser() };
  for (const form of FORMS.filter(({ name }) => name.match(process.env.FORM ?? ''))) {
    await test.step(form.name, () => putThroughFaults(pages[form.by], form, studio));
  }
});
