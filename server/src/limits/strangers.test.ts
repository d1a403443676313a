import { randomUUID } from 'node:crypto';
import {
  getProfile,
  startEmailSignIn,
  verifyEmailSignIn,
} from '@glassine/core/api/contracts/accounts';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { enterPasscode, sendVisitorCode } from '@glassine/core/api/contracts/visitors';
import { needsOfLink } from '@glassine/core/clients/needs';
import { HOUR, MINUTE, systemClock } from '@glassine/core/clock';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { newEmail, signInByCode } from '../../../dev/testing/accounts';
import { addPushDevice, arriveAs } from '../../../dev/testing/activity';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { publishGallery, visit, visitorApi } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { spendThroughLink } from './linkLimit';
import { networkOf } from './network';

// An allowance comes back by the minute, so only the tests move the clock.
vi.spyOn(systemClock, 'now').mockReturnValue(Date.now());

const server = await startTestServer();
server.ctx.settings.trustedProxies = 1;
afterAll(() => server.close());

const from = (network: number) => ({ ...server, forwardedFor: `203.0.113.${network}` });
const [venue, elsewhere] = [from(1), from(2)];

const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );

async function countUntilRefused(attempt: () => Promise<unknown>, expected: string) {
  let count = 0;
  while ((await outcome(attempt())) === expected) count++;
  return count;
}

async function publish(link = {}) {
  const open = await newStudio(server);
  const [photo] = await addFiles(open, ['a.jpg']);
  const made = await publishGallery(open, { title: 'Wedding', itemIds: [photo.id], link });
  return { open, photo, ...made };
}

test('one IPv6 line is one network', () => {
  expect(networkOf('2001:db8:0:1::5')).toBe(networkOf('2001:DB8::1:ffff:0:0:9'));
  expect(networkOf('2001:db8:0:1::5')).not.toBe(networkOf('2001:db8:0:2::5'));
  expect(networkOf('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

describe('passcodes', () => {
  const passcode = '4127';
  const guess = (service, url) =>
    visitorApi(service, url).call(enterPasscode, { body: { passcode: randomUUID() } });

  test('a guesser slows only the new browsers on their network, and the owner is told once', async () => {
    const { open, photo, url, linkId } = await publish({ passcode });
    const token = await addPushDevice(open.account);
    const admitted = await visit(venue, url, { passcode });
    expect(await countUntilRefused(() => guess(venue, url), 'wrong_passcode')).toBe(150);

    expect(await readText(admitted, photo, 'preview')).toBe('preview of a.jpg');
    expect(await outcome(visit(elsewhere, url, { passcode }))).toBe('ok');
    await expect(visit(venue, url, { passcode })).rejects.toMatchObject({
      retryAfterSeconds: 600,
      message: expect.stringContaining('mobile data'),
    });
    server.clock.advance(10 * MINUTE);
    await Promise.all(Array.from({ length: 20 }, () => visit(venue, url, { passcode })));

    await server.jobsDone();
    const title = 'Someone may be guessing a passcode';
    const mails = server.mail.received.filter(({ to }) => to === open.account.email);
    expect(mails.filter(({ subject }) => subject === title)).toHaveLength(1);
    expect(server.push.sent.filter((push) => push.token === token)).toMatchObject([{ title }]);
    const needs = async () => needsOfLink((await rowsOf(open, 'links'))[0], server.clock.now());
    expect(await needs()).toMatchObject([{ kind: 'guessing' }]);
    await open.account.api.call(changeLink, { params: { id: linkId }, body: { passcode: 'Lago' } });
    expect(await needs()).toEqual([]);
    expect(await outcome(guess(venue, url))).toBe('wrong_passcode');
  });

  test('a day allows under 300 guesses from one network, and under 1,000 from any number', async () => {
    const { url } = await publish({ passcode });
    await visit(server, url, { passcode });
    const counts = [0, 0, 0, 0];
    for (const waitMs of [0, 12 * HOUR, 12 * HOUR]) {
      server.clock.advance(waitMs);
      for (const n of counts.keys())
        counts[n] += await countUntilRefused(() => guess(from(10 + n), url), 'wrong_passcode');
    }
    expect(counts[0]).toBe(294);
    expect(counts.reduce((sum, count) => sum + count)).toBe(980);
  });

  test('a crowd’s slips cost nothing once each is put right', async () => {
    const { url } = await publish({ passcode });
    for (let guest = 0; guest < 40; guest++) {
      const api = visitorApi(venue, url);
      const typed = ['1', '2', '3', '4'].map((slip) => passcode + slip);
      for (const text of typed)
        await outcome(api.call(enterPasscode, { body: { passcode: text } }));
      await api.call(enterPasscode, { body: { passcode } });
    }
    expect(await outcome(guess(venue, url))).toBe('wrong_passcode');
  });

  test('a guess past the limit is never judged, even in a burst', async () => {
    const { url, linkId } = await publish({ passcode });
    const api = visitorApi(venue, url);
    const wrong = () => outcome(api.call(enterPasscode, { body: { passcode: '0000' } }));
    const burst = await Promise.all(Array.from({ length: 30 }, wrong));
    expect(burst.filter((code) => code === 'wrong_passcode')).toHaveLength(5);
    // Judging a guess against this would throw.
    await server.pool.query(`update share_links set passcode_hash = 'AAAA' where id = $1`, [
      linkId,
    ]);
    await server.pool.query(`update rate_counters set key = regexp_replace(
      key, ':[0-9a-f]{64}', ':' || encode(sha256('AAAA'), 'hex')) where used = 30`);
    expect(await wrong()).toBe('rate_limited');
  });
});

describe('codes', () => {
  const ask = (service, email) => apiFor(service).call(startEmailSignIn, { body: { email } });

  test('a stranger uses up their own sign-in codes, under any spelling, and not the owner’s', async () => {
    const email = newEmail();
    const spelling = () => email.replace('@', `+${randomUUID()}@`);
    expect(await countUntilRefused(() => ask(elsewhere, spelling()), 'ok')).toBe(10);
    for (let time = 0; time < 12; time++)
      expect(await outcome(signInByCode(venue, email))).toBe('ok');
  });

  test('when many networks flood a mailbox, its owner signs in with the latest code', async () => {
    const email = newEmail();
    for (let n = 20; n < 25; n++) await countUntilRefused(() => ask(from(n), email), 'ok');
    expect(server.mail.received.filter(({ to }) => to === email)).toHaveLength(30);
    expect(await outcome(signInByCode(venue, email))).toBe('ok');
  });

  const wrong = (service, email) => {
    const code = server.mail.codeFor(email) === '000000' ? '000001' : '000000';
    return apiFor(service).call(verifyEmailSignIn, { body: { email, code } });
  };

  test('five wrong codes lock the address for a minute, and their network for fifteen', async () => {
    const email = newEmail();
    for (let round = 0; round < 2; round++) {
      await ask(elsewhere, email);
      for (let guess = 0; guess < 4; guess++) await outcome(wrong(elsewhere, email));
      await expect(wrong(elsewhere, email)).rejects.toThrow('Try again in 15 minutes.');
      await expect(ask(venue, email)).rejects.toThrow('Try again in a minute.');

      server.clock.advance(MINUTE);
      await ask(venue, email);
      expect(await outcome(wrong(elsewhere, email))).toBe('code_locked');
      await expect(ask(elsewhere, email)).rejects.toThrow('Try again in 14 minutes.');
      expect(await outcome(signInByCode(venue, email))).toBe('ok');
      server.clock.advance(14 * MINUTE);
    }
    await ask(elsewhere, email);
    expect(await outcome(wrong(elsewhere, email))).toBe('rate_limited');
  });

  test('when many networks use up an address’s guesses, its owner is told once and stays signed in', async () => {
    const { account } = await newStudio(server);
    const token = await addPushDevice(account);
    const unknown = newEmail();
    const title = 'Someone may be guessing your sign-in code';
    async function toldAfter(hours: number) {
      for (const email of [account.email, unknown])
        await guessesIn(hours, (round) => 100 + round, email);
      await server.jobsDone();
      return server.mail.received.filter(({ subject }) => subject === title).map(({ to }) => to);
    }
    expect(await toldAfter(1)).toEqual([]);
    expect(await toldAfter(9)).toEqual([account.email]);
    expect(server.push.sent.filter((push) => push.token === token)).toMatchObject([{ title }]);
    expect(await outcome(account.api.call(getProfile))).toBe('ok');
  });

  async function guessesIn(
    hours: number,
    networkAt: (round: number) => number,
    email = newEmail(),
  ) {
    let judged = 0;
    for (let round = 0; round < hours * 4; round++) {
      const stranger = from(networkAt(round));
      await outcome(ask(stranger, email));
      judged += await countUntilRefused(() => wrong(stranger, email), 'wrong_code');
      server.clock.advance(15 * MINUTE);
    }
    return judged;
  }

  test('one stranger cannot keep an address locked, and many get under 250 guesses a day', async () => {
    expect(await guessesIn(4, () => 30)).toBe(13);
    const ofMany = await guessesIn(24, (round) => 100 + round);
    expect(ofMany).toBeGreaterThan(200);
    expect(ofMany).toBeLessThan(250);
  });

  test('a new account’s name reaches only fifty strangers a day through its link’s codes', async () => {
    const { open, url } = await publish();
    await server.pool.query(`update users set display_name = 'Cheap pills' where id = $1`, [
      open.account.userId,
    ]);
    const api = visitorApi(from(4), url);
    const emails = Array.from({ length: 52 }, () => newEmail());
    for (const email of emails) await api.call(sendVisitorCode, { body: { email } });
    const mails = server.mail.received.filter(({ to }) => emails.includes(to));
    expect([mails.length, mails.filter(({ text }) => text.includes('pills')).length]).toEqual([
      52, 50,
    ]);
  });

  test('a stranger with a link of their own keeps no client from another’s', async () => {
    const email = newEmail();
    const [theirs, ours] = [await publish(), await publish({ recipients: [email] })];
    const api = visitorApi(elsewhere, theirs.url);
    await countUntilRefused(() => api.call(sendVisitorCode, { body: { email } }), 'ok');
    expect(await outcome(visit(venue, ours.url, { email }))).toBe('ok');
  });
});

test('guests who talk too much stop themselves, and no one else on their Wi-Fi', async () => {
  const { url, photo } = await publish();
  const edit = { id: randomUUID(), type: 'editComment', commentId: randomUUID(), bodyEnc: 'AAAA' };
  const batches = [];
  for (const name of ['Troll', 'Troll again', 'And again']) {
    const troll = await arriveAs(venue, url, name);
    batches.push(await countUntilRefused(() => troll.send(...Array(25).fill(edit)), 'ok'));
  }
  expect(batches).toEqual([40, 40, 0]);
  const anna = await arriveAs(venue, url, 'Anna');
  expect([await anna.comment(photo.id, 'Lovely'), await anna.select([photo.id])]).toEqual([[], []]);
});

test('a guest can store 5 MB a month in an account with next to no files, and others carry on', async () => {
  const { url, photo } = await publish();
  const [troll, anna] = [await arriveAs(venue, url, 'Troll'), await arriveAs(venue, url, 'Anna')];
  await troll.comment(photo.id, 'x'.repeat(1500));
  await server.pool.query(
    `update rate_counters set used = 4999 where key like 'clientKilobytes:%'`,
  );
  expect(await outcome(troll.comment(photo.id, 'x'.repeat(1500)))).toBe('rate_limited');
  expect([await troll.heart(photo.id), await anna.select([photo.id])]).toEqual([[], []]);
});

test('new visitors without end are stopped on their network, and then on their link', async () => {
  const limit = { name: randomUUID(), most: 50, perMs: HOUR };
  const use = (ip: string) =>
    spendThroughLink(server.ctx, limit, { linkId: 'link', visitorId: randomUUID(), ip }, 50);
  const counts = [];
  for (const ip of 'abcdef') counts.push(await countUntilRefused(() => use(ip), 'ok'));
  expect(counts).toEqual([2, 2, 2, 2, 2, 0]);
});
