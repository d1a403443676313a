import type { Gallery } from '@glassine/core/galleries/gallery';
import { PHOTO_FILTERS, type PhotoFilter } from '@glassine/core/review/photoView';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ButtonFace } from '../../components/controls/Button';
import { IconFace } from '../../components/controls/IconButton';
import { Menu } from '../../components/controls/Menu';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useTallies } from '../../state/review/queries';
import { size, useIsWide } from '../../theme';
import { ApprovalButton } from './Approval';
import type { Review } from './useReview';

const FILTERS = Object.keys(PHOTO_FILTERS) as PhotoFilter[];

/** Shows while any comment is unresolved. */
export function RetouchButton({ gallery }: { gallery: Gallery }): ReactNode {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const count = [...useTallies(gallery).values()].reduce(
    (sum, { openNotes }) => sum + openNotes,
    0,
  );
  if (count === 0) return null;
  return (
    <Button
      small
      variant="secondary"
      icon="brush-outline"
      label={t('retouch.open', { count })}
      onPress={() => navigation.navigate('Retouch', { id: gallery.id })}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

/** It names the chosen filter only where there is room. */
export function FilterMenu({ photos, view, setView }: Review): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'view' });
  const isWide = useIsWide();
  const items: MenuItem[] = FILTERS.filter(
    (one) => one === view.filter || photos.some(PHOTO_FILTERS[one]),
  ).map((filter) => ({
    label: t(filter),
    checked: filter === view.filter,
    onSelect: () => setView({ ...view, filter }),
  }));
  if (view.mostPickedFirst || photos.some(({ tally }) => tally?.picks)) {
    const onSelect = (): void => setView({ ...view, mostPickedFirst: !view.mostPickedFirst });
    items.push({ label: t('mostPicked'), checked: view.mostPickedFirst, onSelect });
  }
  if (items.length < 2) return null;
  const chosen = view.filter === 'all' && view.mostPickedFirst ? 'mostPicked' : view.filter;
  return (
    <Menu label={t('label', { view: t(chosen) })} items={items}>
      {chosen === 'all' && <IconFace icon="filter" />}
      {chosen !== 'all' && !isWide && <IconFace icon="funnel" color="accent" />}
      {chosen !== 'all' && isWide && (
        <Stack row style={{ minHeight: size.touch }}>
          <ButtonFace small variant="ink" icon="filter" label={t(chosen)} />
        </Stack>
      )}
    </Menu>
  );
}

interface Props {
  gallery: Gallery;
  review: Review;
  style?: StyleProp<ViewStyle>;
  hasHidden: boolean;
  /** The button for hidden photos. */
  children?: ReactNode;
}

/** The Photos tab's approval and retouch list. A gallery that needs none has no such row. */
export function ReviewButtons({ gallery, review, style, hasHidden, children }: Props): ReactNode {
  const { photos } = review;
  const total = photos.filter(({ isInReview }) => isInReview).length;
  const isNeeded = hasHidden || total > 0 || photos.some(({ tally }) => tally?.openNotes);
  return (
    <Stack row wrap gap="sm" style={isNeeded && style}>
      {total > 0 && (
        <ApprovalButton
          galleryId={gallery.id}
          approved={photos.filter(PHOTO_FILTERS.approval).length}
          total={total}
        />
      )}
      <RetouchButton gallery={gallery} />
      {children}
    </Stack>
  );
}
