import { nameVisitor } from '@glassine/core/api/contracts/visitors';
import { newKey } from '@glassine/core/crypto/random';
import { dropTarget, openInvitation } from '@glassine/core/requests/drop';
import { createRequest } from '@glassine/core/requests/fileRequest';
import type { RequestDraft } from '@glassine/core/requests/rules';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import type { Target } from '@glassine/core/uploads/sending/target';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { primitives } from './primitives';
import type { Service } from './service';
import { visit } from './sharing';
import { sendFiles, type TestFile } from './uploads';

export function requestFiles(
  open: OpenWorkspace,
  title: string,
  draft: Partial<RequestDraft> = {},
): ReturnType<typeof createRequest> {
  return createRequest(open, { title, folderId: null, expiresAt: null, ...draft });
}

interface Sender {
  link: OpenedLink;
  target: Target;
  /** Gives the files' ids. */
  send(files: TestFile[]): Promise<string[]>;
  /** Seals them to a key that nobody has. */
  sendUnreadable(files: TestFile[]): Promise<string[]>;
}

/** A client who has opened a request's link and given their name. */
export async function openDrop(
  service: Service,
  url: string,
  label: string,
  transfer = bufferTransfer,
): Promise<Sender> {
  const link = await visit(service, url);
  await link.api.call(nameVisitor, { body: { label } });
  const invitation = await openInvitation(link);
  const target = dropTarget(link, invitation, primitives, transfer);
  const { publicKey } = await primitives.keyPairFromSeed(newKey(primitives));
  const astray = dropTarget(link, { ...invitation, publicKey }, primitives, transfer);
  return {
    link,
    target,
    send: (files) => sendFiles(target, files),
    sendUnreadable: (files) => sendFiles(astray, files),
  };
}
