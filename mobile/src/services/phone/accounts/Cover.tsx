import { useId, useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { cancelQuestions } from '../../../components/sheet/ask';
import { LayerContext, layers, openSheets } from '../../../components/sheet/layers';
import { Questions } from '../../../components/sheet/Questions';

const IS_IOS = Platform.OS === 'ios';

/** It counts as the topmost sheet, so the app's own sheets wait until it has gone. */
export function Cover({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const layer = useMemo(() => ({ id, drawsInline: IS_IOS }), [id]);
  // A question from before may name a file.
  useLayoutEffect(cancelQuestions, []);
  useLayoutEffect(() => layers.add(id), [id]);
  useLayoutEffect(() => openSheets.add(id), [id]);

  const content = (
    <LayerContext value={layer}>
      {children}
      <Questions sheetId={id} />
    </LayerContext>
  );
  // iOS will not present one modal while another, such as a sheet, is showing.
  if (IS_IOS) {
    return (
      <FullWindowOverlay>
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          {content}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {content}
    </Modal>
  );
}
