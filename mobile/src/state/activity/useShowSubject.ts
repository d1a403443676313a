import { TOPIC_OF } from '@glassine/core/activity/kinds';
import type { PushTarget } from '@glassine/core/api/notifications';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSwitchWorkspace } from '../workspaces/useWorkspace';

/** Goes to the gallery, link or request that an entry is about, in whichever workspace. */
export function useShowSubject(): (target: Omit<PushTarget, 'entryId'>) => void {
  const navigation = useAppNavigation();
  const switchWorkspace = useSwitchWorkspace();
  return ({ entryKind, workspaceId, subjectId: id }) => {
    switchWorkspace(workspaceId);
    if (entryKind === 'linkOpened') navigation.navigate('Link', { id });
    else if (TOPIC_OF[entryKind] === 'signatures') navigation.navigate('Signature', { id });
    else if (TOPIC_OF[entryKind] === 'requests') navigation.navigate('FileRequest', { id });
    else navigation.navigate('Gallery', { id, tab: 'activity' });
  };
}
