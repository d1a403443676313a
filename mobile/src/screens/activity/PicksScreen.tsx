import { withFile } from '@glassine/core/activity/pickedPhotos';
import type { ClientPicks } from '@glassine/core/api/contracts/activity';
import type { Choice } from '@glassine/core/api/contracts/choosing';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MenuButton } from '../../components/controls/Menu';
import { Segments } from '../../components/controls/Segments';
import { Pending } from '../../components/feedback/Pending';
import { Page } from '../../components/screen/Page';
import { Screen } from '../../components/screen/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useChoice, useListName } from '../../state/activity/lists';
import { usePicks } from '../../state/activity/picks';
import { clientName, useClients } from '../../state/activity/useClients';
import { useWorkedFrom } from '../../state/clients/useDismissals';
import { useGalleries } from '../../state/galleries/useGalleries';
import { PicksGrid } from './PicksGrid';
import type { ActivityParams } from './routes';
import { CopyFilesSheet } from '../catalogue/CopyFilesSheet';
import { useCopyNames, type NamedPicks } from '../catalogue/useCatalogueExports';
import { photosOf, usePicksMenu } from './usePicksMenu';

type Show = NonNullable<ActivityParams['Picks']['show']>;

interface Props {
  gallery: Gallery;
  visitorId: string;
  own: ClientPicks;
  chosen: Choice;
  first: Show;
  onShowStanding(): void;
}

function ClientsPicks({
  gallery,
  visitorId,
  own,
  chosen,
  first,
  onShowStanding,
}: Props): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const clients = useClients(gallery.id);
  const [show, setShow] = useState(first);
  const [toCopy, setToCopy] = useState<NamedPicks>();
  const picks = useMemo(
    () => ({
      ...own,
      selections: chosen.selections,
      fileIds: { ...own.fileIds, ...chosen.fileIds },
    }),
    [own, chosen],
  );
  const hasChoice = chosen.selections.length > 0 || chosen.list !== null;
  const choice = hasChoice && show === 'selection' ? chosen : undefined;
  const pickerIds = new Set(choice?.isTogether ? choice.picked.map((pick) => pick.visitorId) : []);
  const partnerIds = [...pickerIds].filter((id) => id !== visitorId);
  const name = [visitorId, ...partnerIds]
    .map((id) => clientName(clients, id))
    .sort()
    .join(', ');
  const listName = useListName(gallery, chosen.list);
  const fileIds = (choice ? photosOf(choice) : picks.hearts).map(
    (id) => withFile(picks, id).fileId,
  );
  const workedFrom = useWorkedFrom(gallery, choice?.selections[0]?.id);
  const menu = usePicksMenu({
    gallery,
    visitorId,
    partnerIds,
    name,
    listName: choice && listName,
    picks,
    choice,
    fileIds,
    onCopyFiles: setToCopy,
    onWorkedFrom: workedFrom,
  });
  const copy = useCopyNames(gallery.workspaceId);
  const options: { value: Show; label: string }[] = [
    { value: 'selection', label: listName ?? t('picks.selection') },
    { value: 'favourites', label: t('picks.favourites') },
  ];

  return (
    <Screen
      title={name}
      actions={<MenuButton variant="glass" label={t('common:more')} items={menu} />}
      toolbar={
        hasChoice && (
          <Segments label={t('picks.show')} options={options} value={show} onChange={setShow} />
        )
      }
      footer={
        fileIds.length > 0 && (
          <Button
            label={t('picks.lightroom')}
            onPress={() => {
              copy(fileIds);
              workedFrom();
            }}
          />
        )
      }
    >
      <PicksGrid gallery={gallery} picks={picks} choice={choice} onShowStanding={onShowStanding} />
      {toCopy && <CopyFilesSheet picks={toCopy} onClosed={() => setToCopy(undefined)} />}
    </Screen>
  );
}

/** One of a client's sendings or lists, and their favourites, ready to work from. */
export function PicksScreen({ route }: ScreenProps<ActivityParams['Picks']>): ReactNode {
  const { id, visitorId, show = 'selection', ...query } = route.params;
  const navigation = useAppNavigation();
  const galleries = useGalleries();
  const gallery = galleries.data?.find((candidate) => candidate.id === id);
  const picks = usePicks(id, visitorId);
  const choice = useChoice(id, visitorId, query);
  const name = clientName(useClients(id), visitorId);

  function showStanding(): void {
    const { selectionId: _sending, ...list } = route.params;
    navigation.navigate('Picks', list);
  }

  if (gallery && picks.data && choice.data)
    return (
      <ClientsPicks
        key={visitorId}
        gallery={gallery}
        visitorId={visitorId}
        own={picks.data}
        chosen={choice.data}
        first={show}
        onShowStanding={showStanding}
      />
    );
  return (
    <Page title={name}>
      <Pending
        query={[galleries, picks].find(({ error }) => error) ?? (picks.data ? choice : picks)}
      />
    </Page>
  );
}
