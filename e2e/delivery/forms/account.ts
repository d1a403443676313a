import {
  confirmKit,
  deleteAccount,
  getProfile,
  requestStartOver,
  startEmailSignIn,
  unlockSession,
  updateProfile,
  verifyEmailSignIn,
} from '@glassine/core/api/contracts/accounts';
import { phraseOf } from '../../../dev/testing/accounts';
import { expect } from '../../support/fixtures';
import { textbox, type Form } from '../../support/forms';
import { button, folderCard } from '../../support/library';
import { signInByEmail, trustBrowser } from '../../support/signIn';
import { oneCodeTo, oneMoreCodeTo, pressAt, sees, type Studio } from './studio';

const NOOR = `users where email = 'noor@studio.example'`;

export const ACCOUNT: Form<Studio>[] = [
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
    name: 'sign-in: entering the code',
    by: 'newcomer',
    code: ({ server }) => server.mail.codeFor('noor@studio.example'),
    press: 'Try again',
    call: verifyEmailSignIn,
    async expectOne(page, { count }) {
      await expect(page.getByRole('checkbox', { name: 'I saved it' })).toBeVisible();
      expect(await count(NOOR)).toBe(1);
    },
  },
  {
    name: 'sign-in: Emergency Kit',
    by: 'newcomer',
    open: (page) => page.getByRole('checkbox', { name: 'I saved it' }).click(),
    press: 'Continue',
    call: confirmKit,
    async expectOne(page, { count }) {
      await trustBrowser(page);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      expect(await count(`${NOOR} and kit_confirmed_at is not null`)).toBe(1);
    },
  },
  {
    name: 'Delete account',
    by: 'newcomer',
    open: (page) => pressAt(page, '/settings', 'Delete account'),
    field: ['Type your email address to confirm', 'noor@studio.example'],
    press: 'Delete my account',
    call: deleteAccount,
    findsOut: true,
    async expectOne(page, { server, count }) {
      await sees(page, 'You asked to delete your account');
      await server.jobsDone();
      const told = server.mail.received.filter(({ subject }) => /has been deleted/.test(subject));
      expect([await count(NOOR), told.length]).toEqual([0, 1]);
    },
  },
  {
    name: 'your name',
    by: 'owner',
    open: (page, { owner }) => pressAt(page, '/settings', new RegExp(owner.email)),
    field: ['Name', 'Mara Lind', 'Mara Lindqvist'],
    press: 'Save',
    call: updateProfile,
    async expectOne(page, { owner }) {
      await expect(page.getByRole('dialog')).toBeHidden();
      expect((await owner.api.call(getProfile)).displayName).toBe('Mara Lindqvist');
    },
  },
  {
    name: 'recovery phrase',
    by: 'client',
    async open(page, { server, owner }) {
      await page.goto(server.url);
      await signInByEmail(page, server, owner.email);
      await textbox(page, 'Recovery phrase').fill((await phraseOf(owner)).join(' '));
    },
    press: 'Unlock',
    call: unlockSession,
    async expectOne(page) {
      await trustBrowser(page);
      await page.getByRole('tab', { name: 'Library' }).click();
      await expect(folderCard(page, 'Selects')).toBeVisible();
    },
  },
  {
    name: 'Start over',
    by: 'newcomer',
    async open(page, { server, owner }) {
      await page.goto(server.url);
      await signInByEmail(page, server, owner.email);
      await button(page, 'I’ve lost my phrase').click();
      await page.getByRole('checkbox').click();
    },
    press: 'Start over',
    call: requestStartOver,
    async expectOne(page, { server }) {
      await sees(page, 'Starting over on');
      await server.jobsDone();
      expect(
        server.mail.received.filter(({ subject }) => /will be erased/.test(subject)),
      ).toHaveLength(1);
    },
  },
];
