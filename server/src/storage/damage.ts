import type { Span } from '@glassine/core/crypto/contentSizes';
import { crc32 } from '@node-rs/crc32';
import { and, eq } from 'drizzle-orm';
import { LostObjectError, tryWriting, type ObjectStore } from '../adapters/objects/objectStore';
import type { Context } from '../context';
import { fileObjects } from '../db/schema/uploads';

type Row = typeof fileObjects.$inferSelect;
export type Damage = NonNullable<Row['damage']>;
export type Expected = Pick<Row, 'key' | 'sizeBytes' | 'checksum'>;

/** Reads an object to its end. One that had no checksum is given that of what was read. */
export async function inspect(
  store: ObjectStore,
  { key, sizeBytes, checksum }: Expected,
): Promise<Pick<Row, 'checksum' | 'damage'>> {
  let [size, sum] = [0, 0];
  try {
    for await (const chunk of (await store.get(key)) as AsyncIterable<Buffer>) {
      size += chunk.length;
      sum = crc32(chunk, sum);
    }
  } catch (error) {
    if (error instanceof LostObjectError) return { checksum, damage: 'lost' };
    // A store that is down throws here, and says nothing about this object.
    await tryWriting(store);
    return { checksum, damage: 'unreadable' };
  }
  if (size < sizeBytes) return { checksum, damage: 'lost' };
  const isWhole = size === sizeBytes && sum === (checksum ?? sum);
  return isWhole ? { checksum: sum, damage: null } : { checksum, damage: 'altered' };
}

/** Logs and records it, unless the object has been deleted since its row was read. */
export async function reportDamage(ctx: Context, key: string, damage: Damage): Promise<void> {
  const [held] = await ctx.db
    .update(fileObjects)
    .set({ damage })
    .where(and(eq(fileObjects.key, key), eq(fileObjects.committed, true)))
    .returning({ fileId: fileObjects.fileId });
  if (held) ctx.log.error({ key, ...held, damage }, 'damaged object');
}

/** Reports any damage that it meets. Altered bytes still go out, and the device refuses them. */
export async function* readObject(
  ctx: Context,
  { key, sizeBytes, checksum }: Expected,
  range: Span,
): AsyncGenerator<Buffer> {
  const chunks: AsyncIterable<Buffer> = await ctx.objects
    .get(key, range)
    .catch(async (error: unknown) => {
      if (error instanceof LostObjectError) await reportDamage(ctx, key, 'lost');
      throw error;
    });
  if (checksum === null || range.end - range.start < sizeBytes) return yield* chunks;
  let [size, sum] = [0, 0];
  for await (const chunk of chunks) {
    size += chunk.length;
    sum = crc32(chunk, sum);
    if (size === sizeBytes && sum !== checksum) await reportDamage(ctx, key, 'altered');
    yield chunk;
  }
}
