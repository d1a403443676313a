import type { FileItem } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { CheckboxFace } from '../../../components/controls/Checkbox';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { useSubmit } from '../../../components/form/useSubmit';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../theme';
import { selectionOf, toggled } from '../../library/selection';
import { Thumbnail } from '../../previews/Thumbnail';
import type { Photos, ProposedSwap, SwapPair } from './usePhotos';
import { useSwap } from './useReplaceByName';

function Side({ file, isFaded }: { file: FileItem; isFaded?: boolean }): ReactNode {
  return (
    <Stack grow gap="xs" style={styles.side}>
      <Thumbnail file={file} style={[styles.picture, isFaded && styles.faded]} />
      <Text variant="detail" color="muted">
        {file.name}
      </Text>
    </Stack>
  );
}

function PairRow(props: { pair: SwapPair; isTicked: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });
  const { old, offered } = props.pair;
  return (
    <Touchable
      role="checkbox"
      feedback="tint"
      haptic="selection"
      aria-label={t('pair', { old: old.name, next: offered.file.name })}
      aria-checked={props.isTicked}
      onPress={props.onPress}
      style={styles.pair}
    >
      <Side file={old} />
      <Icon name="arrow-forward" size={18} color="faint" />
      <Side file={offered.file} isFaded={!props.isTicked} />
      <CheckboxFace value={props.isTicked} />
    </Touchable>
  );
}

/** Shows each photo beside the file that would replace it, and lets any pair be left out. */
export function SwapSheet({ photos, swap }: { photos: Photos; swap: ProposedSwap }): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });
  const makeSwap = useSwap(photos);
  const closing = useClosing(() => photos.setOpenStep(null));
  const [leftOut, setLeftOut] = useState(selectionOf([]));
  const pairs = swap.pairs.filter(({ old }) => !leftOut.ids.has(old.id));
  const [unmatched] = swap.unmatched;
  const saving = useSubmit(() => makeSwap({ ...swap, pairs }), {
    onSuccess: closing.onClose,
    onError: toast.error,
  });

  function replace(): void {
    // Copying can take minutes, and the upload tray shows it.
    if (swap.needsCopying) closing.onClose();
    void saving.submit();
  }

  const notes = (
    <Stack gap="sm" style={styles.notes}>
      <Text color="muted">{t('kept')}</Text>
      {swap.needsCopying && (
        <Text color="muted">
          {t('copiedFirst', { workspace: photos.editor.open.workspace.name })}
        </Text>
      )}
      {unmatched && (
        <Banner
          icon="help-circle-outline"
          message={t('unmatched', { count: swap.unmatched.length, name: unmatched.name })}
        />
      )}
    </Stack>
  );

  return (
    <Sheet
      fill
      {...closing}
      title={t('title')}
      footer={
        <Button
          label={t('confirm', { count: pairs.length })}
          busy={saving.isPending}
          disabled={pairs.length === 0}
          onPress={replace}
        />
      }
    >
      <List
        data={swap.pairs}
        keyExtractor={({ old }) => old.id}
        ListHeaderComponent={notes}
        renderItem={({ item: pair }) => (
          <PairRow
            pair={pair}
            isTicked={!leftOut.ids.has(pair.old.id)}
            onPress={() => setLeftOut(toggled(leftOut, pair.old.id))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -space.xs,
  },
  side: { alignSelf: 'flex-start' },
  picture: { aspectRatio: 3 / 2, borderRadius: radius.thumbnail },
  faded: { opacity: 0.3 },
});
