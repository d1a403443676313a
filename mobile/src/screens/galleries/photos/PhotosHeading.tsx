import { ORDERS, orderBy } from '@glassine/core/galleries/arrangement';
import { onlyHeld } from '@glassine/core/requests/held';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonFace, pillTarget } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Menu, MenuButton } from '../../../components/controls/Menu';
import { toast } from '../../../components/feedback/toast';
import { Icon } from '../../../components/Icon';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/useServices';
import { size, space, useIsWide } from '../../../theme';
import { KeptNotice } from '../../kept/KeptRow';
import { selectionOf } from '../../library/selection';
import { HeldNotice } from '../../requests/HeldNotice';
import { FilterMenu, ReviewButtons } from '../../review/ReviewButtons';
import { AwaitedNotice } from '../../uploads/AwaitedNotice';
import { GalleryMarkingNotice } from '../../watermarks/MarkingNotice';
import { HiddenButton } from './HiddenButton';
import { LeftOutNotice } from './LeftOut';
import type { Photos } from './usePhotos';
import { ViewMenu } from './ViewMenu';

interface Props {
  photos: Photos;
  onGoTo(sectionName: string): void;
}

/** Where there is no room for the list of sections, the count opens it as a menu. */
function PhotoCount({ photos: { sections, review }, onGoTo }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'catalogue']);
  const photos = t('photoCount', { count: review.files.length });
  const count = <Text color="muted">{photos}</Text>;
  if (useIsWide() || sections.length < 2) return count;
  const items = sections.map(({ name }) => ({
    label: name || t('sections.none'),
    onSelect: () => onGoTo(name),
  }));
  return (
    <Menu label={t('catalogue:sections.goTo', { photos })} items={items}>
      <Stack row gap="xs" style={styles.count}>
        {count}
        <Icon name="chevron-down" size={space.lg} color="muted" />
      </Stack>
    </Menu>
  );
}

export function PhotosHeading({ photos, onGoTo }: Props): ReactNode {
  const { gallery, editor, query, files, review, selection, change } = photos;
  const { t } = useTranslation('galleries');
  const { side } = useScreenLayout();
  const isWide = useIsWide();
  const { desktop } = useServices();
  const current = query.data?.order;
  if (!current || files.length === 0) return null;

  const orders = ORDERS.map((order) => ({
    label: t(`order.${order}`),
    checked: order === current,
    onSelect() {
      const losesHandwork = current === 'manual' && order !== 'manual';
      change(
        (now, library) => orderBy(now, library, order),
        losesHandwork ? t('order.changed') : undefined,
      );
      if (order === 'manual') toast.info(t(desktop ? 'order.dragHint' : 'order.manualHint'));
    },
  }));
  const orderLabel = t(`order.${current}`);
  const orderMenu = { label: t('order.label', { order: orderLabel }), items: orders };
  const padding = { paddingHorizontal: side, paddingTop: space.xs, paddingBottom: space.md };
  const select = {
    label: t(selection.isActive ? 'photos.selectAll' : 'photos.select'),
    onPress: () => selection.set(selectionOf(selection.isActive ? review.files : [])),
  };
  const selectsByIcon = !isWide && !selection.isActive;
  const reviewButtons = (
    <ReviewButtons
      gallery={gallery}
      review={review}
      hasHidden={photos.hiding.fileIds.size > 0}
      style={isWide ? styles.shrinking : [padding, { paddingTop: 0 }]}
    >
      <HiddenButton photos={photos} />
    </ReviewButtons>
  );

  return (
    <>
      <KeptNotice ids={[gallery.id]} style={padding} />
      <AwaitedNotice open={editor.open} items={files} style={padding} />
      <GalleryMarkingNotice open={editor.open} galleryId={photos.gallery.id} style={padding} />
      <HeldNotice open={editor.open} held={onlyHeld(files)} style={padding} />
      {editor.canEdit && gallery.publishedAt === null && !photos.isFilling && (
        <LeftOutNotice
          open={editor.open}
          galleryId={gallery.id}
          onReview={() => photos.setOpenStep({ kind: 'leftOut' })}
          style={padding}
        />
      )}
      <Stack row wrap={!isWide} gap="sm" style={padding}>
        <Stack row style={styles.start}>
          <PhotoCount photos={photos} onGoTo={onGoTo} />
          {isWide && reviewButtons}
        </Stack>
        <Stack row gap="xxs" style={styles.icons}>
          <FilterMenu {...review} />
          {!isWide && <ViewMenu />}
          {editor.canEdit && !isWide && <MenuButton icon="swap-vertical-outline" {...orderMenu} />}
          {editor.canEdit && selectsByIcon && (
            <IconButton icon="checkmark-circle-outline" {...select} />
          )}
        </Stack>
        {editor.canEdit && isWide && (
          <Menu {...orderMenu} style={pillTarget}>
            <ButtonFace small variant="secondary" icon="swap-vertical" label={orderLabel} />
          </Menu>
        )}
        {editor.canEdit && !selectsByIcon && <Button small variant="secondary" {...select} />}
      </Stack>
      {!isWide && reviewButtons}
    </>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  count: { minHeight: size.touch },
  icons: { marginVertical: -space.xs },
});
