import { TOPIC_OF } from '@glassine/core/rules/activityKinds';
import type { PushTarget } from '@glassine/core/api/contracts/notifications';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Goes to the gallery, link or request that an entry is about, in whichever workspace. */
export function useShowSubject(): (target: Pick<PushTarget, 'entryKind' | 'subjectId'>) => void {
  const navigation = useAppNavigation();
  return ({ entryKind, subjectId: id }) => {
    if (entryKind === 'linkOpened' || TOPIC_OF[entryKind] === 'links')
      navigation.navigate('Link', { id });
    else if (TOPIC_OF[entryKind] === 'signatures') navigation.navigate('Signature', { id });
    else if (TOPIC_OF[entryKind] === 'requests') navigation.navigate('FileRequest', { id });
    else navigation.navigate('Gallery', { id, tab: 'activity' });
  };
}
