import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Section } from '../../components/content/Section';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useGalleries } from '../../state/galleries/useGalleries';
import { space, useIsWide } from '../../theme';
import { cardColumns } from './cardColumns';
import { GalleryCard } from './GalleryCard';

const PHONE_CARD_WIDTH = 236;
const MOST_ON_A_PHONE = 8;

/** A strip to swipe through on a phone, and one full row in a wide window. */
export function HomeGalleries(): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const { width, side } = useScreenLayout();
  const galleries = useGalleries().data?.filter(({ archivedAt }) => !archivedAt) ?? [];
  if (galleries.length === 0) return null;

  const room = width - 2 * side;
  const count = isWide ? cardColumns(room) : MOST_ON_A_PHONE;
  const phoneWidth = galleries.length === 1 ? room / cardColumns(room) : PHONE_CARD_WIDTH;
  const cardWidth = isWide ? (room + space.md) / count - space.md : phoneWidth;
  const seeAll = {
    label: t('common:seeAll'),
    'aria-label': t('seeAll'),
    onPress: () => openTab('Clients', { segment: 'galleries' }),
  };

  return (
    <Section title={t('title')} action={seeAll}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + space.md}
        decelerationRate="fast"
        style={{ marginHorizontal: -side }}
        contentContainerStyle={{ gap: space.md, paddingHorizontal: side }}
      >
        {galleries.slice(0, count).map((gallery) => (
          <GalleryCard key={gallery.id} gallery={gallery} style={{ width: cardWidth }} />
        ))}
      </ScrollView>
    </Section>
  );
}
