import type { FileRequest } from '@glassine/core/requests/fileRequest';
import type { RequestStatus } from '@glassine/core/rules/fileRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { Text } from '../../components/Text';
import { formatDate, joinFacts } from '../../locales/format';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import type { Tone } from '../../theme';

const TONES: Record<RequestStatus, Tone> = {
  waiting: 'warning',
  receiving: 'success',
  expired: 'muted',
};

export function RequestRow({
  request,
  onPress,
}: {
  request: FileRequest;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation('requests');
  const { title, status, receivedCount: count, expiresAt, unreadableCount } = request;
  const elsewhere = useOtherWorkspaceName(request.workspaceId);
  const isOpen = status !== 'expired';
  return (
    <Row
      icon="download-outline"
      tone={isOpen ? 'accent' : 'muted'}
      title={title}
      subtitle={joinFacts(
        elsewhere,
        isOpen && count === 0 ? t('noFiles') : t('files', { count }),
        expiresAt !== null && t(isOpen ? 'closes' : 'closed', { date: formatDate(expiresAt) }),
      )}
      trailing={<Pill label={t(`status.${status}`)} tone={TONES[status]} />}
      onPress={onPress}
    >
      {onPress && unreadableCount > 0 && (
        <Text variant="detail" color="warning">
          {t('unreadable.title', { count: unreadableCount })}
        </Text>
      )}
    </Row>
  );
}
