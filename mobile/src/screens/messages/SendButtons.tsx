import { newId } from '@glassine/core/crypto/random';
import { bytesDownload } from '@glassine/core/downloads/download';
import type { Addressees, MailContents } from '@glassine/core/messages/drafts';
import { toEml } from '@glassine/core/messages/emlDraft';
import type { Message } from '@glassine/core/messages/message';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { useServices } from '../../services/useServices';
import { useSaveDownload } from '../../state/downloads/useSaveDownload';
import { useIsWide } from '../../theme';
import { useComposer } from './useComposer';

interface Props {
  message: Message;
  /** What the preview shows. */
  contents: MailContents;
  addressees: Addressees;
  onSent(): void;
}

export function ChatButton({ contents: { body }, onSent }: Props): ReactNode {
  const { t } = useTranslation('messages', { keyPrefix: 'send' });
  const { shareText, copyText } = useServices();

  async function send(): Promise<void> {
    if (shareText) return (await shareText(body)) ? onSent() : undefined;
    await copyText(body);
    toast.success(t('textCopied'));
    onSent();
  }

  return (
    <Button
      icon={shareText ? 'share-outline' : 'copy-outline'}
      label={t(shareText ? 'share' : 'copyText')}
      onPress={() => void send().catch(toast.error)}
    />
  );
}

/** A phone has a composer to fill in. A browser can only copy the message or save it. */
export function EmailButtons({ message, contents, addressees, onSent }: Props): ReactNode {
  const { t } = useTranslation('messages', { keyPrefix: 'send' });
  const { copyRichText, primitives } = useServices();
  const isWide = useIsWide();
  const saveDownload = useSaveDownload();
  const { compose, notice } = useComposer(addressees, onSent);
  const [copiedHtml, setCopiedHtml] = useState<string>();
  const { subject, body, html = '' } = contents;

  function copy(): void {
    copyRichText?.(html, body).then(() => {
      setCopiedHtml(html);
      onSent();
    }, toast.error);
  }

  function saveDraft(): void {
    const eml = toEml(message, addressees, newId(primitives));
    saveDownload(bytesDownload({ name: `${subject}.eml`, mimeType: 'message/rfc822' }, eml));
    onSent();
  }

  const copied = copiedHtml === html && (
    <Banner
      tone="success"
      icon="checkmark-circle"
      message={t('copied')}
      action={{ label: t('newEmail'), onPress: () => compose({ subject, body: '' }) }}
    />
  );

  return (
    <>
      {notice ?? copied}
      {copyRichText ? (
        <Stack row={!isWide} gap="sm" style={styles.pair}>
          <Button
            variant="secondary"
            label={t('draft')}
            onPress={saveDraft}
            style={!isWide && styles.half}
          />
          <Button label={t('copy')} onPress={copy} style={!isWide && styles.half} />
        </Stack>
      ) : (
        <Button icon="mail-outline" label={t('compose')} onPress={() => compose(contents)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' }, half: { flex: 1 } });
