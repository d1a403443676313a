import type { Link } from '@glassine/core/api/contracts/sharing';
import { linkStatus, type LinkStatus } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import type { Tone } from '../../theme';

const TONES: Record<LinkStatus, Tone> = {
  unopened: 'accent',
  opened: 'success',
  ended: 'muted',
  expired: 'muted',
  revoked: 'muted',
};

export function LinkStatusPill({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation('sharing');
  const status = linkStatus(link, Date.now());
  return <Pill label={t(`status.${status}`)} tone={TONES[status]} />;
}
