import type { DeviceSession } from '@glassine/core/accounts/DeviceSession';
import { watchAbsence } from '@glassine/core/accounts/lockPolicy';
import { systemClock } from '@glassine/core/clock';
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../store';
import { useSessionState } from './useSession';

export function useAutoLock(session: DeviceSession): void {
  const { hideInAppSwitcher } = useServices();
  const { stage, running } = useSessionState();
  const settings = useAppSelector((state) => state.lock);

  useEffect(() => {
    if (stage !== 'unlocked') return undefined;
    const follow = watchAbsence(systemClock, settings.delay, () => {
      Keyboard.dismiss();
      session.lock();
    });
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [session, stage, settings.delay]);

  const hidden = running && settings.hideInAppSwitcher;
  useEffect(() => (hidden ? hideInAppSwitcher() : undefined), [hidden, hideInAppSwitcher]);
}
