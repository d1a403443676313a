import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { i18n } from '../../../locales/i18n';
import { makeStyles, radius, space, useIsWide } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';

interface Props {
  file: FileItem;
  showsName: boolean;
  /** It steps back from its edges. A tint would falsify the photograph's colours. */
  selected?: boolean;
  opensViewer?: boolean;
  isHidden?: boolean;
}

function Mark({ icon, label }: { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={styles.mark}>
      <Icon name={icon} size={space.md} color="onPhoto" />
    </View>
  );
}

/** A file with no picture always shows its name, since nothing else tells it from the next. */
export function FileTile({ file, showsName, selected, opensViewer, isHidden }: Props): ReactNode {
  const styles = useStyles();
  const isMarked = Boolean(isHidden || file.isHeld || file.originalOn);
  const hasPicture = file.pictures.thumbnail !== undefined;
  return (
    <View style={[styles.tile, useIsWide() && styles.rounded, selected && styles.selected]}>
      <Thumbnail file={file} opensViewer={opensViewer} />
      {isMarked && (
        <View style={styles.marks}>
          {isHidden && <Mark icon="eye-off" label={i18n.t('audiences:hidden.title')} />}
          {file.isHeld && <Mark icon="eye-off" label={i18n.t('requests:held.mark')} />}
          {file.originalOn && (
            <Mark icon="hourglass-outline" label={i18n.t('uploads:awaited.mark')} />
          )}
        </View>
      )}
      {(showsName || !hasPicture) && (
        <View style={[styles.caption, hasPicture && styles.overPhoto]}>
          <Text variant="pill" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {file.name}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden' },
  rounded: { borderRadius: space.xs },
  selected: { borderRadius: radius.thumbnail, transform: [{ scale: 0.86 }] },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: space.sm },
  marks: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    flexDirection: 'row',
    gap: space.xs,
  },
  mark: {
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  overPhoto: { backgroundColor: colors.glass },
}));
