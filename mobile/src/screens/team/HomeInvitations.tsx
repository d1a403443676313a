import { personName, teammateName } from '@glassine/core/team/team';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLinksToResend, useStudios, useTeammates } from '../../state/team/useTeam';
import { LinksToReview } from './LinksToReview';

/** Whatever a team is waiting for this person to do. */
export function HomeInvitations(): ReactNode {
  const { t } = useTranslation('team');
  const { navigate } = useAppNavigation();
  const studios = useStudios().data;
  const candidates = useTeammates().data?.filter(({ status }) => status === 'accepted');
  const links = useLinksToResend();

  return (
    <>
      {studios?.map(
        ({ id, owner, status }) =>
          status !== 'member' && (
            <Banner
              key={id}
              icon={status === 'invited' ? 'mail-unread-outline' : 'time-outline'}
              title={t(`studio.${status}`, { name: personName(owner) })}
              message={t(status === 'invited' ? 'studio.invitedHint' : 'home.waitingHint')}
              action={{ label: t('home.view'), onPress: () => navigate('TeamStudio', { id }) }}
            />
          ),
      )}
      {candidates?.map((candidate) => (
        <Banner
          key={candidate.id}
          icon="person-add-outline"
          title={t('home.accepted', { name: teammateName(candidate) })}
          message={t('home.acceptedHint')}
          action={{
            label: t('home.compare'),
            onPress: () => navigate('Teammate', { id: candidate.id }),
          }}
        />
      ))}
      <LinksToReview />
      {links.length > 0 && (
        <Banner
          tone="warning"
          icon="link-outline"
          title={t('home.links', { count: links.length })}
          action={{ label: t('home.view'), onPress: () => navigate('Team') }}
        />
      )}
    </>
  );
}
