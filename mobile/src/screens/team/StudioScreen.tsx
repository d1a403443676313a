import { leaveStudio } from '@glassine/core/api/contracts/team';
import { joinStudio, type Studio } from '@glassine/core/team/studios';
import { personName } from '@glassine/core/team/team';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { confirm } from '../../components/sheet/ask';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { useAccount } from '../../state/accounts/useAccount';
import { useStudios, useTeamChange } from '../../state/team/useTeam';
import { useSwitchWorkspace, useWorkspaces } from '../../state/workspaces/useWorkspace';
import { AccessField } from './AccessField';
import { AbsentPersonPage, PersonPage, SafetyWords } from './PersonPage';

function StudioActions({ studio, mayLeave }: { studio: Studio; mayLeave: boolean }): ReactNode {
  const { t } = useTranslation('team');
  const { goBack } = useAppNavigation();
  const joining = useTeamChange();
  const leaving = useTeamChange();
  const isInvited = studio.status === 'invited';

  async function leave(): Promise<void> {
    const question = {
      title: t('studio.leaveTitle'),
      message: t('studio.leaveMessage'),
      confirmLabel: t('studio.leave'),
      destructive: true,
    };
    if (!isInvited && !(await confirm(question))) return;
    leaving.mutate(({ api }) => api.call(leaveStudio, { params: { id: studio.id } }).then(goBack));
  }

  return (
    <>
      {isInvited && (
        <Button
          label={t('studio.accept')}
          busy={joining.isPending}
          onPress={() => joining.mutate((account) => joinStudio(account, studio))}
        />
      )}
      {mayLeave && (
        <Button
          variant="dangerPlain"
          label={t(isInvited ? 'studio.decline' : 'studio.leave')}
          busy={leaving.isPending}
          onPress={leave}
        />
      )}
    </>
  );
}

function Granted({ ownerId }: { ownerId: string }): ReactNode {
  const switchTo = useSwitchWorkspace();
  const openTab = useOpenTab();
  const workspaces = useWorkspaces().filter((workspace) => workspace.ownerId === ownerId);
  const access = Object.fromEntries(
    workspaces.flatMap(({ id, role }) => (role === 'owner' ? [] : [[id, role]])),
  );

  function open({ id }: { id: string }): void {
    switchTo(id);
    openTab('Library');
  }

  return <AccessField workspaces={workspaces} access={access} onOpen={open} />;
}

export function StudioPage({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('team');
  const { email } = useAccount();
  const { owner, status, safetyWords, mailed } = studio;
  const sentTo = mailed?.sentTo ?? email;
  // Such an invitation may be someone else's, and so is not this account's to decline.
  const wentElsewhere = status === 'invited' && sentTo !== email;
  const name = personName(owner);

  return (
    <PersonPage
      title={t(status === 'member' ? 'title' : 'invitation')}
      name={name}
      email={owner.email}
      footer={<StudioActions studio={studio} mayLeave={!wentElsewhere} />}
    >
      {status === 'member' ? (
        <Granted ownerId={owner.userId} />
      ) : (
        <Banner
          icon="people-outline"
          title={t(`studio.${status}`, { name })}
          message={t(`studio.${status}Hint`)}
        />
      )}
      {wentElsewhere && (
        <Banner
          tone="warning"
          icon="mail-outline"
          title={t('studio.sentTo', { sentTo })}
          message={t('studio.sentToHint', { email })}
        />
      )}
      <SafetyWords words={safetyWords} hint={t('words.reference', { name })} />
    </PersonPage>
  );
}

export function StudioScreen({ route }: ScreenProps<{ id: string }>): ReactNode {
  const studios = useStudios();
  const studio = studios.data?.find(({ id }) => id === route.params.id);
  return studio ? <StudioPage studio={studio} /> : <AbsentPersonPage query={studios} />;
}
