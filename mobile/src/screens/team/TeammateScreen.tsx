import type { MemberRole } from '@glassine/core/api/contracts/team';
import { changeRole, confirmTeammate, inviteTeammate } from '@glassine/core/team/manageTeam';
import { linksHeldBy, type Loss } from '@glassine/core/team/memberLinks';
import {
  personName,
  withRole,
  type Invited,
  type Joined,
  type TeamAccess,
} from '@glassine/core/team/team';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { useSubmit } from '../../components/form/useSubmit';
import { confirm } from '../../components/sheet/ask';
import { formatDate } from '../../locales/format';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../state/accounts/useAccount';
import { useOwnWorkspaces, useTeamChange, useTeammates } from '../../state/team/useTeam';
import { AccessField } from './AccessField';
import { LinkReviewSheet, type LinkReview } from './LinkReviewSheet';
import { AbsentPersonPage, PersonPage, SafetyWords } from './PersonPage';
import { useRemove, useWithdrawal } from './useRemoval';

function InvitedPage({ teammate }: { teammate: Invited }): ReactNode {
  const { t } = useTranslation('team');
  const account = useAccount();
  const withdrawal = useWithdrawal(teammate);
  const { email, access, expired, expiresAt } = teammate;
  const resend = useSubmit((_: void, seed) => inviteTeammate(account, email, access, seed), {
    resetOnSuccess: true,
    onSuccess: () => toast.success(t('invite.sent', { email })),
    onError: toast.error,
  });
  const footer = (
    <>
      <Button label={t('invite.resend')} busy={resend.isPending} onPress={resend.submit} />
      <Button variant="dangerPlain" label={t('withdrawal.action')} {...withdrawal} />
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
  const withdrawal = useWithdrawal(teammate);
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
      <Button variant="dangerPlain" label={t('words.refuse')} {...withdrawal} />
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
  const owner = useAccount();
  const change = useTeamChange();
  const remove = useRemove(teammate);
  const [hoped, setHoped] = useState<TeamAccess>();
  const [review, setReview] = useState<LinkReview>();
  const access = (change.isPending && hoped) || teammate.access;
  const name = personName(teammate.person);

  /** Shows the links that the loss would stop. With none, only losing access needs a question. */
  const takeAway = useMutation({
    mutationFn: (asked: Loss & Pick<LinkReview, 'title' | 'onConfirm'>) =>
      linksHeldBy(owner, teammate, asked),
    onError: (error) => toast.error(error),
    async onSuccess(links, { title, onConfirm, staysViewer }) {
      const words = staysViewer ? 'demotion' : 'removal';
      const question = { title, confirmLabel: t(`${words}.confirm`), destructive: !staysViewer };
      if (links.length > 0) {
        setReview({ ...question, message: t(`${words}.review`), links, onConfirm });
      } else if (staysViewer || (await confirm({ ...question, message: t('removal.message') }))) {
        change.mutate((account) => onConfirm(account, []));
      }
    },
  });

  function setRole({ id, name: workspace }: Workspace, role: MemberRole | null): void {
    const onConfirm: LinkReview['onConfirm'] = (account, decisions) =>
      changeRole(account, teammate.person, id, role, decisions);
    const staysViewer = role === 'viewer' && access[id] === 'editor';
    setHoped(withRole(access, id, role));
    if (role !== null && !staysViewer) return change.mutate((account) => onConfirm(account, []));
    const title = t(staysViewer ? 'demotion.title' : 'access.withdrawTitle', { name, workspace });
    takeAway.mutate({ workspaceId: id, staysViewer, title, onConfirm });
  }

  function removeFromTeam(): void {
    setHoped(undefined);
    takeAway.mutate({ title: t('removal.title', { name }), onConfirm: remove });
  }

  return (
    <PersonPage
      title={t('member')}
      name={name}
      email={teammate.person.email}
      footer={
        <Button
          variant="dangerPlain"
          label={t('removal.action')}
          busy={!hoped && (takeAway.isPending || change.isPending)}
          onPress={removeFromTeam}
        />
      }
    >
      <AccessField workspaces={useOwnWorkspaces()} access={access} onChange={setRole} />
      <SafetyWords words={teammate.safetyWords} hint={t('words.reference', { name })} />
      {review && <LinkReviewSheet review={review} onClosed={() => setReview(undefined)} />}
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
