import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Icon, type IconName } from '../../components/Icon';
import { QrCode } from '../../components/QrCode';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MailTooLongError } from '../../services/mailto';
import { useServices } from '../../services/useServices';
import { makeStyles, radius, size, space } from '../../theme';

interface Props {
  getUrl(): Promise<string>;
  recipients: readonly string[];
  subject: string;
  message(url: string): string;
  onHandedOver?(): void;
  /** Adds an Open button. */
  onOpen?(url: string): void;
}

interface WayProps {
  icon: IconName;
  label: string;
  expanded?: boolean;
  onPress(): void;
}

function Way({ icon, label, expanded, onPress }: WayProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      haptic="light"
      aria-expanded={expanded}
      onPress={onPress}
      style={[styles.way, expanded && styles.expanded]}
    >
      <Icon name={icon} color={expanded ? 'onAccent' : 'accent'} />
      <Text variant="pill" align="center" color={expanded ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways to pass a link on. The server cannot send one, because it would see the key. */
export function HandOver({
  getUrl,
  recipients,
  subject,
  message,
  onHandedOver,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'handOver' });
  const { copyText, composeMail, shareText } = useServices();
  const [shownUrl, showUrl] = useState<string>();
  const [hasTooMany, setTooMany] = useState(false);

  const report = (handing: Promise<unknown>): void =>
    void handing.then((went) => went !== false && onHandedOver?.(), toast.error);
  const by = (way: (url: string) => unknown) => () => report(getUrl().then(way));
  const copy = (): void => report(copyText(getUrl()).then(() => toast.success(t('copied'))));
  const copyAddresses = (): unknown =>
    copyText(recipients.join(', ')).then(() => toast.success(t('addressesCopied')), toast.error);

  const mailTo = ([...addresses]: readonly string[]): (() => void) =>
    by(async (url) => {
      // Recipients must not learn each other's addresses.
      const heading = addresses.length > 1 ? { to: [], bcc: addresses } : { to: addresses };
      try {
        return await composeMail({ ...heading, subject, body: message(url) });
      } catch (error) {
        if (!(error instanceof MailTooLongError)) throw error;
        setTooMany(true);
        return false;
      }
    });

  return (
    <Stack>
      <Stack row wrap gap="sm">
        <Way icon="copy-outline" label={t('copy')} onPress={copy} />
        <Way icon="mail-outline" label={t('mail')} onPress={mailTo(recipients)} />
        {shareText && (
          <Way
            icon="share-outline"
            label={t('share')}
            onPress={by((url) => shareText(message(url)))}
          />
        )}
        <Way
          icon="qr-code-outline"
          label={t('qr')}
          expanded={Boolean(shownUrl)}
          onPress={shownUrl ? () => showUrl(undefined) : by(showUrl)}
        />
        {onOpen && (
          <Way
            icon="open-outline"
            label={t('open')}
            onPress={() => void getUrl().then(onOpen, toast.error)}
          />
        )}
      </Stack>
      {hasTooMany && (
        <Banner
          icon="mail-outline"
          title={t('tooManyTitle', { count: recipients.length })}
          message={t('tooMany')}
          action={{ label: t('copyAddresses'), onPress: copyAddresses }}
          otherAction={{ label: t('openMail'), onPress: mailTo([]) }}
        />
      )}
      {shownUrl ? <QrCode value={shownUrl} label={t('qrLabel')} /> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  way: {
    flexGrow: 1,
    flexBasis: size.button,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  expanded: { backgroundColor: colors.accent },
}));
