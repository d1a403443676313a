import type { DeviceSession } from '@glassine/core/accounts/DeviceSession';
import { readPhrase } from '@glassine/core/accounts/phrase';
import { startEmailSignIn, verifyEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { ApiError } from '@glassine/core/api/errors';
import { recoverAccountSecret } from '@glassine/core/crypto/accountKeys';
import type { Services } from '@glassine/mobile/src/services/types/services';
import { DEMO_LOGIN } from '../../seed/accountsLogin';

export const mailUrl = (serverUrl: string): string => `${serverUrl}/dev/mail.json`;

async function readCode(serverUrl: string): Promise<string> {
  const mail = (await (await fetch(mailUrl(serverUrl))).json()) as { to: string; text: string }[];
  const [code = ''] = mail
    .filter(({ to }) => to === DEMO_LOGIN.email)
    .flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
  return code;
}

/** An ordinary sign-in, with the code read from the dev mailbox and the phrase filled in. */
export async function enterDemo(session: DeviceSession, services: Services): Promise<void> {
  const { primitives, keyStore, serverUrl } = services;
  const { email, phrase } = DEMO_LOGIN;
  const device = { name: services.deviceName, kind: services.device };
  await session.api().call(startEmailSignIn, { body: { email } });
  const body = { email, device, code: await readCode(serverUrl) };
  const signedIn = await session.api().call(verifyEmailSignIn, { body });

  const { id: userId, keys } = signedIn.profile;
  if (!keys) throw new ApiError(409, 'no_demo', 'This database has no demo studio.');
  const secret = await recoverAccountSecret(
    primitives,
    readPhrase(phrase),
    userId,
    keys.wrappedPrivateKey,
  );
  await keyStore.save({ userId, email }, secret, 'trusted');
  await session.signIn(signedIn);
}
