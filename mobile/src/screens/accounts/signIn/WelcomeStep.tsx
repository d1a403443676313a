import type { AwaitedCode } from '@glassine/core/rules/awaitedCode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner, NoConnectionBanner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { Logo } from '../../../components/Logo';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNetwork } from '../../../services/useNetwork';
import { useServices } from '../../../services/useServices';
import { useSessionState } from '../../../state/accounts/useSession';
import { useProviders, useProviderSignIn } from '../../../state/accounts/useSignIn';
import { space } from '../../../theme';
import { GateFrame } from '../GateFrame';
import { SmallPrint } from '../SmallPrint';

const LOOKS = {
  apple: { variant: 'ink', icon: 'logo-apple' },
  google: { variant: 'secondary', icon: 'logo-google' },
} as const;

interface Props {
  onEmail(): void;
  onCodeNeeded(awaited: AwaitedCode): void;
}

export function WelcomeStep({ onEmail, onCodeNeeded }: Props): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { device, AppleButton, WelcomeAccessory } = useServices();
  const { notice } = useSessionState();
  const { online } = useNetwork();
  const providers = useProviders();
  const signIn = useProviderSignIn(onCodeNeeded);

  function providerButton(provider: keyof typeof LOOKS): ReactNode {
    const action = {
      disabled: !online || signIn.isPending,
      onPress: () => signIn.mutate(provider, { onError: (error) => toast.error(error) }),
    };
    if (provider === 'apple' && AppleButton) return <AppleButton key={provider} {...action} />;
    return (
      <Button
        key={provider}
        {...LOOKS[provider]}
        {...action}
        label={t(`welcome.${provider}`)}
        busy={signIn.isPending && signIn.variables === provider}
      />
    );
  }

  return (
    <GateFrame withArt>
      <Stack row gap="sm">
        <Logo />
        <Text variant="headline">{t('common:appName')}</Text>
      </Stack>
      <Stack gap="sm">
        <Text role="heading" aria-level={1} variant="title">
          {t('welcome.title')}
        </Text>
        <Text color="muted">{t(`welcome.${device}`)}</Text>
      </Stack>
      {notice && <Banner message={t(`welcome.${notice}`)} />}
      <NoConnectionBanner />
      <Stack gap="sm" style={styles.buttons}>
        {providers.map(providerButton)}
        <Button
          variant={providers.length > 0 ? 'secondary' : 'primary'}
          icon="mail-outline"
          label={t('welcome.email')}
          onPress={onEmail}
        />
        {WelcomeAccessory && <WelcomeAccessory />}
      </Stack>
      <SmallPrint />
    </GateFrame>
  );
}

const styles = StyleSheet.create({ buttons: { paddingVertical: space.sm } });
