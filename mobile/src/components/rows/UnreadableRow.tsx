import type { UnreadableReason } from '@glassine/core/api/contracts/unreadable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdate } from '../feedback/useUpdate';
import { Row } from './Row';

/** Holds the place of something in a list that a later release wrote, or that is damaged. */
export function UnreadableRow({ reason }: { reason: UnreadableReason }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdate();
  const isNewer = reason === 'newer';
  return (
    <Row
      icon={isNewer ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
      tone={isNewer ? 'muted' : 'warning'}
      title={t(`unreadable.${reason}.title`)}
      subtitle={t(`unreadable.${reason}.detail`)}
      chevron={isNewer}
      onPress={isNewer ? update : undefined}
    />
  );
}
