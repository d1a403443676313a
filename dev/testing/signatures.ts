import { getSignatureRequest, recordHandOver } from '@glassine/core/api/contracts/signatures';
import type { Bytes } from '@glassine/core/bytes';
import { storeDocument } from '@glassine/core/signatures/documents';
import { pickDocument, type DraftDetails } from '@glassine/core/signatures/draft';
import { openRequest, type SignatureRequest } from '@glassine/core/signatures/requests';
import { sendRequest, type SentRequest } from '@glassine/core/signatures/sendRequest';
import { readSignedPdf, settle } from '@glassine/core/signatures/settle';
import { writeTexts } from '@glassine/core/signatures/formats/answers';
import { PDF_TYPE, type StoredDocument } from '@glassine/core/signatures/formats/document';
import type { Field } from '@glassine/core/signatures/formats/fields';
import { makeHand } from '@glassine/core/signatures/handwriting/hand';
import { openSigning, sign, type Signing } from '@glassine/core/signatures/signerVisit';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { newEmail } from './accounts';
import type { Service } from './service';
import { visit } from './sharing';
import { drawAgreement } from './signaturesDocuments';
import { letter } from './signaturesLettering';

type Studio = Pick<OpenWorkspace, 'account' | 'workspace'>;

interface RequestOptions extends Pick<DraftDetails, 'inOrder' | 'prefill'> {
  title?: string;
  bytes?: Bytes;
  emails?: string[];
  roles?: string[];
  countersign?: boolean;
  fields?: Field[];
  /** Whether the signers have been given their links. */
  handedOver?: boolean;
}

export interface Requested extends SentRequest {
  emails: string[];
}

export async function storePdf(
  { account, workspace }: Studio,
  name: string,
  bytes: Bytes,
): Promise<StoredDocument> {
  return storeDocument(
    account,
    workspace,
    await pickDocument(name, sourceFromBytes(name, PDF_TYPE, bytes)),
  );
}

export async function requestSignatures(
  studio: Studio,
  options: RequestOptions = {},
): Promise<Requested> {
  const { account, workspace } = studio;
  const {
    title = 'Model release',
    emails = [newEmail()],
    countersign = false,
    fields = [],
    handedOver = true,
  } = options;
  const document = await storePdf(
    studio,
    `${title}.pdf`,
    options.bytes ?? (await drawAgreement(title)),
  );
  const signers = emails.map((email, seat) => ({ email, role: options.roles?.[seat] }));
  const sent = await sendRequest(
    account,
    workspace,
    { ...options, title, signers, countersign, document, fields },
    letter,
  );
  for (const seat of handedOver ? emails.keys() : []) {
    await account.api.call(recordHandOver, { params: { id: sent.id, seat } });
  }
  return { ...sent, emails };
}

/** The signer in this seat proves their address and opens the document. */
export async function openAsSigner(
  service: Service,
  { urls, emails }: Requested,
  seat = 0,
): Promise<Signing> {
  return openSigning(await visit(service, urls[seat] ?? '', { email: emails[seat] }));
}

/** Every field filled in, with a typed signature. */
export async function fillIn(fields: Field[], name: string, text = name): Promise<Filled> {
  const ticked = fields.map(({ id }) => id);
  const typed = Object.fromEntries(
    fields.filter(({ kind }) => kind === 'text').map(({ id }) => [id, text]),
  );
  const texts = await writeTexts(letter, fields, { ticked, texts: typed });
  return {
    ...(await makeHand(letter, { name })),
    ticked,
    texts,
    consent: true,
    utcOffsetMinutes: 0,
  };
}

export async function signAs(
  service: Service,
  requested: Requested,
  name: string,
  seat = 0,
): Promise<Signing> {
  const signing = await openAsSigner(service, requested, seat);
  await sign(signing, await fillIn(signing.fields, name));
  return signing;
}

export async function requestOf(
  { account, workspace }: Studio,
  { id }: { id: string },
): Promise<SignatureRequest> {
  const row = await account.api.call(getSignatureRequest, { params: { id } });
  return openRequest(account.primitives, workspace.keyring, row);
}

/** Runs the sender's check, as their app does, and gives the PDF that it stored. */
export async function settleAndRead(studio: Studio, requested: { id: string }): Promise<Bytes> {
  await settle(studio.account, studio.workspace, await requestOf(studio, requested));
  return readSignedPdf(studio.account, await requestOf(studio, requested));
}
