import { TOPIC_OF, type ActivityKind } from '../rules/activityKinds';
import type { NotificationPreferences } from '../api/contracts/notifications';

/** One answer for pushes, toasts and the summary by email. */
export function wantsToHear(
  { mutedTopics, mutedGalleryIds }: NotificationPreferences,
  { kind, subjectId }: { kind: ActivityKind; subjectId: string },
): boolean {
  const topic = TOPIC_OF[kind];
  return topic !== null && !mutedTopics.includes(topic) && !mutedGalleryIds.includes(subjectId);
}
