import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { i18n } from '../../../locales/i18n';
import { makeStyles, radius, space, useIsWide } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';
import { aspectOf } from './gridRows';

interface Props {
  file: FileItem;
  showsName: boolean;
  aspect?: number;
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

/** A panorama too long for any tile lies across the middle of its own. */
function wholeFrame(file: FileItem, aspect: number): ViewStyle {
  const excess = aspectOf(file) / aspect;
  return { width: `${100 * Math.min(1, excess)}%`, height: `${100 / Math.max(1, excess)}%` };
}

export function FileTile({
  file,
  showsName,
  aspect,
  selected,
  opensViewer,
  isHidden,
}: Props): ReactNode {
  const styles = useStyles();
  const isMarked = Boolean(isHidden || file.isHeld || file.originalOn);
  const hasPicture = file.pictures.thumbnail !== undefined;
  return (
    <View
      style={[
        styles.tile,
        aspect !== undefined && { aspectRatio: aspect },
        useIsWide() && styles.rounded,
        selected && styles.selected,
      ]}
    >
      {aspect ? (
        <View style={styles.centred}>
          <Thumbnail file={file} opensViewer={opensViewer} style={wholeFrame(file, aspect)} />
        </View>
      ) : (
        <Thumbnail file={file} opensViewer={opensViewer} />
      )}
      {isMarked && (
        <View style={styles.marks}>
          {isHidden && <Mark icon="eye-off" label={i18n.t('audiences:hidden.title')} />}
          {file.isHeld && <Mark icon="eye-off" label={i18n.t('requests:held.mark')} />}
          {file.originalOn && (
            <Mark icon="hourglass-outline" label={i18n.t('uploads:awaited.mark')} />
          )}
        </View>
      )}
      {showsName && (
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
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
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
