import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { isLocked, useIsLocked } from '../lock';
import { LayerContext, layers } from './layers';
import { createSharedList, useSharedList } from './sharedList';

export const LEAVE_MS = 180;

/** iOS dismisses a modal a moment after React drops it, and with it any picker opened meanwhile. */
const DISMISS_MS = 100;

const leaving = createSharedList<string>();

/** A new modal would be drawn over the lock screen, and iOS presents one only from the topmost. */
function mayOpenFrom(layerId: string | undefined): boolean {
  if (isLocked() || leaving.entries().length > 0) return false;
  return Platform.OS === 'web' || layers.entries().at(-1) === layerId;
}

/** Whether a modal is on screen. It waits for its turn to come, and stays while it animates away. */
export function usePresence(id: string, visible: boolean, onClosed?: () => void): boolean {
  const parentId = use(LayerContext);
  const [phase, setPhase] = useState<'away' | 'present' | 'dismissed'>('away');
  const onScreen = useSharedList(layers);
  const othersLeaving = useSharedList(leaving);
  const locked = useIsLocked();
  const withdraw = useRef<() => void>(undefined);
  const closed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (!visible || layers.entries().includes(id) || !mayOpenFrom(parentId)) return;
    withdraw.current = layers.add(id);
    setPhase('present');
  }, [id, parentId, visible, onScreen, othersLeaving, locked]);
  useEffect(() => () => withdraw.current?.(), []);

  const isLeaving = phase === 'dismissed' || (phase === 'present' && !visible);
  useLayoutEffect(() => (isLeaving ? leaving.add(id) : undefined), [id, isLeaving]);
  useLayoutEffect(() => {
    if (!isLeaving) return;
    function moveOn(): void {
      if (phase === 'present' && Platform.OS === 'ios') return setPhase('dismissed');
      withdraw.current?.();
      setPhase('away');
      closed();
    }
    const timer = setTimeout(moveOn, phase === 'present' ? LEAVE_MS : DISMISS_MS);
    return () => clearTimeout(timer);
  }, [isLeaving, phase]);

  return phase === 'present';
}
