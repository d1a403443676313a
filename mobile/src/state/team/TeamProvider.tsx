import { repairName } from '@glassine/core/rules/names';
import { emptyFoldersIn, planCopy, type PlannedCopy } from '@glassine/core/team/copyPlan';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { CopySheet } from '../../screens/team/CopySheet';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { useAccessNews } from './useAccessNews';
import { CopyToWorkspaceContext, type CopyToWorkspace } from './useCopyToWorkspace';

export function TeamProvider({ children }: PropsWithChildren): ReactNode {
  const hub = useWorkspaceHub();
  const [copies, setCopies] = useState<PlannedCopy[]>([]);
  const [emptyFolders, setEmptyFolders] = useState<string[][]>([]);
  useAccessNews();

  const copyToWorkspace = useCallback<CopyToWorkspace>(
    (items, folderName) => {
      // Synced first, so that a folder is never copied from half an index.
      hub
        .open(items[0]?.workspaceId ?? '')
        ?.sync()
        .then((library) => {
          const above = folderName ? [repairName(folderName, 'folder')] : [];
          const planned = planCopy(library, items, above);
          if (planned.length === 0) toast.info(i18n.t('team:copy.nothing'));
          setCopies(planned);
          setEmptyFolders(emptyFoldersIn(library, items, above));
        }, toast.error);
    },
    [hub],
  );

  return (
    <CopyToWorkspaceContext value={copyToWorkspace}>
      {children}
      <CopySheet copies={copies} emptyFolders={emptyFolders} onClose={() => setCopies([])} />
    </CopyToWorkspaceContext>
  );
}
