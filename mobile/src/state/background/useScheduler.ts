import { Scheduler, type Failure, type Task } from '@glassine/core/background/scheduler';
import { SECOND, systemClock } from '@glassine/core/clock';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { background } from '../../locales/en/background';
import { useServices } from '../../services/useServices';
import { useProvided } from '../../useProvided';

/** A task exists only once it has words for Home to show when it keeps failing. */
export type TaskName = keyof typeof background.tasks;

/** What is only scrolled past, or passed through, is not worth fetching anything for. */
const ASK_AFTER_MS = 2 * SECOND;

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

/** Asks once the caller has been on show for a moment, and again when `subject` changes. */
export function useAskWhileShown(name: TaskName, key: string | false, subject?: unknown): void {
  // A toast draws its thumbnail outside the providers.
  const scheduler = use(SchedulerContext);
  useEffect(() => {
    if (!key) return undefined;
    const showing = new AbortController();
    const timer = setTimeout(() => scheduler?.ask(name, key, showing.signal), ASK_AFTER_MS);
    return () => {
      clearTimeout(timer);
      showing.abort();
    };
  }, [scheduler, name, key, subject]);
}
