import type { DropListener } from '@glassine/core/uploads/browser/pickers';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Glass } from '../../components/glass/Glass';
import { useIsLocked } from '../../components/lock';
import { useServices } from '../../services/useServices';
import { useUploads, type Destination } from '../../state/uploads/useUploads';
import { makeStyles, radius, space } from '../../theme';

type OnDrop = (...dropped: [...Parameters<DropListener['onDrop']>, mark?: string]) => unknown;

/** Names a place that files can be dropped on. In a browser it becomes `data-drop`. */
export const dropMark = (drop: string): object => ({ dataSet: { drop } });

/** Takes files dropped on the window while its screen is in front, and says where they are held. */
export function useDrops(onDrop: OnDrop): { isOver: boolean; mark?: string } {
  const { uploader } = useServices();
  const [isOver, setOver] = useState(false);
  const [mark, setMark] = useState<string>();
  const isFocused = useIsFocused();
  // The lock screen covers this one without taking its focus.
  const isLocked = useIsLocked();
  const take = useEffectEvent<OnDrop>((...dropped) => isLocked || onDrop(...dropped));

  useEffect(() => {
    if (!isFocused) return undefined;
    let aim: string | undefined;
    return uploader.watchDrops?.({
      onAim: (at) => setMark((aim = at)),
      onHover: setOver,
      onDrop: (files, emptyFolders) => void take(files, emptyFolders, aim),
    });
  }, [isFocused, uploader]);
  return { isOver: isOver && isFocused && !isLocked, mark };
}

/** Covers the window while files are held over it, and says where they will go. */
export function DropZone({ message, onDrop }: { message: string; onDrop: OnDrop }): ReactNode {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  if (!useDrops(onDrop).isOver) return null;
  return (
    <Modal transparent aria-label={t('drop.title')}>
      <Glass radius={0} style={styles.zone}>
        <View style={styles.outline}>
          <EmptyState icon="cloud-upload-outline" title={t('drop.title')} message={message} />
        </View>
      </Glass>
    </Modal>
  );
}

export function FolderDropZone(props: { destination: Destination; name: string }): ReactNode {
  const { t } = useTranslation('uploads');
  const { upload } = useUploads();
  return (
    <DropZone
      message={t('drop.message', { name: props.name })}
      onDrop={(files, emptyFolders) => upload(props.destination, files, emptyFolders)}
    />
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
