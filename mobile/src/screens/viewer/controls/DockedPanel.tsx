import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space } from '../../../theme';
import { useStage } from '../stageContext';

interface Props extends PropsWithChildren {
  title: string;
  isBeside: boolean;
  onClose(): void;
}

/** Scrolls the panel just far enough to show the end of something in it. */
export const ShowEndContext = createContext<((view: View) => void) | null>(null);

/** Takes room from the stage, beside it or under it, so that the photo stays in full view. */
export function DockedPanel({ title, isBeside, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  const { presence } = useStage().motion;
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));
  const place = isBeside ? [styles.beside, { paddingTop: top, paddingRight: right }] : styles.under;
  const paddingBottom = bottom + space.lg;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  function showEnd(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, start, _width, height) => {
      const y = start + height + paddingBottom - shown.current.height;
      if (y > shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <Animated.View role="dialog" aria-label={title} style={[styles.panel, place, fade]}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
      >
        <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <ShowEndContext value={showEnd}>{children}</ShowEndContext>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { overflow: 'hidden', backgroundColor: colors.sheet },
  beside: { width: 380, maxWidth: '50%' },
  under: { flex: 1, borderTopLeftRadius: radius.tray, borderTopRightRadius: radius.tray },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.md,
    paddingLeft: space.xl,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg },
}));
