import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { GalleryRef } from 'react-native-awesome-gallery';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useIsLocked } from '../../components/lock';
import { useCover } from '../../navigation/useCover';
import { tilesOf } from '../../state/viewer/tiles';
import type { ViewerAction, Viewing } from '../../state/viewer/useViewer';
import { makeStyles, useIsWide } from '../../theme';
import { ActionBar } from './controls/ActionBar';
import { Controls } from './controls/Controls';
import { DockedPanel } from './controls/DockedPanel';
import { PreviewFault } from './controls/FaultBanner';
import { usePanels } from './controls/usePanels';
import { AT_REST, zoomAbout, type Point } from './geometry';
import { MarkSurface, useMarking } from './marking';
import { Pager } from './Pager';
import { OpenPdf } from './pages/OpenPdf';
import { PlayingVideo } from './pages/PlayingVideo';
import { canZoom, layoutOf, presentationOf } from './presentation';
import { StageContext } from './stageContext';
import { useMotion } from './useMotion';
import { useRoll } from './useRoll';
import { useViewerInput } from './useViewerInput';

/** A keyboard can leave an upright phone's window wider than it is tall. */
const UPRIGHT_UP_TO = 560;

export function Viewer({ viewing, onClosed }: { viewing: Viewing; onClosed(): void }): ReactNode {
  const { fileId } = viewing;
  const { files, index, turnTo } = useRoll(viewing);
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const panels = usePanels(viewing.panel);
  const panel = panels.open;
  const isPanelBeside = width > Math.max(height, UPRIGHT_UP_TO);
  const pager = useRef<GalleryRef>(null);
  const { motion, phase, isZoomed, shrinkInto } = useMotion(fileId);
  const { pose, presence } = motion;
  const marking = useMarking();
  const [hasControls, setHasControls] = useState(true);
  // A video that was tapped plays at once. One that is swiped to waits to be asked.
  const [playingId, setPlayingId] = useState<string | null>(fileId);
  // In full screen or picture in picture, it would play on above the lock screen.
  if (useIsLocked() && playingId) setPlayingId(null);
  const file = files[index];
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));

  function close(then?: () => void): void {
    shrinkInto(file?.id ?? fileId, () => {
      onClosed();
      then?.();
    });
  }

  function show(next: number): void {
    const shown = files[next];
    if (!shown || next === index) return;
    turnTo(shown.id);
    setPlayingId(null);
    pose.set({ ...AT_REST });
    viewing.onShow?.(shown.id);
  }

  function step(by: 1 | -1): void {
    if (phase !== 'closing' && files[index + by]) pager.current?.setIndex(index + by);
  }

  function refit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === size.width && layout.height === size.height) return;
    setSize({ width: layout.width, height: layout.height });
    pose.set({ ...AT_REST });
  }

  function zoom(factor: number, at?: Point): boolean {
    const middle = { x: size.width / 2, y: size.height / 2 };
    const { x, y } = at ?? middle;
    if (!file || !canZoom(file) || x > size.width || y > size.height) return false;
    const point = { x: x - middle.x, y: y - middle.y };
    pose.set(zoomAbout(pose.get(), factor, point, layoutOf(file, size)));
    return true;
  }

  function take({ keepsOpen, destructive, onSelect }: ViewerAction): void {
    if (!file || !keepsOpen || (destructive && files.length === 1)) return close(onSelect);
    setPlayingId(null);
    pose.set({ ...AT_REST });
    onSelect();
  }

  const actions = ((file && viewing.actions?.(file)) ?? []).map((action) => ({
    ...action,
    onSelect: () => take(action),
  }));
  useViewerInput({
    close: () => (panel ? panels.toggle(panel) : close()),
    step,
    zoom,
    shownTiles: () => tilesOf(file?.id),
    remove: () => actions.find((action) => action.keepsOpen && action.destructive)?.onSelect(),
  });
  useCover({ onBack: close, onLeft: onClosed });
  useEffect(() => (file ? undefined : onClosed()), [file, onClosed]);
  if (!file) return null;

  const presentation = presentationOf(file);
  const isFilmShowing = presentation === 'video' && playingId === file.id;
  const stage = {
    size,
    motion,
    isZoomed,
    marking,
    currentId: file.id,
    close: () => close(),
    toggleControls: () => setHasControls(!hasControls),
    playVideo: () => setPlayingId(file.id),
  };

  return (
    <StageContext value={stage}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('label')}
        onAccessibilityEscape={stage.close}
        style={styles.viewer}
      >
        <StatusBar style="light" />
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, isPanelBeside && styles.row]}>
            <View onLayout={refit} style={styles.fill}>
              <Pager
                key={files.length}
                ref={pager}
                files={files}
                initialIndex={index}
                hasNeighbours={phase !== 'opening'}
                onIndexChange={show}
              />
              {presentation === 'pdf' && (
                <Animated.View style={[StyleSheet.absoluteFill, fade]}>
                  <OpenPdf key={file.id} file={file} />
                </Animated.View>
              )}
              {isFilmShowing && phase === 'open' && (
                <PlayingVideo file={file} onStop={() => setPlayingId(null)} />
              )}
              {presentation === 'photo' && phase === 'open' && <PreviewFault file={file} />}
              <Controls
                name={file.name}
                index={index}
                total={files.length}
                isShown={(hasControls || !canZoom(file)) && !marking.request}
                hasArrows={isWide || presentation === 'pdf'}
                onStep={step}
              >
                <ActionBar file={file} actions={actions} panels={panels} />
              </Controls>
              {marking.request && (
                <MarkSurface
                  key={marking.request.id}
                  request={marking.request}
                  layout={layoutOf(file, size)}
                  pose={pose}
                />
              )}
            </View>
            {panel && (
              <DockedPanel
                title={panel.label}
                isBeside={isPanelBeside}
                onClose={() => panels.toggle(panel)}
              >
                {panel.render(file)}
              </DockedPanel>
            )}
          </View>
        </KeyboardAvoidingView>
      </View>
    </StageContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  backdrop: { backgroundColor: colors.stage },
}));
