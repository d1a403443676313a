import { ApiError } from '@glassine/core/api/errors';
import type { DeviceToken, PushMessage } from '@glassine/core/api/contracts/notifications';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { PushOutcome } from '../adapters/push/pushSender';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { preparedForRow } from '../db/prepared';
import { sessions } from '../db/schema/accounts';
import { pushDevices } from '../db/schema/notifications';

export interface Device extends DeviceToken {
  sessionId: string;
  userId: string;
}

export async function saveDevice(
  ctx: Context,
  sessionId: string,
  device: DeviceToken,
): Promise<void> {
  if (!ctx.push[device.platform]?.accepts(device.token)) {
    throw new ApiError(
      422,
      'push_unavailable',
      'This server can’t send notifications to this device.',
    );
  }
  await ctx.db.transaction(async (tx) => {
    // A phone keeps its token when someone else signs in on it.
    await tx
      .delete(pushDevices)
      .where(or(eq(pushDevices.token, device.token), eq(pushDevices.sessionId, sessionId)));
    await tx
      .insert(pushDevices)
      .values({ sessionId, ...device })
      .onConflictDoNothing();
  });
}

export async function forgetDevice(db: Database, sessionId: string): Promise<void> {
  await db.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
}

type Owners = { userIds: string[] } | { sessionId: string };

const liveDevices = preparedForRow((db, of: Owners & { now: number }) => {
  const { sessionId, platform, token } = pushDevices;
  const wanted =
    'userIds' in of ? isAnyOf(sessions.userId, of.userIds) : eq(sessions.id, of.sessionId);
  return db
    .select({ sessionId, platform, token, userId: sessions.userId })
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(wanted, gt(sessions.expiresAt, sql.param(of.now, sessions.expiresAt))));
});

/** Leaves out, and keeps, those on a platform whose credentials this server lacks for now. */
export async function findDevices(ctx: Context, db: Database, of: Owners): Promise<Device[]> {
  const devices = await liveDevices(db, { ...of, now: ctx.clock.now() });
  return devices.filter((device) => ctx.push[device.platform]);
}

/** Sends one push, logs a failure, and drops a token that is dead. */
export async function sendToDevice(
  ctx: Context,
  db: Database,
  device: Device,
  message: PushMessage,
): Promise<PushOutcome> {
  const { platform, token } = device;
  const outcome: PushOutcome = (await ctx.push[platform]
    ?.send(token, message)
    .catch((error: unknown) => ({ status: 'busy', reason: String(error) }) as const)) ?? {
    status: 'refused',
    reason: 'No credentials',
  };
  if (outcome.status === 'gone') await db.delete(pushDevices).where(eq(pushDevices.token, token));
  else if (outcome.status !== 'sent') ctx.log.warn({ platform, ...outcome }, 'push not sent');
  return outcome;
}
