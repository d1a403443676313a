import type { Account } from '../accounts/account';
import { createSignatureRequest, type SealedRequest } from '../api/contracts/signatures';
import { isApiError } from '../api/errors';
import { idFrom, newSeed, nextSeed, seedFrom, type FormSeed } from '../crypto/formSeed';
import { workspaceKey } from '../crypto/workspaceKeys';
import { prepareLink } from '../sharing/linkSecrets';
import { prepareShare, type Share } from '../sharing/shares';
import { SENDER_SEAT } from '../rules/signatureLimits';
import { documentName, type StoredDocument } from './formats/document';
import { sealedSummary, sealedTerms, type Summary } from './formats/sealed';
import { hashTerms, termsSalt } from './formats/hashes';
import { encodeTerms, TERMS_VERSION, type Terms } from './formats/terms';
import { write, type Letterer } from './handwriting/writing';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import { draftDetails, type Draft } from './draft';
import { writePrefill } from './prefill';

export interface SentRequest {
  id: string;
  /** Each signer's link, by seat. Nobody has them yet. */
  urls: string[];
}

/** The terms, apart from what makes them one request's. */
export async function draftTerms(
  draft: Omit<Draft, 'document'> & { document: Pick<StoredDocument, 'fileHash' | 'pageCount'> },
  senderEmail: string,
  letter: Letterer,
): Promise<Omit<Terms, 'requestId' | 'salt'>> {
  const { document, fields } = draft;
  const signers: Terms['signers'] = [];
  for (const [seat, { email, role }] of draft.signers.entries())
    signers.push({ seat, email, role: role ? await write(letter, role) : undefined });
  if (draft.countersign) signers.push({ seat: SENDER_SEAT, email: senderEmail });
  return {
    version: TERMS_VERSION,
    title: await write(letter, draft.title),
    fileHash: document.fileHash,
    pageCount: document.pageCount,
    signers,
    fields,
    prefilled: await writePrefill(letter, fields, draft.prefill),
    inOrder: (draft.inOrder && signers.length > 1) || undefined,
  };
}

export async function sealRequest(
  account: Account,
  workspace: Workspace,
  { id, terms, summary }: { id: string; terms: string; summary: Summary },
  seed: FormSeed,
): Promise<{ share: Share; sealed: SealedRequest }> {
  const cipher = account.primitives;
  const { document, documentHash } = summary;
  const { share, row } = await prepareShare(
    account,
    workspace,
    { targetType: 'signature', targetIds: [id] },
    seed,
  );
  const sealed = {
    id,
    fileId: document.fileId,
    documentHash,
    summaryEnc: await sealedSummary.seal(cipher, workspaceKey(workspace.keyring), id, summary),
    termsEnc: await sealedTerms.seal(cipher, share.key, id, { terms, document }),
    share: row,
  };
  return { share, sealed };
}

export async function sendRequest(
  account: Account,
  workspace: Workspace,
  draft: Draft,
  letter: Letterer,
  seed = newSeed(account.primitives),
): Promise<SentRequest> {
  const details = draftDetails.parse(draft);
  const { title, signers, language } = details;
  // The file's own name may be that of the first client whom it was sent to.
  const document = { ...draft.document, name: documentName(title) };
  const id = idFrom(seed, 'request');
  const drafted = await draftTerms({ ...draft, ...details }, account.email, letter);
  const terms = encodeTerms({ ...drafted, requestId: id, salt: termsSalt(seed) });
  const emails = signers.map(({ email }) => email);
  const roles = signers.map(({ role = '' }) => role);
  const summary = { title, document, documentHash: hashTerms(terms), emails, roles };

  return withCurrentKey(account, workspace, async (current) => {
    const { share, sealed } = await sealRequest(account, current, { id, terms, summary }, seed);
    const links = await Promise.all(
      emails.map(async (email) => ({
        email,
        ...(await prepareLink(account, current, share, seedFrom(seed, 'signer', email))),
      })),
    );
    const params = { id: current.id };
    const body = {
      ...sealed,
      signers: links.map(({ email, row }) => ({ email, link: { ...row, language } })),
      countersign: details.countersign,
      inOrder: drafted.inOrder,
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
