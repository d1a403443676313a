import { withFile } from '@glassine/core/activity/pickedPhotos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MenuButton } from '../../components/controls/Menu';
import { Segments } from '../../components/controls/Segments';
import { Pending } from '../../components/feedback/Pending';
import { Page } from '../../components/screen/Page';
import { Screen } from '../../components/screen/Screen';
import type { ScreenProps } from '../../navigation/types';
import { usePicks } from '../../state/activity/picks';
import { clientName, useClients } from '../../state/activity/useClients';
import { useGalleries } from '../../state/galleries/useGalleries';
import { PicksGrid } from './PicksGrid';
import type { ActivityParams } from './routes';
import { useCopyForLightroom } from './useCopyForLightroom';
import { usePicksMenu, type ShownPicks } from './usePicksMenu';

type Show = NonNullable<ActivityParams['Picks']['show']>;

const SHOWS: Show[] = ['selection', 'favourites'];

function ClientPicks({
  first,
  ...client
}: Omit<ShownPicks, 'fileIds'> & { first: Show }): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const { gallery, picks, name } = client;
  const [show, setShow] = useState(first);
  const selection = show === 'selection' ? picks.selections[0] : undefined;
  const fileIds = (selection?.photoIds ?? picks.hearts).map((id) => withFile(picks, id).fileId);
  const menu = usePicksMenu({ ...client, fileIds });
  const copy = useCopyForLightroom(gallery.workspaceId);
  const options = SHOWS.map((value) => ({ value, label: t(`picks.${value}`) }));

  return (
    <Screen
      title={name}
      actions={<MenuButton variant="glass" label={t('common:more')} items={menu} />}
      toolbar={
        picks.selections.length > 0 && (
          <Segments label={t('picks.show')} options={options} value={show} onChange={setShow} />
        )
      }
      footer={
        fileIds.length > 0 && <Button label={t('picks.lightroom')} onPress={() => copy(fileIds)} />
      }
    >
      <PicksGrid gallery={gallery} picks={picks} selection={selection} />
    </Screen>
  );
}

/** One client's selection and favourites, ready to work from. */
export function PicksScreen({ route }: ScreenProps<ActivityParams['Picks']>): ReactNode {
  const { id, visitorId, show = 'selection' } = route.params;
  const galleries = useGalleries();
  const gallery = galleries.data?.find((candidate) => candidate.id === id);
  const picks = usePicks(id, visitorId);
  const name = clientName(useClients(id), visitorId);

  if (gallery && picks.data)
    return (
      <ClientPicks key={visitorId} gallery={gallery} picks={picks.data} name={name} first={show} />
    );
  return (
    <Page title={name}>
      <Pending query={galleries.error ? galleries : picks} />
    </Page>
  );
}
