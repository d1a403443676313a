import type { Account } from '@glassine/core/accounts/account';
import type { LinkDecision } from '@glassine/core/api/contracts/team';
import { removeTeammate } from '@glassine/core/team/manageTeam';
import { teammateName, type Teammate } from '@glassine/core/team/team';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTeamChange } from '../../state/team/useTeam';

/** Removes a member or an invitation, says so, and returns to Team. */
export function useRemove(
  teammate: Teammate,
): (account: Account, decisions?: LinkDecision[]) => Promise<void> {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const words = teammate.status === 'member' ? 'removal' : 'withdrawal';
  return async (account, decisions) => {
    await removeTeammate(account, teammate, decisions);
    toast.success(t(`${words}.done`, { name: teammateName(teammate) }));
    navigation.dispatch(StackActions.popTo('Team'));
  };
}

/** The props of a button that asks, and withdraws an invitation. */
export function useWithdrawal(teammate: Teammate): { busy: boolean; onPress(): Promise<void> } {
  const { t } = useTranslation('team', { keyPrefix: 'withdrawal' });
  const change = useTeamChange();
  const remove = useRemove(teammate);

  async function onPress(): Promise<void> {
    const agreed = await confirm({
      title: t('title', { name: teammateName(teammate) }),
      message: t('message'),
      confirmLabel: t('confirm'),
      destructive: true,
    });
    if (agreed) change.mutate(remove);
  }

  return { busy: change.isPending, onPress };
}
