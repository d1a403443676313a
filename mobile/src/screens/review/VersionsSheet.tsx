import type { PhotoVersion } from '@glassine/core/api/contracts/review';
import { fileIdsOf, photoIdOf } from '@glassine/core/galleries/arrangement';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDateTime, joinFacts } from '../../locales/format';
import { useLibrary } from '../../state/library/useLibrary';
import { useVersions } from '../../state/review/queries';
import { useAttempt } from '../../state/useAttempt';
import { size } from '../../theme';
import { Photo } from '../activity/Photo';
import type { Photos } from '../galleries/photos/usePhotos';

function Versions({ photos, photoId }: { photos: Photos; photoId: string }): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'versions' });
  const { gallery, editor, query, setOpenStep } = photos;
  const attempt = useAttempt();
  const library = useLibrary(gallery.workspaceId);
  const loading = useVersions(gallery.id, photoId);
  const [versions, arrangement] = [loading.data, query.data];
  if (!versions || !arrangement) return <Pending query={loading} />;

  const currentId =
    fileIdsOf(arrangement).find((id) => photoIdOf(arrangement, id) === photoId) ?? '';
  const [previous, latest] = versions.filter(({ id }) => library.get(id)).slice(-2);
  const canUndo = previous && latest && versions.at(-1)?.id === currentId;

  function save(edit: () => Promise<unknown>, message: string): void {
    setOpenStep(null);
    attempt(() => edit().then(() => toast.success(message)));
  }

  function actionFor({ id, number }: PhotoVersion): ReactNode {
    if (id === currentId) return <Pill tone="accent" label={t('current')} />;
    const pair = { oldFileId: currentId, newFileId: id };
    return (
      library.get(id) && (
        <TextButton
          label={t('makeCurrent')}
          aria-label={t('makeCurrentLabel', { number })}
          onPress={() => save(() => editor.makeCurrent(pair), t('madeCurrent', { number }))}
        />
      )
    );
  }

  return (
    <>
      <View>
        {[...versions].reverse().map((version, index) => (
          <GroupCell key={version.id} index={index} count={versions.length}>
            <Row
              leading={
                <Photo workspaceId={gallery.workspaceId} fileId={version.id} style={styles.photo} />
              }
              title={t('numbered', { number: version.number })}
              subtitle={joinFacts(
                library.get(version.id)?.name ?? t('deleted'),
                version.swappedAt !== null && formatDateTime(version.swappedAt),
              )}
              trailing={actionFor(version)}
            />
          </GroupCell>
        ))}
      </View>
      {canUndo && (
        <Stack gap="sm">
          <Button
            variant="secondary"
            label={t('undo')}
            onPress={() =>
              save(
                () => editor.undoSwaps([{ oldFileId: previous.id, newFileId: currentId }]),
                t('undone'),
              )
            }
          />
          <Text variant="detail" color="faint" align="center">
            {t('undoHint', { number: latest.number })}
          </Text>
        </Stack>
      )}
    </>
  );
}

export function VersionsSheet({ photos, photoId }: { photos: Photos; photoId: string }): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Sheet visible title={t('versions.title')} onClose={() => photos.setOpenStep(null)}>
      <Versions photos={photos} photoId={photoId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: size.addButton } });
