import { systemClock } from '@glassine/core/clock';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useVault } from '../accounts/useAccount';
import { useConnection } from '../workspaces/useConnection';
import { WorkspacesProvider } from '../workspaces/WorkspacesProvider';

export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('workspaces');
  const device = { account: useAccount(), vault: useVault(), clock: systemClock };
  const [hub] = useState(() => new WorkspaceHub(device, t('firstName')));
  useConnection(hub);
  return <WorkspacesProvider hub={hub}>{children}</WorkspacesProvider>;
}
