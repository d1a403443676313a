import { putList, readLists } from '@glassine/core/api/contracts/choosing';
import { sendClientActions } from '@glassine/core/api/contracts/clientActions';
import {
  enterPasscode,
  nameVisitor,
  sendVisitorCode,
  verifyVisitorCode,
} from '@glassine/core/api/contracts/visitors';
import { withName } from '@glassine/core/choosing/namedLists';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import type { Page } from '@playwright/test';
import { pathsOnServer } from '../../../dev/testing/library';
import { requestFiles } from '../../../dev/testing/requests';
import { shareItems } from '../../../dev/testing/sharing';
import { heartOf } from '../../support/activity';
import { expect } from '../../support/fixtures';
import { textbox, type Form } from '../../support/forms';
import { button, heading } from '../../support/library';
import { chooseWith } from '../../support/uploads';
import { onDisk } from '../../uploads/support';
import { oneCodeTo, oneMoreCodeTo, pressAt, sees, type Studio } from './studio';

const oneAction =
  (type: string) =>
  async (page: Page, { count, gallery }: Studio) => {
    const outbox = () => page.evaluate((id) => localStorage[`glassine.outbox.${id}`], gallery.id);
    await expect.poll(outbox).toBe('[]');
    expect(await count(`client_actions where type = '${type}' and client_label = 'Maya'`)).toBe(1);
  };

export const VISITING: Form<Studio>[] = [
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
    name: 'recipient: entering the code',
    by: 'client',
    code: ({ server }) => server.mail.codeFor('li@client.example'),
    press: 'Continue',
    call: verifyVisitorCode,
    async expectOne(page, { count }) {
      await sees(page, 'notes.txt');
      expect(await count(`visitors where email = 'li@client.example'`)).toBe(1);
    },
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
  {
    name: 'incomplete link',
    by: 'newcomer',
    async open(page, { url }) {
      await page.goto(url.split('#')[0]);
      await textbox(page, 'Whole link').fill(url);
    },
    press: 'Open link',
    async expectOne(page) {
      await expect(button(page, 'Open DSC_4101.jpg')).toBeVisible();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
  {
    name: 'drop page: name',
    by: 'newcomer',
    async open(page, { open }) {
      await page.goto((await requestFiles(open, 'Briefs')).url);
      await chooseWith(button(page, 'Choose files'), [await onDisk('Brief.txt', 'Warm tones')]);
    },
    field: ['Your name', 'Noa', 'Noah'],
    press: 'Send 1 file',
    call: nameVisitor,
    async expectOne(page, { open, count }) {
      await expect(heading(page, '1 file sent')).toBeVisible();
      await adoptArrivals(open);
      expect((await pathsOnServer(open)).filter((path) => /Brief/.test(path))).toEqual([
        'Brief.txt',
      ]);
      expect(await count(`visitors where label = 'Noa'`)).toBe(0);
      expect(await count(`visitors where label = 'Noah'`)).toBe(1);
    },
  },
];
