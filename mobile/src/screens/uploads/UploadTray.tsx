import { SECOND } from '@glassine/core/clock';
import { batchesByInterest, phaseOf, type BatchView } from '@glassine/core/uploads/queue/snapshot';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { Divider } from '../../components/content/Card';
import { TextButton } from '../../components/controls/TextButton';
import { Glass } from '../../components/glass/Glass';
import { Stack } from '../../components/Stack';
import { joinFacts } from '../../locales/format';
import { useUploadQueue, useUploads } from '../../state/uploads/useUploads';
import { radius, space } from '../../theme';
import { BatchSummary } from './BatchSummary';
import { ChooseFolder } from './ChooseFolder';
import { FindAgain } from './FindAgain';
import { UploadLine } from './UploadLine';
import { UploadsSheet } from './UploadsSheet';
import { useQueueControls } from './useQueueControls';

const STUCK_SHOWN = 2;
const LINGER_MS = 6 * SECOND;

export function UploadTray(): ReactNode {
  const { batches } = useUploadQueue();
  const [isOpen, setOpen] = useState(false);
  useClearWhenDone(
    !isOpen && batches.every((batch) => phaseOf(batch, null) === 'done'),
    batches.length,
  );

  const [shown] = batchesByInterest(batches);
  return (
    <>
      {shown && <Tray batch={shown} onOpen={() => setOpen(true)} />}
      <UploadsSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

/** A finished batch leaves by itself, once someone has had the chance to see it. */
function useClearWhenDone(allDone: boolean, batchCount: number): void {
  const { queue } = useUploads();
  useEffect(() => {
    if (!allDone || batchCount === 0) return undefined;
    let wasInSight = AppState.currentState === 'active';
    const timer = setInterval(() => {
      if (wasInSight) queue.dismissEnded();
      wasInSight = AppState.currentState === 'active';
    }, LINGER_MS);
    return () => clearInterval(timer);
  }, [allDone, batchCount, queue]);
}

function Tray({ batch, onOpen }: { batch: BatchView; onOpen(): void }): ReactNode {
  const { t } = useTranslation('uploads');
  const { batches } = useUploadQueue();
  const { stuck, unreachable, withoutFolder, paused, choose, retryAll } = useQueueControls();
  const otherBatches = batches.filter(({ id, tally }) => id !== batch.id && tally.unfinished > 0);
  const more = joinFacts(
    stuck.length > STUCK_SHOWN && t('moreFailed', { count: stuck.length - STUCK_SHOWN }),
    otherBatches.length > 0 && t('moreBatches', { count: otherBatches.length }),
  );

  return (
    <Glass role="region" aria-label={t('title')} radius={radius.tray} style={styles.tray}>
      <BatchSummary batch={batch} onOpen={onOpen} />
      {stuck.length + unreachable + withoutFolder.length > 0 && <Divider />}
      {stuck.slice(0, STUCK_SHOWN).map((placed) => (
        <UploadLine key={placed.upload.id} {...placed} />
      ))}
      {unreachable > 0 && <FindAgain count={unreachable} />}
      {withoutFolder.length > 0 && <ChooseFolder withoutFolder={withoutFolder} />}
      {(Boolean(more) || paused) && (
        <>
          <Divider />
          <Stack row wrap style={styles.footer}>
            <TextButton small label={more || t('seeFiles')} onPress={onOpen} />
            {paused && (
              <TextButton small label={t('resume')} onPress={() => choose({ paused: false })} />
            )}
            {!paused && stuck.length > 1 && (
              <TextButton small label={t('retryAll')} onPress={retryAll} />
            )}
          </Stack>
        </>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 10, paddingHorizontal: space.lg, paddingVertical: 14 },
  footer: { justifyContent: 'space-between' },
});
