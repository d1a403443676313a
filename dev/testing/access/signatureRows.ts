import { randomUUID } from 'node:crypto';
import { listLinkOpens } from '@glassine/core/api/contracts/activity';
import { takeLinkSecret } from '@glassine/core/api/contracts/sharing';
import * as signatures from '@glassine/core/api/contracts/signatures';
import * as templateApi from '@glassine/core/api/contracts/templates';
import * as signing from '@glassine/core/api/contracts/signing';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import { newEmail } from '../accounts';
import { openWorkspace } from '../library';
import { requestSignatures, settleAndRead, signAs } from '../signatures';
import {
  EDITORS,
  EVERYONE,
  linkKeys,
  newHex,
  OWNER,
  row,
  SEALED,
  UNLOCKED,
  type Row,
  type Who,
} from './row';
import type { Studio } from './studio';

const SIGNER = ['signer'] as const;

interface Stored {
  fileId: string;
  documentHash: string;
  signedFileId: string;
}

async function storedRequest({ server }: Studio, { id }: { id: string }): Promise<Stored> {
  const { rows } = await server.pool.query(
    `select file_id as "fileId", document_hash as "documentHash", signed_file_id as "signedFileId"
     from signature_requests where id = $1`,
    [id],
  );
  return rows[0] as Stored;
}

const answersTo = ({ documentHash }: Stored): signing.NewSubmission => ({
  documentHash,
  answersHash: newHex(),
  answersEnc: SEALED,
});

export async function waitingSignatureRows(studio: Studio): Promise<Row[]> {
  const own = (who: Who): { id: string } => ({ id: studio.begunBy(who).signatures.id });
  const about = 'the owner’s request';
  const params = own('owner');
  const stored = await storedRequest(studio, params);
  const { signers } = await studio.apis.owner.call(signatures.getSignatureRequest, { params });
  const link = { id: String(signers[0]?.linkId) };
  const attachment = { attachedTo: randomUUID() };
  const automatic = { language: null };
  const asSender = [
    signatures.getSignatureRequest,
    signatures.getSignatureEvidence,
    signatures.cancelSignatureRequest,
  ].flatMap((endpoint) => [
    row(endpoint, EDITORS, (who) => ({ params: own(who === 'owner' ? 'editor' : who) })),
    row(endpoint, OWNER, { about, params }),
  ]);
  const aboutSigner = [signatures.recordHandOver, signatures.remindSigner].flatMap((endpoint) => [
    row(endpoint, EDITORS, (who) => ({ params: { ...own(who), seat: 0 } })),
    row(endpoint, OWNER, { about, params: { ...params, seat: 0 } }),
  ]);
  return [
    ...asSender,
    ...aboutSigner,
    row(signatures.attachSignatureRequest, EDITORS, (who) => ({
      params: own(who),
      body: attachment,
    })),
    row(signatures.attachSignatureRequest, OWNER, { about, params, body: attachment }),
    row(signatures.setSignatureLanguage, EDITORS, (who) => ({ params: own(who), body: automatic })),
    row(signatures.setSignatureLanguage, OWNER, { about, params, body: automatic }),
    row(signatures.submitCountersignature, ['editor'], {
      about: 'the editor’s request',
      params: own('editor'),
      body: answersTo(await storedRequest(studio, own('editor'))),
    }),
    row(getRendition, OWNER, { about, params: { id: stored.fileId, rendition: 'original' } }),
    row(takeLinkSecret, OWNER, { about, params: link }),
    row(listLinkOpens, OWNER, { about, params: link, query: {} }),
    row(signing.listReceiptKeys, EVERYONE),
    row(signing.getSigning, SIGNER),
    row(signing.readSigningDocument, SIGNER),
    row(signing.reportViewed, SIGNER),
    row(signing.submitAnswers, SIGNER, { body: answersTo(stored) }),
    row(signing.declineSigning, SIGNER, { body: { reasonEnc: null } }),
    row(signing.listSubmissions, SIGNER, { about: 'before signing' }),
  ];
}

/** All of these are the editor's. */
export async function endedSignatureRows(studio: Studio): Promise<Row[]> {
  const { server, accounts, workspaceId } = studio;
  const open = await openWorkspace(accounts.editor, workspaceId);
  const [cancelled, unchecked, settled] = await Promise.all([
    requestSignatures(open),
    requestSignatures(open),
    requestSignatures(open),
  ]);
  await open.account.api.call(signatures.cancelSignatureRequest, { params: cancelled });
  await signAs(server, unchecked, 'Ana');
  const { link } = await signAs(server, settled, 'Ana');
  await settleAndRead(open, settled);
  const { signedFileId: fileId } = await storedRequest(studio, settled);
  return [
    row(signatures.flagInvalidAnswers, EDITORS, { params: unchecked, body: { seats: [0] } }),
    row(signatures.withdrawInvalidFlag, EDITORS, { params: unchecked }),
    row(signatures.setSignedFile, EDITORS, { params: settled, body: { fileId } }),
    row(signatures.readSignedFile, EDITORS, { params: settled }),
    row(signatures.deleteSignatureRequest, EDITORS, { about: 'cancelled', params: cancelled }),
    row(signatures.deleteSignatureRequest, OWNER, { about: 'signed', params: settled }),
    row(signing.listSubmissions, SIGNER, (who) => (who === 'signer' ? { api: link.api } : {})),
  ];
}

export async function newSignatureRows(studio: Studio): Promise<Row[]> {
  const { apis, keyVersion, begunBy } = studio;
  const params = { id: studio.workspaceId };
  const { fileId } = await storedRequest(studio, begunBy('editor').signatures);
  const template = { id: randomUUID(), keyVersion, layoutEnc: SEALED, fileId };
  const kept = { ...template, id: randomUUID() };
  await apis.owner.call(templateApi.createSignatureTemplate, { params, body: kept });
  const share = { id: randomUUID(), shareKeyWrapped: SEALED, keyVersion, brandKeyWrapped: null };
  const request: signatures.NewSignatureRequest = {
    id: randomUUID(),
    fileId,
    documentHash: newHex(),
    summaryEnc: SEALED,
    termsEnc: SEALED,
    share,
    signers: [{ email: newEmail(), link: linkKeys(share.id) }],
    countersign: false,
  };
  const signedInPerson = {
    ...request,
    id: randomUUID(),
    share: { ...share, id: randomUUID() },
    attachedTo: null,
    submissions: [{ seat: 0, answersHash: newHex(), answersEnc: SEALED }],
  };
  const change = { ...template, revision: randomUUID(), replaces: null };
  return [
    row(signatures.submitSignedInPerson, EDITORS, { params, body: signedInPerson }),
    row(templateApi.changeSignatureTemplate, OWNER, {
      about: 'the owner’s',
      params: kept,
      body: change,
    }),
    row(signatures.createSignatureRequest, EDITORS, { params, body: request }),
    row(signatures.listSignatureRequests, EDITORS, { params, query: {} }),
    row(templateApi.createSignatureTemplate, EDITORS, { params, body: template }),
    row(templateApi.listSignatureTemplates, EDITORS, { params, query: {} }),
    row(templateApi.deleteSignatureTemplate, OWNER, { about: 'the owner’s', params: kept }),
    row(templateApi.getSavedSignature, UNLOCKED),
    row(templateApi.setSavedSignature, UNLOCKED, { body: { handEnc: SEALED } }),
  ];
}
