import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../../components/lock';
import type { KeyPress } from '../../services/types/library';
import { useServices } from '../../services/useServices';

/** Listens for / and for ⌘K or Ctrl K. */
export function useSearchKeys(isOn: boolean, onPress: () => unknown): void {
  const { desktop } = useServices();
  const isLocked = useIsLocked();
  const onKey = useEffectEvent(({ key, command }: KeyPress): boolean => {
    const isOurs = isOn && !isLocked && key.toLowerCase() === (command ? 'k' : '/');
    if (isOurs) onPress();
    return isOurs;
  });
  useEffect(() => desktop?.onKey((press) => onKey(press)), [desktop]);
}
