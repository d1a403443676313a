import { memo, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveWarning } from '../../navigation/unsavedWork';
import { useServices } from '../../services/useServices';
import { makeStyles, radius, space, spring } from '../../theme';
import { Toasts } from '../feedback/Toasts';
import { Concealable, useIsLocked } from '../lock';
import { LayerContext, layers } from './layers';
import { useSharedList } from './sharedList';
import { SwitcherVeil } from './SwitcherVeil';
import { LEAVE_MS, usePresence } from './usePresence';

interface Props {
  /** Its id among the layers. */
  id?: string;
  label: string;
  visible: boolean;
  placement: 'bottom' | 'center';
  /** How far a finger has pulled the panel down. */
  pull?: SharedValue<number>;
  /** It holds something typed, which leaving would lose. */
  dirty?: boolean;
  onDismiss(): void;
  onClosed?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps showing what it last held while the panel leaves, when its subject may be gone. */
const Held = memo(
  ({ children }: { leaving: boolean; children: ReactNode }) => children,
  (_before, next) => next.leaving,
);

function Stage({ visible, placement, pull, onDismiss, style, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(
      visible
        ? withSpring(1, { ...spring, overshootClamping: true })
        : withTiming(0, { duration: LEAVE_MS }),
    );
  }, [shown, visible]);

  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const arrive = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { opacity: 1, transform: [{ translateY: (1 - shown.get()) * height + (pull?.get() ?? 0) }] }
      : { opacity: shown.get(), transform: [{ translateY: (1 - shown.get()) * space.lg }] },
  );

  return (
    <GestureHandlerRootView>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim, fade]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.through}>
        <View style={[styles.through, styles[placement], { paddingTop: insets.top + space.xl }]}>
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, styles[`${placement}Panel`], style, arrive]}
          >
            <Held leaving={!visible}>{children}</Held>
            {Platform.OS === 'ios' && <SwitcherVeil />}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {/* Takes the second tap of a double tap, which would repeat the action. */}
      {!visible && <View style={StyleSheet.absoluteFill} />}
      {/* An Android modal is a window of its own, which covers the app's toasts. */}
      {Platform.OS === 'android' && <Toasts />}
    </GestureHandlerRootView>
  );
}

function useBrowserBack(layerId: string, { visible, onDismiss }: Props): void {
  const { takeBack } = useServices();
  const onBack = useEffectEvent(() => layers.entries().at(-1) === layerId && onDismiss());
  useEffect(() => (visible ? takeBack?.(() => onBack()) : undefined), [takeBack, visible]);
}

/** A panel over a scrim that keeps clear of the keyboard, and answers Escape and Back. */
export function Overlay(props: Props): ReactNode {
  const ownId = useId();
  const id = props.id ?? ownId;
  const locked = useIsLocked();
  const present = usePresence(id, props.visible, props.onClosed);
  useBrowserBack(id, { ...props, visible: props.visible && !locked });
  useLeaveWarning(props.visible && props.dirty === true);
  // A phone's screen reader keeps to the top modal by itself.
  const isCovered = useSharedList(layers).slice(0, -1).includes(id) && Platform.OS === 'web';
  if (!present) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.label}
      aria-hidden={isCovered}
      onRequestClose={props.onDismiss}
    >
      <LayerContext value={id}>
        <Concealable isConcealed={locked}>
          <Stage {...props} />
        </Concealable>
      </LayerContext>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  through: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
    boxShadow: `0 0 0 1px ${colors.hairline}, ${shadows.floating}`,
  },
  bottomPanel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  centerPanel: { borderRadius: radius.tray },
}));
