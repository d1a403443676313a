import type { Account } from '../accounts/account';
import {
  changeSignatureTemplate,
  createSignatureTemplate,
  type NewTemplate,
  type TemplateRow,
} from '../api/contracts/templates';
import { idFrom, newSeed } from '../crypto/formSeed';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { PREFILL_SEAT, SENDER_SEAT } from '../rules/signatureLimits';
import { sealedTemplate, type Layout } from './formats/sealed';
import { templateName } from './draft';
import { documentName } from './formats/document';
import { decodeTerms } from './formats/terms';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import type { Prefill } from './prefill';
import { loadEvidence, type SignatureRequest } from './requests';

/** Its `title` is what a new request starts with, and may be empty. */
export interface Template extends Layout, Pick<TemplateRow, 'id' | 'revision'> {
  name: string;
}

async function sealTemplate(
  cipher: Cipher,
  keyring: Keyring,
  id: string,
  layout: Layout,
  typedName: string,
): Promise<Omit<NewTemplate, 'id'>> {
  const name = templateName.parse(typedName);
  // The request's title and its file's name may both name its signer, so neither is kept.
  const layoutEnc = await sealedTemplate.seal(cipher, workspaceKey(keyring), id, {
    ...layout,
    name,
    title: name,
    document: { ...layout.document, name: documentName(name) },
    fields: layout.fields.filter(({ seat }) => seat !== PREFILL_SEAT),
    prefillFields: layout.fields.filter(({ seat }) => seat === PREFILL_SEAT),
  });
  return { fileId: layout.document.fileId, keyVersion: keyring.keyVersion, layoutEnc };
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
  await withCurrentKey(account, workspace, async ({ keyring }) => {
    const body = { id, ...(await sealTemplate(primitives, keyring, id, layout, typedName)) };
    const params = { id: workspace.id };
    return api.call(createSignatureTemplate, {
      params,
      body,
      ifTaken: () =>
        api.call(createSignatureTemplate, { params, body: { ...body, replace: true } }),
    });
  });
}

/** Refused with `template_changed` if the revision that it was made from is no longer the latest. */
export async function changeTemplate(
  account: Account,
  workspace: Workspace,
  changed: Template,
  seed = newSeed(account.primitives),
): Promise<void> {
  const { id, name, revision: replaces } = changed;
  await withCurrentKey(account, workspace, async ({ keyring }) => {
    const sealed = await sealTemplate(account.primitives, keyring, id, changed, name);
    const body = { ...sealed, replaces, revision: idFrom(seed, 'template revision') };
    return account.api.call(changeSignatureTemplate, { params: { id }, body });
  });
}

export async function openTemplate(
  cipher: Cipher,
  keyring: Keyring,
  { id, revision, keyVersion, layoutEnc }: TemplateRow,
): Promise<Template> {
  const key = workspaceKey(keyring, keyVersion);
  const { prefillFields = [], ...stored } = await sealedTemplate.open(cipher, key, id, layoutEnc);
  const fields = [...stored.fields, ...prefillFields];
  return {
    ...stored,
    id,
    revision,
    fields,
    name: stored.name ?? stored.title,
    title: stored.name ?? '',
  };
}

/** A sent request's document and fields, to send again or to keep. */
export async function layoutOf(
  account: Account,
  request: SignatureRequest,
): Promise<Layout & { prefill: Prefill }> {
  const {
    fields,
    signers,
    inOrder,
    prefilled = {},
  } = decodeTerms((await loadEvidence(account, request)).terms);
  return {
    title: request.title,
    document: request.document,
    signerCount: request.emails.length,
    roles: request.roles,
    countersign: signers.some(({ seat }) => seat === SENDER_SEAT),
    inOrder,
    fields,
    prefill: Object.fromEntries(Object.entries(prefilled).map(([id, { text }]) => [id, text])),
  };
}
