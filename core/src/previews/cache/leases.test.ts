import { expect, test, vi } from 'vitest';
import { createLeases } from './leases';

test('an address lives while it is held, and for a few others after', async () => {
  const leases = createLeases(1);
  const released: string[] = [];
  const take = (url: string) =>
    leases.take(url, async () => ({ url, release: () => released.push(url) }));
  const [held, ...others] = ['a', 'a', 'b', 'c'].map(take);
  await Promise.all(others.map(({ url }) => url));

  for (const lease of others) lease.release();
  expect(released).toEqual(['b']);
  held!.release();
  expect([released, leases.peek('a')]).toEqual([['b', 'c'], 'a']);
});

test('a load that nobody wants is cancelled, and one that failed is tried afresh', async () => {
  const leases = createLeases(1);
  const open = vi.fn((_signal: AbortSignal) => Promise.reject(new Error('Offline')));
  leases.take('a', open).release();
  expect(open.mock.calls[0]![0].aborted).toBe(true);
  await expect(leases.take('a', open).url).rejects.toThrow('Offline');
  expect(await leases.take('a', async () => ({ url: 'ready', release() {} })).url).toBe('ready');
});
