import { systemClock } from '@glassine/core/clock';
import { placeUploads } from '@glassine/core/uploads/galleries/placeUploads';
import { resumeUploads } from '@glassine/core/uploads/queue/resumeBlocked';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { UploadQuestionSheet, type Asked } from '../../screens/uploads/UploadQuestionSheet';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';
import { useTasks } from '../background/useScheduler';
import { useAppDispatch } from '../store';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { createDeviceQueue, type DeviceQueue } from './deviceQueue';
import type { Ask } from './questions';
import { queueChanged } from './slices';
import { useKeepGoing, useQueueConditions } from './useQueueConditions';
import { useBatchOutcomes } from './useBatchOutcomes';
import { TiedFoldersContext, useKeepInStep } from './useTiedFolders';
import { useUploadActions } from './useUploadActions';
import { comparisons, UploadsContext } from './useUploads';

export function UploadsProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const account = useAccount();
  const vault = useVault();
  const hub = useWorkspaceHub();
  const dispatch = useAppDispatch();
  const [device, setDevice] = useState<DeviceQueue | null>(null);

  useEffect(() => {
    const made = createDeviceQueue(services, account, vault, hub);
    made.queue.subscribe((snapshot) => dispatch(queueChanged(snapshot)));
    setDevice(made);
    return () => {
      made.queue.close();
      for (const { stop } of comparisons.entries()) stop();
    };
  }, [account, dispatch, hub, services, vault]);

  return device && <RunningQueue device={device}>{children}</RunningQueue>;
}

function RunningQueue({ device, children }: PropsWithChildren<{ device: DeviceQueue }>): ReactNode {
  const { queue } = device;
  const hub = useWorkspaceHub();
  const [asked, setAsked] = useState<Asked[]>([]);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((answer) => setAsked((all) => [...all, { ...question, answer } as Asked])),
    [],
  );

  useQueueConditions(queue);
  // After the conditions, so that a paused queue never wakes up sending.
  useEffect(() => void queue.restore(), [queue]);
  useKeepGoing(queue);
  useTasks(
    useMemo(
      () => [resumeUploads({ queue, hub }, systemClock), placeUploads(queue, hub)],
      [hub, queue],
    ),
  );
  useBatchOutcomes(queue, ask);
  const uploads = useUploadActions(device, ask);
  const ties = useKeepInStep(uploads);

  return (
    <UploadsContext value={uploads}>
      <TiedFoldersContext value={ties}>{children}</TiedFoldersContext>
      {asked[0] && (
        <UploadQuestionSheet asked={asked[0]} onGone={() => setAsked((all) => all.slice(1))} />
      )}
    </UploadsContext>
  );
}
