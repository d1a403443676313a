import { brandRecord, wrappedBrandKey } from '@glassine/core/brand/formats';
import { linkBrandKey } from '@glassine/core/brand/linkBrandKey';
import { decryptWhole } from '@glassine/core/crypto/content';
import { itemRecord } from '@glassine/core/crypto/itemKeys';
import { grant, guestLinkSecret, linkedShareKey } from '@glassine/core/crypto/shareKeys';
import { fulfilled } from '@glassine/core/fulfilled';
import { galleryDetails, sectionDetails } from '@glassine/core/galleries/details';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { drawPhoto } from '../../dev/testing/pictures';
import { primitives } from '../../dev/testing/primitives';
import type { TestServer } from '../../dev/testing/server';
import { addressOf, draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { expect } from './fixtures';

const SECTIONS = { Boudoir: ['robe'], Ceremony: ['kiss', 'rings'], Party: ['dance'] };

/** A draft whose cover is the kiss. Each photo comes with the `bytes` of all its renditions. */
export async function draftWedding(server: TestServer) {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const record = { width: 480, height: 320 };
  const photos = {};
  for (const [section, names] of Object.entries(SECTIONS)) {
    const folder = await createFolder(open, shoot.id, section);
    for (const name of names) {
      const bytes = await drawPhoto(Object.keys(photos).length + 1, record);
      const file = { name: `${name}.jpg`, bytes, thumbnail: bytes, preview: bytes, record };
      photos[name] = { ...(await uploadFiles(open, [file], folder.id))[0], bytes };
    }
  }
  const design = { title: 'Ana & Tom', coverFileId: photos.kiss.id, selectionMax: 3 };
  const gallery = await draftGallery(open, { ...design, itemIds: [shoot.id], order: 'name' });
  return { open, id: gallery.id, gallery, photos };
}

export const expectTiles = (page: Page, names: string[]) =>
  expect
    .poll(() => page.locator('.tile').evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel)))
    .toEqual(names.map((name) => `${name}.jpg`));

const everyPair = (lefts, rights) => lefts.flatMap((a) => rights.map((b) => [a, b]));
const matches = (text: string, pattern: RegExp) => [...new Set(text.match(pattern))];

/** Tries every key that the link leads to on everything received, under every id that was named. */
async function decryptAll(url: string, replies: { path: string; body: Buffer }[]) {
  const isFile = ({ path }) => path.includes('/visit/files/');
  const text = replies.map((reply) => (isFile(reply) ? '' : reply.body)).join('\n');
  const { linkId, linkKey, secret } = addressOf(url);
  const ids = matches(linkId + text, /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g);
  const sealed = everyPair(ids, matches(text, /[\w+/]{38,}=*/g));
  const tryAll = (formats, keys) =>
    fulfilled(
      everyPair(everyPair(formats, keys), sealed).map(([[format, key], [id, value]]) =>
        format.open(primitives, key, id, value),
      ),
    );

  const keys = [];
  for (let found = [linkKey, linkBrandKey(linkId, secret)]; found.length > 0;) {
    keys.push(...found);
    found = await tryAll([linkedShareKey, grant, guestLinkSecret, wrappedBrandKey], found);
  }
  const pictures = everyPair(replies.filter(isFile), keys).map(([{ path, body }, key]) => {
    const [fileId, rendition] = path.split('/').slice(-2);
    return decryptWhole(primitives, { fileId, rendition, key }, new Uint8Array(body));
  });
  return {
    pictures: (await fulfilled(pictures)).map((bytes) => Buffer.from(bytes)),
    ids,
    keys: keys.map((key) => Buffer.from(key)),
    words: JSON.stringify(
      await tryAll([itemRecord, sectionDetails, galleryDetails, brandRecord], keys),
    ),
  };
}

/** Keeps all that is sent through a link from now on, and gives the function that decrypts it. */
export function recordTraffic(server: TestServer, { url, linkId }) {
  const sent = [];
  server.app.server.prependListener('request', (request, reply) => {
    if (!request.headers.authorization?.includes(linkId)) return;
    // Nothing would be found in a compressed reply.
    delete request.headers['accept-encoding'];
    const chunks = [];
    sent.push({ path: request.url, chunks });
    for (const method of ['write', 'end']) {
      const send = reply[method].bind(reply);
      reply[method] = (chunk, ...rest) => {
        if (chunk && typeof chunk !== 'function') chunks.push(Buffer.from(chunk));
        return send(chunk, ...rest);
      };
    }
  });
  return () =>
    decryptAll(
      url,
      sent.map(({ path, chunks }) => ({ path, body: Buffer.concat(chunks) })),
    );
}
