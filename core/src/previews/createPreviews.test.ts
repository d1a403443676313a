import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isCancellation } from '../cancelling';
import { MINUTE } from '../clock';
import { sourceFromBytes } from '../uploads/picking/source';
import { createPreviews } from './createPreviews';
import { NO_PREVIEWS, type PreviewSet, type PreviewSource } from './previews';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const DECODED: PreviewSet = { facts: { width: 1 }, pictures: null };

function setUp() {
  const decode = vi.fn(({ name }: PreviewSource, _signal: AbortSignal) => {
    if (name.startsWith('hangs')) return new Promise<PreviewSet>(() => undefined);
    return name.startsWith('fails')
      ? Promise.reject(new Error('Damaged'))
      : Promise.resolve(DECODED);
  });
  const previews = createPreviews({
    photo: decode,
    video: decode,
    metadata: async () => ({ facts: {} }),
    spareCores: 3,
  });
  const make = (name: string, size = 1, signal?: AbortSignal, isUrgent?: boolean) =>
    previews.make(sourceFromBytes(name, '', new Uint8Array(size)), signal, isUrgent);
  return { decode, make };
}

test('two decode at a time, and one that hangs is stopped and gives way', async () => {
  const { decode, make } = setUp();
  const all = Promise.all(
    ['hangs.jpg', 'hangs.mov', 'fails.jpg', 'fine.jpg'].map((name) => make(name)),
  );
  await vi.advanceTimersByTimeAsync(1000);
  expect(decode).toHaveBeenCalledTimes(2);
  await vi.advanceTimersByTimeAsync(MINUTE);
  const onlyRead = { ...NO_PREVIEWS, facts: { factsVersion: 1 } };
  expect(await all).toEqual([NO_PREVIEWS, onlyRead, NO_PREVIEWS, DECODED]);
  expect(decode.mock.calls[0]![1].aborted).toBe(true);
});

test('urgent files take every spare core', async () => {
  const { decode, make } = setUp();
  for (let count = 0; count < 5; count++) void make('hangs.jpg', 1, undefined, true);
  await vi.advanceTimersByTimeAsync(1000);
  expect(decode).toHaveBeenCalledTimes(3);
});

test('empty, unknown and stopped files never wait for a decoder', async () => {
  const { decode, make } = setUp();
  void make('hangs.jpg');
  void make('hangs.jpg');
  expect([await make('empty.jpg', 0), await make('layout.indd')]).toEqual([
    NO_PREVIEWS,
    NO_PREVIEWS,
  ]);
  await expect(make('fine.jpg', 1, AbortSignal.abort())).rejects.toSatisfy(isCancellation);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(decode).toHaveBeenCalledTimes(2);
});
