import type { RevertedGallery } from '@glassine/core/restoring/revertedPhotos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { isolated } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MOST_NAMED = 10;

export function RevertedGalleries({ galleries }: { galleries: RevertedGallery[] }): ReactNode {
  const { t } = useTranslation('restoring', { keyPrefix: 'reverted' });
  const { navigate } = useAppNavigation();

  function list(names: string[]): string {
    const first = names.slice(0, MOST_NAMED).map(isolated).join(', ');
    const count = names.length - MOST_NAMED;
    return count > 0 ? t('andMore', { names: first, count }) : first;
  }

  return galleries.map(({ id, title, names }) => (
    <Banner
      key={id}
      tone="warning"
      icon="images-outline"
      title={t('title', { title, count: names.length })}
      message={t('message', { names: list(names), count: names.length })}
      action={{ label: t('action'), onPress: () => navigate('Gallery', { id }) }}
    />
  ));
}
