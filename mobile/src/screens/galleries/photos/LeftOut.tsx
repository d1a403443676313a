import { SECOND } from '@glassine/core/clock';
import {
  addLeftOut,
  confirmLeftOut,
  leftOutOf,
  setTakesRaws,
  type LeftOutFile,
} from '@glassine/core/galleries/leftOut';
import { hasFilesFor } from '@glassine/core/uploads/queue/snapshot';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Group, GroupCell } from '../../../components/content/Card';
import { TextButton } from '../../../components/controls/TextButton';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { List } from '../../../components/List';
import { Row } from '../../../components/rows/Row';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { isolated } from '../../../locales/format';
import { useArrangement } from '../../../state/galleries/useGalleries';
import { useLibrary } from '../../../state/library/useLibrary';
import { useAppSelector } from '../../../state/store';
import { space } from '../../../theme';
import { ItemPicture } from '../../library/ItemPicture';
import type { Photos } from './usePhotos';

const NAMED_AT_FIRST = 3;
const ASK_AGAIN_MS = 5 * SECOND;

/** A photo that is only not there is named once the server has said that it is not on its way. */
function useLeftOut(open: OpenWorkspace, galleryId: string): LeftOutFile[] {
  const library = useLibrary(open.workspace.id);
  const arrangement = useArrangement(open, galleryId).data;
  const isFilling = useAppSelector(({ uploadQueue }) => hasFilesFor(uploadQueue, galleryId));
  const leftOut = useMemo(
    () => (arrangement ? leftOutOf(arrangement, library) : []),
    [arrangement, library],
  );
  const unplaced = leftOut.flatMap(({ file, reason }) => (reason === 'notAdded' ? file.id : []));
  const { data: confirmed, isError } = useQuery<Set<string>>({
    queryKey: ['leftOut', galleryId],
    queryFn: async () => new Set(await confirmLeftOut(open, galleryId, unplaced)),
    enabled: !isFilling && unplaced.length > 0,
    refetchInterval: ({ state }) => unplaced.some((id) => !state.data?.has(id)) && ASK_AGAIN_MS,
  });
  // Offline, what the device last saw has to do.
  const isSure = (id: string): boolean => confirmed?.has(id) || (isError && !isFilling);
  return leftOut.filter(({ file, reason }) => reason !== 'notAdded' || isSure(file.id));
}

interface Props {
  open: OpenWorkspace;
  galleryId: string;
  /** Without it, as inside a sheet, the rest of the names unfold in place. */
  onReview?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Names what a gallery leaves out of its folders. */
export function LeftOutNotice({ open, galleryId, onReview, style }: Props): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'leftOut' });
  const leftOut = useLeftOut(open, galleryId);
  const [most, setMost] = useState(NAMED_AT_FIRST);
  if (leftOut.length === 0) return null;
  const names = leftOut
    .slice(0, most)
    .map(({ file }) => isolated(file.name))
    .join(', ');
  const more = leftOut.length - most;
  const unfold = more > 0 ? { label: t('showAll'), onPress: () => setMost(Infinity) } : undefined;
  return (
    <View style={style}>
      <Banner
        tone="muted"
        icon="remove-circle-outline"
        title={t('count', { count: leftOut.length })}
        message={more > 0 ? t('andMore', { names, count: more }) : names}
        action={onReview ? { label: t('review'), onPress: onReview } : unfold}
      />
    </View>
  );
}

export function LeftOutSheet({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'leftOut' });
  const { editor, query, change } = photos;
  const closing = useClosing(() => photos.setOpenStep(null));
  const leftOut = useLeftOut(editor.open, photos.gallery.id);
  const takesRaws = query.data?.takesRaws ?? false;
  const rawSwitch = (
    <Group style={styles.raws}>
      <SwitchRow
        label={t('takeRaws')}
        hint={t('takeRawsHint')}
        value={takesRaws}
        onChange={(isOn) => change((now, library) => setTakesRaws(now, library, isOn))}
      />
    </Group>
  );

  return (
    <Sheet fill {...closing} title={t('title')} subtitle={t('safe')}>
      <List
        data={leftOut}
        keyExtractor={({ file }) => file.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          takesRaws || leftOut.some(({ reason }) => reason === 'raw') ? rawSwitch : null
        }
        ListEmptyComponent={<EmptyState icon="checkmark-circle-outline" title={t('none')} />}
        renderItem={({ item: { file, reason }, index }) => (
          <GroupCell index={index} count={leftOut.length}>
            <Row
              title={file.name}
              subtitle={t(`reasons.${reason}`)}
              leading={<ItemPicture item={file} />}
              trailing={
                <TextButton
                  label={t('add')}
                  aria-label={t('addOne', { name: file.name })}
                  onPress={() => change((now, library) => addLeftOut(now, library, [file]))}
                />
              }
            />
          </GroupCell>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  raws: { marginBottom: space.lg },
});
