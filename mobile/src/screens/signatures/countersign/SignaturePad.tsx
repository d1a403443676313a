import type { Point } from '@glassine/core/signatures/handwriting/ink';
import { outlineOfStroke } from '@glassine/core/signatures/handwriting/strokes';
import { memo, useMemo, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';
import { Divider, Group } from '../../../components/content/Card';
import { TextButton } from '../../../components/controls/TextButton';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space, useTheme } from '../../../theme';

const PAD_HEIGHT = 150;

const Stroke = memo(function Stroke({ points }: { points: Point[] }): ReactNode {
  const { colors } = useTheme();
  const outline = outlineOfStroke(points).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return <Polygon points={outline.join(' ')} fill={colors.accent} />;
});

interface Props {
  strokes: Point[][];
  onChange: Dispatch<SetStateAction<Point[][]>>;
}

export function SignaturePad({ strokes, onChange }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'countersign' });
  const pen = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => onChange((drawn) => [...drawn, [{ x, y }]]))
        .onUpdate(({ x, y }) =>
          onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), { x, y }]]),
        ),
    [onChange],
  );

  return (
    <Group>
      <GestureDetector gesture={pen}>
        <View role="img" aria-label={t('pad')} collapsable={false}>
          <Svg width="100%" height={PAD_HEIGHT}>
            {strokes.map((points, index) => (
              <Stroke key={index} points={points} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <Stack style={styles.foot}>
        <Divider />
        <Stack row>
          <Text variant="detail" color="faint" style={styles.hint}>
            {t('pad')}
          </Text>
          <TextButton
            small
            label={t('clear')}
            disabled={strokes.length === 0}
            onPress={() => onChange([])}
          />
        </Stack>
      </Stack>
    </Group>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.lg, paddingBottom: space.md },
  hint: { flex: 1 },
});
