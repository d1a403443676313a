import { Scheduler, type Failure, type Task } from '@glassine/core/background/scheduler';
import { systemClock } from '@glassine/core/clock';
import { createContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { background } from '../../locales/en/background';
import { useServices } from '../../services/useServices';
import { useProvided } from '../../useProvided';

/** A task exists only once it has words for Home to show when it keeps failing. */
export type TaskName = keyof typeof background.tasks;

export const SchedulerContext = createContext<Scheduler<TaskName> | null>(null);

export const useScheduler = (): Scheduler<TaskName> =>
  useProvided(SchedulerContext, 'BackgroundProvider');

export function useFailing(): readonly Failure<TaskName>[] {
  const scheduler = useScheduler();
  return useSyncExternalStore(scheduler.subscribe, () => scheduler.failing);
}

/** Schedules these for as long as the caller is mounted. Memoise the list. */
export function useTasks(tasks: readonly Task<TaskName>[]): void {
  const scheduler = useScheduler();
  useEffect(() => {
    const removers = tasks.map((task) => scheduler.add(task));
    return () => removers.forEach((remove) => remove());
  }, [scheduler, tasks]);
}

/** A scheduler of the caller's own, which follows the device's connection. */
export function useNewScheduler<Name extends string>(): Scheduler<Name> {
  const { network } = useServices();
  const [scheduler] = useState(() => new Scheduler<Name>(systemClock, network.current()));
  useEffect(() => {
    scheduler.setNetwork(network.current());
    return network.subscribe((state) => scheduler.setNetwork(state));
  }, [network, scheduler]);
  return scheduler;
}
