import type { Stage } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import type { Tone } from '../../theme';

const TONES: Record<Stage, Tone> = {
  unsent: 'warning',
  sent: 'accent',
  viewed: 'warning',
  checking: 'accent',
  signed: 'success',
  partlySigned: 'warning',
  declined: 'danger',
  invalid: 'danger',
  expired: 'muted',
  cancelled: 'muted',
};

export function StagePill({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('signatures');
  return <Pill label={t(`standing.${stage}`)} tone={TONES[stage]} />;
}
