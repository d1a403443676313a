import { toBase64, type Bytes } from '@glassine/core/bytes';
import { newSeed } from '@glassine/core/crypto/formSeed';
import { readDocument } from '@glassine/core/signatures/documents';
import { startFrom, type DraftDocument } from '@glassine/core/signatures/draft';
import { fieldsOfSeat } from '@glassine/core/signatures/formats/fields';
import type { Layout } from '@glassine/core/signatures/formats/sealed';
import {
  makeRelease,
  requestIdOf,
  writePerson,
  type Release,
} from '@glassine/core/signatures/inPerson/release';
import { prepareRun, type Run } from '@glassine/core/signatures/inPerson/run';
import { uploadRelease } from '@glassine/core/signatures/inPerson/uploadRelease';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { saveTemplate } from '@glassine/core/signatures/templates';
import type { Member } from '@glassine/core/workspaces/openWorkspace';
import { devReceipts } from '../standIns/receipts';
import { primitives } from './primitives';
import { rowsOf } from './rows';
import { fillIn, settleAndRead, storePdf } from './signatures';
import { agreementFields, drawAgreement } from './signaturesDocuments';
import { letter } from './signaturesLettering';

export async function keepTemplate(
  studio: Member,
  title = 'Model release',
  changes: Partial<Layout> = {},
): Promise<Layout> {
  const document =
    changes.document ?? (await storePdf(studio, `${title}.pdf`, await drawAgreement(title)));
  const layout = {
    title,
    document,
    signerCount: 1,
    countersign: false,
    fields: agreementFields(),
    ...changes,
  };
  await saveTemplate(studio.account, studio.workspace, layout, title);
  return layout;
}

export async function startRun(
  { account, workspace }: Member,
  layout: Layout,
  {
    attachedTo = null,
    document = layout.document,
  }: { attachedTo?: string | null; document?: DraftDocument } = {},
): Promise<Run> {
  const { values, fields } = startFrom(layout);
  const pdf = 'bytes' in document ? document.bytes : await readDocument(account, document);
  const draft = { ...values, fields, document, pdf, attachedTo, workspaceId: workspace.id };
  return prepareRun(draft, letter, newSeed(primitives));
}

interface Signatory {
  name: string;
  email?: string;
  minor?: string;
  photo?: Bytes;
}

export async function signRelease(
  run: Run,
  { name, email = '', minor = '', photo }: Signatory,
  signedAt = Date.now(),
): Promise<Release> {
  const given = {
    email,
    minor,
    isGuardian: minor !== '',
    photo: photo ? toBase64(photo) : null,
    photoConsent: true,
  };
  const inPerson = { ...(await writePerson(letter, given)), signedAt };
  const answers = { ...(await fillIn(fieldsOfSeat(run.terms.fields, 0), name)), inPerson };
  return makeRelease(primitives, run, [{ seat: 0, signedAt, answers }], newSeed(primitives));
}

/** From the signature to the stored PDF. */
export async function signInPerson(studio: Member, run: Run, signatory: Signatory): Promise<Bytes> {
  const release = await signRelease(run, signatory);
  await uploadRelease(studio.account, studio.workspace, release);
  return settleAndRead(studio, { id: requestIdOf(release) });
}

/** For each of the workspace's requests, who signed it in person and what `/verify` makes of its PDF. */
export async function verdictsOf(studio: Member): Promise<string[]> {
  const verdicts = (await rowsOf(studio, 'signatures')).map(async (request) => {
    const pdf = request.signedFileId && (await readSignedPdf(studio.account, request));
    const outcome = pdf
      ? (await verifySignedPdf(pdf, devReceipts.publicKeys)).outcome
      : 'unchecked';
    const people = request.inPerson?.map(({ name, minor }) =>
      minor ? `${name} for ${minor}` : name,
    );
    return `${people?.join(', ')}: ${outcome}`;
  });
  return (await Promise.all(verdicts)).sort();
}
