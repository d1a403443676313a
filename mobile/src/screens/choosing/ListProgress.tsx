import type { GalleryClient } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { SettingRow } from '../../components/rows/SettingRow';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { listLabel, useLists } from '../../state/activity/lists';
import { clientName } from '../../state/activity/useClients';
import { describeSize } from '../activity/describeEntry';
import { describeDue } from './limits';

const SHOWN_AT_FIRST = 5;

interface Props {
  gallery: Gallery;
  clients: GalleryClient[];
  /** Shows only this client's. */
  visitorId: string | undefined;
}

/** A row for each named list that someone has begun. */
export function ListProgress({ gallery, clients, visitorId: only }: Props): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'lists' });
  const navigation = useAppNavigation();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const { lists = [], progress = [] } = useLists(gallery).data ?? {};
  const rows = lists.flatMap((list) =>
    progress
      .filter(
        ({ listId, visitorIds }) => listId === list.id && (!only || visitorIds.includes(only)),
      )
      .map((row) => ({ ...row, list })),
  );
  if (rows.length === 0) return null;

  return (
    <Group>
      {rows
        .slice(0, most)
        .map(({ list, listId, visitorId, linkId, visitorIds, people, count, isSent }) => {
          const names = visitorIds.map((id) => clientName(clients, id)).sort();
          const others = people > names.length ? ` +${people - names.length}` : '';
          return (
            <Row
              key={listId + visitorId + linkId}
              icon={list.isTogether ? 'people-outline' : 'list-outline'}
              title={joinFacts(listLabel(list), names.join(', ') + others)}
              subtitle={joinFacts(
                describeSize(count, list.selectionMax),
                !isSent && describeDue(list),
              )}
              trailing={isSent && <Pill tone="success" label={t('sent')} />}
              chevron
              onPress={() =>
                navigation.navigate('Picks', {
                  id: gallery.id,
                  visitorId,
                  listId,
                  ...(linkId && { linkId }),
                })
              }
            />
          );
        })}
      {rows.length > most && <SettingRow label={t('showAll')} onPress={() => setMost(Infinity)} />}
    </Group>
  );
}
