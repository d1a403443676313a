import { personName, teammateName } from '@glassine/core/team/team';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  useLinksToResend,
  useLinksToReview,
  useStudios,
  useTeammates,
} from '../../../state/team/useTeam';
import { LinksToReview } from '../../team/LinksToReview';
import { earliest, type Need } from './need';
import { NeedRow } from './NeedRow';

function useJoiningNeeds(): Need[] {
  const { t } = useTranslation('team');
  const { navigate } = useAppNavigation();
  const studios = (useStudios().data ?? []).flatMap(({ id, owner, status, lastStepAt }): Need[] => {
    if (status === 'member') return [];
    const row = (
      <NeedRow
        icon={status === 'invited' ? 'mail-unread-outline' : 'time-outline'}
        title={t(`studio.${status}`, { name: personName(owner) })}
        detail={t(status === 'invited' ? 'studio.invitedHint' : 'home.waitingHint')}
        action={{ label: t('home.view'), onPress: () => navigate('TeamStudio', { id }) }}
      />
    );
    return [{ key: `studio ${status} ${id}`, since: lastStepAt, row }];
  });
  const candidates = (useTeammates().data ?? []).flatMap((teammate): Need[] => {
    if (teammate.status !== 'accepted') return [];
    const { id, acceptedAt } = teammate;
    const row = (
      <NeedRow
        icon="person-add-outline"
        title={t('home.accepted', { name: teammateName(teammate) })}
        detail={t('home.acceptedHint')}
        action={{ label: t('home.compare'), onPress: () => navigate('Teammate', { id }) }}
      />
    );
    return [{ key: `teammate ${id}`, since: acceptedAt, row }];
  });
  return [...studios, ...candidates];
}

/** Whatever a team is waiting for this person to do. */
export function useTeamNeeds(): Need[] {
  const { t } = useTranslation('team');
  const { navigate } = useAppNavigation();
  const needs = useJoiningNeeds();
  const toReview = useLinksToReview();
  const toResend = useLinksToResend();

  if (toReview.length > 0) {
    const key = `review links ${toReview.map(({ id }) => id).join()}`;
    const since = earliest(toReview.map(({ withdrawnAt }) => withdrawnAt));
    needs.push({ key, since, row: <LinksToReview onHome /> });
  }
  if (toResend.length > 0) {
    const row = (
      <NeedRow
        tone="warning"
        icon="link-outline"
        title={t('home.links', { count: toResend.length })}
        action={{ label: t('home.view'), onPress: () => navigate('Team') }}
      />
    );
    const key = `resend ${toResend.map(({ url }) => url.split('#')[0]).join()}`;
    needs.push({ key, since: earliest(toResend.map(({ withdrawnAt }) => withdrawnAt)), row });
  }
  return needs;
}
