import { email } from '@glassine/core/api/contracts/fields';
import { groupBy } from '@glassine/core/lists';
import type { ActivityKind } from '@glassine/core/rules/activityKinds';
import { MINUTE } from '@glassine/core/clock';
import { wantsToHear } from '@glassine/core/notifications/wantsToHear';
import { and, eq } from 'drizzle-orm';
import { findEntries } from '../activity/feed';
import { loadUser } from '../accounts/profile';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries, unreadActivity as unread } from '../db/schema/activity';
import { defineJob, enqueue } from '../jobs/job';
import { isFitForMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { findDevices } from './devices';
import { loadPreferences } from './preferences';
import { describe } from './wording';

/** Long enough for a client to finish, so that one visit makes one mail. */
const GATHER_MS = 15 * MINUTE;
const MAX_LINES = 12;

/** Each of these has an unread mark of its own, and one person's add up to one line. */
const UNREAD_SINGLY: ActivityKind[] = [
  'heart',
  'guestHearts',
  'pick',
  'comment',
  'commentEdited',
  'approval',
  'changeRequest',
];

interface Deed {
  id: string;
  kind: ActivityKind;
  subjectId: string;
  visitorId: string | null;
  actor: string;
  count: number;
  people: number;
}

/** What is still unread and has been in no summary. Taking it marks it as mailed. */
async function takeUnmailed(tx: Database, userId: string): Promise<Deed[]> {
  const taken = await tx
    .update(unread)
    .set({ mailed: true })
    .where(and(eq(unread.userId, userId), eq(unread.mailed, false)))
    .returning({ entryId: unread.entryId });
  const items = groupBy(taken, ({ entryId }) => entryId);
  const isTaken = isAnyOf(activityEntries.id, [...items.keys()]);
  return (await findEntries(tx, userId, isTaken, items.size)).map((deed) =>
    UNREAD_SINGLY.includes(deed.kind) ? { ...deed, count: items.get(deed.id)?.length ?? 0 } : deed,
  );
}

/** For what is muted as it happens, which unmuting must not bring into a later summary. */
export async function keepOutOfSummary(
  tx: Database,
  userId: string,
  entryId: string,
  itemIds: string[],
): Promise<void> {
  const ofEntry = and(eq(unread.userId, userId), eq(unread.entryId, entryId));
  await tx
    .update(unread)
    .set({ mailed: true })
    .where(and(ofEntry, isAnyOf(unread.itemId, itemIds)));
}

/** A client who gave no name goes by the address that they proved. */
const withFitName = (deed: Deed): Deed =>
  isFitForMail(deed.actor) || email.safeParse(deed.actor).success ? deed : { ...deed, actor: '' };

function toLines(deeds: Deed[]): string[] {
  const merged = new Map<string, Deed>();
  for (const deed of deeds) {
    const key =
      deed.visitorId && UNREAD_SINGLY.includes(deed.kind) ? deed.kind + deed.visitorId : deed.id;
    merged.set(key, { ...deed, count: deed.count + (merged.get(key)?.count ?? 0) });
  }
  const lines = [...merged.values()].map((deed) => `${describe(withFitName(deed)).body}.`);
  const left = lines.length - MAX_LINES;
  return left > 0 ? [...lines.slice(0, MAX_LINES), `And ${left} more.`] : lines;
}

export const mailSummary = defineJob<{ userId: string }>({
  name: 'mailSummary',
  run: (ctx, { userId }) =>
    ctx.db.transaction(async (tx) => {
      const preferences = await loadPreferences(tx, userId);
      const devices = await findDevices(ctx, tx, { userIds: [userId] });
      if (!preferences.emailSummary || devices.length > 0) return;
      const deeds = (await takeUnmailed(tx, userId)).filter((deed) =>
        wantsToHear(preferences, deed),
      );
      if (deeds.length === 0) return;
      await enqueue(tx, sendLetter, {
        to: (await loadUser(tx, userId)).email,
        subject: 'News from your clients',
        heading: 'News from your clients',
        paragraphs: [],
        rows: toLines(deeds),
        button: { label: 'See the activity', url: `${ctx.settings.publicUrl}/activity` },
        footnote:
          'You get this because notifications are off on all your devices. You can turn it off in Settings, under Notifications.',
      });
    }),
});

export const scheduleSummary = (tx: Database, userId: string): Promise<void> =>
  enqueue(tx, mailSummary, { userId }, { key: userId, delayMs: GATHER_MS });
