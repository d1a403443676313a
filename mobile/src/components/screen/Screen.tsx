import { useMemo, useState, type ContextType, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space, useGutter, useIsWide } from '../../theme';
import { useDockTop } from '../dock/dockSpace';
import { ScrollEdge } from '../glass/ScrollEdge';
import { ScreenLayoutContext, useScreenSides } from './screenLayout';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useHeight } from './useHeight';

export interface ScreenProps extends TitleBarProps {
  /** Stays under the title: segments, breadcrumbs, a search field. */
  toolbar?: ReactNode;
  /** The main action, kept under the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats at the right, on top of the dock: an add button or a selection bar. */
  floating?: ReactNode;
  /** For grids. Other screens keep to a readable column in a wide window. */
  fullWidth?: boolean;
  children?: ReactNode;
}

/** A screen's frame. Its child is a `ScreenScroll` or a `ScreenList`. */
export function Screen({
  toolbar,
  footer,
  floating,
  fullWidth = false,
  children,
  ...titleBar
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const gutter = useGutter();
  const dockTop = useDockTop();
  const { side, width } = useScreenSides(fullWidth);
  const paddingTop = Math.max(
    useSafeAreaInsets().top + space.xs,
    useIsWide() ? space.xl : space.lg,
  );
  const [headerHeight, measureHeader] = useHeight(paddingTop + size.touch + space.sm);
  const [floatingHeight, measureFloating] = useHeight();
  const [scrolled, setScrolled] = useState(false);

  const top = headerHeight + space.xs;
  const floor = footer ? 0 : dockTop;
  const bottom = floor + (floating ? floatingHeight : 0) + space.lg;
  const layout = useMemo<ContextType<typeof ScreenLayoutContext>>(
    () => ({
      top,
      bottom,
      side,
      width,
      onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.xs),
    }),
    [top, bottom, side, width],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        onLayout={measureHeader}
        style={[styles.header, { paddingTop, paddingHorizontal: side }]}
      >
        {scrolled && <ScrollEdge />}
        <TitleBar {...titleBar} />
        {toolbar}
      </View>
      <View style={styles.content}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {floating ? (
          <View
            onLayout={measureFloating}
            style={[styles.floating, { bottom: floor, left: gutter, right: gutter }]}
          >
            {floating}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: dockTop, paddingHorizontal: side }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: space.sm,
    paddingBottom: space.sm,
  },
  content: { flex: 1 },
  floating: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
