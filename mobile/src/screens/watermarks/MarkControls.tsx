import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, size, space, useTheme } from '../../theme';

const STEP_PERCENT = 5;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const ROWS = ['top', 'middle', 'bottom'] as const;
const COLUMNS = ['left', 'centre', 'right'] as const;

interface SliderProps {
  label: string;
  /** This and `range` are fractions, which show as percentages. */
  value: number;
  range: { least: number; most: number };
  onChange(value: number): void;
}

export function SliderRow({
  label,
  value,
  range: { least, most },
  onChange,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(100 * value);
  const choose = (chosen: number): void =>
    onChange(Math.max(least, Math.min(most, Math.round(chosen) / 100)));
  // The slider's browser build takes no focus and no keys.
  const inBrowser: object = {
    tabIndex: 0,
    onKeyDown: ({ key }: { key: string }) => choose(percent + STEP_PERCENT * (KEY_STEPS[key] ?? 0)),
  };

  return (
    <Stack row style={styles.row}>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      <Slider
        aria-label={label}
        aria-valuemin={100 * least}
        aria-valuemax={100 * most}
        aria-valuenow={percent}
        value={percent}
        minimumValue={100 * least}
        maximumValue={100 * most}
        step={STEP_PERCENT}
        tapToSeek
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onValueChange={choose}
        style={styles.slider}
        {...inBrowser}
      />
      <Text aria-hidden variant="detail" color="muted" style={styles.percent}>
        {percent}%
      </Text>
    </Stack>
  );
}

interface Position {
  across: number;
  down: number;
}

export function PositionRow({
  value,
  onChange,
}: {
  value: Position;
  onChange(position: Position): void;
}): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'watermark' });
  const styles = useStyles();
  return (
    <Stack row style={[styles.row, styles.position]}>
      <Text variant="row">{t('position')}</Text>
      <View role="radiogroup" aria-label={t('position')} style={styles.grid}>
        {ROWS.flatMap((row, y) =>
          COLUMNS.map((column, x) => {
            const place = { across: x / 2, down: y / 2 };
            const isChosen = place.across === value.across && place.down === value.down;
            return (
              <Touchable
                key={row + column}
                role="radio"
                aria-label={`${t(`places.${row}`)} ${t(`places.${column}`)}`}
                aria-checked={isChosen}
                haptic="selection"
                onPress={() => onChange(place)}
                style={styles.cell}
              >
                <View style={[styles.dot, isChosen && styles.chosen]} />
              </Touchable>
            );
          }),
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: size.row, paddingHorizontal: space.lg },
  label: { minWidth: size.row + space.sm },
  slider: { flex: 1, height: size.touch },
  percent: { minWidth: size.chip, textAlign: 'right', fontVariant: ['tabular-nums'] },
  position: { justifyContent: 'space-between', paddingVertical: space.sm },
  grid: {
    width: 3 * size.addButton,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  cell: {
    width: size.addButton,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: space.xs + space.xxs,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.faint,
  },
  chosen: { width: space.xl + space.xs, aspectRatio: 2, backgroundColor: colors.accent },
}));
