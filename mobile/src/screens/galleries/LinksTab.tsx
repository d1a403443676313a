import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { FieldNote } from '../../components/form/Field';
import { SettingRow } from '../../components/rows/SettingRow';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { Stack } from '../../components/Stack';
import { useLinks } from '../../state/sharing/useLinks';
import { LinkRow } from '../sharing/LinkRow';

export function LinksTab({
  gallery,
  onCreate,
}: {
  gallery: Gallery;
  onCreate?(): void;
}): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'links' });
  const query = useLinks();
  const links = query.data?.filter(({ firstTargetId }) => firstTargetId === gallery.id);

  function content(): ReactNode {
    if (!links) return <Pending query={query} />;
    if (links.length === 0)
      return <EmptyState icon="link-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
    return (
      <>
        <Group>
          {links.map((link) => (
            <LinkRow key={link.id} link={link} />
          ))}
        </Group>
        {onCreate && (
          <Stack gap="sm">
            <Group>
              <SettingRow icon="add" label={t('another')} onPress={onCreate} />
            </Group>
            <FieldNote hint={t('anotherHint')} />
          </Stack>
        )}
      </>
    );
  }

  return (
    <ScreenScroll onRefresh={() => query.refetch({ throwOnError: true })}>{content()}</ScreenScroll>
  );
}
