import type { UnreadableReason } from '@glassine/core/api/contracts/unreadable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './Row';

/** Holds the place of something in a list that a later release wrote, or that is damaged. */
export function UnreadableRow({ reason }: { reason: UnreadableReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={reason === 'newer' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
      tone={reason === 'newer' ? 'muted' : 'warning'}
      title={t(`unreadable.${reason}.title`)}
      subtitle={t(`unreadable.${reason}.detail`)}
    />
  );
}
