import { MEMBER_ROLES } from '@glassine/core/api/contracts/team';
import type { Studio } from '@glassine/core/team/studios';
import { personName, teammateName, type TeamAccess, type Teammate } from '@glassine/core/team/team';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOwnWorkspaces } from '../../state/team/useTeam';
import { Avatar } from '../accounts/Avatar';

/** "Editor in Commercial, Weddings · Viewer in Retouching" */
function useAccessSummary(access: TeamAccess): string {
  const { t } = useTranslation('team');
  const own = useOwnWorkspaces();
  const parts = MEMBER_ROLES.flatMap((role) => {
    const workspaces = own
      .filter(({ id }) => access[id] === role)
      .map(({ name }) => name)
      .join(', ');
    return workspaces ? t('access.summary', { role: t(`access.${role}`), workspaces }) : [];
  });
  return joinFacts(...parts) || t('access.nowhere');
}

function StatusPill({ teammate }: { teammate: Teammate }): ReactNode {
  const { t } = useTranslation('team');
  if (teammate.status === 'accepted') return <Pill tone="warning" label={t('status.confirm')} />;
  if (teammate.status !== 'invited') return null;
  return teammate.expired ? (
    <Pill tone="muted" label={t('status.expired')} />
  ) : (
    <Pill tone="accent" label={t('status.invited')} />
  );
}

export function TeammateRow({ teammate }: { teammate: Teammate }): ReactNode {
  const { navigate } = useAppNavigation();
  const name = teammateName(teammate);
  return (
    <Row
      chevron={teammate.status === 'member'}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={useAccessSummary(teammate.access)}
      trailing={<StatusPill teammate={teammate} />}
      onPress={() => navigate('Teammate', { id: teammate.id })}
    />
  );
}

const STUDIO_PILLS = {
  invited: { tone: 'warning', word: 'respond' },
  accepted: { tone: 'accent', word: 'waiting' },
  member: { tone: 'success', word: 'joined' },
} as const;

export function StudioRow({ studio: { id, owner, status } }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('team');
  const { navigate } = useAppNavigation();
  const { tone, word } = STUDIO_PILLS[status];
  return (
    <Row
      leading={<Avatar name={personName(owner)} />}
      title={personName(owner)}
      subtitle={owner.displayName && owner.email}
      trailing={<Pill tone={tone} label={t(`status.${word}`)} />}
      onPress={() => navigate('TeamStudio', { id })}
    />
  );
}
