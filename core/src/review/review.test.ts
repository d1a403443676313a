import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { applyAction } from '../activity/applyAction';
import { primitives } from '../../../dev/testing/primitives';
import { bodyOf, commentBody, reworded, withText } from '../activity/comments';
import { commentBytes } from '../api/contracts/clientActions';
import { newKey } from '../crypto/random';
import { markAfterKey, markFrom, nextPin, pinNumbers, pointIn } from './marks';
import { photosIn } from './photoView';
import { threadsOf } from './threads';

const BOX = { x: 100, y: 50, width: 400, height: 200 };

test('a shaky tap is a pin, a drag is a stroke, and neither leaves the picture', () => {
  const path = (...places) => places.map(([x, y]) => pointIn(BOX, x, y));
  expect(markFrom(path([200, 100], [203, 104]), BOX)).toEqual([[2500, 2500]]);
  expect(markFrom(path([200, 100], [900, 0]), BOX)).toEqual([
    [2500, 2500],
    [10_000, 0],
  ]);
  expect(markAfterKey([[100, 100]], 'ArrowLeft', false)).toEqual([[0, 100]]);
  expect(markAfterKey([[100, 100]], 'ArrowDown', true)).toEqual([
    [100, 100],
    [100, 300],
  ]);
});

test('the longest words with the longest stroke fit a comment, and rewording keeps the stroke', async () => {
  const [id, key] = [randomUUID(), newKey(primitives)];
  for (const length of [199, 200, 398, 5000]) {
    const path = Array.from({ length }, (_, step) => [step ? 10_000 : 1000, 10_000]);
    const mark = markFrom(path, BOX);
    const bodyEnc = await commentBody.seal(
      primitives,
      key,
      id,
      bodyOf('\u0001'.repeat(2000), mark, 9999),
    );
    expect(commentBytes.safeParse(bodyEnc).success).toBe(true);
    const edited = { id, bodyEnc: await reworded(primitives, key, { id, bodyEnc }, 'Here') };
    expect(await withText(primitives, key, edited)).toMatchObject({
      text: 'Here',
      mark,
      pin: 9999,
    });
  }
});

test('a private pin never changes the number of a shared one', () => {
  const note = (id, isShared, versionId = 'first') => ({ id, isShared, versionId, mark: [[1, 1]] });
  const notes = [
    note('own', false),
    note('a', true),
    note('later', true, 'second'),
    note('b', true),
  ];
  expect(Object.fromEntries(pinNumbers({ comments: notes }))).toEqual({
    a: 1,
    b: 2,
    own: 3,
    later: 1,
  });
});

test('a number never passes to another pin, and two placed at once get one each', () => {
  let picks = { comments: [] };
  const numbers = () => Object.fromEntries(pinNumbers(picks));
  const act = (action) => (picks = applyAction(picks, action, 0));
  const remove = ({ id, pin }) => act({ type: 'deleteComment', commentId: id, pin });
  function place(id, { seen = picks, isShared = true } = {}) {
    const note = { id, isShared, versionId: 'first', createdAt: id.charCodeAt(0), mark: [[1, 1]] };
    picks = { ...picks, comments: [...picks.comments, { ...note, pin: nextPin(seen, 'first') }] };
    return picks.comments.at(-1);
  }

  place('a', { isShared: false });
  const b = place('b');
  remove(b);
  const seen = picks;
  const c = place('c', { seen });
  place('d', { seen });
  expect(numbers()).toEqual({ a: 1, c: 3, d: 4 });
  remove(c);
  act({ type: 'restoreComment', comment: b });
  place('e');
  expect(numbers()).toEqual({ a: 1, b: 2, d: 4, e: 5 });
});

test('the studio answers each set of readers apart', () => {
  const comments = [
    { id: 'shared', visitorId: 'ana', sharedOn: 'link' },
    { id: 'private', visitorId: 'ana', sharedOn: null },
    { id: 'no longer shared', visitorId: 'ben', sharedOn: 'old' },
    { id: 'own', visitorId: null, sharedOn: null },
  ];
  expect(
    threadsOf(comments, ['link']).map((one) => [one.readers, one.comments.map(({ id }) => id)]),
  ).toEqual([
    [{ sharedOn: 'link' }, ['shared']],
    [{ visitorId: 'ana' }, ['private']],
    [{ visitorId: 'ben' }, ['no longer shared']],
    [{}, ['own']],
  ]);
});

test('the most picked come first, and the rest keep the gallery’s order', () => {
  const photos = [0, 1, 3, 1].map((picks, id) => ({
    id,
    tally: picks ? { picks, hearts: picks } : undefined,
  }));
  const shown = (filter) => photosIn(photos, { filter, mostPickedFirst: true }).map(({ id }) => id);
  expect([shown('all'), shown('hearted')]).toEqual([
    [2, 1, 3, 0],
    [2, 1, 3],
  ]);
});
