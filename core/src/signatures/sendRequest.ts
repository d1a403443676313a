import type { Account } from '../accounts/account';
import { createSignatureRequest } from '../api/contracts/signatures';
import { isApiError } from '../api/errors';
import { idFrom, keyFrom, newSeed, nextSeed, seedFrom } from '../crypto/formSeed';
import { workspaceKey } from '../crypto/workspaceKeys';
import { prepareLink } from '../sharing/linkSecrets';
import { prepareShare } from '../sharing/shares';
import { SENDER_SEAT } from '../rules/signatureLimits';
import { documentName } from './formats/document';
import { sealedSummary, sealedTerms } from './formats/sealed';
import { hashTerms, termsSalt } from './formats/hashes';
import { encodeTerms } from './formats/terms';
import { write, type Letterer } from './handwriting/writing';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import { draftDetails, type Draft } from './draft';

export interface SentRequest {
  id: string;
  /** Each signer's link, by seat. Nobody has them yet. */
  urls: string[];
}

export async function sendRequest(
  account: Account,
  workspace: Workspace,
  draft: Draft,
  letter: Letterer,
  seed = newSeed(account.primitives),
): Promise<SentRequest> {
  const cipher = account.primitives;
  const { title, signers, countersign } = draftDetails.parse(draft);
  const { fields } = draft;
  // The file's own name may be that of the first client whom it was sent to.
  const document = { ...draft.document, name: documentName(title) };
  const id = idFrom(seed, 'request');
  const emails = signers.map(({ email }) => email);
  const terms = encodeTerms({
    version: 1,
    requestId: id,
    salt: termsSalt(seed),
    title: await write(letter, title),
    fileHash: document.fileHash,
    pageCount: document.pageCount,
    signers: [
      ...emails.map((email, seat) => ({ seat, email })),
      ...(countersign ? [{ seat: SENDER_SEAT, email: account.email }] : []),
    ],
    fields,
  });
  const documentHash = hashTerms(terms);
  const summary = { title, document, documentHash, emails };

  return withCurrentKey(account, workspace, async (current) => {
    const { share, row } = await prepareShare(
      account,
      current,
      { targetType: 'signature', targetIds: [id] },
      seed,
    );
    const links = await Promise.all(
      emails.map(async (email) => ({
        email,
        ...(await prepareLink(account, current, share, seedFrom(seed, 'signer', email))),
      })),
    );
    const params = { id: current.id };
    const body = {
      id,
      fileId: document.fileId,
      documentHash,
      summaryEnc: await sealedSummary.seal(cipher, workspaceKey(current.keyring), id, summary),
      termsEnc: await sealedTerms.seal(cipher, share.key, id, { terms, document }),
      share: row,
      signers: links.map(({ email, row: link }) => ({ email, link })),
      countersign,
    };
    await account.api.call(createSignatureRequest, {
      params,
      body,
      ifTaken: () =>
        account.api.call(createSignatureRequest, { params, body: { ...body, replace: true } }),
    });
    return { id, urls: links.map(({ url }) => url) };
  }).catch((error: unknown) => {
    if (!isApiError(error, 'already_used')) throw error;
    return sendRequest(account, workspace, draft, letter, nextSeed(seed));
  });
}
