import { systemClock } from '@glassine/core/clock';
import { Exporter } from '@glassine/core/exporting/exporter';
import type { Unsent } from '@glassine/core/exporting/scope';
import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'react-redux';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../services/useServices';
import { useOpenAccount } from '../accounts/useAccount';
import { useScheduler } from '../background/useScheduler';
import { useReleaseStore } from '../signatures/inPerson';
import type { RootState } from '../store';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { ExporterContext } from './useExporter';

/** The device does the decrypting, so it must stay awake and open. */
function useWhileRunning(exporter: Exporter): void {
  const { uploader, warnBeforeLeaving } = useServices();
  const scheduler = useScheduler();
  const navigation = use(NavigationContainerRefContext);
  const isRunning = useSyncExternalStore(exporter.subscribe, () => exporter.state.isRunning);
  useEffect(() => {
    if (!isRunning) return undefined;
    const stopWarning = warnBeforeLeaving?.();
    const letSleep = uploader.keepAwake();
    // They fetch and decrypt the same originals a second time.
    const releaseTasks = scheduler.holdCostly();
    return () => {
      releaseTasks();
      stopWarning?.();
      letSleep();
      if (navigation?.isReady() && navigation.getCurrentRoute()?.name === 'Export') return;
      const { job, error } = exporter.state;
      if (error) toast.error(i18n.t('exporting:toast.stopped'));
      else if (job?.summary?.problemCount) toast.info(i18n.t('exporting:toast.partly'));
      else if (job?.summary) toast.success(i18n.t('exporting:toast.saved'));
    };
  }, [exporter, isRunning, navigation, scheduler, uploader, warnBeforeLeaving]);
}

/** An export runs on, whichever screen is open. */
export function ExportProvider({ children }: PropsWithChildren): ReactNode {
  const { account, vault } = useOpenAccount();
  const { exportOutlets } = useServices();
  const hub = useWorkspaceHub();
  const store = useStore<RootState>();
  const releaseStore = useReleaseStore();
  const exporter = useMemo(() => {
    const unsent = async (): Promise<Unsent> => ({
      releases: (await releaseStore.ids()).length,
      queue: store.getState().uploadQueue,
    });
    return new Exporter({ account, vault, hub, clock: systemClock, unsent }, exportOutlets.open);
  }, [account, vault, hub, store, releaseStore, exportOutlets]);
  useEffect(() => {
    void exporter.load();
    return exporter.pause;
  }, [exporter]);
  useWhileRunning(exporter);
  return <ExporterContext value={exporter}>{children}</ExporterContext>;
}
