import {
  batchesByInterest,
  inOrderOfInterest,
  type BatchView,
} from '@glassine/core/uploads/queue/snapshot';
import { isShowing, isUnfinished, type Upload } from '@glassine/core/uploads/queue/upload';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Card, Group, GroupCell } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { IconButton, IconFace } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { List } from '../../components/List';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useSharedList } from '../../components/sheet/sharedList';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, joinFacts } from '../../locales/format';
import { useUploadQueue, useUploads } from '../../state/uploads/useUploads';
import { space } from '../../theme';
import { BatchSummary } from './BatchSummary';
import { ChooseFolder } from './ChooseFolder';
import { FindAgain } from './FindAgain';
import { RememberFolder } from './RememberFolder';
import { UploadLine } from './UploadLine';
import { beingAsked } from './UploadQuestionSheet';
import { useAskToStop } from './useAskToStop';
import { useQueueControls, type PlacedUpload } from './useQueueControls';

/** A batch's summary, or one of its files. `index` counts within the batch's card. */
interface ListRow {
  batch: BatchView;
  upload?: Upload;
  index: number;
}

function rowsOf(batch: BatchView): ListRow[] {
  const files = inOrderOfInterest(batch.uploads).map((upload, at) => ({
    batch,
    upload,
    index: at + 1,
  }));
  return [{ batch, index: 0 }, ...files];
}

export function UploadsSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('uploads');
  // The question's sheet is not inside this one, so a phone could not show it on top.
  const givesWay = useSharedList(beingAsked).length > 0 && Platform.OS !== 'web';
  return (
    <Sheet fill visible={visible && !givesWay} onClose={onClose} title={t('title')}>
      <Batches onLeave={onClose} />
    </Sheet>
  );
}

function Batches({ onLeave }: { onLeave(): void }): ReactNode {
  const { t } = useTranslation('uploads');
  const { batches } = useUploadQueue();
  return (
    <List
      data={batchesByInterest(batches).flatMap(rowsOf)}
      keyExtractor={({ batch, upload }) => (upload ?? batch).id}
      getItemType={({ upload }) => (upload ? 'file' : 'batch')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={Controls}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-done-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      renderItem={({ item: { batch, upload, index } }) =>
        upload ? (
          <GroupCell index={index} count={batch.uploads.length + 1}>
            <FileRow upload={upload} workspaceId={batch.targetId} onLeave={onLeave} />
          </GroupCell>
        ) : (
          <BatchHead batch={batch} />
        )
      }
    />
  );
}

function Controls(): ReactNode {
  const { t } = useTranslation('uploads');
  const { batches } = useUploadQueue();
  const { stuck, unreachable, withoutFolder, paused, wifiOnly, choose, retryAll } =
    useQueueControls();
  return (
    <Stack>
      {batches.some(({ tally }) => tally.unfinished > 0) && (
        <Stack row gap="sm">
          <Button
            small
            variant={paused ? 'primary' : 'secondary'}
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'resume' : 'pause')}
            onPress={() => choose({ paused: !paused })}
            style={styles.control}
          />
          {stuck.length > 0 && (
            <Button
              small
              variant="secondary"
              icon="refresh"
              label={t('retryAll')}
              onPress={retryAll}
              style={styles.control}
            />
          )}
        </Stack>
      )}
      {unreachable > 0 && (
        <Card>
          <FindAgain count={unreachable} />
        </Card>
      )}
      {withoutFolder.length > 0 && (
        <Card>
          <ChooseFolder withoutFolder={withoutFolder} />
        </Card>
      )}
      <Group>
        <SwitchRow
          icon="wifi-outline"
          label={t('wifiOnly.label')}
          hint={t('wifiOnly.hint')}
          value={wifiOnly}
          onChange={(value) => choose({ wifiOnly: value })}
        />
      </Group>
    </Stack>
  );
}

function BatchHead({ batch }: { batch: BatchView }): ReactNode {
  const { t } = useTranslation('uploads');
  return (
    <>
      <Text
        role="heading"
        aria-level={3}
        variant="label"
        color="faint"
        numberOfLines={1}
        style={styles.label}
      >
        {joinFacts(t('toFolder', { label: batch.label }), formatAgo(batch.createdAt))}
      </Text>
      <GroupCell index={0} count={batch.uploads.length + 1}>
        <Stack style={styles.summary}>
          <BatchSummary batch={batch} />
          <RememberFolder batch={batch} />
        </Stack>
      </GroupCell>
    </>
  );
}

const FileRow = memo(function FileRow(props: PlacedUpload & { onLeave(): void }): ReactNode {
  const { t } = useTranslation('uploads');
  const { queue } = useUploads();
  const { id, name, status } = props.upload;
  const { isCounting, isSure } = useAskToStop(props.workspaceId);

  async function cancel(): Promise<void> {
    if (!isShowing(props.upload) || (await isSure('file', [props.upload]))) queue.cancel(id);
  }

  return (
    <View style={styles.file}>
      <UploadLine {...props}>
        <View style={styles.end}>
          {status === 'done' && <IconFace icon="checkmark-circle" color="success" />}
          {isUnfinished(props.upload) && (
            <IconButton
              icon="close"
              color="faint"
              label={t('cancelFile', { name })}
              disabled={isCounting}
              onPress={cancel}
            />
          )}
        </View>
      </UploadLine>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  control: { flex: 1 },
  label: { paddingTop: space.xl, paddingBottom: space.sm, paddingHorizontal: space.lg },
  summary: { paddingHorizontal: space.lg, paddingVertical: 14 },
  file: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  end: { marginHorizontal: -space.sm },
});
