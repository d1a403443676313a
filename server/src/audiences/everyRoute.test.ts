import * as review from '@glassine/core/api/contracts/reviewVisits';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { randomUUID } from 'node:crypto';
import * as audiences from '@glassine/core/api/contracts/audiences';
import * as choosing from '@glassine/core/api/contracts/choosing';
import * as actions from '@glassine/core/api/contracts/clientActions';
import { askForMoreTime, readSender } from '@glassine/core/api/contracts/linkSender';
import * as visitors from '@glassine/core/api/contracts/visitors';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { AUDIENCES } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { linkFor, publishWedding } from '../../../dev/testing/audiences';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail, visit } from '../../../dev/testing/sharing';
import { addFiles } from '../../../dev/testing/sharingStudio';
import { markPhotos } from '../../../dev/testing/watermarks';
import { routes } from '../areas';
import { requestsArea } from '../requests/routes';
import { signaturesArea } from '../signatures/routes';

const server = await startTestServer();
afterAll(() => server.close());

const { open, id, client, guests, photos } = await publishWedding(server);
const { robe, kiss, rings, dance } = photos;
const [film] = await addFiles(open, ['film.mp4']);
await rearrangeGallery(open, id, (now, library) => addItems(now, library, [film]));
const hiding = { ids: [kiss.id], hidden: true };
await open.account.api.call(audiences.putHidden, { params: { id }, body: hiding });
await attachGuestLink(open, id, client.linkId, guests.linkId);
const urls = {
  client,
  guests,
  proofs: await linkFor(open, id, 'proofs'),
  review: await linkFor(open, id, 'review'),
};
await markPhotos(open);

// One browser holds all four links, so whatever it may do through one must not reach another.
const browserToken = newBrowserToken(primitives);
const links = {};
for (const name of AUDIENCES) links[name] = await visit(server, urls[name].url, { browserToken });

const [retouched] = await addFiles(open, ['dance.png']);
await replacePhotos(open, id, [{ oldFileId: dance.id, newFileId: retouched.id }]);
await markPhotos(open);

const OK = 'ok';
const everyone = (outcome) => AUDIENCES.map(() => outcome);
const names = ({ items }) =>
  items
    .map((item) => open.library.get(item.id).name.split('.')[0])
    .sort()
    .join(' ');
const PHOTOS = 'dance kiss rings robe';
const SEEN = ['dance film kiss rings robe', 'dance rings', PHOTOS, PHOTOS];

const calling = (endpoint, input?, read = (_reply) => OK) => ({
  endpoint,
  run: ({ api }) => api.call(endpoint, input).then(read),
});
const fetching = (endpoint, input = {}) => ({
  endpoint,
  async run({ api }) {
    const reply = await fetch(api.url(endpoint, input), { headers: api.headers() });
    return reply.ok ? reply.body.cancel().then(() => OK) : (await reply.json()).code;
  },
});
const reading = (file, rendition) =>
  fetching(visitors.readSharedFile, { params: { id: file.id, rendition } });
const acting = (action) => ({
  endpoint: actions.sendClientActions,
  async run({ api }) {
    const body = { actions: [{ id: randomUUID(), ...action }] };
    return (await api.call(actions.sendClientActions, { body })).refused[0]?.code ?? OK;
  },
});
const proving = (endpoint) => ({
  endpoint,
  run: async (_link, url) =>
    proveEmail(server, (await visit(server, url)).api, newEmail()).then(() => OK),
});
const hearting = (photo) => acting({ type: 'heart', photoId: photo.id, on: true });
const opening = (read) => calling(visitors.startVisit, { body: { exposed: false } }, read);
const album = {
  id: randomUUID(),
  nameEnc: 'AAAA',
  selectionMin: null,
  selectionMax: null,
  dueOn: null,
  isTogether: true,
  linkIds: null,
};
// The first list takes over the selection that was sent in private.
const lists = [{ ...album, id: randomUUID(), isTogether: false }, album];
async function countLists({ api }) {
  for (const body of lists)
    await open.account.api.call(choosing.putList, { params: { id, listId: body.id }, body });
  return (await api.call(choosing.readOwnLists)).lists.length;
}
const noMarker = { body: { marker: null } };
const [MISSING, OFF] = ['not_found', 'downloads_off'];

// prettier-ignore
const TABLE = [
  // Each outcome is a list: for a Client, Guests, Proofs and Review.
  ['the first page', opening(({ listing }) => names(listing)), SEEN],
  ['the count', opening(({ listing }) => listing.total), [5, 2, 4, 4]],
  ['the cover', opening(({ gallery }) => names({ items: [gallery.cover] })), ['kiss', 'rings', 'kiss', 'kiss']],
  ['the sections', opening(({ gallery }) => gallery.sections.length), [4, 2, 3, 3]],
  ['the list', calling(visitors.listSharedItems, { query: { offset: 0, limit: 9 } }, names), SEEN],
  ['a clean preview', reading(rings, 'preview'), [OK, OK, MISSING, OK]],
  ['a marked preview', reading(rings, 'marked-preview'), [MISSING, MISSING, OK, MISSING]],
  ['a hidden photo’s marked thumbnail', reading(kiss, 'marked-thumbnail'), [MISSING, MISSING, OK, MISSING]],
  ['the cover’s picture', opening(({ gallery }) => currentRendition(gallery.cover, 'preview')), ['preview', 'preview', 'marked-preview', 'preview']],
  ['a hidden thumbnail', reading(kiss, 'thumbnail'), [OK, MISSING, MISSING, OK]],
  ['a left-out thumbnail', reading(robe, 'thumbnail'), [OK, MISSING, MISSING, OK]],
  ['an original', reading(rings, 'original'), [OK, OFF, OFF, OFF]],
  ['a video', reading(film, 'original'), [OK, MISSING, MISSING, MISSING]],
  ['a download', calling(visitors.reportDownload, { body: { fileCount: 1 } }), [OK, OK, OFF, OFF]],
  ['a heart', hearting(rings), [OK, OK, OK, 'hearts_off']],
  ['a hidden photo’s heart', hearting(kiss), [OK, 'photo_gone', OK, 'hearts_off']],
  ['a comment', acting({ type: 'comment', photoId: rings.id, bodyEnc: 'AAAA' }), [OK, 'comments_off', OK, OK]],
  ['a selection', acting({ type: 'selection', photoIds: [robe.id], bodyEnc: null }), [OK, 'selections_off', 'selection_locked', 'selections_off']],
  ['own hearts', calling(actions.readOwnPicks, undefined, (picks) => picks.hearts.length), [2, 1, 2, 0]],
  ['own comments', calling(actions.readOwnPicks, undefined, (picks) => picks.comments.length > 0), [true, false, true, true]],
  ['own selections', calling(actions.readOwnPicks, undefined, (picks) => picks.selections.length), [1, 0, 1, 0]],
  ['named lists', { endpoint: choosing.readOwnLists, run: countLists }, [2, 0, 2, 0]],
  ['a pick', acting({ type: 'pick', listId: album.id, photoId: rings.id, isShared: true }), [OK, 'selections_off', OK, 'selections_off']],
  ['an approval', acting({ type: 'verdict', photoId: rings.id, versionId: rings.id, verdict: 'approval' }), ['approval_off', 'approval_off', 'approval_off', OK]],
  ['approvals', calling(review.listSharedVerdicts, undefined, (reply) => reply.verdicts.length), [0, 0, 0, 1]],
  ['versions', calling(review.listSharedVersions, { params: { photoId: dance.id } }, (reply) => reply.versions.length), [0, 0, 0, 2]],
  ['an earlier version', reading(dance, 'preview'), [MISSING, MISSING, MISSING, OK]],
  ['an earlier version, marked', reading(dance, 'marked-preview'), everyone(MISSING)],
  ['new versions', calling(review.listUnseenSwaps, undefined, (reply) => reply.swaps.length), [1, 0, 1, 1]],
  ['having seen one', calling(review.markSeen, { body: { ids: [randomUUID()] } }), everyone(OK)],
  ['what is hidden', calling(audiences.readHiddenAsClient, undefined, names), ['kiss', 'hiding_off', 'hiding_off', 'hiding_off']],
  ['hiding', calling(audiences.putHiddenAsClient, { body: hiding }), [OK, 'hiding_off', 'hiding_off', 'hiding_off']],
  ['the guests’ link', calling(audiences.readGuestLink, undefined, (reply) => reply.guestLink !== null), [true, false, false, false]],
  ['events', fetching(actions.followOwnPicks), everyone(OK)],
  ['a logo that the studio lacks', fetching(visitors.readSharedLogo), everyone(MISSING)],
  ['who sent it', calling(readSender), everyone(OK)],
  ['asking for more time', calling(askForMoreTime), everyone(OK)],
  ['a passcode', calling(visitors.enterPasscode, { body: { passcode: 'unneeded' } }), everyone(OK)],
  ['a name', calling(visitors.nameVisitor, { body: { label: 'Ana' } }), everyone(OK)],
  ['who is using the browser', calling(choosing.changePerson, { body: { label: 'Ana' } }), everyone(OK)],
  ['an open', calling(actions.logOpen, noMarker), everyone(OK)],
  ['asking for a code', proving(visitors.sendVisitorCode), everyone(OK)],
  ['giving the code', proving(visitors.verifyVisitorCode), everyone(OK)],
];

test.each(TABLE)('%s, through each kind of link', async (_name, { run }, expected) => {
  const outcomes = [];
  for (const name of AUDIENCES)
    outcomes.push(await run(links[name], urls[name].url).catch((error) => error.code ?? error));
  expect(outcomes).toEqual(expected);
});

// The access table shows that a gallery's link is refused the routes of requests and signatures.
test('the table has every route that a gallery’s link can call', () => {
  const refused = [...requestsArea.routes, ...signaturesArea.routes];
  const missing = routes
    .filter((route) => !refused.includes(route))
    .map(({ endpoint }) => endpoint)
    .filter((one) => one.access === 'link' && !TABLE.some(([, { endpoint }]) => endpoint === one));
  expect(missing.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
});
