import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType as Type,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, useTheme } from '../../../theme';
import type { AppleButtonProps } from '../../types/accounts';

export function AppleButton({ disabled, onPress }: AppleButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <View style={disabled && styles.disabled}>
      <AppleAuthenticationButton
        buttonType={Type.CONTINUE}
        buttonStyle={scheme === 'dark' ? Style.WHITE : Style.BLACK}
        cornerRadius={radius.button}
        style={styles.button}
        onPress={() => disabled || onPress()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: size.button },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
});
