import { createWorkspace, workspaceTitle } from '@glassine/core/workspaces/manageWorkspaces';
import { useTranslation } from 'react-i18next';
import { prompt } from '../../components/sheet/ask';
import { useAccount } from '../../state/accounts/useAccount';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

/** The action that asks for a name and makes a workspace. */
export function useNewWorkspace(onMade?: (id: string) => void): { label: string; onPress(): void } {
  const { t } = useTranslation('workspaces');
  const account = useAccount();
  const hub = useWorkspaceHub();
  const attempt = useAttempt();

  async function askAndMake(): Promise<void> {
    let id: string | undefined;
    await prompt({
      title: t('create.title'),
      label: t('name'),
      confirmLabel: t('create.confirm'),
      schema: workspaceTitle,
      async onSubmit(name, seed) {
        id = (await createWorkspace(account, name, seed)).id;
        await hub.refresh();
      },
    });
    if (id) onMade?.(id);
  }

  return { label: t('create.title'), onPress: () => attempt(askAndMake) };
}
