import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Logo } from '../../components/Logo';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, useIsWide } from '../../theme';
import { GateFrame } from './GateFrame';

interface Props {
  title: string;
  message: string;
  onBack?(): void;
  /** At the top right, such as Sign out. */
  corner?: ReactNode;
  /** Under the content in a wide window, and at the bottom of a phone. */
  footer?: ReactNode;
  children: ReactNode;
}

/** There is no navigator before the app, so each step answers Android's Back itself. */
function useHardwareBack(onBack: Props['onBack']): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function GateStep({ title, message, onBack, corner, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  useHardwareBack(onBack);
  return (
    <GateFrame>
      <Stack row style={styles.bar}>
        {onBack ? (
          <IconButton variant="glass" icon="chevron-back" label={t('back')} onPress={onBack} />
        ) : (
          <Logo />
        )}
        {corner}
      </Stack>
      <Stack gap="sm">
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Stack>
      {children}
      <Stack gap="sm" style={!isWide && styles.sunk}>
        {footer}
      </Stack>
    </GateFrame>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touch, justifyContent: 'space-between' },
  sunk: { marginTop: 'auto' },
});
