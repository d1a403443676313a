import { randomUUID } from 'node:crypto';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { HOUR } from '@glassine/core/clock';
import { replacePhotos, undoSwaps } from '@glassine/core/galleries/replacePhotos';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { addList, arriveToChoose } from '../../../dev/testing/choosing';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail } from '../../../dev/testing/sharing';
import { addFiles } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

const sorted = (values) => [...values].sort();

/** Three browsers on one link, with a model of what each person should find there. */
async function newWorld() {
  const { open, owner, gallery, url, photos } = await publishShoot(server, 3);
  const lists = [
    await addList(owner, gallery, 'Album', { isTogether: true }),
    await addList(owner, gallery, 'Prints'),
  ];
  const browsers = await Promise.all(
    ['A', 'B', 'C'].map((name) => arriveToChoose(server, url, name)),
  );
  const newList = () => ({ picks: new Set(), sent: undefined });
  const album = newList();
  const people = browsers.map(() => ({
    hearts: new Set(),
    comments: new Set(),
    lists: [album, newList()],
  }));
  const [email, swaps, everSent] = [newEmail(), photos.map(() => []), []];
  let confirmed;

  const moves = {
    async heart({ browser, person, photoId }) {
      const on = !person.hearts.delete(photoId);
      if (on) person.hearts.add(photoId);
      await browser.heart(photoId, on);
    },
    async comment({ browser, person, photoId }) {
      const id = randomUUID();
      person.comments.add(`${id} ${photoId}`);
      await browser.comment(photoId, 'A note', id);
    },
    async deleteAndUndo({ browser }) {
      const [comment] = (await browser.api.call(readOwnPicks)).comments;
      if (!comment) return;
      await browser.send({ id: randomUUID(), type: 'deleteComment', commentId: comment.id });
      await browser.send({ id: randomUUID(), type: 'restoreComment', comment });
    },
    async pick({ browser, held, list, photoId }) {
      if (!held.sent) held.picks.add(photoId);
      await browser.pick(list, photoId);
    },
    async unpick({ browser, held, list, photoId }) {
      if (!held.sent) held.picks.delete(photoId);
      await browser.unpick(list, photoId);
    },
    async send(move) {
      const { browser, held, list } = move;
      await moves.pick(move);
      if (!held.sent) everSent.push((held.sent = sorted(held.picks)));
      await browser.sendList(list);
    },
    async swap({ photo, photoId }) {
      const [file] = await addFiles(open, [`${randomUUID()}.jpg`]);
      const pair = { oldFileId: swaps[photo].at(-1)?.newFileId ?? photoId, newFileId: file.id };
      swaps[photo].push(pair);
      await replacePhotos(open, gallery.id, [pair]);
    },
    async undoSwap({ photo }) {
      if (swaps[photo].length > 0) await undoSwaps(open, gallery.id, [swaps[photo].pop()]);
    },
    async confirm({ browser, person, who }) {
      if (person === confirmed) return;
      server.clock.advance(HOUR);
      await proveEmail(server, browser.api, email);
      people[who] = confirmed ??= person;
      for (const name of ['hearts', 'comments'])
        person[name].forEach((one) => confirmed[name].add(one));
      person.lists[1].picks.forEach((photoId) => confirmed.lists[1].picks.add(photoId));
      confirmed.lists[1].sent ??= person.lists[1].sent;
    },
  };

  async function check() {
    for (const [who, browser] of browsers.entries()) {
      const [{ hearts, comments }, { sendings }] = [
        await browser.api.call(readOwnPicks),
        await browser.lists(),
      ];
      expect(sorted(hearts)).toEqual(sorted(people[who].hearts));
      expect(sorted(comments.map(({ id, photoId }) => `${id} ${photoId}`))).toEqual(
        sorted(people[who].comments),
      );
      for (const [index, list] of lists.entries()) {
        const { picks, sent } = people[who].lists[index];
        expect(sorted(await browser.holds(list))).toEqual(sorted(picks));
        expect(sendings.find(({ listId }) => listId === list.id)?.photoIds.sort()).toEqual(sent);
      }
    }
    const { rows } = await server.pool.query(
      `select photo_ids from client_actions where gallery_id = $1 and type = 'selection' order by sequence`,
      [gallery.id],
    );
    expect(rows.map((row) => sorted(row.photo_ids))).toEqual(everSent);
  }

  const play = ({ move, who, photo, list }) =>
    moves[move]({
      who,
      photo,
      browser: browsers[who],
      person: people[who],
      photoId: photos[photo],
      list: lists[list],
      held: people[who].lists[list],
    });
  return { play, check };
}

const step = fc.record({
  move: fc.constantFrom(
    'heart',
    'heart',
    'comment',
    'deleteAndUndo',
    'pick',
    'pick',
    'unpick',
    'send',
    'swap',
    'undoSwap',
    'confirm',
  ),
  who: fc.nat(2),
  photo: fc.nat(2),
  list: fc.nat(1),
});

test('no order of picks, swaps, undos and merges loses a heart or comment, or alters a sent list', async () => {
  const bothSent = ['send', 'confirm'].flatMap((move) =>
    [0, 1].map((who) => ({ move, who, photo: who, list: 1 })),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (steps) => {
      const { play, check } = await newWorld();
      for (const one of steps) await play(one);
      await check();
    }),
    { seed: 17, numRuns: 10, endOnFailure: true, examples: [[bothSent]] },
  );
});
