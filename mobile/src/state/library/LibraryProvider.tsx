import { systemClock } from '@glassine/core/clock';
import { ignoreFailure } from '@glassine/core/pacing';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useNetwork } from '../../services/useNetwork';
import { useAccount, useVault } from '../accounts/useAccount';
import { WorkspacesProvider } from '../workspaces/WorkspacesProvider';

/** Only the app in front holds a stream: a browser allows six connections between all its tabs. */
function useConnection(hub: WorkspaceHub): void {
  const { online } = useNetwork();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => void hub.refresh().catch(ignoreFailure), [hub]);
  useEffect(() => (online && isInFront ? hub.connect() : undefined), [hub, online, isInFront]);
}

export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('workspaces');
  const device = { account: useAccount(), vault: useVault(), clock: systemClock };
  const [hub] = useState(() => new WorkspaceHub(device, t('firstName')));
  useConnection(hub);
  return <WorkspacesProvider hub={hub}>{children}</WorkspacesProvider>;
}
