import { getMarkingProgress, type MarkingProgress } from '@glassine/core/api/contracts/watermarks';
import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import {
  loadOwnWatermark,
  saveWatermark,
  type WatermarkSettings,
} from '@glassine/core/watermarks/watermark';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

const queryKey = ['watermark'];
const MAY_CHANGE_PROGRESS = ['library', 'galleries', 'watermark', 'connected'];

export function useWatermark(): UseQueryResult<WatermarkSettings> {
  const account = useAccount();
  return useQuery({ queryKey, queryFn: () => loadOwnWatermark(account) });
}

export function useSaveWatermark(): (settings: WatermarkSettings) => Promise<void> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return async (settings) => {
    await saveWatermark(account, settings);
    queryClient.setQueryData(queryKey, settings);
  };
}

/** The server's count, so it is the same whichever device is drawing. */
export function useMarkingProgress(galleryId: string): MarkingProgress | undefined {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const { data, refetch } = useQuery({
    queryKey: ['marking', galleryId],
    queryFn: () => api.call(getMarkingProgress, { params: { id: galleryId } }),
    gcTime: 0,
  });
  useEffect(() => {
    const refresh = paced(systemClock, SECOND, () => refetch());
    const stops = MAY_CHANGE_PROGRESS.map((kind) => hub.onEvent(kind, refresh));
    return () => stops.forEach((stop) => stop());
  }, [hub, refetch]);
  return data;
}
