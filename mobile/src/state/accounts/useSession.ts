import { DeviceSession } from '@glassine/core/accounts/DeviceSession';
import type { SessionState } from '@glassine/core/accounts/sessionState';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { useServices } from '../../services/useServices';
import { useProvided } from '../../useProvided';
import { useNewScheduler } from '../background/useScheduler';
import { useAppDispatch, useAppSelector } from '../store';
import { sessionChanged, signedOut } from './sessionSlice';
import { wipeDevice } from './wipes';

export const SessionContext = createContext<DeviceSession | null>(null);

export function useSession(): DeviceSession {
  return useProvided(SessionContext, 'SessionGate');
}

export const useSessionState = (): SessionState => useAppSelector((state) => state.session);

/** Makes this device's one session, and starts it. */
export function useStartedSession(): DeviceSession {
  const services = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [session] = useState(
    () =>
      new DeviceSession({
        ...services,
        baseUrl: services.serverUrl,
        onChange: (state) => dispatch(sessionChanged(state)),
        wipe: () => wipeDevice(services),
      }),
  );
  useEffect(() => void session.start(), [session]);
  const scheduler = useNewScheduler();
  useEffect(() => scheduler.add(session.sendingSignOuts), [scheduler, session]);

  // In an effect, because by then the app has unmounted and cannot fill the stores again.
  const { stage } = useSessionState();
  useEffect(() => {
    if (stage === 'signedOut') dispatch(signedOut());
    if (stage !== 'signedOut' && stage !== 'starting') return;
    queryClient.removeQueries({ predicate: ({ meta }) => !meta?.public });
    queryClient.getMutationCache().clear();
  }, [stage, dispatch, queryClient]);
  return session;
}
