import { repairName } from '@glassine/core/rules/names';
import { planCopy, type PlannedCopy } from '@glassine/core/team/copyPlan';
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
  useAccessNews();

  const copyToWorkspace = useCallback<CopyToWorkspace>(
    (items, folderName) => {
      // Synced first, so that a folder is never copied from half an index.
      hub
        .open(items[0]?.workspaceId ?? '')
        ?.sync()
        .then((library) => {
          const planned = planCopy(
            library,
            items,
            folderName ? [repairName(folderName, 'folder')] : [],
          );
          if (planned.length === 0) toast.info(i18n.t('team:copy.nothing'));
          setCopies(planned);
        }, toast.error);
    },
    [hub],
  );

  return (
    <CopyToWorkspaceContext value={copyToWorkspace}>
      {children}
      <CopySheet copies={copies} onClose={() => setCopies([])} />
    </CopyToWorkspaceContext>
  );
}
