import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Glass } from '../../components/glass/Glass';
import { useIsLocked } from '../../components/lock';
import { useServices } from '../../services/useServices';
import { useUploads, type Destination } from '../../state/uploads/useUploads';
import { makeStyles, radius, space } from '../../theme';

/** While its screen is in front, takes files dropped on the window and shows where they will go. */
export function DropZone({
  destination,
  name,
}: {
  destination: Destination;
  name: string;
}): ReactNode {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { uploader } = useServices();
  const { upload } = useUploads();
  const [isOver, setOver] = useState(false);
  const { workspaceId, folderId } = destination;
  // The lock screen covers this one without taking its focus.
  const isUnlocked = !useIsLocked();

  useFocusEffect(
    useCallback(
      () =>
        uploader.watchDrops?.({
          onHover: (isHeld) => setOver(isHeld && isUnlocked),
          onDrop: (...dropped) =>
            void (isUnlocked && upload({ workspaceId, folderId }, ...dropped)),
        }),
      [folderId, isUnlocked, upload, uploader, workspaceId],
    ),
  );

  if (!isOver) return null;
  return (
    <Modal transparent aria-label={t('drop.title')}>
      <Glass radius={0} style={styles.zone}>
        <View style={styles.outline}>
          <EmptyState
            icon="cloud-upload-outline"
            title={t('drop.title')}
            message={t('drop.message', { name })}
          />
        </View>
      </Glass>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  zone: { flex: 1, padding: space.lg, pointerEvents: 'none' },
  outline: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
}));
