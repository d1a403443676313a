import {
  createWorkspace,
  renameWorkspace,
  workspaceTitle,
} from '@glassine/core/workspaces/manageWorkspaces';
import { useTranslation } from 'react-i18next';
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

export function useWorkspaceMenu(): Pick<MenuProps, 'label' | 'items'> {
  const { t } = useTranslation('workspaces');
  const { account } = useOpenWorkspace();
  const hub = useWorkspaceHub();
  const current = useWorkspace();
  const switchTo = useSwitchWorkspace();
  const attempt = useAttempt();

  async function create(name: string): Promise<void> {
    const { id } = await createWorkspace(account, name);
    await hub.refresh();
    switchTo(id);
  }

  async function rename(name: string): Promise<void> {
    await renameWorkspace(account, current, name);
    await hub.refresh();
  }

  function asking(task: 'create' | 'rename', onSubmit: typeof create, initialValue = ''): MenuItem {
    const title = t(`${task}.title`);
    const question = { title, label: t('name'), confirmLabel: t(`${task}.confirm`), initialValue };
    return {
      label: title,
      icon: task === 'create' ? 'add' : 'pencil-outline',
      onSelect: () => attempt(() => prompt({ ...question, schema: workspaceTitle, onSubmit })),
    };
  }

  const choices = useWorkspaces().map(({ id, name, role, ownerName: owner }) => ({
    label: role === 'owner' ? name : t('sharedBy', { name, owner }),
    checked: id === current.id,
    onSelect: () => switchTo(id),
  }));
  const renaming = current.role === 'owner' ? [asking('rename', rename, current.name)] : [];
  return {
    label: t('switcher', { name: current.name }),
    items: [...choices, ...renaming, asking('create', create)],
  };
}
