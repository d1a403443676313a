import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { shownStageAt, signedCount, type ShownStage } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import type { Tone } from '../../theme';

const TONES: Record<ShownStage, Tone> = {
  unsent: 'warning',
  sent: 'accent',
  viewed: 'warning',
  underWay: 'warning',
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
  const stage = shownStageAt(request, Date.now());
  const label =
    stage === 'underWay'
      ? t('list.signedOf', { signed: signedCount(request), all: request.signers.length })
      : t(`standing.${stage}`);
  return <Pill label={label} tone={TONES[stage]} />;
}
