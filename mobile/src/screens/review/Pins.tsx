import type { FileItem } from '@glassine/core/library/item';
import { MARK_SCALE, pinPlace, type Pin } from '@glassine/core/review/marks';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

const PIN_SIZE = space.xl;
const MOST_PICTURE_HEIGHT = 320;

/** Zero is a pin that has yet to be sent. A `faint` one is on a version that is not on show. */
export function PinNumber({ number, faint }: { number: number; faint?: boolean }): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('marks.pin', { number })}
      aria-hidden={number === 0}
      style={[styles.pin, faint && styles.faint]}
    >
      <Text variant="label" color={faint ? 'text' : 'onPin'} maxFontSizeMultiplier={1}>
        {number || '+'}
      </Text>
    </View>
  );
}

interface Props {
  pins: readonly Pin[];
  /** Keeps each pin its size while the picture is zoomed. */
  pinStyle?: ComponentProps<typeof Animated.View>['style'];
}

/** It fills a parent of the picture's own shape. */
export function Pins({ pins, pinStyle }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const strokes = pins
    .filter(({ mark }) => mark.length > 1)
    .map(
      ({ mark }) =>
        `M${mark.map(([x, y]) => [(x * width) / MARK_SCALE, (y * height) / MARK_SCALE]).join(' ')}`,
    );
  const line = {
    d: strokes.join(''),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View style={styles.layer} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {strokes.length > 0 && (
        <Svg width={width} height={height} aria-hidden>
          <Path {...line} stroke={colors.onPin} strokeOpacity={0.55} strokeWidth={5} />
          <Path {...line} stroke={colors.pin} strokeWidth={3} />
        </Svg>
      )}
      {pins.map(({ id, number, mark }) => (
        <Animated.View key={id} style={[styles.place, pinPlace(mark), pinStyle]}>
          <PinNumber number={number} />
        </Animated.View>
      ))}
    </View>
  );
}

/** A whole picture with its pins, as wide as it can be. */
export function PinnedPicture({
  file,
  pins,
  opensViewer,
}: Props & { file: FileItem; opensViewer?: boolean }): ReactNode {
  const styles = useStyles();
  const { width = 1, height = 1 } = file.record;
  const aspectRatio = width / height;
  return (
    <View style={[styles.picture, { aspectRatio, maxWidth: MOST_PICTURE_HEIGHT * aspectRatio }]}>
      <Thumbnail
        file={file}
        rendition={file.pictures.preview && 'preview'}
        opensViewer={opensViewer}
        style={[StyleSheet.absoluteFill, styles.rounded]}
      />
      <Pins pins={pins} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  place: { position: 'absolute', margin: -PIN_SIZE / 2 },
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.onPin,
    backgroundColor: colors.pin,
  },
  faint: { borderWidth: 0, backgroundColor: colors.fill },
  picture: { width: '100%', alignSelf: 'center' },
  rounded: { borderRadius: radius.thumbnail },
}));
