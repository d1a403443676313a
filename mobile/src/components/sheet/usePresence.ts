import { useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { createSharedList, useSharedList } from './sharedList';

export const LEAVE_MS = 180;

const leaving = createSharedList<string>();

/**
 * Whether a modal is on screen. It stays while it animates away, and waits for others to leave
 * before it comes, since iOS refuses to present one while another is being dismissed.
 */
export function usePresence(visible: boolean, onClosed?: () => void): boolean {
  const id = useId();
  const [present, setPresent] = useState(false);
  const othersLeaving = useSharedList(leaving);
  const closed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (visible && leaving.entries().length === 0) setPresent(true);
  }, [visible, othersLeaving]);

  useLayoutEffect(() => {
    if (visible || !present) return;
    const forget = leaving.add(id);
    const timer = setTimeout(() => {
      setPresent(false);
      closed();
    }, LEAVE_MS);
    return () => {
      clearTimeout(timer);
      forget();
    };
  }, [id, visible, present]);

  return present;
}
