import { removeTeammate } from '@glassine/core/team/manageTeam';
import { teammateName, type Teammate } from '@glassine/core/team/team';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTeamChange } from '../../state/team/useTeam';

/** The props of a button that asks, removes a member or an invitation, and returns to Team. */
export function useRemoval(teammate: Teammate): { busy: boolean; onPress(): Promise<void> } {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const change = useTeamChange();
  const name = teammateName(teammate);
  const words = teammate.status === 'member' ? 'removal' : 'withdrawal';

  async function onPress(): Promise<void> {
    const agreed = await confirm({
      title: t(`${words}.title`, { name }),
      message: t(`${words}.message`),
      confirmLabel: t(`${words}.confirm`),
      destructive: true,
    });
    if (!agreed) return;
    change.mutate(async (account) => {
      await removeTeammate(account, teammate);
      toast.success(t(`${words}.done`, { name }));
      navigation.dispatch(StackActions.popTo('Team'));
    });
  }

  return { busy: change.isPending, onPress };
}
