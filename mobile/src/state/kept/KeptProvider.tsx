import { systemClock } from '@glassine/core/clock';
import { keepComments } from '@glassine/core/kept/keepComments';
import { KeptShoots } from '@glassine/core/kept/keptShoots';
import type { Shoot } from '@glassine/core/kept/shoot';
import { fetchKept, followKept } from '@glassine/core/kept/tasks';
import { ignoreFailure } from '@glassine/core/pacing';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeepSheet } from '../../screens/kept/KeepSheet';
import { useServices } from '../../services/useServices';
import { useOpenAccount } from '../accounts/useAccount';
import { useTasks } from '../background/useScheduler';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { KeepingContext, type Keeping } from './useKept';

export function KeptProvider({ children }: PropsWithChildren): ReactNode {
  const { account, vault } = useOpenAccount();
  const { keptStorage: store } = useServices();
  const hub = useWorkspaceHub();
  const [chosen, choose] = useState<Shoot>();
  const [usesMobileData, setUsesMobileData] = useState(false);
  const device = useMemo(() => ({ account, vault, hub }), [account, vault, hub]);
  const shoots = useMemo(
    () => new KeptShoots({ ...device, store, clock: systemClock }),
    [device, store],
  );

  useEffect(() => {
    // A failure shows when `followKept` tries the same.
    const load = (): void => void shoots.load().catch(ignoreFailure);
    load();
    return focusManager.subscribe((isInFront) => isInFront && load());
  }, [shoots]);
  useEffect(
    () =>
      shoots.subscribe(() => {
        if (shoots.list?.every(({ isWhole }) => isWhole)) setUsesMobileData(false);
      }),
    [shoots],
  );

  const needs = usesMobileData ? 'online' : 'wifi';
  useTasks(
    useMemo(() => [followKept(device, shoots), keepComments(device, shoots)], [device, shoots]),
  );
  useTasks(useMemo(() => [fetchKept(device, shoots, needs)], [device, shoots, needs]));

  const keeping = useMemo(
    (): Keeping => ({
      shoots,
      choose,
      usesMobileData,
      allowMobileData: () => setUsesMobileData(true),
    }),
    [shoots, usesMobileData],
  );
  const open = chosen && hub.open(chosen.workspaceId);
  return (
    <KeepingContext value={keeping}>
      {children}
      {open && (
        <KeepSheet open={open} shoot={chosen} shoots={shoots} onClosed={() => choose(undefined)} />
      )}
    </KeepingContext>
  );
}
