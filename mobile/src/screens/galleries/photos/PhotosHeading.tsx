import { ORDERS, orderBy } from '@glassine/core/galleries/arrangement';
import { onlyHeld } from '@glassine/core/requests/held';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonFace, pillTarget } from '../../../components/controls/Button';
import { Menu } from '../../../components/controls/Menu';
import { toast } from '../../../components/feedback/toast';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/useServices';
import { space } from '../../../theme';
import { selectionOf } from '../../library/selection';
import { HeldNotice } from '../../requests/HeldNotice';
import { ReviewButtons } from '../../review/ReviewButtons';
import { AwaitedNotice } from '../../uploads/AwaitedNotice';
import { HiddenButton } from './HiddenButton';
import type { Photos } from './usePhotos';

export function PhotosHeading({ photos }: { photos: Photos }): ReactNode {
  const { gallery, editor, query, files, review, selection, change } = photos;
  const { t } = useTranslation('galleries');
  const { side } = useScreenLayout();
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
  const padding = { paddingHorizontal: side, paddingTop: space.xs, paddingBottom: space.md };

  return (
    <>
      <AwaitedNotice open={editor.open} items={files} style={padding} />
      <HeldNotice open={editor.open} held={onlyHeld(files)} style={padding} />
      <Stack row wrap gap="sm" style={padding}>
        <Text color="muted" style={{ flexGrow: 1 }}>
          {t('photoCount', { count: review.files.length })}
        </Text>
        <HiddenButton photos={photos} />
        {editor.canEdit && (
          <Stack row gap="sm">
            <Menu label={t('order.label', { order: orderLabel })} items={orders} style={pillTarget}>
              <ButtonFace small variant="secondary" icon="swap-vertical" label={orderLabel} />
            </Menu>
            <Button
              small
              variant="secondary"
              label={t(selection.isActive ? 'photos.selectAll' : 'photos.select')}
              onPress={() => selection.set(selectionOf(selection.isActive ? review.files : []))}
            />
          </Stack>
        )}
      </Stack>
      <ReviewButtons gallery={gallery} review={review} style={[padding, { paddingTop: 0 }]} />
    </>
  );
}
