import { resolveObjectURL } from 'node:buffer';
import { notFound, offline } from '@glassine/core/api/errors';
import { systemClock } from '@glassine/core/clock';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPictureStore, KEPT_BYTES, RETRY_MS, type Urgency } from './pictureStore';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(0);

function setUp() {
  const store = createPictureStore(systemClock);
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
      });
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
