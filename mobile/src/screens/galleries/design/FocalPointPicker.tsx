import { clamp } from '@glassine/core/clamp';
import type { FocalPoint } from '@glassine/core/galleries/details';
import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions, type GestureResponderEvent } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, radius, size } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';

const SHARE_OF_WINDOW = 0.28;
const STEP = 0.05;
const NUDGES = [
  { way: 'left', icon: 'chevron-back', x: -STEP, y: 0 },
  { way: 'up', icon: 'chevron-up', x: 0, y: -STEP },
  { way: 'down', icon: 'chevron-down', x: 0, y: STEP },
  { way: 'right', icon: 'chevron-forward', x: STEP, y: 0 },
] as const;

interface Props {
  file: FileItem;
  /** The width there is to draw in. */
  room: number;
  value: FocalPoint;
  onChange(point: FocalPoint): void;
}

const fraction = (value: number): number => Math.round(clamp(value, 0, 1) * 100) / 100;

export function FocalPointPicker({ file, room, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'cover' });
  const styles = useStyles();
  const stageHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const shape = (file.record.width ?? 1) / (file.record.height ?? 1);
  const width = Math.min(room, stageHeight * shape);
  const height = width / shape;

  const move = (x: number, y: number): void => onChange({ x: fraction(x), y: fraction(y) });
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    move(nativeEvent.locationX / width, nativeEvent.locationY / height);

  return (
    <Stack gap="xs">
      <Stack center style={{ height: stageHeight }}>
        <View
          role="img"
          aria-label={t('picture', { x: Math.round(value.x * 100), y: Math.round(value.y * 100) })}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={follow}
          onResponderMove={follow}
          style={[styles.picture, { width, height }]}
        >
          <Thumbnail file={file} />
          <View style={[styles.ring, { left: value.x * width, top: value.y * height }]} />
        </View>
      </Stack>
      <Stack row gap="xxs">
        <Text variant="detail" color="faint" style={styles.hint}>
          {t('hint')}
        </Text>
        {NUDGES.map(({ way, icon, x, y }) => (
          <IconButton
            key={way}
            icon={icon}
            color="muted"
            label={t(way)}
            onPress={() => move(value.x + x, value.y + y)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: {
    overflow: 'hidden',
    borderRadius: radius.button,
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  ring: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    margin: -size.touch / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onPhoto,
    boxShadow: `0 0 0 2px ${colors.scrim}, inset 0 0 0 2px ${colors.scrim}`,
  },
  hint: { flex: 1 },
}));
