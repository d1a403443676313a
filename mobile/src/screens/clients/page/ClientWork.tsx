import { statusAt } from '@glassine/core/requests/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { GalleryRow } from '../../galleries/GalleryCard';
import { ItemLine } from '../../library/ItemLine';
import { useShowInLibrary } from '../../library/useShowInLibrary';
import { RequestRow } from '../../requests/RequestRow';
import { LinkRow } from '../../sharing/LinkRow';
import { SignatureRow } from '../../signatures/SignatureRow';
import { RowsSection } from '../RowsSection';
import type { ShownClient } from './shownClient';

/** Everything of a client's, each with its state. */
export function ClientWork({ theirs, show }: ShownClient): ReactNode {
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
      <RowsSection title={t('common:places.galleries')} rows={theirs.galleries}>
        {(gallery) => <GalleryRow key={gallery.id} gallery={gallery} />}
      </RowsSection>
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
