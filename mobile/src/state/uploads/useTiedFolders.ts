import { systemClock } from '@glassine/core/clock';
import {
  TiedFolders,
  type FolderTie,
  type TiedFolder,
} from '@glassine/core/uploads/folders/tiedFolders';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { useServices } from '../../services/useServices';
import { useVault } from '../accounts/useAccount';
import { useTasks } from '../background/useScheduler';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import type { Uploads } from './useUploads';

/** Undefined on a device that cannot watch a folder. */
export const TiedFoldersContext = createContext<TiedFolders | undefined>(undefined);

/** Keeps this device's tied folders in step for as long as the caller is mounted. */
export function useKeepInStep({ pickingFor }: Uploads): TiedFolders | undefined {
  const { folders: access, claim } = useServices().uploader;
  const store = useVault();
  const hub = useWorkspaceHub();
  const [ties, setTies] = useState<TiedFolders>();
  const pickingOf = useEffectEvent(({ workspaceId, name }: FolderTie) => {
    const open = hub.open(workspaceId);
    return open && pickingFor(open, name);
  });
  useEffect(() => {
    const options = { clock: systemClock, store, claim, pickingFor: pickingOf };
    setTies(access && new TiedFolders({ ...options, access }));
  }, [access, claim, store]);
  useTasks(useMemo(() => (ties ? [ties.task] : []), [ties]));
  return ties;
}

const NONE: readonly TiedFolder[] = [];
const never = (): (() => void) => () => undefined;

export function useTiedFolders(): readonly TiedFolder[] {
  const ties = use(TiedFoldersContext);
  return useSyncExternalStore(ties?.subscribe ?? never, () => ties?.all ?? NONE);
}

export const useTiedFolder = (galleryId: string): TiedFolder | undefined =>
  useTiedFolders().find((one) => one.galleryId === galleryId);
