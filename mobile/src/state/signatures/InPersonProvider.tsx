import { systemClock } from '@glassine/core/clock';
import {
  keepPdfFrame,
  keepTemplates,
  uploadReleases,
} from '@glassine/core/signatures/inPerson/tasks';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Concealable } from '../../components/lock';
import { HandedOver } from '../../screens/signatures/inPerson/HandedOver';
import { useServices } from '../../services/useServices';
import { useOpenAccount } from '../accounts/useAccount';
import { useTasks } from '../background/useScheduler';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { useReleaseStore, useRun } from './inPerson';

function useInPersonTasks(): void {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const releases = useReleaseStore();
  const { frameCache } = useServices();
  useTasks(
    useMemo(() => {
      const device = { account, vault, hub };
      return [
        uploadReleases(device, releases),
        keepTemplates(device),
        ...(frameCache ? [keepPdfFrame(device, systemClock, frameCache.fill)] : []),
      ];
    }, [account, vault, hub, releases, frameCache]),
  );
}

/** While the device is handed over, the app runs on unseen, and so it does until that is known. */
export function InPersonProvider({ children }: PropsWithChildren): ReactNode {
  const { data: run, isPending } = useRun();
  useInPersonTasks();
  return (
    <>
      <Concealable isConcealed={isPending || Boolean(run)}>{children}</Concealable>
      {run && <HandedOver run={run} />}
    </>
  );
}
