import { openPhrase } from '@glassine/core/accounts/keys';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { toast } from '../../../components/feedback/toast';
import { Stack } from '../../../components/Stack';
import type { KitOutlet } from '../../../services/types/accounts';
import { useServices } from '../../../services/useServices';
import { useAccount, useOpenAccount } from '../../../state/accounts/useAccount';
import { makeKitDocument } from './kitDocument';
import { WordGrid } from './WordGrid';

const OUTLETS = [
  { outlet: 'save', icon: 'download-outline' },
  { outlet: 'share', icon: 'share-outline' },
  { outlet: 'print', icon: 'print-outline' },
] as const;

function KitActions({ words }: { words: string[] }): ReactNode {
  const { t } = useTranslation('accounts');
  const { kitOutlets, copyText, serverUrl } = useServices();
  const { email } = useAccount();
  const send = useMutation({
    mutationFn: async (outlet: KitOutlet) =>
      kitOutlets[outlet]?.(t('kitPdf.fileName'), await makeKitDocument(words, email, serverUrl)),
    onError: (error) => toast.error(error),
  });
  const copy = (): Promise<unknown> =>
    copyText(words.join(' ')).then(() => toast.success(t('kit.copied')), toast.error);
  const look = { small: true, variant: 'secondary', style: styles.action } as const;

  return (
    <Stack row wrap gap="sm">
      {OUTLETS.filter(({ outlet }) => outlet in kitOutlets).map(({ outlet, icon }) => (
        <Button
          key={outlet}
          {...look}
          icon={icon}
          label={t(`kit.${outlet}`)}
          busy={send.isPending && send.variables === outlet}
          onPress={() => send.mutate(outlet)}
        />
      ))}
      <Button {...look} icon="copy-outline" label={t('kit.copy')} onPress={copy} />
    </Stack>
  );
}

/** The words and the ways to keep them. Screenshots are blocked for as long as it shows. */
export function KitContents(): ReactNode {
  const { t } = useTranslation('accounts');
  const { blockScreenshots } = useServices();
  const {
    account,
    profile: { keys },
  } = useOpenAccount();
  useEffect(() => blockScreenshots(), [blockScreenshots]);
  const words = useQuery({
    queryKey: ['phrase'],
    queryFn: keys ? () => openPhrase(account, keys) : skipToken,
    gcTime: 0,
  });

  if (!words.data)
    return words.error && <ErrorState error={words.error} onRetry={() => words.refetch()} />;
  return (
    <Stack>
      <WordGrid label={t('kit.words')} words={words.data} />
      <KitActions words={words.data} />
      <Banner tone="warning" icon="warning-outline" message={t('kit.warning')} />
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: '45%', minWidth: 148 } });
