import { randomUUID } from 'node:crypto';
import { replyToClient } from '@glassine/core/api/contracts/activity';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { STANDARD_RIGHTS } from '@glassine/core/rules/linkRights';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

const codes = async (refusals) => (await refusals).map(({ code }) => code);
const linkWith = ({ open, gallery }, rights) =>
  publishWithLink(open, gallery.id, { ...OPEN_TO_ANYONE, rights });

test('a change sets only the rights that it names, and a replacement keeps them', async () => {
  const { open, owner, url, linkId } = await publishShoot(server, 1);
  const change = (body) => owner.api.call(changeLink, { params: { id: linkId }, body });
  expect(await visit(server, url)).toMatchObject({ allowDownload: true, rights: STANDARD_RIGHTS });

  await Promise.all([change({ allowDownload: false }), change({ rights: { comments: false } })]);
  expect(await visit(server, (await renewLink(open, linkId)).url)).toMatchObject({
    allowDownload: false,
    rights: { ...STANDARD_RIGHTS, downloads: 'none', comments: false },
  });
});

test('a web-size link gives no original, and no video or PDF until they are let in', async () => {
  const open = await newStudio(server);
  const files = await addFiles(open, ['a.jpg', 'b.mp4', 'c.pdf', 'd.svg']);
  const itemIds = files.map(({ id }) => id);
  const settings = { rights: { downloads: 'web', wholeFiles: false } };

  for (const { url, linkId } of [
    await shareItems(open, itemIds, settings),
    await publishGallery(open, { title: 'Guests', itemIds, link: settings }),
  ]) {
    const link = await visit(server, url);
    expect([link.listing.total, await namesSeen(link)]).toEqual([1, ['a.jpg']]);
    await expect(readText(link, files[0])).rejects.toMatchObject({ code: 'downloads_off' });
    await expect(readText(link, files[1])).rejects.toMatchObject({ status: 404 });
    await link.api.call(reportDownload, { body: { fileCount: 1 } });

    const body = { rights: { wholeFiles: true } };
    await open.account.api.call(changeLink, { params: { id: linkId }, body });
    expect(await readText(link, files[1])).toBe('original of b.mp4');
  }
});

test.each(['hearts', 'comments', 'selections'])(
  'a link without %s refuses only them',
  async (right) => {
    const shoot = await publishShoot(server, 1);
    const [photo] = shoot.photos;
    const ana = await arriveAs(server, (await linkWith(shoot, { [right]: false })).url, 'Ana');
    const refused = [ana.heart(photo), ana.comment(photo, 'Lovely'), ana.select([photo])].map(
      codes,
    );
    expect((await Promise.all(refused)).flat()).toEqual([`${right}_off`]);
  },
);

test('an action records its link, and a reply that of its comment', async () => {
  const shoot = await publishShoot(server, 1);
  const { owner, gallery, photos } = shoot;
  const second = await linkWith(shoot, {});
  const [ana, ben] = [
    await arriveAs(server, shoot.url, 'Ana'),
    await arriveAs(server, second.url, 'Ben'),
  ];
  await ana.heart(photos[0]);
  await ana.select(photos);
  await ben.comment(photos[0], 'Warmer?');
  await owner.api.call(replyToClient, {
    params: { id: gallery.id },
    body: { id: randomUUID(), bodyEnc: 'AAAA', visitorId: ben.visitor.id, photoId: photos[0] },
  });

  const { rows } = await server.pool.query(
    'select link_id from client_actions where gallery_id = $1 order by sequence',
    [gallery.id],
  );
  expect(rows.map((row) => row.link_id)).toEqual([
    shoot.linkId,
    shoot.linkId,
    second.linkId,
    second.linkId,
  ]);
});
