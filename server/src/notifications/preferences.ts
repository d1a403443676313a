import type { NotificationPreferences } from '@glassine/core/api/contracts/notifications';
import { eq } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { notificationPreferences as table } from '../db/schema/notifications';
import { publish } from '../events/publish';

export const DEFAULT_PREFERENCES: NotificationPreferences = {
  mutedTopics: [],
  mutedGalleryIds: [],
  emailSummary: true,
};

export async function loadPreferences(
  db: Database,
  userId: string,
): Promise<NotificationPreferences> {
  const [saved] = await db.select().from(table).where(eq(table.userId, userId));
  return saved ?? DEFAULT_PREFERENCES;
}

export async function savePreferences(
  db: Database,
  userId: string,
  change: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const row = { userId, ...change };
  const saved = await db
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: table.userId, set: row })
    .returning();
  await publish(db, `user:${userId}`, { kind: 'notificationPreferences' });
  return onlyRow(saved);
}
