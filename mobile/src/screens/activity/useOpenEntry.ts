import type { ActivityEntry } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { ignoreFailure } from '@glassine/core/pacing';
import { isComment, TOPIC_OF } from '@glassine/core/rules/activityKinds';
import { use, useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMarkRead } from '../../state/activity/news';
import { TappedEntryContext } from '../../state/activity/tappedEntry';
import { useShowSubject } from '../../state/activity/useShowSubject';
import { useLibrary } from '../../state/library/useLibrary';
import { useOpenPhoto } from './useOpenPhoto';

/**
 * What pressing an entry does. It also happens by itself when the entry's push was tapped. A
 * selection opens as it was sent, unless the screen `followsNewest`.
 */
export function useOpenEntry(
  entry: ActivityEntry,
  gallery: Gallery | undefined,
  { followsNewest = false } = {},
): () => void {
  const { id, kind, workspaceId, subjectId, visitorId, photoIds, fileIds, count } = entry;
  const navigation = useAppNavigation();
  const showSubject = useShowSubject();
  const openPhoto = useOpenPhoto();
  const markRead = useMarkRead();

  function open(): void {
    if (entry.unread) markRead({ entryId: id }).catch(ignoreFailure);
    const withThread = isComment(kind) || TOPIC_OF[kind] === 'approvals';
    if (gallery && (withThread || (kind === 'heart' && count === 1))) {
      const photos = photoIds.map((photoId, index) => ({ photoId, fileId: fileIds[index] ?? '' }));
      openPhoto(gallery, { photos, photoId: photoIds[0] ?? '', withThread });
    } else if (kind === 'guestHearts' && entry.linkId) {
      navigation.navigate('GuestFavourites', { id: entry.linkId });
    } else if (gallery && visitorId) {
      navigation.navigate('Picks', {
        id: subjectId,
        visitorId,
        show: kind === 'heart' ? 'favourites' : 'selection',
        ...(entry.list && { listId: entry.list.id, ...(entry.linkId && { linkId: entry.linkId }) }),
        ...(kind === 'selection' && !followsNewest && { selectionId: id }),
      });
    } else {
      showSubject({ entryKind: kind, subjectId });
    }
  }

  const tapped = use(TappedEntryContext);
  const isWanted = useLibrary(workspaceId).isComplete && tapped.entryId === id && Boolean(gallery);
  const openTapped = useEffectEvent(() => {
    tapped.clear();
    open();
  });
  useEffect(() => {
    if (isWanted) openTapped();
  }, [isWanted]);

  return open;
}
