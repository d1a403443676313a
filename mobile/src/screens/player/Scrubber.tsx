import { formatDuration } from '@glassine/core/previews/duration';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, space, useTheme } from '../../theme';

const KEY_STEP_SECONDS: Record<string, number> = { ArrowLeft: -5, ArrowRight: 5 };

interface Props {
  seconds: number;
  totalSeconds: number;
  seek(seconds: number): void;
}

export function Scrubber({ seconds, totalSeconds, seek }: Props): ReactNode {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const time = formatDuration(seconds);

  // The slider's browser build takes no focus, no keys and no `thumbSize`.
  const inBrowser: object = {
    thumbStyle: { width: space.md, height: space.md },
    tabIndex: 0,
    onKeyDown({ key }: { key: string }) {
      const step = KEY_STEP_SECONDS[key];
      if (step) seek(Math.max(0, Math.min(totalSeconds, seconds + step)));
    },
  };

  return (
    <Stack row gap="sm">
      <Slider
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(totalSeconds)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={t('timeOf', { time, total: formatDuration(totalSeconds) })}
        value={heldAt ?? seconds}
        maximumValue={totalSeconds || 1}
        tapToSeek
        thumbSize={space.md}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onSlidingStart={() => setHeldAt(seconds)}
        onSlidingComplete={(chosen) => {
          seek(chosen);
          setHeldAt(null);
        }}
        style={styles.slider}
        {...inBrowser}
      />
      <Text variant="detail" color="muted" style={styles.time}>
        {time}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // It is as tall as a thumb needs, and takes the room of a line of text.
  slider: { flex: 1, height: size.touch, marginVertical: -space.md - 1 },
  time: { fontVariant: ['tabular-nums'] },
});
