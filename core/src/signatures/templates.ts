import type { Account } from '../accounts/account';
import { createSignatureTemplate, type TemplateRow } from '../api/contracts/signatures';
import { idFrom, newSeed } from '../crypto/formSeed';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { SENDER_SEAT } from '../rules/signatureLimits';
import { sealedTemplate, type Layout } from './formats/sealed';
import { templateName } from './draft';
import { documentName } from './formats/document';
import { decodeTerms } from './formats/terms';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import { loadEvidence, type SignatureRequest } from './requests';

/** Its `title` is what a new request starts with, and may be empty. */
export interface Template extends Layout {
  id: string;
  name: string;
}

export async function saveTemplate(
  account: Account,
  workspace: Workspace,
  layout: Layout,
  typedName: string,
  seed = newSeed(account.primitives),
): Promise<void> {
  const { api, primitives } = account;
  const id = idFrom(seed, 'template');
  const name = templateName.parse(typedName);
  // The request's title and its file's name may both name its signer, so neither is kept.
  const template = {
    ...layout,
    name,
    title: name,
    document: { ...layout.document, name: documentName(name) },
  };
  await withCurrentKey(account, workspace, async ({ keyring }) => {
    const layoutEnc = await sealedTemplate.seal(primitives, workspaceKey(keyring), id, template);
    const body = { id, fileId: layout.document.fileId, keyVersion: keyring.keyVersion, layoutEnc };
    const params = { id: workspace.id };
    return api.call(createSignatureTemplate, {
      params,
      body,
      ifTaken: () =>
        api.call(createSignatureTemplate, { params, body: { ...body, replace: true } }),
    });
  });
}

export async function openTemplate(
  cipher: Cipher,
  keyring: Keyring,
  { id, keyVersion, layoutEnc }: TemplateRow,
): Promise<Template> {
  const key = workspaceKey(keyring, keyVersion);
  const stored = await sealedTemplate.open(cipher, key, id, layoutEnc);
  return { ...stored, id, name: stored.name ?? stored.title, title: stored.name ?? '' };
}

/** A sent request's document and fields, to send again or to keep. */
export async function layoutOf(account: Account, request: SignatureRequest): Promise<Layout> {
  const { fields, signers } = decodeTerms((await loadEvidence(account, request)).terms);
  return {
    title: request.title,
    document: request.document,
    signerCount: request.emails.length,
    countersign: signers.some(({ seat }) => seat === SENDER_SEAT),
    fields,
  };
}
