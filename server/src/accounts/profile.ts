import type { Profile } from '@glassine/core/api/contracts/accounts';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { publish } from '../events/publish';
import { signedOut } from './authenticate';

export type User = typeof users.$inferSelect;

export function toProfile({ publicKey, wrappedPrivateKey, wrappedPhrase, ...user }: User): Profile {
  const hasKeys = publicKey !== null && wrappedPrivateKey !== null && wrappedPhrase !== null;
  return { ...user, keys: hasKeys ? { publicKey, wrappedPrivateKey, wrappedPhrase } : null };
}

export async function loadUser(db: Database, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw signedOut();
  return user;
}

/** Holds the row until the transaction ends. */
export async function lockUser(tx: Database, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw signedOut();
  return user;
}

/** Has this person's devices fetch the profile again, as after a change of plan. */
export const announceProfile = (db: Database, userId: string): Promise<void> =>
  publish(db, `user:${userId}`, { kind: 'profile' });

export async function changeUser(
  db: Database,
  userId: string,
  changes: PgUpdateSetSource<typeof users>,
): Promise<Profile> {
  const [user] = await db.update(users).set(changes).where(eq(users.id, userId)).returning();
  if (!user) throw signedOut();
  await announceProfile(db, userId);
  return toProfile(user);
}
