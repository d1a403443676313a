import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  DeleteObjectsCommand,
  ListObjectVersionsCommand,
  type DeletedObject,
  type ListObjectVersionsOutput,
  type ObjectIdentifier,
  type S3Client,
} from '@aws-sdk/client-s3';
import { chunks } from '@glassine/core/lists';
import type { ObjectStore } from './objectStore';

const KEYS_PER_DELETE = 1000;
const LISTINGS_AT_ONCE = 8;

interface BuiltRequest {
  headers: Record<string, string>;
  body: string;
}

/** The SDK sends a CRC-32, which some stores refuse. Every store takes an MD5, and some need it. */
function withMd5(command: DeleteObjectsCommand): DeleteObjectsCommand {
  command.middlewareStack.add(
    (next) => (call) => {
      const { headers, body } = call.request as BuiltRequest;
      delete headers['x-amz-checksum-crc32'];
      delete headers['x-amz-sdk-checksum-algorithm'];
      headers['content-md5'] = createHash('md5').update(body).digest('base64');
      return next(call);
    },
    // After the SDK has added its checksum, and before it signs.
    { step: 'build', priority: 'low' },
  );
  return command;
}

/**
 * A versioned bucket answers a deletion by hiding the object behind a marker, and goes on billing for
 * it. That answer is how one is detected, and each version is then deleted by its id.
 */
export function s3Deleting(
  client: S3Client,
  Bucket: string,
): Pick<ObjectStore, 'delete' | 'listHidden'> {
  let isVersioned = false;

  async function remove(objects: ObjectIdentifier[]): Promise<DeletedObject[]> {
    const deleted: DeletedObject[] = [];
    for (const Objects of chunks(objects, KEYS_PER_DELETE)) {
      const command = new DeleteObjectsCommand({ Bucket, Delete: { Objects } });
      const reply = await client.send(withMd5(command));
      const [refused] = reply.Errors ?? [];
      if (refused) throw new Error(`Could not delete ${refused.Key}: ${refused.Message}`);
      deleted.push(...(reply.Deleted ?? []));
    }
    return deleted;
  }

  async function* versionPages(Prefix?: string): AsyncGenerator<ListObjectVersionsOutput> {
    let page: ListObjectVersionsOutput = { IsTruncated: true };
    while (page.IsTruncated) {
      const after = { KeyMarker: page.NextKeyMarker, VersionIdMarker: page.NextVersionIdMarker };
      page = await client.send(new ListObjectVersionsCommand({ Bucket, Prefix, ...after }));
      yield page;
    }
  }

  async function versionsOf(key: string): Promise<ObjectIdentifier[]> {
    const pages: ListObjectVersionsOutput[] = await Readable.from(versionPages(key)).toArray();
    return pages
      .flatMap(({ Versions = [], DeleteMarkers = [] }) => [...Versions, ...DeleteMarkers])
      .flatMap(({ Key, VersionId }) => (Key === key ? { Key, VersionId } : []));
  }

  async function removeVersions(keys: string[]): Promise<void> {
    try {
      const versions = Readable.from(keys).flatMap(versionsOf, { concurrency: LISTINGS_AT_ONCE });
      await remove(await versions.toArray());
    } catch (error) {
      const need = 'The bucket is versioned, so its key must be able to list and delete versions.';
      throw new Error(`${need} ${String(error)}`);
    }
  }

  return {
    async delete(keys) {
      const deleted = await remove(keys.map((Key) => ({ Key })));
      isVersioned ||= deleted.some(({ DeleteMarker }) => DeleteMarker);
      if (isVersioned) await removeVersions(keys);
    },
    async *listHidden() {
      if (!isVersioned) return;
      // A page is given only once the next has been read, since deleting it removes the place to go on from.
      let keys: string[] = [];
      for await (const { DeleteMarkers = [] } of versionPages()) {
        yield keys;
        keys = DeleteMarkers.flatMap(({ Key, IsLatest }) => (Key && IsLatest ? Key : []));
      }
      yield keys;
    },
  };
}
