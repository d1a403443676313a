import type { Task } from '@glassine/core/background/scheduler';
import {
  adoptDrops,
  checkSignatures,
  retryDrops,
  rotateKeys,
  settleGrants,
  upgradeGalleries,
} from '@glassine/core/background/tasks';
import { brandLinks } from '@glassine/core/brand/brandLinks';
import { cutCovers } from '@glassine/core/galleries/cutCovers';
import { partRecords } from '@glassine/core/library/partRecords';
import { keepJournal } from '@glassine/core/restoring/journal';
import { drawWatermarks } from '@glassine/core/watermarks/markPhotos';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { useOpenAccount } from '../accounts/useAccount';
import { claimPurchases, useClaimPurchase } from '../plan/useSubscription';
import { lateTasks } from '../previews/useLatePictures';
import { useAppSelector } from '../store';
import { resendKey } from '../team/useTeam';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { useLiveQueries } from './useLiveQueries';
import { SchedulerContext, useNewScheduler, useTasks, type TaskName } from './useScheduler';

function useDeviceTasks(): Task<TaskName>[] {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const services = useServices();
  const queryClient = useQueryClient();
  const claim = useClaimPurchase();
  return useMemo(() => {
    const device = { account, vault, hub };
    return [
      keepJournal(device),
      adoptDrops(device),
      retryDrops(device),
      settleGrants(device),
      brandLinks(device),
      upgradeGalleries(device),
      partRecords(device),
      checkSignatures(device),
      rotateKeys(device, () => void queryClient.invalidateQueries({ queryKey: resendKey })),
      ...lateTasks(device, services),
      claimPurchases(services.billing, claim),
    ];
  }, [account, vault, hub, services, queryClient, claim]);
}

/** These fetch and send whole previews, so they keep to Wi-Fi when uploads must. */
function usePictureTasks(): Task<TaskName>[] {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const { drawWatermark, shrinkJpeg } = useServices();
  const needs = useAppSelector((state) => (state.uploadPreferences.wifiOnly ? 'wifi' : 'online'));
  return useMemo(() => {
    const device = { account, vault, hub };
    return [drawWatermarks(device, drawWatermark, needs), cutCovers(device, shrinkJpeg, needs)];
  }, [account, vault, hub, drawWatermark, shrinkJpeg, needs]);
}

function Upkeep(): null {
  useTasks(useDeviceTasks());
  useTasks(usePictureTasks());
  useLiveQueries();
  return null;
}

/** What goes on while an account is unlocked, whichever screen is open. */
export function BackgroundProvider({ children }: PropsWithChildren): ReactNode {
  const scheduler = useNewScheduler<TaskName>();
  return (
    <SchedulerContext value={scheduler}>
      <Upkeep />
      {children}
    </SchedulerContext>
  );
}
