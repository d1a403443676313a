import { useEffect, useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useIsWide } from '../../theme';
import { confirmDiscard } from './ask';
import { openSheets } from './layers';
import { Overlay } from './Overlay';
import { Questions } from './Questions';
import { SheetHeader, type SheetHeading } from './SheetHeader';

interface Props extends SheetHeading {
  visible: boolean;
  onClose(): void;
  /** Called once the sheet has left the screen. */
  onClosed?(): void;
  /** Asks before closing, so that what was typed is not lost. */
  dirty?: boolean;
  /** A tall sheet that neither scrolls nor pads its children, for a virtualised list. */
  fill?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom of a phone, and is a dialog in a wide window. */
export function Sheet({
  visible,
  onClose,
  onClosed,
  dirty,
  fill,
  footer,
  children,
  ...heading
}: Props): ReactNode {
  const id = useId();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const pull = useSharedValue(0);
  useEffect(() => (visible ? openSheets.add(id) : undefined), [id, visible]);

  async function dismiss(): Promise<void> {
    if (visible && (!dirty || (await confirmDiscard()))) onClose();
  }

  return (
    <Overlay
      id={id}
      label={heading.title}
      visible={visible}
      placement={isWide ? 'center' : 'bottom'}
      pull={pull}
      dirty={dirty}
      onDismiss={dismiss}
      onClosed={onClosed}
      style={[fill ? styles.tall : styles.fitted, !isWide && { paddingBottom: insets.bottom }]}
    >
      <SheetHeader {...heading} pull={pull} onDismiss={dismiss} />
      {fill ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <Questions sheetId={id} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fitted: { maxWidth: 520 },
  tall: { maxWidth: size.column, height: 820 },
  list: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
