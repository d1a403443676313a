import { PDFBool, PDFDocument, PDFHexString, PDFName, PDFStream, PDFString } from '@cantoo/pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { devReceipts } from '../../../dev/standIns/receipts';
import { agreementFields, drawAgreement } from '../../../dev/testing/signaturesDocuments';
import { evidenceFor } from '../../../dev/testing/signaturesEvidence';
import { readPages } from '../../../dev/testing/signaturesText';
import { textToBytes, type Bytes } from '../bytes';
import { MAX_DOCUMENT_BYTES, SENDER_SEAT } from '../rules/signatureLimits';
import { buildSignedPdf } from './pdf/buildSignedPdf';
import { verifySignedPdf } from './pdf/verifySignedPdf';
import { sourceFromBytes } from '../uploads/picking/source';
import { draftDetails, pickDocument, titleFrom, titleWith, withoutSeat } from './draft';

const pick = (bytes: Bytes) =>
  pickDocument('Release.pdf', sourceFromBytes('Release.pdf', '', bytes));

async function changed(change: (document: PDFDocument) => unknown) {
  const document = await PDFDocument.load(await drawAgreement());
  change(document);
  return (await document.save({ useObjectStreams: false })) as Bytes;
}

const withPages = (count: number) =>
  changed((document) => Array.from({ length: count - 1 }, () => document.addPage()));

describe('picking a document', () => {
  it.each<[string, () => Promise<Bytes>]>([
    [
      'pdf_needs_password',
      () => changed((pdf) => pdf.encrypt({ userPassword: 'open', ownerPassword: 'own' })),
    ],
    [
      'pdf_forbids_changes',
      () =>
        changed((pdf) => pdf.encrypt({ ownerPassword: 'own', permissions: { modifying: false } })),
    ],
    ['pdf_too_long', () => withPages(501)],
    [
      'pdf_dynamic_form',
      () => changed((pdf) => pdf.catalog.set(PDFName.of('NeedsRendering'), PDFBool.True)),
    ],
    ['pdf_damaged', async () => (await drawAgreement()).slice(0, 900)],
    ['pdf_damaged', async () => textToBytes('Dear Anna, %%EOF')],
    ['pdf_damaged', async () => new Uint8Array()],
    ['pdf_damaged', () => changed((pdf) => pdf.getPage(0).node.delete(PDFName.of('MediaBox')))],
  ])('refuses with %s (%#)', async (code, make) => {
    await expect(pick(await make())).rejects.toMatchObject({ code });
  });

  it('refuses over 50 MB without reading it', async () => {
    const read = vi.fn();
    await expect(pickDocument('Big.pdf', { size: MAX_DOCUMENT_BYTES + 1, read })).rejects.toThrow(
      'This PDF is over 50 MB.',
    );
    expect(read).not.toHaveBeenCalled();
  });

  it('takes 500 pages', async () => {
    expect(await pick(await withPages(500))).toMatchObject({ pageCount: 500, hasSeal: false });
  });

  it('takes and signs an encrypted PDF that allows changes', async () => {
    const { bytes } = await pick(
      await changed((pdf) =>
        pdf.encrypt({ ownerPassword: 'own', permissions: { modifying: true } }),
      ),
    );
    const [page] = await readPages(
      await buildSignedPdf(bytes, evidenceFor(bytes), devReceipts.publicKeys),
    );
    expect(page).toContain('I give the Photographer permission');
  });

  it('keeps the strings of an encrypted, compressed PDF, which verifies once signed', async () => {
    const document = await PDFDocument.load(await drawAgreement());
    const { context } = document;
    document.encrypt({ ownerPassword: 'own', permissions: { modifying: true } });
    // The library encrypts only streams by itself.
    const ref = context.nextRef();
    const encrypted = context.security!.getEncryptFn(ref.objectNumber, 0)(textToBytes('1) Fees'));
    const escapes = Array.from(encrypted, (byte) => `\\${byte.toString(8).padStart(3, '0')}`);
    context.assign(ref, context.stream('', { Title: PDFString.of(escapes.join('')) }));
    const { bytes } = await pick((await document.save({ useObjectStreams: true })) as Bytes);

    const signed = await buildSignedPdf(bytes, evidenceFor(bytes), devReceipts.publicKeys);
    expect((await verifySignedPdf(signed, devReceipts.publicKeys)).outcome).toBe('genuine');
    const { dict } = (await PDFDocument.load(signed)).context.lookup(ref, PDFStream);
    expect(dict.lookup(PDFName.of('Title'), PDFHexString).decodeText()).toBe('1) Fees');
  });

  it('notices a digital signature, but not an empty place for one', async () => {
    const withField = (value: object) =>
      changed(({ catalog, context }) =>
        catalog.set(
          PDFName.of('AcroForm'),
          context.obj({ Fields: [context.register(context.obj({ FT: 'Sig', ...value }))] }),
        ),
      );
    expect(await pick(await withField({ V: { ByteRange: [0, 1, 2, 3] } }))).toMatchObject({
      hasSeal: true,
    });
    expect(await pick(await withField({}))).toMatchObject({ hasSeal: false });
  });
});

it('suggests a title from the file’s name', () => {
  expect(titleFrom('Model_release v1.2.PDF')).toBe('Model release v1.2');
});

it('follows a replaced file’s name only while the title is the suggested one', () => {
  const [first, second] = ['Draft_1.pdf', 'Final.pdf'].map((name) => ({
    name,
    bytes: new Uint8Array(),
  }));
  expect(titleWith(second, 'Draft 1', first)).toBe('Final');
  expect(titleWith(second, 'Ana and Ben', first)).toBe('Ana and Ben');
  expect(titleWith(second, 'Release', { name: 'Release.pdf', fileId: 'stored' })).toBe('Release');
});

it('refuses one address twice, however it is typed', () => {
  const signers = [{ email: 'ana@example.com' }, { email: ' Ana@Example.com ' }];
  const { error } = draftDetails.safeParse({ title: 'Release', countersign: false, signers });
  expect(error?.issues).toMatchObject([{ path: ['signers', 1, 'email'] }]);
});

it('keeps fields with their signers when one is removed', () => {
  const fields = agreementFields().map((field, index) => ({
    ...field,
    seat: [0, 1, 2][index] ?? SENDER_SEAT,
  }));
  expect(withoutSeat(fields, 1).map(({ kind, seat }) => [kind, seat])).toEqual([
    ['checkbox', 0],
    ['name', 1],
    ['date', SENDER_SEAT],
  ]);
});
