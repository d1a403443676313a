import type { Link } from '@glassine/core/api/contracts/sharing';
import { isForGuests } from '@glassine/core/rules/linkRights';
import { isWorking, linkStatus, type LinkStatus } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { useRow } from '../../state/workspaces/useRows';
import type { Tone } from '../../theme';

const TONES: Record<LinkStatus, Tone> = {
  unopened: 'accent',
  opened: 'success',
  ended: 'muted',
  expired: 'muted',
  revoked: 'muted',
};

export function LinkStatusPill({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation(['sharing', 'clients']);
  const status = linkStatus(link, Date.now());
  const gallery = useRow('galleries', link.firstTargetId);
  if ((link.isPaused || gallery?.isPaused) && isWorking(link, Date.now()))
    return <Pill label={t('clients:list.states.paused')} tone="warning" />;
  const ofGuests = isForGuests(link.rights) && (status === 'opened' || status === 'unopened');
  return (
    <Pill
      label={t(ofGuests ? `status.${status}ByGuests` : `status.${status}`)}
      tone={TONES[status]}
    />
  );
}
