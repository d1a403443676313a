import type { MemberRole } from '@glassine/core/api/contracts/team';
import { changeRole, confirmTeammate, inviteTeammate } from '@glassine/core/team/manageTeam';
import {
  personName,
  withRole,
  type Invited,
  type Joined,
  type TeamAccess,
} from '@glassine/core/team/team';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { formatDate } from '../../locales/format';
import type { ScreenProps } from '../../navigation/types';
import { useOwnWorkspaces, useTeamChange, useTeammates } from '../../state/team/useTeam';
import { AccessField } from './AccessField';
import { AbsentPersonPage, PersonPage, SafetyWords } from './PersonPage';
import { useRemoval } from './useRemoval';

function InvitedPage({ teammate }: { teammate: Invited }): ReactNode {
  const { t } = useTranslation('team');
  const change = useTeamChange();
  const removal = useRemoval(teammate);
  const { email, access, expired, expiresAt } = teammate;
  const resend = (): void =>
    change.mutate((account) =>
      inviteTeammate(account, email, access).then(() => toast.success(t('invite.sent', { email }))),
    );
  const footer = (
    <>
      <Button label={t('invite.resend')} busy={change.isPending} onPress={resend} />
      <Button variant="dangerPlain" label={t('withdrawal.action')} {...removal} />
    </>
  );

  return (
    <PersonPage title={t('invitation')} name={email} email={email} footer={footer}>
      <Banner
        icon="time-outline"
        tone={expired ? 'warning' : 'accent'}
        message={
          expired ? t('invite.expired') : t('invite.waiting', { date: formatDate(expiresAt) })
        }
      />
      <AccessField workspaces={useOwnWorkspaces()} access={access} />
    </PersonPage>
  );
}

function CandidatePage({ teammate }: { teammate: Joined }): ReactNode {
  const { t } = useTranslation('team');
  const change = useTeamChange();
  const removal = useRemoval(teammate);
  const name = personName(teammate.person);
  const [access, setAccess] = useState(teammate.access);
  const admit = (): void =>
    change.mutate((account) =>
      confirmTeammate(account, { ...teammate, access }).then(() =>
        toast.success(t('words.confirmed', { name })),
      ),
    );
  const footer = (
    <>
      <Button
        icon="shield-checkmark-outline"
        label={t('words.confirm')}
        busy={change.isPending}
        onPress={admit}
      />
      <Button variant="dangerPlain" label={t('words.refuse')} {...removal} />
    </>
  );

  return (
    <PersonPage title={t('invitation')} name={name} email={teammate.person.email} footer={footer}>
      <SafetyWords words={teammate.safetyWords} hint={t('words.compare', { name })} />
      <AccessField
        workspaces={useOwnWorkspaces()}
        access={access}
        onChange={({ id }, role) => setAccess(withRole(access, id, role))}
      />
    </PersonPage>
  );
}

function MemberPage({ teammate }: { teammate: Joined }): ReactNode {
  const { t } = useTranslation('team');
  const change = useTeamChange();
  const removal = useRemoval(teammate);
  const [hoped, setHoped] = useState<TeamAccess>({});
  const access = change.isPending ? hoped : teammate.access;
  const name = personName(teammate.person);

  async function setRole(workspace: Workspace, role: MemberRole | null): Promise<void> {
    const question = {
      title: t('access.withdrawTitle', { name, workspace: workspace.name }),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      destructive: true,
    };
    if (role === null && !(await confirm(question))) return;
    setHoped(withRole(access, workspace.id, role));
    change.mutate((account) => changeRole(account, teammate.person, workspace.id, role));
  }

  return (
    <PersonPage
      title={t('member')}
      name={name}
      email={teammate.person.email}
      footer={<Button variant="dangerPlain" label={t('removal.action')} {...removal} />}
    >
      <AccessField workspaces={useOwnWorkspaces()} access={access} onChange={setRole} />
      <SafetyWords words={teammate.safetyWords} hint={t('words.reference', { name })} />
    </PersonPage>
  );
}

export function TeammateScreen({ route }: ScreenProps<{ id: string }>): ReactNode {
  const teammates = useTeammates();
  const teammate = teammates.data?.find(({ id }) => id === route.params.id);
  switch (teammate?.status) {
    case 'invited':
      return <InvitedPage teammate={teammate} />;
    case 'accepted':
      return <CandidatePage teammate={teammate} />;
    case 'member':
      return <MemberPage teammate={teammate} />;
    case undefined:
      return <AbsentPersonPage query={teammates} />;
  }
}
