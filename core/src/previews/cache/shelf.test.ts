import { expect, test } from 'vitest';
import { memoryStore } from '../../../../dev/standIns/memoryDevice';
import type { Bytes } from '../../bytes';
import { systemClock } from '../../clock';
import { openShelf } from './shelf';

test('the least recently used make room, also after a restart', async () => {
  const disk = new Map<string, Bytes>();
  let time = 0;
  const options = {
    store: memoryStore(disk),
    prefix: 'p/',
    maxBytes: 30,
    clock: { ...systemClock, now: () => ++time },
  };
  const kept = () => [...disk.keys()].map((key) => key[2]).join('');

  const shelf = openShelf(options);
  for (const name of 'aabc') await shelf.put(name, new Uint8Array(10));
  await shelf.get('a');
  await shelf.put('d', new Uint8Array(10));
  expect(kept()).toBe('acd');

  await openShelf(options).put('e', new Uint8Array(15));
  expect(kept()).toBe('de');
});
