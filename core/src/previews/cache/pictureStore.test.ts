import { resolveObjectURL } from 'node:buffer';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { notFound, offline } from '../../api/errors';
import { systemClock } from '../../clock';
import { blobUrl } from '../../downloads/browser/blobUrl';
import { createPictureStore, type Urgency } from './pictureStore';

const KEPT_BYTES = 40;
const RETRY_MS = 1000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(0);

function setUp() {
  const store = createPictureStore({
    clock: systemClock,
    keptBytes: KEPT_BYTES,
    lanes: { now: 2 },
    backOff: { firstMs: RETRY_MS, longestMs: RETRY_MS },
  });
  const asked: string[] = [];
  const loads = new Map<
    string,
    { signal: AbortSignal; answer(result: Blob | Promise<Blob>): void }
  >();

  async function hold(key: string, urgency: Urgency = 'now', small = true) {
    const load = (signal: AbortSignal) =>
      new Promise<Blob>((answer) => {
        asked.push(key);
        loads.set(key, { signal, answer });
      }).then((blob) => ({ ...blobUrl(blob), sizeBytes: blob.size }));
    const release = store.hold({ key, small, load }, { urgency, onChange() {} });
    await settle();
    return release;
  }

  async function finish(key: string, result: number | Error = 1) {
    loads
      .get(key)!
      .answer(
        result instanceof Error ? Promise.reject(result) : new Blob([new Uint8Array(result)]),
      );
    await settle();
  }

  return { store, asked, loads, hold, finish };
}

describe('the picture store', () => {
  it('leaves the connection to what is on screen until that has come', async () => {
    const { store, asked, hold, finish } = setUp();
    await Promise.all([hold('sharper', 'later'), hold('below', 'soon'), hold('seen')]);
    const onShown = vi.fn();
    void store.whenShown().then(onShown);
    await settle();
    expect(asked).toEqual(['seen']);
    expect(onShown).not.toHaveBeenCalled();

    await finish('seen');
    expect(asked).toEqual(['seen', 'below']);
    expect(onShown).toHaveBeenCalled();
    await finish('below');
    expect(asked).toEqual(['seen', 'below', 'sharper']);
  });

  it('never asks for what was scrolled past, and stops a large picture that nobody wants', async () => {
    const { asked, loads, hold } = setUp();
    const releases = [await hold('large', 'now', false), await hold('passed', 'soon')];
    releases.forEach((release) => release());
    await settle();
    expect(asked).toEqual(['large']);
    expect(loads.get('large')!.signal.aborted).toBe(true);
  });

  it('keeps loading a picture whose urgency changes', async () => {
    const { asked, loads, hold } = setUp();
    (await hold('next', 'soon', false))();
    await hold('next', 'now', false);
    expect(asked).toEqual(['next']);
    expect(loads.get('next')!.signal.aborted).toBe(false);
  });

  it('frees the pictures longest out of sight, and never one that is held', async () => {
    const { store, hold, finish } = setUp();
    const urls = [];
    for (const key of ['held', 'oldest', 'older', 'newest']) {
      const release = await hold(key);
      await finish(key, KEPT_BYTES / 2);
      urls.push(store.peek(key).url!);
      if (key !== 'held') release();
    }
    await settle();
    expect(urls.map((url) => Boolean(resolveObjectURL(url)))).toEqual([true, false, true, true]);
  });

  it('shares one address until its last holder lets go, or until it is told to forget it', async () => {
    const { store, asked, hold, finish } = setUp();
    const [first, second] = [await hold('a'), await hold('a')];
    await finish('a', 2 * KEPT_BYTES);
    const { url } = store.peek('a');
    first();
    await settle();
    expect([asked, Boolean(resolveObjectURL(url))]).toEqual([['a'], true]);

    store.forgetAll('a');
    expect(resolveObjectURL(url)).toBeUndefined();
    await hold('a');
    await finish('a');
    second();
    await settle();
    expect(resolveObjectURL(store.peek('a').url)).toBeDefined();
  });

  it('tries again after losing the connection, but not after a refusal', async () => {
    const { store, asked, hold, finish } = setUp();
    await Promise.all([hold('cut'), hold('gone')]);
    await finish('cut', offline());
    await finish('gone', notFound('file'));
    await vi.advanceTimersByTimeAsync(RETRY_MS);
    await finish('cut');
    expect(asked).toEqual(['cut', 'gone', 'cut']);
    expect(store.peek('cut')).toMatchObject({ url: expect.any(String), error: undefined });
    expect(store.peek('gone').error).toMatchObject({ status: 404 });
  });
});
