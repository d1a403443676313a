import type { Gallery } from '@glassine/core/galleries/gallery';
import { chunks } from '@glassine/core/lists';
import { statusAt } from '@glassine/core/requests/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { space } from '../../../theme';
import { cardColumns } from '../../galleries/cardColumns';
import { GalleryCard } from '../../galleries/GalleryCard';
import { ItemLine } from '../../library/ItemLine';
import { useShowInLibrary } from '../../library/useShowInLibrary';
import { RequestRow } from '../../requests/RequestRow';
import { LinkRow } from '../../sharing/LinkRow';
import { SignatureRow } from '../../signatures/SignatureRow';
import { RowsSection } from '../RowsSection';
import type { ShownClient } from './shownClient';

const GALLERIES_AT_FIRST = 6;

function Galleries({ galleries, room }: { galleries: Gallery[]; room: number }): ReactNode {
  const { t } = useTranslation();
  const [most, setMost] = useState(GALLERIES_AT_FIRST);
  if (galleries.length === 0) return null;
  const columns = cardColumns(room);
  const card = { width: (room + space.lg) / columns - space.lg, flexShrink: 1 };
  return (
    <Section title={t('places.galleries')}>
      <Stack gap="lg">
        {chunks(galleries.slice(0, most), columns).map((row, place) => (
          <Stack key={place} row gap="lg" style={styles.cards}>
            {row.map((gallery) => (
              <GalleryCard key={gallery.id} gallery={gallery} style={card} />
            ))}
          </Stack>
        ))}
      </Stack>
      {galleries.length > most && (
        <Button variant="plain" label={t('showMore')} onPress={() => setMost(3 * most)} />
      )}
    </Section>
  );
}

/** Everything of a client's, each with its state. `room` is the width that it has. */
export function ClientWork({ theirs, show, room }: ShownClient & { room: number }): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const showInLibrary = useShowInLibrary();

  if (Object.values(theirs).every(({ length }) => length === 0)) {
    return (
      <Card>
        <EmptyState
          icon="images-outline"
          title={t('page.emptyTitle')}
          message={t('page.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('make.existing')}
            onPress={() => show('belongings')}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <Galleries galleries={theirs.galleries} room={room} />
      <RowsSection title={t('page.folders')} rows={theirs.folders}>
        {(folder) => (
          <ItemLine key={folder.id} chevron item={folder} onPress={() => showInLibrary(folder)} />
        )}
      </RowsSection>
      <RowsSection title={t('common:places.links')} rows={theirs.links}>
        {(link) => <LinkRow key={link.id} link={link} />}
      </RowsSection>
      <RowsSection title={t('common:places.requests')} rows={theirs.requests}>
        {(request) => (
          <RequestRow
            key={request.id}
            request={{ ...request, status: statusAt(request, Date.now()) }}
            onPress={() => navigation.navigate('FileRequest', { id: request.id })}
          />
        )}
      </RowsSection>
      <RowsSection title={t('common:places.signatures')} rows={theirs.signatures}>
        {(request) => <SignatureRow key={request.id} namesSigners request={request} />}
      </RowsSection>
    </>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'flex-start' } });
