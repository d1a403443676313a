import type { Bytes } from '../../bytes';
import { readDocument } from '../../signatures/documents';
import { signedName } from '../../signatures/formats/document';
import { loadReason, type SignatureRequest } from '../../signatures/requests';
import { needsCheck, readSignedPdf, settle } from '../../signatures/settle';
import { lacksRole } from '../../signatures/timeline';
import { workspacePlace } from '../places';
import { fileEntry, isoTime, jsonEntry, named, readOrList, type Entries, type Run } from '../run';
import type { Place } from '../saving/ledger';
import { whereIn, type Scope } from '../scope';

export const signedPdfId = (requestId: string): string => `${requestId}/signed`;
export const documentId = (ownerId: string): string => `${ownerId}/document`;

async function* pdfEntry(
  run: Run,
  place: Place,
  where: string,
  read: () => Promise<Bytes>,
): Entries {
  const bytes = await readOrList(run, { name: place.name, where }, read);
  if (bytes) yield fileEntry(place, bytes);
}

/** The signed PDF is built by the studio's first device to look, which may be this one, now. */
async function signedPdfOf({ open }: Scope, request: SignatureRequest): Promise<Bytes> {
  if (!needsCheck(request)) return readSignedPdf(open.account, request);
  await settle(open.account, open.workspace, request);
  await open.rows.sync();
  return readSignedPdf(open.account, open.rows.get('signatures', request.id) ?? request);
}

export function exportedStatus(request: SignatureRequest): string {
  if (request.invalidAt !== null) return 'invalid';
  return lacksRole(request) ? 'partly signed' : request.status;
}

async function describe({ account }: Run, request: SignatureRequest): Promise<object> {
  const { id, title, roles, inPerson, attachedTo } = request;
  const signers = request.signers.map(async ({ seat, email, reasonEnc, ...signer }) => ({
    email,
    name: inPerson?.find((one) => one.seat === seat)?.name,
    role: roles?.[seat],
    status: signer.status,
    viewedAt: isoTime(signer.viewedAt),
    answeredAt: isoTime(signer.answeredAt),
    reasonForDeclining: reasonEnc ? await loadReason(account, request, reasonEnc) : undefined,
  }));
  return {
    id,
    title,
    status: exportedStatus(request),
    createdAt: isoTime(request.createdAt),
    signedAt: isoTime(request.signedAt),
    attachedTo,
    signers: await Promise.all(signers),
  };
}

export async function* signatureEntries(run: Run, scope: Scope, onEach: () => void): Entries {
  const all = named(workspacePlace(scope), 'Signatures');
  if (scope.signatures.length > 0) yield all;
  for (const request of scope.signatures) {
    const { id, title, document, status, invalidAt } = request;
    const folder = { id, parentId: all.id, name: title };
    const where = whereIn(scope, all.name, title);
    const signed = { id: signedPdfId(id), parentId: id, name: signedName(title) };
    const sent = { id: documentId(id), parentId: id, name: document.name };
    yield folder;
    if (status === 'signed' && invalidAt === null && !(await run.has(signed.id)))
      yield* pdfEntry(run, signed, where, () => signedPdfOf(scope, request));
    if (!(await run.has(sent.id)))
      yield* pdfEntry(run, sent, where, () => readDocument(run.account, document));
    const facts = await readOrList(run, { name: 'Its signers', where }, () =>
      describe(run, request),
    );
    if (facts) yield jsonEntry(folder, 'request', facts);
    onEach();
  }
}

export async function* templateEntries(run: Run, scope: Scope): Entries {
  const all = named(workspacePlace(scope), 'Templates');
  if (scope.templates.length > 0) yield all;
  for (const template of scope.templates) {
    const { id, name, document, signerCount, roles, countersign, inOrder, fields } = template;
    const folder = { id, parentId: all.id, name };
    const pdf = { id: documentId(id), parentId: id, name: document.name };
    yield folder;
    yield* pdfEntry(run, pdf, whereIn(scope, all.name), () => readDocument(run.account, document));
    yield jsonEntry(folder, 'template', { name, signerCount, roles, countersign, inOrder, fields });
  }
}
