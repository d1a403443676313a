import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { devReceipts } from '../../../../dev/standIns/receipts';
import {
  agreementFields,
  drawAgreement,
  withEditedPage,
} from '../../../../dev/testing/signaturesDocuments';
import { cornerInk, evidenceFor } from '../../../../dev/testing/signaturesEvidence';
import { readPages } from '../../../../dev/testing/signaturesText';
import { textToBytes, type Bytes } from '../../bytes';
import { FIELD_KINDS, type Field } from '../formats/fields';
import { PREFILL_SEAT, SENDER_SEAT } from '../../rules/signatureLimits';
import { hashFile } from '../formats/hashes';
import { needsLettering } from '../handwriting/writing';
import { annotationsOf } from './annotations';
import { EVIDENCE_ATTACHMENT, ORIGINAL_ATTACHMENT } from './attachments';
import { buildSignedPdf } from './buildSignedPdf';
import { verifySignedPdf } from './verifySignedPdf';

const keys = devReceipts.publicKeys;

const build = (original: Bytes, options?: Parameters<typeof evidenceFor>[1]) =>
  buildSignedPdf(original, evidenceFor(original, options), keys);

const annotationsIn = async (pdf: Bytes) =>
  annotationsOf((await PDFDocument.load(pdf)).getPage(0)).join();

const TURNED_PDF = textToBytes(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1/Rotate 90/CropBox[20 30 380 560]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 400 600]/Contents 4 0 R
/Annots[<</Subtype/Square/Rect[30 90 70 200]/AP<</N 5 0 R>>>>]
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 40>> stream
BT /F1 12 Tf 60 500 Td (The terms) Tj ET
endstream endobj
5 0 obj <</BBox[0 0 9 9]/Length 16>> stream
1 g 0 0 9 9 re f
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);

const ONE_OF_EACH: Field[] = FIELD_KINDS.map((kind, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  kind,
  seat: 0,
  page: 0,
  x: 0.1,
  y: index / 8,
  width: 0.4,
  height: 0.1,
  required: true,
}));

describe('the signed PDF', () => {
  // Verification compares bytes, so PDFs that people hold would read as changed if this hash moved.
  it('is pinned byte for byte (golden)', async () => {
    const name = { text: '王小明', ink: cornerInk(3000, 1000) };
    const signed = await build(TURNED_PDF, {
      seats: [0, 1, 2, SENDER_SEAT],
      fields: ONE_OF_EACH,
      answers: { name, texts: { [ONE_OF_EACH[4]!.id]: { ...name, text: 'شارع 12' } } },
    });
    expect(hashFile(signed)).toBe(
      'bc353f098fa2e91225f10c436e72664cff6e433c79affba565f082b1d2776739',
    );
  });

  it.each([
    ['remote', {}, 'f8c5bb05be6463b0b8c7354546bf48b973800f70884c8942d508b736d162bb50'],
    [
      'in person',
      { inPerson: true },
      'e134e14d594a0c77c42493f060f24f0ee282b506af9fdc23144905ba45593919',
    ],
  ])('is pinned for terms of version 2, %s (golden)', async (_, how, hash) => {
    const fee = {
      ...ONE_OF_EACH[4],
      id: ONE_OF_EACH[4].id.replace(/4$/, '9'),
      seat: PREFILL_SEAT,
      x: 0.5,
    };
    const photo = '/9j/wAALCAABAAIBAREA/9k=';
    const inPerson = how.inPerson && {
      signedAt: 1e12,
      minor: { text: 'Emil' },
      email: 'a@b.example',
      photo,
    };
    const signed = await build(TURNED_PDF, {
      fields: [...ONE_OF_EACH, fee],
      terms: { version: 2, prefilled: { [fee.id]: { text: '£2,400' } }, ...how },
      answers: { inPerson },
    });
    expect(hashFile(signed)).toBe(hash);
  });

  it('does not depend on the order that the evidence arrived in', async () => {
    const evidence = evidenceFor(TURNED_PDF, { seats: [0, 1] });
    const submissions = evidence.submissions
      .toReversed()
      .map(({ receipt: { statement, publicKey, signature }, ...rest }) => ({
        receipt: { signature, publicKey, statement },
        ...rest,
      }));
    expect(await buildSignedPdf(TURNED_PDF, { ...evidence, submissions }, keys)).toEqual(
      await buildSignedPdf(TURNED_PDF, evidence, keys),
    );
  });

  it('does not depend on how the engine rounds a sine', async () => {
    const here = await build(TURNED_PDF);
    const { sin } = Math;
    const otherEngine = vi.spyOn(Math, 'sin').mockImplementation((angle) => sin(angle) + 1e-13);
    onTestFinished(() => otherEngine.mockRestore());
    expect(await build(TURNED_PDF)).toEqual(here);
  });

  it('sets every letter that is not sent as outlines', async () => {
    const letters = Array.from({ length: 0x2200 }, (_, code) => String.fromCharCode(code));
    const text = letters.filter((letter) => letter > '~' && !needsLettering(letter)).join('');
    const texts = { [ONE_OF_EACH[4]!.id]: { text } };
    const [page] = await readPages(
      await build(TURNED_PDF, { fields: ONE_OF_EACH, answers: { texts } }),
    );
    expect(page).toContain(text.slice(text.indexOf('À'), text.indexOf('…')));
  });

  it('keeps the pages, adds one for an unplaced signature and ends with the certificate', async () => {
    const original = await drawAgreement('Wedding contract', 2);
    const [first, second, added, certificate, ...more] = await readPages(
      await build(original, { pageCount: 2 }),
    );
    expect([first, second]).toEqual(await readPages(original));
    expect(added).toContain('Zoë Signer 0 signer0@example.com Signed electronically on 4 Jan 2027');
    for (const fact of [
      'Certificate of signing',
      'signer0@example.com',
      'By an emailed code',
      '4 Jan 2027, 23:08:42 UTC',
      '203.0.113.7',
      hashFile(original),
    ]) {
      expect(certificate).toContain(fact);
    }
    expect(more).toEqual([]);
  });

  it('fills each field from its own signer, and dates it where they are', async () => {
    const signed = await build(TURNED_PDF, {
      seats: [0, 1],
      fields: ONE_OF_EACH,
      answers: { utcOffsetMinutes: 120 },
    });
    const [page, added] = await readPages(signed);
    expect(page).toBe('The terms Zoë Signer 0 5 Jan 2027 Answer of 0');
    expect(added).toContain('signer1@');
    expect(added).not.toContain('signer0@');
  });

  it('lists all six signers', async () => {
    const seats = [0, 1, 2, 3, 4, SENDER_SEAT];
    const [, added, ...certificate] = await readPages(await build(TURNED_PDF, { seats }));
    for (const seat of seats) {
      expect(added).toContain(`signer${seat}@`);
      expect(certificate.join()).toContain(`signer${seat}@`);
    }
  });

  it.each(['王小明', 'محمد عبد الله', 'प्रिया शर्मा', 'Nguyễn Łukasz'])(
    'keeps the name %s searchable',
    async (text) => {
      const signed = await build(TURNED_PDF, {
        answers: { name: { text, ink: cornerInk(6000, 1000) } },
      });
      expect((await readPages(signed)).at(-1)?.replaceAll(' ', '')).toContain(
        text.replaceAll(' ', ''),
      );
    },
  );

  it('locks the original’s form, and hides an empty box that would cover a signature', async () => {
    const document = await PDFDocument.load(await drawAgreement());
    const form = document.getForm();
    form.createTextField('under').addToPage(document.getPage(0), { x: 70, y: 160 });
    form.createTextField('elsewhere').addToPage(document.getPage(0), { x: 70, y: 700 });
    const signed = await PDFDocument.load(
      await build((await document.save()) as Bytes, { fields: agreementFields() }),
    );

    const states = signed
      .getForm()
      .getFields()
      .map((field) => [field.isReadOnly(), field.acroField.getWidgets()[0]?.getFlags()]);
    expect(states).toEqual([
      [true, 2],
      [true, 4],
    ]);
  });

  it('puts a patch made in a PDF viewer into the page, under the answer placed on it', async () => {
    const document = await PDFDocument.load(await drawAgreement());
    const { context } = document;
    const picture = context.stream('1 g 0 0 100 20 re f 0 g BT /F 5 Tf 2 2 Td (Guardian) Tj ET', {
      BBox: [0, 0, 100, 20],
      Resources: { Font: { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } },
    });
    const patch = {
      Subtype: 'FreeText',
      Rect: [60, 80, 260, 120],
      AP: { N: context.register(picture) },
    };
    document.getPage(0).node.addAnnot(context.register(context.obj(patch)));
    const signed = await build((await document.save()) as Bytes, { fields: agreementFields() });

    expect((await readPages(signed))[0]).toContain('Guardian Zoë Signer 0');
    expect(await annotationsIn(signed)).toContain('/F 2');
  });

  it('drops the original’s scripts, and keeps its links', async () => {
    const document = await PDFDocument.load(await drawAgreement());
    const { context } = document;
    const script = { S: 'JavaScript' };
    document.addJavaScript('later', 'app.alert("Other terms")');
    for (const actions of [
      { A: script },
      { AA: { PO: script } },
      { A: { S: 'URI', Next: script } },
    ]) {
      document.getPage(0).node.addAnnot(context.register(context.obj(actions)));
    }
    const signed = await build((await document.save()) as Bytes);
    const { catalog } = await PDFDocument.load(signed);
    expect(String(catalog.lookup(PDFName.of('Names')))).not.toContain('JavaScript');
    expect((await annotationsIn(signed)).match(/URI|JavaScript/g)).toEqual(['URI']);
  });

  it('is not built on another document', async () => {
    await expect(
      buildSignedPdf(await drawAgreement(), evidenceFor(TURNED_PDF), keys),
    ).rejects.toMatchObject({ code: 'signatures_invalid' });
  });
});

describe('verification', () => {
  it('passes what the builder made, a signed PDF that was signed again included', async () => {
    const once = await build(TURNED_PDF);
    const twice = await build(once, { pageCount: 3, seats: [0, 1] });
    expect(await verifySignedPdf(once, keys)).toMatchObject({ outcome: 'genuine' });
    expect(await verifySignedPdf(twice, keys)).toMatchObject({
      outcome: 'genuine',
      findings: { signatures: { length: 2 } },
    });
  });

  it('finds an edited page, and gives back the document as it was signed', async () => {
    const signed = await build(await drawAgreement());
    expect(await verifySignedPdf(await withEditedPage(signed), keys)).toMatchObject({
      outcome: 'altered',
      asSigned: signed,
    });
  });

  it('refuses a swapped original, and receipts under a key that it does not know', async () => {
    const signed = await build(await drawAgreement());
    const forged = await PDFDocument.load(signed);
    forged.detach(ORIGINAL_ATTACHMENT);
    await forged.attach(await drawAgreement('Other terms'), ORIGINAL_ATTACHMENT);
    expect(await verifySignedPdf((await forged.save()) as Bytes, keys)).toEqual({
      outcome: 'unproven',
    });
  });

  it('reaches no verdict on an unknown key, a newer version or a failure of its own', async () => {
    const original = await drawAgreement();
    const evidence = evidenceFor(original);
    const signed = await buildSignedPdf(original, evidence, keys);
    expect(await verifySignedPdf(signed, [])).toEqual({
      outcome: 'unchecked',
      cause: 'unknownKey',
    });

    const newer = '{"version":3}';
    const [first] = evidence.submissions;
    for (const change of [
      { version: 2 },
      { terms: newer },
      { submissions: [{ ...first, receipt: { ...first.receipt, statement: newer } }] },
    ]) {
      const later = await PDFDocument.load(signed);
      later.detach(EVIDENCE_ATTACHMENT);
      await later.attach(
        textToBytes(JSON.stringify({ ...evidence, ...change })),
        EVIDENCE_ATTACHMENT,
      );
      expect(await verifySignedPdf(await later.save(), keys)).toEqual({
        outcome: 'unchecked',
        cause: 'newerVersion',
      });
    }

    for (const [owner, step] of [
      [PDFDocument, 'load'],
      [PDFDocument.prototype, 'save'],
    ]) {
      vi.spyOn(owner, step).mockRejectedValueOnce(new RangeError('Out of memory'));
      expect(await verifySignedPdf(signed, keys)).toEqual({
        outcome: 'unchecked',
        cause: 'unfinished',
      });
    }
    expect(await verifySignedPdf(signed, keys)).toMatchObject({ outcome: 'genuine' });
  });

  it('finds no signatures in other files', async () => {
    for (const file of [await drawAgreement(), textToBytes('A note'), new Uint8Array()]) {
      expect(await verifySignedPdf(file, keys)).toEqual({ outcome: 'unsigned' });
    }
  });
});
