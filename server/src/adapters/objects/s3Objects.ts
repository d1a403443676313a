import { Readable } from 'node:stream';
import {
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import { MINUTE, SECOND } from '@glassine/core/clock';
import { ignoreFailure } from '@glassine/core/pacing';
import { LostObjectError, StoreFullError, requireSize, type ObjectStore } from './objectStore';
import { s3Deleting } from './s3Deleting';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client(settings: S3Settings): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings;
  // It would warn, outside our log, that releases later than the pinned one drop Node 20.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';
  // Each transfer holds a socket for as long as its device takes, so a cap would queue them.
  const agent = { keepAlive: true, maxSockets: Infinity };
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Without one the SDK writes to the console. Its failures are thrown, and logged by our callers.
    logger: {
      debug: ignoreFailure,
      info: ignoreFailure,
      warn: ignoreFailure,
      error: ignoreFailure,
    },
    // Trailing checksums are not understood by every S3-compatible store.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      httpAgent: agent,
      httpsAgent: agent,
      connectionTimeout: 10 * SECOND,
      socketTimeout: 2 * MINUTE,
    },
  });
}

/** Holds the last chunk back until the length is known to be right, so a wrong one never lands. */
async function* exactly(size: number, body: Readable): AsyncGenerator<Buffer> {
  let held: Buffer | undefined;
  let seen = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    seen += chunk.length;
    if (seen > size) break;
    if (held) yield held;
    held = chunk;
  }
  requireSize(size, seen);
  if (held) yield held;
}

const isFull = (error: unknown): boolean =>
  error instanceof S3ServiceException && error.$metadata.httpStatusCode === 507;

const isLost = (error: unknown): boolean =>
  error instanceof S3ServiceException && ['NoSuchKey', 'InvalidRange'].includes(error.name);

export function createS3Objects(settings: S3Settings): ObjectStore {
  const client = createS3Client(settings);
  const Bucket = settings.bucket;

  return {
    async put(Key, body, size) {
      // The SDK would wait for ever on a body that has failed.
      const failed = new AbortController();
      const Body = Readable.from(exactly(size, body), { objectMode: false });
      Body.on('error', (error) => failed.abort(error));
      try {
        const command = new PutObjectCommand({ Bucket, Key, Body, ContentLength: size });
        await client.send(command, { abortSignal: failed.signal });
      } catch (error) {
        failed.signal.throwIfAborted();
        throw isFull(error) ? new StoreFullError(error) : error;
      }
    },
    async get(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end - 1}`;
      const { Body, ContentLength = Infinity } = await client
        .send(new GetObjectCommand({ Bucket, Key, Range }))
        .catch((error: unknown) => {
          throw isLost(error) ? new LostObjectError(Key) : error;
        });
      const body = Body as Readable;
      if (range && ContentLength < range.end - range.start) {
        body.destroy();
        throw new LostObjectError(Key);
      }
      return body;
    },
    ...s3Deleting(client, Bucket),
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        yield* Contents.map(({ Key = '', Size = 0 }) => ({ key: Key, size: Size }));
      }
    },
  };
}
