import type { Account } from '../../accounts/account';
import { submitSignedInPerson } from '../../api/contracts/signatures';
import { isApiError, notFound } from '../../api/errors';
import { seedFrom } from '../../crypto/formSeed';
import { isAtLeast } from '../../rules/roles';
import { SENDER_SEAT } from '../../rules/signatureLimits';
import { withCurrentKey } from '../../workspaces/loadWorkspaces';
import type { Workspace } from '../../workspaces/workspace';
import type { WorkspaceHub } from '../../workspaces/workspaceHub';
import { storeDocument } from '../documents';
import { storedDocument, type StoredDocument } from '../formats/document';
import { hashTerms } from '../formats/hashes';
import type { Summary } from '../formats/sealed';
import { sealSubmission } from '../formats/submission';
import { decodeTerms, roleOf } from '../formats/terms';
import { sealRequest } from '../sendRequest';
import { requestIdOf, type Release } from './release';

export function summaryOf({ terms: text, signed }: Release): Omit<Summary, 'document'> {
  const terms = decodeTerms(text);
  const last = Math.max(
    0,
    ...signed.map(({ seat }) => seat).filter((seat) => seat !== SENDER_SEAT),
  );
  const seats = Array.from({ length: last + 1 }, (_, seat) => seat);
  return {
    title: terms.title.text,
    documentHash: hashTerms(text),
    emails: seats.map(
      (seat) => signed.find((each) => each.seat === seat)?.answers.inPerson?.email ?? '',
    ),
    roles: seats.map((seat) => roleOf(terms, seat)?.text ?? ''),
    inPerson: signed.map(({ seat, signedAt, answers }) => ({
      seat,
      signedAt,
      name: answers.name.text,
      minor: answers.inPerson?.minor?.text,
    })),
    leftOut: terms.leftOut?.map(({ seat, role }) => ({ seat, role: role?.text })),
  };
}

function send(
  account: Account,
  workspace: Workspace,
  release: Release,
  document: StoredDocument,
): Promise<void> {
  const { seed, terms, attachedTo } = release;
  const id = requestIdOf(release);
  const summary = { ...summaryOf(release), document };
  return withCurrentKey(account, workspace, async (current) => {
    const { share, sealed } = await sealRequest(account, current, { id, terms, summary }, seed);
    const request = { id, key: share.key, documentHash: summary.documentHash };
    const submissions = await Promise.all(
      release.signed.map(async ({ seat, answers }) => ({
        seat,
        ...(await sealSubmission(account.primitives, request, answers)),
      })),
    );
    await account.api.call(submitSignedInPerson, {
      params: { id: current.id },
      body: { ...sealed, attachedTo, submissions },
    });
  });
}

/** Safe to repeat. The PDF goes up too, unless the server still has the template's. */
export async function uploadRelease(
  account: Account,
  workspace: Workspace,
  release: Release,
): Promise<void> {
  const stored = storedDocument.safeParse(release.document).data;
  try {
    if (stored) return await send(account, workspace, release, stored);
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error;
  }
  const picked = { ...release.document, bytes: release.pdf };
  const seed = seedFrom(release.documentSeed, workspace.id);
  await send(account, workspace, release, await storeDocument(account, workspace, picked, seed));
}

/** Where it was signed or, if that is out of reach by now, a workspace of the account's own. */
export async function workspaceFor(
  hub: WorkspaceHub,
  { workspaceId }: Release,
): Promise<Workspace> {
  const isIt = ({ id, role }: Workspace): boolean =>
    id === workspaceId && isAtLeast(role, 'editor');
  if (!hub.workspaces.some(isIt)) await hub.refresh();
  const workspace =
    hub.workspaces.find(isIt) ?? hub.workspaces.find(({ role }) => role === 'owner');
  if (!workspace) throw notFound('workspace');
  return workspace;
}
