import { resumeClientMails } from '@glassine/core/api/contracts/clientMails';
import { markSeen } from '@glassine/core/api/contracts/reviewVisits';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { replacePhotos, undoSwaps } from '@glassine/core/galleries/replacePhotos';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { linkFor } from '../../../dev/testing/audiences';
import { addList, arriveToChoose } from '../../../dev/testing/choosing';
import { replyAs } from '../../../dev/testing/review';
import { startTestServer } from '../../../dev/testing/server';
import { addFiles } from '../../../dev/testing/sharingStudio';
import { mailClientNews, remindOfLists } from './mailClients';

const server = await startTestServer();
afterAll(() => server.close());

async function setUp() {
  const shoot = await publishShoot(server);
  const { open, owner, gallery, photos } = shoot;
  async function arrive(name, url = shoot.url) {
    const email = newEmail();
    return { ...(await arriveToChoose(server, url, name, { email })), email };
  }
  return {
    ...shoot,
    arrive,
    ana: await arrive('Ana'),
    reply: ({ visitor }) =>
      replyAs(owner, gallery, { photoId: photos[0], visitorId: visitor.id }, 'Warmer now'),
    async swap(oldFileId) {
      server.clock.advance(1000);
      const [{ id: newFileId }] = await addFiles(open, ['retouched.jpg']);
      await replacePhotos(open, gallery.id, [{ oldFileId, newFileId }]);
      return { oldFileId, newFileId };
    },
    async mailsTo({ email }) {
      await mailClientNews.run(server.ctx, { galleryId: gallery.id });
      await remindOfLists.run(server.ctx);
      await server.jobsDone();
      return server.mail.received.filter(({ to, headers }) => to === email && headers);
    },
  };
}

test('a run of replies and versions makes one mail, which counts only what is unread', async () => {
  const { ana, arrive, reply, swap, mailsTo, open, gallery, url, photos } = await setUp();
  const [ben, guest] = [
    await arrive('Ben'),
    await arrive('Rosa', (await linkFor(open, gallery.id, 'guests')).url),
  ];
  await ana.api.call(markSeen, { body: { ids: [await reply(ana)] } });
  await reply(ana);
  await reply(ana);
  await swap(photos[0]);
  await undoSwaps(open, gallery.id, [await swap(photos[1])]);
  const waiting = await server.pool.query('select from graphile_worker.jobs where key = $1', [
    `mailClientNews:${gallery.id}`,
  ]);
  expect(waiting.rowCount).toBe(1);

  const [mail] = await mailsTo(ana);
  expect(mail.subject).toMatch(/ left you 2 replies and updated a photo$/);
  expect(mail.text).toContain('Open the link in their message');
  for (const secret of [
    ...url.split('/s/')[1].split('#'),
    gallery.title,
    'DSC_',
    'retouched',
    'Warmer',
  ])
    expect(JSON.stringify(mail)).not.toContain(secret);
  expect(await mailsTo(ben)).toMatchObject([{ subject: expect.not.stringContaining('repl') }]);
  expect(await mailsTo(guest)).toEqual([]);

  await reply(ana);
  expect(await mailsTo(ana)).toHaveLength(1);
});

test('one who looked at only part of a mail’s news still hears of the next reply', async () => {
  const { ana, reply, swap, mailsTo, photos } = await setUp();
  const first = await reply(ana);
  await swap(photos[1]);
  expect(await mailsTo(ana)).toHaveLength(1);

  await ana.api.call(markSeen, { body: { ids: [first] } });
  await reply(ana);
  expect((await mailsTo(ana)).map(({ subject }) => subject)).toContainEqual(
    expect.stringMatching(/ left you a reply$/),
  );
});

test('one click stops the mails, and a revoked link gets none', async () => {
  const { ana, reply, mailsTo, owner, linkId } = await setUp();
  async function mailsAfterReply() {
    server.clock.advance(2 * DAY);
    await reply(ana);
    return mailsTo(ana);
  }
  const [{ headers, text }] = await mailsAfterReply();
  const body = new URLSearchParams(headers['List-Unsubscribe-Post']);
  const stopped = await fetch(headers['List-Unsubscribe'].slice(1, -1), { method: 'POST', body });
  expect([stopped.status, (await mailsAfterReply()).length]).toEqual([200, 1]);

  await ana.api.call(resumeClientMails, { params: { id: text.split('/s/stop#')[1] } });
  expect(await mailsAfterReply()).toHaveLength(2);
  await owner.api.call(revokeLink, { params: { id: linkId } });
  expect(await mailsAfterReply()).toHaveLength(2);
});

test('those who have yet to send a list are reminded once before it is due', async () => {
  const { ana, arrive, mailsTo, owner, gallery, photos } = await setUp();
  const ben = await arrive('Ben');
  const dueOn = new Date(server.clock.now() + 5 * DAY).toISOString().slice(0, 10);
  const album = await addList(owner, gallery, 'Album', { dueOn });
  await ben.pick(album, photos[0]);
  await ben.sendList(album);
  expect(await mailsTo(ana)).toEqual([]);

  server.clock.advance(2 * DAY);
  expect(await mailsTo(ana)).toMatchObject([{ subject: expect.stringContaining('is due on') }]);
  server.clock.advance(2 * DAY);
  expect([(await mailsTo(ana)).length, await mailsTo(ben)]).toEqual([1, []]);
});
