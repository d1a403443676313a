import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { findDevices, sendToDevice } from './devices';

export const deliverNotice = defineJob<{ sessionId: string; message: PushMessage }>({
  name: 'deliverNotice',
  async run(ctx, { sessionId, message }) {
    const [device] = await findDevices(ctx, ctx.db, { sessionId });
    const outcome = device && (await sendToDevice(ctx, ctx.db, device, message));
    if (outcome?.status === 'busy') throw new Error(`The push service is busy: ${outcome.reason}`);
  },
});

/** A warning about the account itself, to every device and whatever the preferences say. */
export async function pushNotice(
  ctx: Context,
  tx: Database,
  userId: string,
  notice: Pick<PushMessage, 'title' | 'body'>,
): Promise<void> {
  const message = { ...notice, tag: randomUUID(), silent: false };
  for (const { sessionId } of await findDevices(ctx, tx, { userIds: [userId] })) {
    await enqueue(tx, deliverNotice, { sessionId, message });
  }
}
