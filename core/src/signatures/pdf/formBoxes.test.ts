import { AnnotationFlags, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';
import { devReceipts } from '../../../../dev/standIns/receipts';
import { evidenceFor } from '../../../../dev/testing/signaturesEvidence';
import { initialEntries, withTick } from '../formats/answers';
import { buildSignedPdf } from './buildSignedPdf';
import { readFormBoxes } from './formBoxes';

async function drawForm() {
  const document = await PDFDocument.create();
  const [page, form] = [document.addPage([600, 800]), document.getForm()];
  const at = (y, height = 20) => ({ x: 60, y, width: 300, height, borderWidth: 0 });
  const texts = {
    'client.Full_name': 'Alice',
    Text7: '',
    f1: '',
    Fixed: 'Ours',
    Terms: 'Words. '.repeat(40),
  };
  Object.entries(texts).forEach(([name, value], index) => {
    form.createTextField(name).addToPage(page, at(700 - 100 * index, name === 'Terms' ? 90 : 20));
    form.getTextField(name).setText(value);
  });
  form.getField('client.Full_name').enableRequired();
  form.getField('Fixed').enableReadOnly();
  form.getField('f1').acroField.dict.set(PDFName.of('TU'), PDFHexString.fromText('Home address'));
  const use = form.createRadioGroup('Use');
  ['Print', 'Web'].forEach((option, index) =>
    use.addOptionToPage(option, page, at(200 - 40 * index)),
  );
  use.select('Print');
  form.createButton('Reset').addToPage('Reset', page, at(50));
  return document.save();
}

const original = await drawForm();
const fields = (await readFormBoxes(original)).map((box) => ({
  ...box,
  id: crypto.randomUUID(),
  seat: 0,
}));

it('offers the boxes that can be filled in, with their labels, places and values', () => {
  expect(fields.map(({ kind, label }) => `${kind} ${label}`)).toEqual([
    'text Full name',
    'text undefined',
    'text Home address',
    'checkbox Use: Print',
    'checkbox Use: Web',
  ]);
  const near = (value) => expect.closeTo(value, 4);
  expect(fields[0]).toMatchObject({ required: true, x: near(0.1), y: near(0.1), width: near(0.5) });

  const [name, , , print, web] = fields;
  const { ticked, texts } = initialEntries(fields);
  expect([ticked, texts]).toEqual([[print.id], { [name.id]: 'Alice' }]);
  expect(withTick(ticked, web, true, fields)).toEqual([web.id]);
});

it('labels no tick with a name or a number that was meant for a program', async () => {
  const document = await PDFDocument.create();
  const [page, form] = [document.addPage(), document.getForm()];
  form.createCheckBox('gdpr').addToPage(page);
  const gender = form.createRadioGroup('female');
  for (const option of ['1', '2']) gender.addOptionToPage(option, page);
  const boxes = await readFormBoxes(await document.save());
  expect(boxes.map(({ label }) => label)).toEqual([undefined, undefined, undefined]);
});

it.each([
  [2, undefined, 1],
  [1, 'Alice', 2],
])('under terms of version %i, leaves %s beneath an answer', async (version, left, flattened) => {
  // The second lies on the box of wording, which must stay.
  const placed = [fields[0], { ...fields[2], y: 0.55 }];
  const evidence = evidenceFor(original, { fields: placed, terms: { version } });
  const signed = await PDFDocument.load(
    await buildSignedPdf(original, evidence, devReceipts.publicKeys),
  );
  const box = signed.getForm().getTextField('client.Full_name');
  expect([box.getText(), box.acroField.getWidgets()[0].getFlags()]).toEqual([
    left,
    AnnotationFlags.Hidden,
  ]);
  expect(signed.getPage(0).node.normalizedEntries().XObject.keys()).toHaveLength(flattened);
});
