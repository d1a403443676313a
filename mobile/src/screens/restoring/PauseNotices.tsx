import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerAction } from '../../components/feedback/Banner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePause } from '../../state/restoring/usePause';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';
import type { Need } from '../home/needs/need';
import { NeedRow } from '../home/needs/NeedRow';

const LOOK = { tone: 'warning', icon: 'pause-circle-outline' } as const;

function useReviewAction(): BannerAction {
  const { t } = useTranslation('restoring');
  const { navigate } = useAppNavigation();
  return { label: t('paused.action'), onPress: () => navigate('Resume') };
}

export function usePauseNeeds(): Need[] {
  const { t } = useTranslation('restoring', { keyPrefix: 'paused' });
  const action = useReviewAction();
  const { restoredAt, linkCount = 0, members = [] } = usePause() ?? {};
  if (linkCount + members.length === 0) return [];
  const subject = members.length === 0 ? 'links' : linkCount === 0 ? 'team' : 'both';
  const row = <NeedRow {...LOOK} title={t(subject)} detail={t('why')} action={action} />;
  return [{ key: `after restore ${restoredAt}`, row }];
}

export function PausedTeamBanner(): ReactNode {
  const { t } = useTranslation('restoring', { keyPrefix: 'paused' });
  const action = useReviewAction();
  if (!usePause()?.members.length) return null;
  return <Banner {...LOOK} title={t('team')} message={t('why')} action={action} />;
}

export function PausedLinkBanner({ workspaceId }: { workspaceId: string }): ReactNode {
  const { t } = useTranslation('restoring', { keyPrefix: 'paused' });
  const action = useReviewAction();
  const isOwner = useWorkspaces().some(({ id, role }) => id === workspaceId && role === 'owner');
  const wayOn = isOwner ? { message: t('why'), action } : { message: t('untilOwner') };
  return <Banner {...LOOK} title={t('link')} {...wayOn} />;
}

/** For a member, who can only wait. */
export function PausedAccessBanners(): ReactNode {
  const { t } = useTranslation('restoring', { keyPrefix: 'paused' });
  return usePause()?.waitingFor.map((name, index) => (
    <Banner key={index} {...LOOK} title={t('mine', { name })} message={t('untilOwner')} />
  ));
}
