import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { lacksOnlySender, stageAt, type Stage } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import type { Tone } from '../../theme';

const TONES: Record<Stage | 'toCountersign', Tone> = {
  unsent: 'warning',
  sent: 'accent',
  viewed: 'warning',
  toCountersign: 'warning',
  checking: 'accent',
  signed: 'success',
  partlySigned: 'warning',
  declined: 'danger',
  invalid: 'danger',
  expired: 'muted',
  cancelled: 'muted',
};

export function StagePill({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation('signatures');
  const now = Date.now();
  const stage = lacksOnlySender(request, now) ? 'toCountersign' : stageAt(request, now);
  return <Pill label={t(`standing.${stage}`)} tone={TONES[stage]} />;
}
