import { reviewersOf } from '@glassine/core/review/approval';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, formatDateTime, joinFacts } from '../../locales/format';
import { clientName, useClients } from '../../state/activity/useClients';
import { useVerdicts } from '../../state/review/queries';
import { VERDICT_LOOKS } from './TallyBadges';

/** Who has approved a photo's current version or asked for changes, and when. */
export function PhotoVerdicts({
  galleryId,
  photoId,
}: {
  galleryId: string;
  photoId: string;
}): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'approval' });
  const clients = useClients(galleryId);
  return useVerdicts(galleryId, photoId).data?.map(({ id, verdict, visitorId, createdAt }) => (
    <Stack key={id} row gap="sm">
      <Icon name={VERDICT_LOOKS[verdict].icon} size={16} color={VERDICT_LOOKS[verdict].tone} />
      <Stack grow>
        <Text color="muted">
          {joinFacts(
            t(`did.${verdict}`, { name: clientName(clients, visitorId) }),
            formatAgo(createdAt),
          )}
        </Text>
      </Stack>
    </Stack>
  ));
}

function Reviewers({ galleryId }: { galleryId: string }): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'approval' });
  const clients = useClients(galleryId);
  const verdicts = useVerdicts(galleryId);
  if (!verdicts.data) return <Pending query={verdicts} />;
  const reviewers = reviewersOf(verdicts.data);
  if (reviewers.length === 0)
    return <EmptyState icon="checkmark-circle-outline" title={t('none')} />;
  return (
    <View>
      {reviewers.map(({ visitorId, approval, changeRequest, lastAt }, index) => (
        <GroupCell key={visitorId} index={index} count={reviewers.length}>
          <Row
            {...VERDICT_LOOKS[changeRequest > 0 ? 'changeRequest' : 'approval']}
            title={clientName(clients, visitorId)}
            subtitle={joinFacts(
              approval > 0 && t('approval', { count: approval }),
              changeRequest > 0 && t('changeRequest', { count: changeRequest }),
              formatDateTime(lastAt),
            )}
          />
        </GroupCell>
      ))}
    </View>
  );
}

interface Props {
  galleryId: string;
  approved: number;
  total: number;
}

/** Says how many photos are approved, and opens the list of who approved them. */
export function ApprovalButton({ galleryId, approved, total }: Props): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'approval' });
  const [visible, setVisible] = useState(false);
  const progress = t('progress', { approved, total });
  return (
    <>
      <Button
        small
        variant="secondary"
        icon="checkmark-circle-outline"
        label={progress}
        onPress={() => setVisible(true)}
      />
      <Sheet visible={visible} title={progress} onClose={() => setVisible(false)}>
        <ProgressBar label={t('title')} tone="success" value={approved / total} />
        <Reviewers galleryId={galleryId} />
      </Sheet>
    </>
  );
}
