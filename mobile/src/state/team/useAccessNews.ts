import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useEffect, useRef } from 'react';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useSessionState } from '../accounts/useSession';
import { useSwitchWorkspace, useWorkspaces } from '../workspaces/useWorkspace';

function announce(
  before: readonly Workspace[],
  after: readonly Workspace[],
  switchTo: (workspaceId: string) => void,
): void {
  for (const { id, name, role } of before) {
    if (role !== 'owner' && !after.some((one) => one.id === id))
      toast.info(i18n.t('team:news.none', { name }), { id });
  }
  for (const { id, name, role } of after) {
    const earlier = before.find((one) => one.id === id);
    if (role === 'owner' || role === earlier?.role) continue;
    const action = { label: i18n.t('team:news.switch'), onPress: () => switchTo(id) };
    toast.info(i18n.t(`team:news.${role}`, { name }), { id, ...(!earlier && { action }) });
  }
}

/** Says why a workspace has just come, gone or changed. Names wait while the app is locked. */
export function useAccessNews(): void {
  const workspaces = useWorkspaces();
  const switchTo = useSwitchWorkspace();
  const { stage } = useSessionState();
  const told = useRef(workspaces);

  useEffect(() => {
    if (stage !== 'unlocked') return;
    announce(told.current, workspaces, switchTo);
    told.current = workspaces;
  }, [workspaces, stage, switchTo]);
}
