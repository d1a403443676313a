import { postInvitation } from '@glassine/core/api/contracts/team';
import { MINUTE } from '@glassine/core/clock';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { addMember } from '../../../dev/testing/team';
import { sendCode } from '../accounts/emailedCodes';
import { spendOn } from './rateLimit';

const server = await startTestServer();
afterAll(() => server.close());

const outcome = (work: Promise<unknown>) =>
  work.then(
    () => 'ok',
    ({ code }) => code,
  );
const allowance = (most: number) => ({ name: crypto.randomUUID(), most, perMs: MINUTE });

test('what one allowance refuses uses none of it, or of another', async () => {
  const [large, small] = [allowance(10), allowance(4)];
  const use = (cost: number, ...limits) =>
    outcome(
      spendOn(
        server.ctx,
        limits.map((limit) => [limit, 'ana', cost]),
        async () => null,
      ),
    );
  expect(await use(5, large, small)).toBe('rate_limited');
  expect(await use(4, large, small)).toBe('ok');
  expect(await use(6, large)).toBe('ok');
  expect(await use(1, large)).toBe('rate_limited');
});

test('work that fails after its period has ended adds nothing to the next one', async () => {
  const uses = [[allowance(1), 'ana']];
  const use = () => spendOn(server.ctx, uses, async () => null);
  const slow = spendOn(server.ctx, uses, async () => {
    server.clock.advance(MINUTE);
    await use();
    throw new Error('failed');
  });
  await expect(slow).rejects.toThrow('failed');
  expect(await outcome(use())).toBe('rate_limited');
});

test('codes that could not be mailed lock nobody out', async () => {
  const scope = { purpose: 'signIn', email: newEmail(), ip: '203.0.113.1' };
  const send = () =>
    outcome(sendCode(server.ctx, scope, { subject: '', heading: '', paragraphs: [] }));
  const outage = vi.spyOn(server.mail, 'send').mockRejectedValue(new Error('421'));
  for (let count = 0; count < 12; count++) expect(await send()).toBe('mail_failed');
  outage.mockRestore();
  for (let count = 0; count < 10; count++) expect(await send()).toBe('ok');
  expect(await send()).toBe('rate_limited');
});

test('a refused invitation is not counted as sent', async () => {
  const [owner, member] = [await signUp(server), await signUp(server)];
  await addMember(owner, member, {});
  const body = { email: member.email, sealedOffer: 'AAAA' };
  for (let count = 0; count < 6; count++) {
    expect(await outcome(owner.api.call(postInvitation, { body }))).toBe('already_in_team');
  }
});
