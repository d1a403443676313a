import { expect, test, vi } from 'vitest';
import { askTogether } from './askTogether';

/** A database whose queries wait to be answered. */
function slowDatabase() {
  const [db, queries] = [{}, []];
  const query = (keys) =>
    new Promise((resolve, fail) => {
      const answer = (value) => resolve(keys.map((asked) => ({ asked, value })));
      queries.push({ keys, answer, fail });
    });
  const ask = (key, question = 'gates') => askTogether(db, question, key, query);
  const nth = (index) => vi.waitUntil(() => queries[index], 10_000);
  return { ask, nth };
}

test('calls made together share a query, and one made after it has begun gets a fresh one', async () => {
  const { ask, nth } = slowDatabase();
  const early = [ask('ana'), ask('ben'), ask('ana')];
  const first = await nth(0);
  expect(first.keys).toEqual(['ana', 'ben']);

  const late = ask('ana');
  first.answer('open');
  (await nth(1)).answer('revoked');
  expect(await Promise.all([...early, late])).toEqual([
    { asked: 'ana', value: 'open' },
    { asked: 'ben', value: 'open' },
    { asked: 'ana', value: 'open' },
    { asked: 'ana', value: 'revoked' },
  ]);
});

test('a query has at most 50 keys, and another question does not wait for it', async () => {
  const { ask, nth } = slowDatabase();
  for (let guest = 0; guest < 60; guest++) void ask(`guest ${guest}`);
  void ask('photo', 'files');
  expect((await nth(0)).keys).toHaveLength(50);
  expect((await nth(1)).keys).toEqual(['photo']);
  (await nth(0)).answer('open');
  expect((await nth(2)).keys).toHaveLength(10);
});

test('a query that fails fails only its own calls', async () => {
  const { ask, nth } = slowDatabase();
  const failing = ask('ana');
  const first = await nth(0);
  const next = ask('ben');
  first.fail(new Error('Connection lost'));
  await expect(failing).rejects.toThrow('Connection lost');
  (await nth(1)).answer('open');
  expect(await next).toEqual({ asked: 'ben', value: 'open' });
});
