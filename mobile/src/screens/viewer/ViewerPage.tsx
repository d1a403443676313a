import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Pins } from '../review/Pins';
import { AT_REST, frameAt } from './geometry';
import { PageContent } from './pages/PageContent';
import { canZoom, layoutOf, matchesTile } from './presentation';
import { useStage } from './stageContext';
import { usePageGesture } from './usePageGesture';

/** Disabling one gesture would otherwise hand the page's touches back to a browser. */
const keepsTouches: object = { touchAction: 'none' };

/**
 * The frame stretches from the tile's shape to the photo's, and its content stretches the other
 * way, so the crop opens up with transforms alone.
 */
export function ViewerPage({ file }: { file: FileItem }): ReactNode {
  const { size, motion, currentId, marking } = useStage();
  const { openness, pose, tile } = motion;
  const isCurrent = file.id === currentId;
  const turnsIntoTile = matchesTile(file);
  const layout = layoutOf(file, size);
  const gesture = usePageGesture(layout, canZoom(file));

  const frame = useDerivedValue(() =>
    isCurrent
      ? frameAt(openness.get(), pose.get(), turnsIntoTile ? tile.get() : null, layout)
      : frameAt(1, AT_REST, null, layout),
  );
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, scaleX, scaleY } = frame.get();
    return {
      opacity: turnsIntoTile && tile.get() ? 1 : openness.get(),
      transform: [{ translateX: x }, { translateY: y }, { scaleX }, { scaleY }],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { scaleX, scaleY } = frame.get();
    const cover = Math.max(scaleX, scaleY);
    return { transform: [{ scaleX: cover / scaleX }, { scaleY: cover / scaleY }] };
  });

  const pinStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / Math.max(1, pose.get().scale) }],
  }));

  const offStage: object | false = !isCurrent && { 'aria-hidden': true, inert: true };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.page, keepsTouches]} {...offStage}>
        <Animated.View style={[styles.frame, layout.fitted, frameStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <PageContent file={file} isCurrent={isCurrent} />
            {isCurrent && marking.pins.length > 0 && (
              <Pins pins={marking.pins} pinStyle={pinStyle} />
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden' },
});
