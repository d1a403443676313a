import { mkdir, open, opendir, readdir, rm, stat, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import { LostObjectError, StoreFullError, requireSize, type ObjectStore } from './objectStore';

const BUFFER_BYTES = 512 * 1024;
const SHARD_LENGTH = 2;

const codeOf = (error: unknown): string => String((error as NodeJS.ErrnoException).code);

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** A socket gives 64 kB at a time, and handing each to the thread pool costs more than writing it. */
function inBatches(handle: FileHandle, size: number): Writable {
  const batch: Buffer[] = [];
  let [batchBytes, allBytes] = [0, 0];

  async function flush(): Promise<void> {
    const { bytesWritten } = await handle.writev(batch);
    // A disk that fills up takes what fits without an error. Writing the rest raises it.
    if (bytesWritten < batchBytes)
      await handle.writeFile(Buffer.concat(batch).subarray(bytesWritten));
    batch.length = batchBytes = 0;
  }

  return new Writable({
    write(chunk: Buffer, _encoding, done) {
      batch.push(chunk);
      batchBytes += chunk.length;
      allBytes += chunk.length;
      if (batchBytes < BUFFER_BYTES) done();
      else flush().then(() => done(), done);
    },
    final: callbackify(() => flush().then(() => requireSize(size, allBytes))),
    highWaterMark: BUFFER_BYTES / 4,
  });
}

async function create(root: string, file: string): Promise<FileHandle> {
  try {
    return await open(file, 'w');
  } catch (error) {
    if (codeOf(error) !== 'ENOENT') throw error;
    if (await mkdir(path.dirname(file), { recursive: true })) await syncFolder(root);
    return open(file, 'w');
  }
}

async function write(handle: FileHandle, body: Readable, size: number): Promise<void> {
  try {
    await pipeline(body, inBatches(handle, size));
    await handle.datasync();
  } finally {
    await handle.close();
  }
}

async function sizeOf(file: string): Promise<number | null> {
  try {
    return (await stat(file)).size;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return null;
    throw error;
  }
}

export function objectPath(root: string, key: string): string {
  if (!/^\w\w[\w.-]*$/.test(key)) throw new Error(`Not an object key: ${key}`);
  return path.join(root, key.slice(0, SHARD_LENGTH), key);
}

/** Objects as files, spread over subfolders named after the start of their keys. */
export function createDiskObjects(root: string): ObjectStore {
  const fileOf = (key: string): string => objectPath(root, key);

  return {
    async put(key, body, size) {
      const file = fileOf(key);
      try {
        await write(await create(root, file), body, size);
        await syncFolder(path.dirname(file));
      } catch (error) {
        await rm(file, { force: true });
        throw ['ENOSPC', 'EDQUOT'].includes(codeOf(error)) ? new StoreFullError(error) : error;
      }
    },
    async get(key, range) {
      const handle = await open(fileOf(key)).catch((error: unknown) => {
        throw codeOf(error) === 'ENOENT' ? new LostObjectError(key) : error;
      });
      if (range && (await handle.stat()).size < range.end) {
        await handle.close();
        throw new LostObjectError(key);
      }
      const span = range && { start: range.start, end: range.end - 1 };
      return handle.createReadStream({ ...span, highWaterMark: BUFFER_BYTES });
    },
    async delete(keys) {
      for (const key of keys) await rm(fileOf(key), { force: true });
    },
    async *list() {
      await mkdir(root, { recursive: true });
      const shards = (await readdir(root)).filter((name) => name.length === SHARD_LENGTH);
      for (const shard of shards) {
        for await (const { name } of await opendir(path.join(root, shard))) {
          const size = await sizeOf(path.join(root, shard, name));
          if (size !== null) yield { key: name, size };
        }
      }
    },
  };
}
