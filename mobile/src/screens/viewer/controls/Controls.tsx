import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { Glass } from '../../../components/glass/Glass';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { size, space, useIsWide } from '../../../theme';
import { DownloadTray } from '../../downloads/DownloadTray';
import { useStage } from '../stageContext';

const FADE_MS = 220;

interface Props extends PropsWithChildren {
  name: string;
  index: number;
  total: number;
  isShown: boolean;
  hasArrows: boolean;
  onStep(by: 1 | -1): void;
}

/** Everything that floats over the stage. Its children go along the bottom. */
export function Controls({
  name,
  index,
  total,
  isShown,
  hasArrows,
  onStep,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('viewer');
  const { motion, close } = useStage();
  const { presence } = motion;
  const insets = useSafeAreaInsets();
  const shown = useDerivedValue(() => withTiming(isShown ? 1 : 0, { duration: FADE_MS }));
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() * presence.get() ** 3 }));
  const isWide = useIsWide();
  const previous = hasArrows && index > 0 && (
    <IconButton
      variant="glass"
      icon="chevron-back"
      label={t('previous')}
      onPress={() => onStep(-1)}
    />
  );
  const next = hasArrows && index < total - 1 && (
    <IconButton
      variant="glass"
      icon="chevron-forward"
      label={t('next')}
      onPress={() => onStep(1)}
    />
  );

  // Each part fades by itself: in a browser an animated layer cannot let touches through.
  return (
    <View style={[styles.layer, insets, isShown ? styles.through : styles.untouchable]}>
      <Animated.View style={[styles.row, fade]}>
        <IconButton variant="glass" icon="close" label={t('close')} onPress={close} />
        <Glass aria-live="polite" style={styles.title}>
          <Text role="heading" variant="control" align="center" numberOfLines={2}>
            {name}
          </Text>
          {total > 1 && (
            <Text variant="detail" color="muted">
              {t('position', { number: index + 1, total })}
            </Text>
          )}
        </Glass>
        <Stack row gap="xs" style={styles.balance}>
          {!isWide && previous}
          {!isWide && next}
        </Stack>
      </Animated.View>
      {isWide && (
        <>
          <Animated.View style={[styles.arrow, styles.previous, fade]}>{previous}</Animated.View>
          <Animated.View style={[styles.arrow, styles.next, fade]}>{next}</Animated.View>
        </>
      )}
      <Animated.View style={[styles.foot, fade]}>
        <DownloadTray />
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  through: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.md,
  },
  title: {
    flexShrink: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
  balance: { minWidth: size.touch },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.touch / 2 },
  previous: { left: space.lg },
  next: { right: space.lg },
  foot: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.sm },
});
