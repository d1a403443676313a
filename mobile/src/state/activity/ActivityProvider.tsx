import { MOST_ON_BADGE } from '@glassine/core/api/contracts/notifications';
import { pushTarget, type PushTarget } from '@glassine/core/api/contracts/notifications';
import { ignoreFailure } from '@glassine/core/pacing';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useActivityToast } from '../../screens/activity/useActivityToast';
import type { ReceivedPush } from '../../services/types/notifications';
import { useServices } from '../../services/useServices';
import { useDeviceRegistration } from '../notifications/pushPermission';
import { usePreferences } from '../notifications/usePreferences';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useRows } from '../workspaces/useRows';
import { TappedEntryContext } from './tappedEntry';
import { useLiveActivity } from './useLiveActivity';
import { useOwnerMarker } from './useOpenAsOwner';
import { useShowSubject } from './useShowSubject';
import { useUnreadTotal } from './useUnreadTotal';

function useIconBadge(): void {
  const { push } = useServices();
  const unread = Math.min(useUnreadTotal(), MOST_ON_BADGE);
  const isKnown = useRows('news').isComplete;
  useEffect(() => {
    if (isKnown) push.setBadge(unread).catch(ignoreFailure);
  }, [push, isKnown, unread]);
}

export function ActivityProvider({ children }: PropsWithChildren): ReactNode {
  const { push } = useServices();
  const showSubject = useShowSubject();
  const [entryId, setEntryId] = useState<string | null>(null);

  function open(target: PushTarget): void {
    showSubject(target);
    setEntryId(['comment', 'selection'].includes(target.entryKind) ? target.entryId : null);
  }

  const announce = useActivityToast(open);
  const onPush = useEffectEvent(({ target, tapped }: ReceivedPush) =>
    (tapped ? open : announce)(target),
  );
  useEffect(() => push.onReceive((received) => onPush(received)), [push]);
  // The event stream is quicker than a push, and needs no permission.
  useLiveEvent('activity', (event) => {
    const target = pushTarget.safeParse(event).data;
    if (target) announce(target);
  });

  const { refetch } = usePreferences();
  useLiveEvent('notificationPreferences', () => refetch());
  useLiveActivity();
  useDeviceRegistration();
  useIconBadge();
  useOwnerMarker();

  const tapped = useMemo(() => ({ entryId, clear: () => setEntryId(null) }), [entryId]);
  return <TappedEntryContext value={tapped}>{children}</TappedEntryContext>;
}
