import { offline } from '@glassine/core/api/errors';
import { ignoreFailure } from '@glassine/core/pacing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorState } from '../components/feedback/ErrorState';
import { earlyToasts } from '../components/feedback/toast';
import { questions } from '../components/sheet/ask';
import { useSharedList } from '../components/sheet/sharedList';
import type * as RestOfApp from '../restOfApp';
import { GateFrame } from '../screens/accounts/GateFrame';
import { SessionGate } from '../screens/accounts/SessionGate';
import type { Services } from '../services/types/services';
import { useNetwork } from '../services/useNetwork';
import { useServices } from '../services/useServices';
import { useSessionState } from '../state/accounts/useSession';
import { GateProviders } from '../state/GateProviders';
import { useTheme } from '../theme';

const loadRest = (): Promise<typeof RestOfApp> => import('../restOfApp');

function LoadFailure({ error, refetch }: Pick<UseQueryResult, 'error' | 'refetch'>): ReactNode {
  const { Cover, updater } = useServices();
  const { online } = useNetwork();

  async function retry(): Promise<void> {
    // After an upgrade, the server no longer has this release's script.
    if ((await refetch()).isError && online) await updater.update();
  }

  return (
    <Cover>
      <GateFrame>
        <ErrorState error={online ? error : offline()} onRetry={retry} />
      </GateFrame>
    </Cover>
  );
}

function Loading(): ReactNode {
  const { t } = useTranslation();
  const { muted } = useTheme().colors;
  return (
    <ActivityIndicator aria-label={t('loading')} color={muted} style={StyleSheet.absoluteFill} />
  );
}

function GateAndRest(): ReactNode {
  const { stage, email, running } = useSessionState();
  const { data, error, refetch } = useQuery({
    queryKey: ['restOfApp'],
    queryFn: loadRest,
    // A saved session's address is known before its key is.
    enabled: stage !== 'starting' || email !== '',
    staleTime: Infinity,
    structuralSharing: false,
    meta: { public: true },
  });

  // Signing in needs none of it, so a failure is shown only once something does.
  const unshown = useSharedList(questions).length + useSharedList(earlyToasts).length;
  const isAwaited = !data && (running || unshown > 0);
  useEffect(() => {
    if (isAwaited) void refetch();
  }, [isAwaited, refetch]);

  return (
    <>
      <SessionGate>{data?.screens ?? <Loading />}</SessionGate>
      {data?.overlays}
      {isAwaited && error && <LoadFailure error={error} refetch={refetch} />}
    </>
  );
}

/** `App` in two scripts: the way in, and then everything else. */
export function BrowserApp({ services }: { services: Services }): ReactNode {
  useLayoutEffect(() => {
    // A browser that has been here before holds the script, so it need not wait for the session.
    if (navigator.serviceWorker?.controller) loadRest().catch(ignoreFailure);
  }, []);

  return (
    <GateProviders services={services}>
      <GateAndRest />
    </GateProviders>
  );
}
