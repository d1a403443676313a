import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, size, useTheme } from '../../theme';
import { Group } from '../content/Card';
import { RowFrame } from '../rows/RowFrame';
import { Stack } from '../Stack';

/** A pulsing block in the shape of what is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ backgroundColor: colors.fill, borderRadius: radius.thumbnail }, style, pulse]}
    />
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Group accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <RowFrame key={index}>
          <Skeleton style={styles.tile} />
          <Stack grow gap="sm">
            <Skeleton style={styles.title} />
            <Skeleton style={styles.detail} />
          </Stack>
        </RowFrame>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  tile: { width: size.tile, height: size.tile },
  title: { width: '65%', height: 12 },
  detail: { width: '40%', height: 10 },
});
