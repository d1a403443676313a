import { execFile } from 'node:child_process';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListObjectVersionsCommand,
  PutBucketVersioningCommand,
} from '@aws-sdk/client-s3';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryObjects } from '../../../../dev/standIns/memoryObjects';
import { createDiskObjects } from './diskObjects';
import { objectsEnvironment } from './environment';
import { LostObjectError, StoreFullError, type ObjectStore } from './objectStore';
import { createS3Client, createS3Objects } from './s3Objects';

type Opened = { store: ObjectStore; remove?(): Promise<unknown> };

async function onDisk(): Promise<Opened> {
  const folder = await mkdtemp(path.join(tmpdir(), 'glassine-objects-'));
  return {
    store: createDiskObjects(path.join(folder, 'objects')),
    remove: () => rm(folder, { recursive: true }),
  };
}

async function onS3(url: URL) {
  const settings = {
    endpoint: url.origin,
    region: 'us-east-1',
    bucket: `glassine-${randomUUID()}`,
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  };
  const client = createS3Client(settings);
  await client.send(new CreateBucketCommand({ Bucket: settings.bucket }));
  return {
    client,
    Bucket: settings.bucket,
    store: createS3Objects(settings),
    remove: () => client.send(new DeleteBucketCommand({ Bucket: settings.bucket })),
  };
}

const { TEST_S3_URL } = process.env;
const stores: Record<string, () => Promise<Opened>> = {
  memory: async () => ({ store: createMemoryObjects() }),
  disk: onDisk,
  ...(TEST_S3_URL && { S3: () => onS3(new URL(TEST_S3_URL)) }),
};

describe.each(Object.entries(stores))('the %s store', (_name, open) => {
  let opened: Opened;
  let store: ObjectStore;
  const put = (key: string, bytes: Buffer, size = bytes.length) =>
    store.put(key, Readable.from([bytes.subarray(0, 5), bytes.subarray(5)]), size);
  const read = async (...asked: Parameters<ObjectStore['get']>) =>
    Buffer.concat(await (await store.get(...asked)).toArray());
  const list = () => Readable.from(store.list()).toArray();

  beforeAll(async () => {
    opened = await open();
    store = opened.store;
  });
  afterEach(async () => store.delete((await list()).map(({ key }) => key)));
  afterAll(() => opened.remove?.());

  test('gives back a whole part, and any range of it', async () => {
    const bytes = randomBytes(16 * 1024 * 1024);
    await put('file.one', bytes);
    expect((await read('file.one')).equals(bytes)).toBe(true);
    for (const start of [0, 1_000_003, bytes.length - 7]) {
      const range = await read('file.one', { start, end: start + 7 });
      expect(range).toEqual(bytes.subarray(start, start + 7));
    }
  });

  test.each([
    ['short', 11],
    ['long', 9],
    ['a chunk too long', 5],
  ])('keeps nothing of a body that is %s', async (_how, size) => {
    await expect(put('file.one', randomBytes(10), size)).rejects.toThrow(/Expected/);
    expect(await list()).toEqual([]);
  });

  test('keeps nothing of a body that breaks off', async () => {
    async function* breaking() {
      yield randomBytes(1000);
      yield randomBytes(1000);
      throw new Error('cut');
    }
    await expect(store.put('file.one', Readable.from(breaking()), 3000)).rejects.toThrow('cut');
    expect(await list()).toEqual([]);
  });

  test('fails at once for a key that holds nothing', async () => {
    await expect(store.get('file.none')).rejects.toThrow(LostObjectError);
  });

  test.each([0, 10])('fails at once for a range from %i that passes the end', async (start) => {
    await put('file.one', randomBytes(10));
    await expect(store.get('file.one', { start, end: 11 })).rejects.toThrow(LostObjectError);
  });

  test('lists and deletes more objects than fit in one page', async () => {
    const keys = Array.from({ length: 1010 }, (_, index) => `ab.${index}`);
    await Readable.from(keys).forEach((key) => put(key, randomBytes(6)), { concurrency: 16 });
    expect(await list()).toHaveLength(1010);
    await store.delete([...keys.slice(1), 'ab.none']);
    expect(await list()).toEqual([{ key: 'ab.0', size: 6 }]);
  });
});

test.runIf(TEST_S3_URL).each(['Enabled', 'Suspended'])(
  'a bucket whose versioning is %s keeps nothing of a deleted object',
  async (status) => {
    const { store, client, Bucket, remove } = await onS3(new URL(TEST_S3_URL));
    const setVersioning = (Status) =>
      client.send(new PutBucketVersioningCommand({ Bucket, VersioningConfiguration: { Status } }));
    const billed = async () => {
      const { Versions = [], DeleteMarkers = [] } = await client.send(
        new ListObjectVersionsCommand({ Bucket }),
      );
      return [...Versions, ...DeleteMarkers].map(({ Key }) => Key).sort();
    };
    await setVersioning('Enabled');
    for (const key of ['ab.1', 'ab.10', 'hidden'])
      await store.put(key, Readable.from(randomBytes(6)), 6);
    await setVersioning(status);
    await client.send(new DeleteObjectCommand({ Bucket, Key: 'hidden' }));

    await store.delete(['ab.1', 'ab.none']);
    expect(await billed()).toEqual(['ab.10', 'hidden', 'hidden']);
    expect((await Readable.from(store.listHidden()).toArray()).flat()).toEqual(['hidden']);
    await store.delete(['hidden', 'ab.10']);
    expect(await billed()).toEqual([]);
    await remove();
  },
);

const storeAt = (bucket) =>
  createS3Objects({
    endpoint: `http://127.0.0.1:${bucket.address().port}`,
    region: 'us-east-1',
    bucket: 'photos',
    accessKeyId: 'a',
    secretAccessKey: 'b',
  });

test('a deletion carries a signed Content-MD5, and no checksum that a store might not know', async () => {
  const bucket = createServer().listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const deleting = storeAt(bucket).delete(['ab.1']);
  const [request, reply] = await once(bucket, 'request');
  const md5 = createHash('md5')
    .update(await buffer(request))
    .digest('base64');
  reply.setHeader('connection', 'close').end('<DeleteResult/>');
  await deleting.finally(() => bucket.close());
  expect(request.headers).toMatchObject({
    'content-md5': md5,
    authorization: expect.stringContaining('content-md5'),
  });
  expect(Object.keys(request.headers).join()).not.toContain('checksum');
});

test('an upload that the bucket cuts off is thrown, and not written to the console', async () => {
  const warn = vi.spyOn(console, 'warn');
  onTestFinished(() => warn.mockRestore());
  const bucket = createServer((request) => request.socket.destroy()).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const putting = storeAt(bucket).put('ab.1', Readable.from([randomBytes(10)]), 10);
  await expect(putting.finally(() => bucket.close())).rejects.toThrow();
  expect(warn).not.toHaveBeenCalled();
});

test('opening a bucket prints no notice about Node’s version', async () => {
  const open = `import { createS3Client } from './s3Objects.ts'; createS3Client({ region: 'a' });`;
  const { stderr } = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', '--input-type=module', '--eval', open],
    { cwd: import.meta.dirname, env: {} },
  );
  expect(stderr).toBe('');
});

test('the disk store refuses a key that would leave its folder', async () => {
  await expect(createDiskObjects('unused').get('../secret')).rejects.toThrow('Not an object key');
});

test('the disk store says when it is out of space, and keeps nothing', async () => {
  const { store, remove } = await onDisk();
  const body = new Readable({
    read() {
      this.destroy(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
    },
  });
  await expect(store.put('file.one', body, 10)).rejects.toThrow(StoreFullError);
  expect(await Readable.from(store.list()).toArray()).toEqual([]);
  await remove?.();
});

test('half an S3 configuration names what is missing', () => {
  const { error } = objectsEnvironment.safeParse({ S3_BUCKET: 'a', S3_ACCESS_KEY_ID: 'b' });
  expect(error?.issues.map(({ path }) => path[0])).toEqual(['S3_ENDPOINT', 'S3_SECRET_ACCESS_KEY']);
});
