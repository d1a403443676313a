import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { afterAll, expect, test } from 'vitest';
import { signInByCode, signUp } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { signUpList } from './signUps';

const server = await startTestServer();
afterAll(() => server.close());

test('the list is read however it was written, and refused if it is not one', () => {
  expect(signUpList.parse('Mara@Example.com; studio.example,@b.example  *@c.example')).toEqual([
    'mara@example.com',
    '@studio.example',
    '@b.example',
    '@c.example',
  ]);
  for (const text of ['mara', ',', 'true', '*.example.com', 'Mara <mara@example.com>'])
    expect(signUpList.safeParse(text).success, text).toBe(false);
});

test('only those on the list and whom they invite can sign up, and earlier accounts still sign in', async () => {
  const earlier = await signUp(server, 'earlier@example.com');
  server.ctx.settings.allowedSignUps = ['mara@example.com', '@studio.example'];
  await inviteTeammate(await signUp(server, 'mara@example.com'), 'retoucher@example.com', {});
  await inviteTeammate(earlier, 'friend@example.com', {});
  await server.jobsDone();

  for (const email of ['jo@studio.example', 'retoucher@example.com', earlier.email])
    expect((await signInByCode(server, email)).profile.email).toBe(email);
  for (const email of ['friend@example.com', 'jo@notstudio.example', 'jo@studio.example.com'])
    await expect(signInByCode(server, email)).rejects.toMatchObject({ code: 'sign_up_closed' });
});
