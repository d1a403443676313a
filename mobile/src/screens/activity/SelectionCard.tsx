import { withFile } from '@glassine/core/activity/pickedPhotos';
import type { GalleryClient } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Button } from '../../components/controls/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, joinFacts } from '../../locales/format';
import { useCommentText } from '../../state/activity/comments';
import { useChoice, useListName } from '../../state/activity/lists';
import { useWorkedFrom } from '../../state/clients/useDismissals';
import { useRow } from '../../state/workspaces/useRows';
import { space } from '../../theme';
import { describeSize } from './describeEntry';
import { EntryHeading } from './EntryHeading';
import { PhotoStrip } from './PhotoStrip';
import { useCopyNames } from '../catalogue/useCatalogueExports';
import { useOpenEntry } from './useOpenEntry';

interface Props {
  gallery: Gallery;
  selection: NonNullable<GalleryClient['selection']> & { visitorId: string };
}

export function SelectionCard({ gallery, selection }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const review = useOpenEntry(selection, gallery, { followsNewest: true });
  const listName = useListName(gallery, selection.list);
  const note = useCommentText(gallery, selection);
  const link = useRow('links', selection.linkId ?? '');
  const copy = useCopyNames(gallery.workspaceId);
  const workedFrom = useWorkedFrom(gallery, selection.id);
  // Loaded ahead, because Safari lets a page copy only straight from a press.
  const { data: sent } = useChoice(gallery.id, selection.visitorId, { selectionId: selection.id });
  const fileIds = sent?.selections[0]?.photoIds.map((id) => withFile(sent, id).fileId);

  return (
    <Card style={styles.card}>
      <EntryHeading
        entry={selection}
        detail={joinFacts(
          listName,
          describeSize(selection.count, (selection.list ?? gallery).selectionMax),
          formatAgo(selection.updatedAt),
          link?.name,
        )}
        status={
          selection.reopenedAt !== null && <Pill tone="warning" label={t('picks.reopened')} />
        }
      />
      <PhotoStrip entry={selection} />
      {note ? (
        <Text color="muted" numberOfLines={3}>
          “{note}”
        </Text>
      ) : null}
      <Stack row wrap gap="sm">
        <Button small label={t('picks.review')} onPress={review} style={styles.button} />
        <Button
          small
          variant="secondary"
          label={t('picks.lightroom')}
          disabled={!fileIds}
          onPress={() => {
            copy(fileIds ?? []);
            workedFrom();
          }}
          style={styles.button}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, button: { flexGrow: 1 } });
