import { renameWorkspace, workspaceTitle } from '@glassine/core/workspaces/manageWorkspaces';
import { nameWithOwner } from '@glassine/core/workspaces/workspace';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdate } from '../../components/feedback/useUpdate';
import { prompt } from '../../components/sheet/ask';
import type { MenuItem, MenuProps } from '../../services/types/views';
import { useAttempt } from '../../state/useAttempt';
import {
  useOpenWorkspace,
  useSwitchWorkspace,
  useWorkspace,
  useWorkspaceHub,
  useWorkspaces,
} from '../../state/workspaces/useWorkspace';
import { useDeleteWorkspace } from './useDeleteWorkspace';
import { useNewWorkspace } from './useNewWorkspace';

export function useWorkspaceMenu(): Pick<MenuProps, 'label' | 'items'> {
  const { t } = useTranslation('workspaces');
  const { account } = useOpenWorkspace();
  const hub = useWorkspaceHub();
  const current = useWorkspace();
  const switchTo = useSwitchWorkspace();
  const attempt = useAttempt();
  const { label, onPress } = useNewWorkspace(switchTo);

  const askToRename = (): Promise<unknown> =>
    prompt({
      title: t('rename.title'),
      label: t('name'),
      confirmLabel: t('rename.confirm'),
      initialValue: current.name,
      schema: workspaceTitle,
      onSubmit: (name) => renameWorkspace(account, current, name).then(() => hub.refresh()),
    });
  const rename: MenuItem = {
    label: t('rename.title'),
    icon: 'pencil-outline',
    onSelect: () => attempt(askToRename),
  };

  const choices = useWorkspaces().map((workspace) => ({
    label: nameWithOwner(workspace),
    checked: workspace.id === current.id,
    onSelect: () => switchTo(workspace.id),
  }));
  const count = useSyncExternalStore(hub.subscribe, () => hub.newerCount);
  const update: MenuItem = {
    label: t('needNewerApp', { count }),
    icon: 'arrow-up-circle-outline',
    onSelect: useUpdate(),
  };
  const updating = count > 0 ? [update] : [];
  const renaming = current.role === 'owner' ? [rename] : [];
  const deleting = useDeleteWorkspace();
  return {
    label: t('switcher', { name: current.name }),
    items: [
      ...choices,
      ...updating,
      ...renaming,
      { label, icon: 'add', onSelect: onPress },
      ...deleting,
    ],
  };
}
