import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { needsCheck } from '@glassine/core/signatures/settle';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Banner } from '../../../components/feedback/Banner';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { Row } from '../../../components/rows/Row';
import { useServices } from '../../../services/useServices';
import { useFailing, useScheduler } from '../../../state/background/useScheduler';
import { useCheckQuery } from '../../../state/signatures/checks';
import { useTheme } from '../../../theme';
import { CheckSheet } from './CheckSheet';

/** How this device's own check of the signatures came out. */
export function CheckResult({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const { device } = useServices();
  const { colors } = useTheme();
  const [isExplaining, setExplaining] = useState(false);
  const isUnsettled = needsCheck(request);
  const enabled = request.status === 'signed' || isUnsettled;
  const check = useQuery({ ...useCheckQuery()(request), enabled });
  const scheduler = useScheduler();
  const failure = useFailing().find(
    ({ task, key }) => isUnsettled && task === 'checkSignatures' && key === request.workspaceId,
  );
  const error = check.error ?? failure?.error;

  if (check.data ? check.data.invalidSeats.length > 0 : request.invalidAt !== null) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('check.failed')}
        message={t('check.failedDetail')}
      />
    );
  }
  if (!enabled) return null;
  if (error) {
    const onPress = (): unknown =>
      Promise.all([check.refetch(), scheduler.retry('checkSignatures')]);
    const action = { label: t('common:tryAgain'), onPress };
    return (
      <Banner
        tone="warning"
        title={t('check.unfinished')}
        message={errorMessage(error)}
        action={action}
      />
    );
  }
  if (request.status !== 'signed') return null;
  return (
    <Group>
      {check.data && !isUnsettled ? (
        <Row
          chevron
          icon="shield-checkmark-outline"
          title={t(request.inPerson ? 'check.passedInPerson' : 'check.passed')}
          subtitle={t(`check.${device}`)}
          onPress={() => setExplaining(true)}
        />
      ) : (
        <Row
          icon="shield-outline"
          title={t('check.running')}
          trailing={<ActivityIndicator aria-hidden color={colors.faint} />}
        />
      )}
      <CheckSheet
        fileHash={request.document.fileHash}
        isInPerson={request.inPerson !== undefined}
        visible={isExplaining}
        onClose={() => setExplaining(false)}
      />
    </Group>
  );
}
