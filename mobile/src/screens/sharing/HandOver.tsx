import { addresseesOf } from '@glassine/core/messages/addressees';
import { contentsFor } from '@glassine/core/messages/drafts';
import { toPlainText, type Message, type Sending } from '@glassine/core/messages/message';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from '../../components/feedback/toast';
import { Icon, type IconName } from '../../components/Icon';
import { QrCode } from '../../components/QrCode';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/useServices';
import { useClientIndex } from '../../state/clients/useClientIndex';
import { useUsualMessage } from '../../state/messages/useMessage';
import { makeStyles, radius, size, space } from '../../theme';
import { MessageSheet } from '../messages/MessageSheet';
import { useComposer } from '../messages/useComposer';

interface Props {
  open: OpenWorkspace;
  sending: Sending;
  /** Leaves the designed message to the link's own screen. */
  plain?: boolean;
  getUrl(): Promise<string>;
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
      style={[styles.outlined, styles.way, expanded && styles.expanded]}
    >
      <Icon name={icon} color={expanded ? 'onAccent' : 'accent'} />
      <Text variant="pill" align="center" color={expanded ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways to pass a link on. The server cannot send one, because it would see the key. */
export function HandOver({ open, sending, plain, getUrl, onHandedOver, onOpen }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'handOver' });
  const { copyText, composerAbilities, shareText } = useServices();
  const styles = useStyles();
  const [shownUrl, showUrl] = useState<string>();
  const [isDesigning, setDesigning] = useState(false);
  const usualMessage = useUsualMessage(open.workspace.id);
  const addressees = addresseesOf(useClientIndex(), sending);
  const { compose, notice } = useComposer(addressees, onHandedOver);

  const report = (handing: Promise<unknown>): void =>
    void handing.then((went) => went !== false && onHandedOver?.(), toast.error);
  const copy = (): void => report(copyText(getUrl()).then(() => toast.success(t('copied'))));
  const write = (): Promise<Message> => getUrl().then((url) => usualMessage(sending, url));
  const mail = (): void =>
    compose(write().then(async (message) => contentsFor(message, await composerAbilities())));

  return (
    <Stack gap="sm">
      {!plain && (
        <View style={[styles.outlined, styles.offer]}>
          <Row
            chevron
            icon="mail-open-outline"
            title={t('design')}
            subtitle={t('designHint')}
            onPress={() => setDesigning(true)}
          />
        </View>
      )}
      <Stack row wrap gap="sm">
        <Way icon="copy-outline" label={t('copy')} onPress={copy} />
        <Way icon="mail-outline" label={t('mail')} onPress={mail} />
        {shareText && (
          <Way
            icon="share-outline"
            label={t('share')}
            onPress={() => report(write().then(toPlainText).then(shareText))}
          />
        )}
        <Way
          icon="qr-code-outline"
          label={t('qr')}
          expanded={Boolean(shownUrl)}
          onPress={() => (shownUrl ? showUrl(undefined) : report(getUrl().then(showUrl)))}
        />
        {onOpen && (
          <Way
            icon="open-outline"
            label={t('open')}
            onPress={() => void getUrl().then(onOpen, toast.error)}
          />
        )}
      </Stack>
      {notice}
      {shownUrl ? <QrCode value={shownUrl} label={t('qrLabel')} /> : null}
      {isDesigning && (
        <MessageSheet
          open={open}
          sending={sending}
          addressees={addressees}
          getUrl={getUrl}
          onHandedOver={onHandedOver}
          onClosed={() => setDesigning(false)}
        />
      )}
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
    backgroundColor: colors.card,
  },
  outlined: { borderRadius: radius.field, borderWidth: 1, borderColor: colors.hairline },
  offer: { overflow: 'hidden', backgroundColor: colors.card },
  expanded: { backgroundColor: colors.accent },
}));
