import type { PropsWithChildren, ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export function Cover({ children }: PropsWithChildren): ReactNode {
  // iOS will not present one modal while another, such as a sheet, is showing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
