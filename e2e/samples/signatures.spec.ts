import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { Bytes } from '@glassine/core/bytes';
import { groupBy } from '@glassine/core/lists';
import {
  FIELD_KINDS,
  toPoints,
  type Field,
  type Size,
} from '@glassine/core/signatures/formats/fields';
import { readFormBoxes } from '@glassine/core/signatures/pdf/formBoxes';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { sign } from '@glassine/core/signatures/signerVisit';
import sharp from 'sharp';
import { devReceipts } from '../../dev/standIns/receipts';
import { newStudio } from '../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
} from '../../dev/testing/signatures';
import { drawAgreement } from '../../dev/testing/signaturesDocuments';
import { cornerInk } from '../../dev/testing/signaturesEvidence';
import { expect, test } from '../support/fixtures';
import { downloadBy, firstPage, openSignerLink } from '../support/signatures';

const PIXELS_PER_POINT = 2;
const TOLERANCE_POINTS = 2;
/** How far around its box a field's ink is looked for. Fields are further apart than this. */
const REACH_POINTS = 10;
const FIELD_HEIGHT = 24;
/** Like the corner ink, these letters are heavier at the top, which shows which way is up. */
const TOP_HEAVY = 'TFT PFT';

/** Pages of four sizes, each turned another way, cropped, and away from the origin. */
async function drawAwkwardPages() {
  const document = await PDFDocument.load(await drawAgreement('Awkward pages', 4));
  document.getPages().forEach((page, index) => {
    page.setMediaBox(-40 * index, 25 * index, 595 + 90 * index, 842 - 60 * index);
    page.setCropBox(20, 90, 480 + 30 * index, 700 - 70 * index);
    page.setRotation(degrees(270 - 90 * index));
  });
  return (await document.save()) as Bytes;
}

/** A tinted stamp lies over the page's top half, and so over or beside several of the fields. */
async function drawStampedPage() {
  const document = await PDFDocument.load(await drawAgreement('Stamped page', 1));
  const { context } = document;
  const picture = context.stream('1 0.8 0.5 rg 0 0 1 1 re f', {
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
  });
  const AP = { N: context.register(picture) };
  const stamp = context.obj({
    Type: 'Annot',
    Subtype: 'Stamp',
    Rect: [5, 420, 590, 835],
    F: 4,
    AP,
  });
  document.getPage(0).node.addAnnot(context.register(stamp));
  return (await document.save()) as Bytes;
}

function listSamples(): [name: string, read: () => Promise<Bytes>][] {
  const folder = process.env.SAMPLES_DIR;
  if (!folder) throw new Error('Set SAMPLES_DIR to a folder of samples.');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.pdf$/i.test(name))
    .map((name) => [name, async () => new Uint8Array(readFileSync(path.join(folder, name)))]);
}

function run(tool: string, ...options: string[]) {
  const { stdout, stderr, status, error } = spawnSync(tool, options, { maxBuffer: 2 ** 28 });
  if (error) throw error;
  return { status, text: String(stdout), complaints: String(stderr) };
}

/** What other tools make of the file: its pages, and why we should refuse it, if we should. */
function judge(file: string) {
  const { text, complaints, status } = run('pdfinfo', file);
  const pageCount = Number(/^Pages: +(\d+)/m.exec(text)?.[1]);
  const causes = {
    pdf_too_large: readFileSync(file).length > 50e6,
    pdf_needs_password: complaints.includes('Incorrect password'),
    pdf_damaged: status !== 0,
    pdf_forbids_changes: text.includes('change:no'),
    pdf_too_long: pageCount > 500,
  };
  return { pageCount, refusal: Object.entries(causes).find(([, holds]) => holds)?.[0] };
}

/** qpdf's complaints, without the file's name and the places in it. */
const faultsIn = (file: string) =>
  run('qpdf', '--check', file)
    .complaints.split('\n')
    .filter(Boolean)
    .map((line) => line.replaceAll(file, '').replace(/\(.*?\)|\d+/g, ''));

/** Poppler's, likewise. */
const warningsFor = (file: string) =>
  [run('pdfinfo', file), run('pdftotext', file, '-'), run('pdftoppm', '-r', '5', file)]
    .flatMap(({ complaints }) => complaints.split('\n'))
    .map((line) => line.replace(/\d+/g, ''));

function expectNoNewFault(originalFile: string, signedFile: string) {
  for (const find of [faultsIn, warningsFor]) {
    const known = find(originalFile);
    expect(find(signedFile).filter((fault) => !known.includes(fault))).toEqual([]);
  }
}

/** The boxes that qpdf finds to fill in: not read-only, not a button and not yet signed. */
function boxesIn(file: string) {
  const { text } = run('qpdf', '--json', '--json-key=acroform', file);
  return (JSON.parse(text || '{}').acroform?.fields ?? []).filter(
    ({ fieldtype, fieldflags, value }) =>
      !(fieldflags & 0x10001) && !(fieldtype === '/Sig' && value),
  );
}

function render(file: string, page: number, ...more: string[]) {
  const only = ['-f', `${page + 1}`, '-l', `${page + 1}`];
  const options = ['-cropbox', '-gray', '-png', '-r', `${72 * PIXELS_PER_POINT}`, ...only];
  return execFileSync('pdftoppm', [...options, '-q', ...more, file], { maxBuffer: 2 ** 28 });
}

const pixelsOf = (png: Buffer) =>
  sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
type Pixels = Awaited<ReturnType<typeof pixelsOf>>;

/**
 * With and without its annotations. Under a field, a form's empty box goes and a stamp sinks into
 * the page, so the field's ink is only what differs from both.
 */
async function unsignedPage(file: string, page: number) {
  const { data: bare } = await pixelsOf(render(file, page, '-hide-annotations'));
  return { ...(await pixelsOf(render(file, page))), bare };
}
type Unsigned = Awaited<ReturnType<typeof unsignedPage>>;

const pointsOf = ({ info }: Pixels): Size => ({
  width: info.width / PIXELS_PER_POINT,
  height: info.height / PIXELS_PER_POINT,
});

/** One of each kind, on a diagonal from the top left to the bottom right. */
const fieldsAcross = (page: number, size: Size): Field[] =>
  FIELD_KINDS.map((kind, index) => {
    const width =
      (kind === 'checkbox' || kind === 'initials' ? 1 : 4) * (FIELD_HEIGHT / size.width);
    const height = FIELD_HEIGHT / size.height;
    const along = 0.03 + (0.94 * index) / (FIELD_KINDS.length - 1);
    const box = { x: along * (1 - width), y: along * (1 - height), width, height };
    return { id: crypto.randomUUID(), kind, seat: 0, page, ...box, required: true };
  });

/** The points at which the two pictures differ, in and around a field. */
function inkOf(field: Field, before: Unsigned, after: Pixels) {
  const { width, height } = before.info;
  const box = toPoints(field, { width, height });
  const reach = REACH_POINTS * PIXELS_PER_POINT;
  const ink = { xs: [] as number[], ys: [] as number[] };
  for (let y = Math.round(box.y - reach); y < box.y + box.height + reach; y++) {
    for (let x = Math.round(box.x - reach); x < box.x + box.width + reach; x++) {
      const pixel = y * width + x;
      const differsFrom = (other: Buffer) => Math.abs(other[pixel]! - after.data[pixel]!) > 24;
      if (![before.data, before.bare].every(differsFrom)) continue;
      ink.xs.push((x + 0.5) / PIXELS_PER_POINT);
      ink.ys.push((y + 0.5) / PIXELS_PER_POINT);
    }
  }
  return ink;
}

function expectInPlace(field: Field, before: Unsigned, after: Pixels) {
  const { kind } = field;
  const what = `${kind} on page ${field.page + 1}`;
  const { x, y, width, height } = toPoints(field, pointsOf(before));
  const { xs, ys } = inkOf(field, before, after);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), ys[0]!, ys.at(-1)!];

  // Words start at the left, halfway down. The other kinds fill their box.
  const errors = ['name', 'date', 'text'].includes(kind)
    ? [left - x, (top + bottom) / 2 - (y + height / 2)]
    : [left - x, top - y, right - (x + width), bottom - (y + height)];
  expect.soft(Math.max(...errors.map(Math.abs)), what).toBeLessThanOrEqual(TOLERANCE_POINTS);
  if (kind === 'date' || kind === 'checkbox') return;
  expect.soft(ys[ys.length >> 1], `${what} is upright`).toBeLessThan((top + bottom) / 2);
}

for (const [name, read] of [
  ['awkward pages', drawAwkwardPages] as const,
  ['a stamped page', drawStampedPage] as const,
  ...listSamples(),
]) {
  test(`${name} is signed with every field in place, or refused with its cause`, async ({
    page,
    server,
  }, testInfo) => {
    const [originalFile, signedFile] = ['original', 'signed'].map((stem) =>
      testInfo.outputPath(`${stem}.pdf`),
    ) as [string, string];
    const studio = await newStudio(server);
    const bytes = await read();
    writeFileSync(originalFile, bytes);
    const { pageCount, refusal } = judge(originalFile);
    if (refusal) {
      await expect(requestSignatures(studio, { bytes })).rejects.toMatchObject({ code: refusal });
      return;
    }

    const indexes = new Set([0, 1, 2, pageCount - 1].filter((index) => index < pageCount));
    const sheets = await Promise.all(
      [...indexes].map(async (index) => {
        const before = await unsignedPage(originalFile, index);
        return { index, before, fields: fieldsAcross(index, pointsOf(before)) };
      }),
    );
    const fields = sheets.flatMap((sheet) => sheet.fields);
    const sent = await requestSignatures(studio, { bytes, fields });
    expect((await requestOf(studio, sent)).document.hasSeal).toBe(
      run('pdfsig', '-nocert', originalFile).text.includes('Signed Ranges'),
    );

    // Fields are placed on what pdf.js shows, so that must be the page that poppler measures.
    await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
    const { width, height } = sheets[0]!.before.info;
    // A canvas has no box while a sharper one is taking its place.
    await expect
      .poll(async () => {
        const shown = await firstPage(page).locator('canvas').boundingBox();
        return shown ? shown.height / shown.width : 0;
      })
      .toBeCloseTo(height / width, 2);

    await sign(await openAsSigner(server, sent), {
      ...(await fillIn(fields, TOP_HEAVY)),
      signature: cornerInk(400, 100),
      initials: cornerInk(100, 100),
    });
    const signed = await settleAndRead(studio, sent);
    writeFileSync(signedFile, signed);
    for (const sheet of sheets) {
      const after = await pixelsOf(render(signedFile, sheet.index));
      for (const field of sheet.fields) expectInPlace(field, sheet.before, after);
    }

    expectNoNewFault(originalFile, signedFile);
    const wordsIn = (file: string) => run('pdftotext', '-raw', file, '-').text.split(/\s+/);
    const kept = new Set(wordsIn(signedFile));
    expect(wordsIn(originalFile).filter((word) => !kept.has(word))).toEqual([]);
    expect((await verifySignedPdf(signed, devReceipts.publicKeys)).outcome).toBe('genuine');

    await page.reload();
    const copy = await downloadBy(page, 'Download signed copy');
    expect(copy.bytes.equals(signed), 'the signer builds the same bytes').toBe(true);
  });
}

for (const [name, read] of listSamples()) {
  const originalFile = path.join(process.env.SAMPLES_DIR!, name);
  const own = judge(originalFile).refusal ? [] : boxesIn(originalFile);
  if (own.length === 0) continue;

  test(`${name} is filled in and signed by its own boxes`, async ({ server }, testInfo) => {
    const bytes = await read();
    const fields = (await readFormBoxes(bytes)).map((box) => ({
      ...box,
      id: crypto.randomUUID(),
      seat: 0,
    }));
    expect(fields).toHaveLength(own.length);

    const studio = await newStudio(server);
    const sent = await requestSignatures(studio, { bytes, fields });
    const typed = fields.filter(({ kind }) => kind === 'text');
    const texts = Object.fromEntries(typed.map(({ id }, index) => [id, { text: `Q${index}Z` }]));
    await sign(await openAsSigner(server, sent), { ...(await fillIn(fields, 'Ana')), texts });
    const signed = await settleAndRead(studio, sent);
    const signedFile = testInfo.outputPath('signed.pdf');
    writeFileSync(signedFile, signed);

    for (const [page, onPage] of groupBy(fields, (field) => field.page)) {
      const before = await unsignedPage(originalFile, page);
      const after = await pixelsOf(render(signedFile, page));
      for (const field of onPage) {
        const { x, y, width, height } = toPoints(field, pointsOf(before));
        const { xs, ys } = inkOf(field, before, after);
        const isInside = (across, at) =>
          across > x && across < x + width && ys[at] > y && ys[at] < y + height;
        expect.soft(xs.some(isInside), `${field.label ?? field.kind} has its answer`).toBe(true);
      }
    }
    const words = run('pdftotext', '-raw', signedFile, '-').text;
    for (const { text } of Object.values(texts)) expect(words).toContain(text);
    for (const { value } of own.filter(({ value }) => /^u:./.test(value)))
      expect(words, 'an answer replaces what the box held').not.toContain(value.slice(2));
    expectNoNewFault(originalFile, signedFile);
    expect((await verifySignedPdf(signed, devReceipts.publicKeys)).outcome).toBe('genuine');
  });
}
