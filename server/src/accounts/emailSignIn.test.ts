import { startEmailSignIn, verifyEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { MINUTE } from '@glassine/core/clock';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { redeemCode, sendCode } from './emailedCodes';

const server = await startTestServer();
afterAll(() => server.close());

const api = apiFor(server);
const ip = '203.0.113.1';
const letter = { subject: 'Code', heading: 'Code', paragraphs: [] };
const start = (email: string) => api.call(startEmailSignIn, { body: { email } });
const verify = (email: string, code: string) =>
  api.call(verifyEmailSignIn, { body: { email, code } });
const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    ({ status, code }) => `${status} ${code}`,
  );

async function mailed(email = newEmail()) {
  await start(email);
  const code = server.mail.codeFor(email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('case and spaces in the address or the code make no difference', async () => {
  const first = await verify('ana@studio.example', (await mailed('ana@studio.example')).code);
  await start('  Ana@Studio.Example ');
  const code = server.mail.codeFor('ana@studio.example');
  const second = await verify('ANA@studio.example', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(second.profile.id).toBe(first.profile.id);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const { email, code } = await mailed();
  const outcomes = await Promise.all([outcome(verify(email, code)), outcome(verify(email, code))]);
  expect(outcomes.sort()).toEqual(['401 code_expired', 'ok']);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await mailed(), await mailed()];
  server.clock.advance(9 * MINUTE);
  expect(await outcome(verify(early.email, early.code))).toBe('ok');
  server.clock.advance(MINUTE);
  expect(await outcome(verify(late.email, late.code))).toBe('401 code_expired');
});

test('five wrong codes lock the address for fifteen minutes, however fast they come', async () => {
  const { email, code, wrong } = await mailed();
  const guesses = await Promise.all(Array.from({ length: 8 }, () => outcome(verify(email, wrong))));
  expect(guesses.filter((guess) => guess === '401 wrong_code')).toHaveLength(5);
  expect(await outcome(verify(email, code))).toBe('429 code_locked');
  server.clock.advance(14 * MINUTE);
  expect(await outcome(start(email))).toBe('429 code_locked');
  server.clock.advance(MINUTE);
  expect(await outcome(verify(email, (await mailed(email)).code))).toBe('ok');
});

test('asking for another code buys no more guesses', async () => {
  const email = newEmail();
  for (let round = 0; round < 5; round++) await outcome(verify(email, (await mailed(email)).wrong));
  expect(await outcome(start(email))).toBe('429 code_locked');
});

test('a code for a link signs nobody in, and opens no other link', async () => {
  const email = newEmail();
  await sendCode(server.ctx, { purpose: 'visitor', id: 'one', email, ip }, letter);
  const code = server.mail.codeFor(email);
  expect(await outcome(verify(email, code))).toBe('401 code_expired');
  expect(
    await outcome(redeemCode(server.ctx, { purpose: 'visitor', id: 'two', email, ip }, code)),
  ).toBe('401 code_expired');
  expect(
    await outcome(redeemCode(server.ctx, { purpose: 'visitor', id: 'one', email, ip }, code)),
  ).toBe('ok');
});

test('many links cannot flood one mailbox, nor keep its owner from signing in', async () => {
  const email = newEmail();
  for (let link = 0; link < 25; link++) {
    await outcome(
      sendCode(server.ctx, { purpose: 'visitor', id: String(link), email, ip }, letter),
    );
  }
  expect(server.mail.received.filter(({ to }) => to === email)).toHaveLength(10);
  expect(await outcome(start(email))).toBe('ok');
});

test('says so when the mail server refuses the code', async () => {
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('550'));
  expect(await outcome(start(newEmail()))).toBe('424 mail_failed');
});
