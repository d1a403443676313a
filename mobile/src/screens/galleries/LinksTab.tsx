import type { Gallery } from '@glassine/core/galleries/gallery';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { FieldNote } from '../../components/form/Field';
import { SettingRow } from '../../components/rows/SettingRow';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { Stack } from '../../components/Stack';
import { useLinkCommands } from '../../state/sharing/useLinkCommands';
import { useLinks, type SentLink } from '../../state/sharing/useLinks';
import { GuestLinkChoice } from '../sharing/detail/AudienceRows';
import { LinkVisitors } from '../sharing/detail/LinkVisitors';
import { LinkRow } from '../sharing/LinkRow';
import { SendLink } from '../sharing/SendLink';

interface Props {
  open: OpenWorkspace;
  gallery: Gallery;
  /** Left out for a viewer. */
  onCreate?(): void;
}

function SendAgain({ open, gallery, link }: Props & { link: SentLink }): ReactNode {
  const commands = useLinkCommands(open, link.id, gallery.id);
  const target = { title: gallery.title, gallery };
  return (
    <>
      <SendLink open={open} target={target} link={link} getUrl={commands.getUrl} />
      {link.rights.hiding && (
        <GuestLinkChoice open={open} gallery={gallery} link={link} commands={commands} />
      )}
    </>
  );
}

export function LinksTab({ open, gallery, onCreate }: Props): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'links' });
  const query = useLinks();
  const links = query.data?.filter(({ firstTargetId }) => firstTargetId === gallery.id);
  const working = links?.filter((link) => isWorking(link, open.clock.now()));
  // Most galleries have one link, so what its own screen offers is brought here.
  const only = working?.length === 1 && gallery.publishedAt !== null ? working[0] : undefined;

  function content(): ReactNode {
    if (!links) return <Pending query={query} />;
    if (links.length === 0)
      return <EmptyState icon="link-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
    return (
      <>
        <Group>
          {links.map((link) => (
            <LinkRow key={link.id} link={link} inGallery />
          ))}
        </Group>
        {only && onCreate && <SendAgain key={only.id} open={open} gallery={gallery} link={only} />}
        {only && <LinkVisitors linkId={only.id} />}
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

  return <ScreenScroll onRefresh={query.refetch}>{content()}</ScreenScroll>;
}
