import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupCell } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { List } from '../../../components/List';
import { Row } from '../../../components/rows/Row';
import { Sheet } from '../../../components/sheet/Sheet';
import { formatAgo, joinFacts } from '../../../locales/format';
import { space } from '../../../theme';
import { TargetPicture } from '../../sharing/TargetPicture';
import type { Photos } from './usePhotos';

function WhoHidWhat({
  photos: { hiding, sections, files, editor },
}: {
  photos: Photos;
}): ReactNode {
  const { t } = useTranslation(['audiences', 'activity']);
  const lines = [
    ...sections.map(({ id, name }) => ({ id, name, file: undefined })),
    ...files.map((file) => ({ ...hiding.asPhoto(file), file })),
  ].filter(({ id }) => hiding.by.has(id));

  function describe(id: string): string {
    const hiders = hiding.by.get(id) ?? [];
    const names = hiders
      .map(
        ({ hiddenBy, isStudio }) =>
          hiddenBy || t(isStudio ? 'activity:studio' : 'activity:someone'),
      )
      .join(', ');
    return joinFacts(t('hidden.by', { names }), hiders[0] && formatAgo(hiders[0].hiddenAt));
  }

  return (
    <List
      data={lines}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<EmptyState icon="eye-outline" title={t('hidden.emptyTitle')} />}
      renderItem={({ item, index }) => (
        <GroupCell index={index} count={lines.length}>
          <Row
            title={item.name || t('sees.loose')}
            subtitle={joinFacts(!item.file && t('hidden.section'), describe(item.id))}
            icon={item.file ? undefined : 'albums-outline'}
            leading={<TargetPicture item={item.file} />}
            trailing={
              editor.canEdit && (
                <TextButton
                  label={t('hidden.show')}
                  aria-label={t('hidden.showOne', { name: item.name })}
                  onPress={hiding.toggle([item]).onSelect}
                />
              )
            }
          />
        </GroupCell>
      )}
    />
  );
}

/** Says how many photos are hidden from guests, and opens the list of who hid what. */
export function HiddenButton({ photos }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('audiences', { keyPrefix: 'hidden' });
  const [visible, setVisible] = useState(false);
  const count = photos.files.filter(({ id }) => photos.hiding.fileIds.has(id)).length;
  return (
    <>
      {count > 0 && (
        <Button
          small
          variant="secondary"
          icon="eye-off-outline"
          label={t('count', { count })}
          onPress={() => setVisible(true)}
        />
      )}
      <Sheet
        fill
        visible={visible}
        title={t('title')}
        subtitle={t('photos', { count })}
        onClose={() => setVisible(false)}
      >
        <WhoHidWhat photos={photos} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg, paddingTop: space.xs } });
