import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DockHeightContext, dockHeights, useBottomMargin } from '../components/dock/dockSpace';
import { useHeight } from '../components/screen/useHeight';
import { DownloadTray } from '../screens/downloads/DownloadTray';
import { PlayerBar } from '../screens/player/PlayerBar';
import { PickerWait } from '../screens/uploads/PickerWait';
import { UploadTray } from '../screens/uploads/UploadTray';
import { size, space, useIsWide } from '../theme';

const GAP = 10;

/** Stacks the upload tray and the player over the screens, and tells them how much is covered. */
export function Dock({
  aboveTabBar,
  children,
}: {
  aboveTabBar: boolean;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWide();
  const bottom = useBottomMargin() + (aboveTabBar ? size.tabBar + GAP : 0);
  const [height, measure] = useHeight();
  const covered = bottom + (height > 0 ? height + GAP : 0);
  useEffect(() => dockHeights.add(covered), [covered]);
  return (
    <View role="main" style={styles.area}>
      <DockHeightContext value={covered}>{children}</DockHeightContext>
      <View
        onLayout={measure}
        style={[styles.dock, isWide ? styles.corner : styles.across, { bottom }]}
      >
        <PickerWait />
        <UploadTray />
        <DownloadTray />
        <PlayerBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  dock: { position: 'absolute', gap: GAP, pointerEvents: 'box-none' },
  across: { left: space.lg, right: space.lg },
  corner: { right: space.xl, width: 400 },
});
