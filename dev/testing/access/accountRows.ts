import { createHash, randomUUID } from 'node:crypto';
import { proveKey } from '@glassine/core/accounts/keys';
import * as accounts from '@glassine/core/api/contracts/accounts';
import * as identity from '@glassine/core/api/contracts/accountsIdentity';
import { getBrand, putBrand } from '@glassine/core/api/contracts/brand';
import * as notifications from '@glassine/core/api/contracts/notifications';
import { checkHealth, checkReadiness } from '@glassine/core/api/contracts/operations';
import * as plan from '@glassine/core/api/contracts/plan';
import * as team from '@glassine/core/api/contracts/team';
import { PRO_PRODUCTS } from '@glassine/core/rules/products';
import { decisionOn, linksToReview } from '@glassine/core/team/memberLinks';
import { nextRoster } from '@glassine/core/team/roster';
import { loadTeam } from '@glassine/core/team/team';
import type { LoopbackIdentity } from '../../standIns/loopbackIdentity';
import { sandboxPurchase } from '../../standIns/sandboxPurchase';
import { newEmail, signUp } from '../accounts';
import { addCandidate, studioOf } from '../team';
import {
  EVERYONE,
  newHex,
  OUTSIDERS,
  OWNER,
  row,
  SEALED,
  SIGNED_IN,
  UNLOCKED,
  type Row,
} from './row';
import type { Studio } from './studio';

export async function providerRows(
  { apis }: Studio,
  { signToken }: LoopbackIdentity,
  provider: identity.Provider,
): Promise<Row[]> {
  const verifier = newHex();
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  const params = { provider };
  const query = { redirect_uri: 'glassine://signed-in', state: 'app', code_challenge: challenge };
  const { headers } = await fetch(apis.nobody.url(identity.startRelay, { params, query }), {
    redirect: 'manual',
  });
  const asked = new URL(String(headers.get('location'))).searchParams;
  const claims = { sub: randomUUID(), email: newEmail(), nonce: asked.get('nonce') };
  const idToken = await signToken(provider, claims);
  const form = { state: String(asked.get('state')), id_token: idToken };
  return [
    row(identity.startRelay, EVERYONE, { about: provider, params, query }),
    row(identity.finishRelay, EVERYONE, { about: provider, params, body: form }),
    row(identity.signInWith[provider], EVERYONE, { body: { idToken, verifier } }),
  ];
}

export async function publicRows({ server, apis }: Studio): Promise<Row[]> {
  const email = newEmail();
  await apis.nobody.call(accounts.startEmailSignIn, { body: { email } });
  const code = server.mail.codeFor(email);
  return [
    row(checkHealth, EVERYONE),
    row(checkReadiness, EVERYONE),
    row(identity.listProviders, EVERYONE),
    row(notifications.readWebPushKey, EVERYONE),
    row(accounts.finishSignOut, EVERYONE, { body: { proof: newHex() } }),
    row(accounts.startEmailSignIn, EVERYONE, { body: { email } }),
    row(accounts.verifyEmailSignIn, EVERYONE, { body: { email, code } }),
    row(plan.postStoreNotification, [], {
      about: 'not signed by the store',
      params: { store: 'apple' },
      body: { signedPayload: 'made.up.here' },
      refusal: 'purchase_unverified',
    }),
  ];
}

/** Most of these act on the caller's own account. The rest present something of the owner's. */
export async function accountRows({ accounts: { owner } }: Studio): Promise<Row[]> {
  const proof = await proveKey(owner);
  const keys = (await owner.api.call(accounts.getProfile)).keys as accounts.StoredKeys;
  const { devices } = await owner.api.call(accounts.listDevices, { query: {} });
  const purchase = sandboxPurchase(PRO_PRODUCTS[0].id, owner.userId);
  return [
    row(accounts.getProfile, SIGNED_IN),
    row(accounts.signOut, SIGNED_IN),
    row(accounts.getUnlockChallenge, SIGNED_IN),
    row(accounts.requestStartOver, SIGNED_IN),
    row(accounts.putAccountKeys, ['owner', 'locked session'], {
      body: keys,
      refusal: 'keys_exist',
    }),
    row(accounts.unlockSession, OWNER, { body: proof }),
    row(accounts.deleteAccount, OWNER, { body: proof }),
    row(accounts.signOutDevice, OWNER, { params: { id: String(devices[0]?.id) } }),
    row(accounts.updateProfile, UNLOCKED, { body: { displayName: 'Mara' } }),
    row(accounts.confirmKit, UNLOCKED),
    row(accounts.cancelStartOver, UNLOCKED),
    row(accounts.listDevices, UNLOCKED, { query: {} }),
    row(plan.getSubscription, UNLOCKED),
    row(plan.postPurchase, OWNER, { body: purchase, refusal: 'purchase_taken' }),
    row(getBrand, UNLOCKED),
    row(putBrand, UNLOCKED, { body: { nameEnc: SEALED, logo: null } }),
    row(notifications.registerDevice, UNLOCKED, { body: { platform: 'fcm', token: 'token' } }),
    row(notifications.unregisterDevice, UNLOCKED),
    row(notifications.readPreferences, UNLOCKED),
    row(notifications.changePreferences, UNLOCKED, { body: { emailSummary: false } }),
  ];
}

export async function teamRows({ server, accounts: people }: Studio): Promise<Row[]> {
  const { owner, editor, invitee } = people;
  const candidate = { id: (await addCandidate(owner, await signUp(server), {})).id };
  const rosters = await Promise.all(
    (await loadTeam(owner)).rosters.map((old) => nextRoster(owner, old, { ...old, rotate: true })),
  );
  const decisions = (await linksToReview(owner)).map((link) => decisionOn(link, { keep: true }));
  await server.jobsDone();
  const invitation = server.mail.received.find(({ to }) => to === invitee.email);
  const token = String(invitation?.text.match(/token=(\S+)/)?.[1]);
  return [
    row(team.getTeam, UNLOCKED),
    row(team.listStudios, UNLOCKED, { query: {} }),
    row(team.postInvitation, UNLOCKED, { body: { email: newEmail(), sealedOffer: SEALED } }),
    row(team.confirmTeammate, OWNER, {
      params: candidate,
      body: { memberKeyPin: SEALED, rosters: [] },
    }),
    row(team.removeTeammate, OWNER, { params: candidate, body: { rosters: [] } }),
    row(team.listMemberLinks, UNLOCKED, { query: { memberId: editor.userId } }),
    row(team.decideLinks, OWNER, { body: { decisions } }),
    row(team.putRosters, OWNER, { body: { rosters } }),
    row(team.findInvitation, OUTSIDERS, { body: { token }, refusal: 'already_in_team' }),
    row(team.acceptInvitation, ['invitee'], {
      params: { id: (await studioOf(invitee, owner)).id },
      body: { ownerKeyPin: SEALED },
    }),
    row(team.acceptInvitation, OUTSIDERS, {
      about: 'by its token',
      params: { id: (await studioOf(invitee, owner)).id },
      body: { ownerKeyPin: SEALED, token },
      refusal: 'already_in_team',
    }),
    row(team.leaveStudio, ['editor'], { params: { id: (await studioOf(editor, owner)).id } }),
  ];
}
