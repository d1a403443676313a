import { markAfterKey, markFrom, pointIn, type Mark, type Pin } from '@glassine/core/review/marks';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glass } from '../../components/glass/Glass';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { space } from '../../theme';
import { pictureBox, type Layout, type Point, type Pose } from './geometry';

/** A panel's wish for a pin or a stroke on the picture. */
interface MarkRequest {
  id: string;
  /** Told as it is drawn. Null when it is given up. */
  onChange(mark: Mark | null): void;
  onDone(): void;
}

/** How the viewer's panel draws on the picture beside it. */
export interface Marking {
  pins: readonly Pin[];
  showPins(pins: readonly Pin[]): void;
  request: MarkRequest | null;
  ask(request: MarkRequest | null): void;
}

export function useMarking(): Marking {
  const [pins, showPins] = useState<readonly Pin[]>([]);
  const [request, ask] = useState<MarkRequest | null>(null);
  return useMemo(() => ({ pins, showPins, request, ask }), [pins, request]);
}

interface Props {
  request: MarkRequest;
  layout: Layout;
  pose: { get(): Pose };
}

/** Lies over the pager, whose swipes and pulls would otherwise take the stroke. */
export function MarkSurface({ request, layout, pose }: Props): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'marks' });
  const { desktop } = useServices();
  const { top } = useSafeAreaInsets();
  const surface = useRef<View>(null);
  useEffect(() => surface.current?.focus(), []);
  const [path] = useState<{ points: Mark }>({ points: [] });

  function draw(points: Mark, shown = points): void {
    Object.assign(path, { points });
    request.onChange(shown);
  }

  function drawTo({ x, y }: Point, earlier: Mark): void {
    const box = pictureBox(pose.get(), layout);
    const points = [...earlier, pointIn(box, x, y)];
    draw(points, markFrom(points, box));
  }

  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => drawTo(point, []))
    .onUpdate((point) => drawTo(point, path.points))
    .onFinalize(() => request.onDone());

  /** The keys start from the middle of what shows, however the picture is zoomed. */
  function markSoFar(): Mark {
    const { width, height } = layout.stage;
    if (path.points.length > 0) return path.points;
    return [pointIn(pictureBox(pose.get(), layout), width / 2, height / 2)];
  }

  const keys: object = {
    // Kept from the pen, which in a browser takes Enter for a press in the middle.
    onKeyDownCapture(event: KeyboardEvent) {
      const moved = markAfterKey(markSoFar(), event.key, event.shiftKey, pose.get().scale);
      if (!moved && !['Enter', ' ', 'Escape'].includes(event.key)) return;
      event.preventDefault();
      event.stopPropagation();
      if (moved) return draw(moved);
      request.onChange(event.key === 'Escape' ? null : markSoFar());
      request.onDone();
    },
  };

  return (
    <GestureDetector gesture={pen}>
      <View
        ref={surface}
        accessible
        role="application"
        aria-label={t('surface')}
        tabIndex={0}
        collapsable={false}
        style={[styles.surface, { paddingTop: top + space.md }]}
        {...keys}
      >
        <Glass style={styles.hint}>
          <Text variant="control">{t('hint')}</Text>
          {desktop && (
            <Text variant="detail" color="muted" align="center">
              {t('keys')}
            </Text>
          )}
        </Glass>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    outlineOffset: -space.xs,
  },
  hint: {
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    pointerEvents: 'none',
  },
});
