import type { Account } from '../accounts/account';
import { createSignatureTemplate, listSignatureTemplates } from '../api/contracts/signatures';
import { newId } from '../crypto/random';
import { workspaceKey } from '../crypto/workspaceKeys';
import { SENDER_SEAT } from '../rules/signatureLimits';
import { sealedLayout, type Layout } from './formats/sealed';
import { decodeTerms } from './formats/terms';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Workspace } from '../workspaces/workspace';
import { loadEvidence, type SignatureRequest } from './requests';

export interface Template extends Layout {
  id: string;
}

export async function saveTemplate(
  account: Account,
  workspace: Workspace,
  layout: Layout,
): Promise<void> {
  const { api, primitives } = account;
  const id = newId(primitives);
  await withCurrentKey(account, workspace, async ({ keyring }) => {
    const layoutEnc = await sealedLayout.seal(primitives, workspaceKey(keyring), id, layout);
    const body = { id, fileId: layout.document.fileId, keyVersion: keyring.keyVersion, layoutEnc };
    return api.call(createSignatureTemplate, { params: { id: workspace.id }, body });
  });
}

export async function loadTemplates(
  { api, primitives }: Account,
  workspace: Workspace,
): Promise<Template[]> {
  const { templates } = await api.call(listSignatureTemplates, { params: { id: workspace.id } });
  return Promise.all(
    templates.map(async ({ id, keyVersion, layoutEnc }) => {
      const key = workspaceKey(workspace.keyring, keyVersion);
      return { id, ...(await sealedLayout.open(primitives, key, id, layoutEnc)) };
    }),
  );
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
