import { studioIn } from '@glassine/core/clients/belongings';
import { nameToGreet } from '@glassine/core/messages/addressees';
import {
  contentsFor,
  RICH_TEXT,
  TEXT_ONLY,
  type Addressees,
  type MailAbilities,
} from '@glassine/core/messages/drafts';
import {
  buildMessage,
  hidesContents,
  languageOf,
  type Sending,
} from '@glassine/core/messages/message';
import { withWording, wordingFor, type Wording } from '@glassine/core/messages/wordings';
import { STANDARD_PRESETS } from '@glassine/core/presets/presets';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@glassine/core/rules/languages';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import { Button, ButtonFace, pillTarget } from '../../components/controls/Button';
import { Menu } from '../../components/controls/Menu';
import { Segments } from '../../components/controls/Segments';
import { Pending } from '../../components/feedback/Pending';
import { Skeleton } from '../../components/feedback/Skeleton';
import { FieldNote } from '../../components/form/Field';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Stack } from '../../components/Stack';
import { useServices } from '../../services/useServices';
import { useLetterhead, useMessageCover } from '../../state/messages/useMessage';
import { useChangePresets, usePresets } from '../../state/presets/usePresets';
import { radius, size, space, useIsWide } from '../../theme';
import { MessagePreview } from './MessagePreview';
import { ChatButton, EmailButtons } from './SendButtons';
import { WordingSheet } from './WordingSheet';

const CHANNELS = ['email', 'chat'] as const;

type Limit = 'gated' | 'textOnly' | 'plainWithCover' | 'marked';

/** Why the message holds less than the owner might expect. */
function limitOf(sending: Sending, email: MailAbilities | undefined): Limit | undefined {
  if (hidesContents(sending)) return 'gated';
  if (!email) return undefined;
  if (!email.html) return email.pictures === 'none' ? 'textOnly' : 'plainWithCover';
  return sending.rights?.watermark ? 'marked' : undefined;
}

interface Props {
  open: OpenWorkspace;
  sending: Sending;
  addressees: Addressees;
  getUrl(): Promise<string>;
  onHandedOver?(): void;
  onClosed(): void;
}

export function MessageSheet({
  open,
  sending,
  addressees,
  getUrl,
  onHandedOver,
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation('messages');
  const { composerAbilities, copyRichText } = useServices();
  const isWide = useIsWide();
  const closing = useClosing(onClosed);
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('email');
  const [hasCover, setHasCover] = useState(true);
  const [chosenLanguage, setLanguage] = useState<Language>();
  const [clientName, setClientName] = useState(() => nameToGreet(studioIn(open), sending));
  const [edited, setEdited] = useState<Partial<Record<Language, Wording>>>({});
  const [isEditing, setEditing] = useState(false);
  const [hasUnsentWords, setUnsentWords] = useState(false);

  const presets = usePresets(open);
  const changePresets = useChangePresets(open);
  const letterhead = useLetterhead(open);
  const cover = useMessageCover(open, sending);
  const way = useQuery({
    queryKey: ['messageWay', useId()],
    queryFn: async () => ({
      url: await getUrl(),
      email: copyRichText ? RICH_TEXT : await composerAbilities(),
    }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const failed = [presets, letterhead, way].find(({ error, data }) => error && !data);

  const saved = presets.data ?? STANDARD_PRESETS;
  const language = chosenLanguage ?? languageOf(sending, saved);
  const name = { kind: sending.kind, language };
  const wording = edited[language] ?? wordingFor(saved, name);
  const email = channel === 'email' ? way.data?.email : undefined;
  const takesCover = email && email.pictures !== 'none';
  const limit = limitOf(sending, email);
  const message =
    presets.data &&
    letterhead.data &&
    way.data &&
    !cover.isPending &&
    buildMessage(sending, {
      language,
      wording,
      clientName,
      url: way.data.url,
      letterhead: letterhead.data,
      presets: saved,
      cover: (hasCover && cover.data) || null,
    });
  const contents = message && contentsFor(message, email ?? TEXT_ONLY);
  const Buttons = email ? EmailButtons : ChatButton;
  const languages = LANGUAGES.map((one) => ({
    label: LANGUAGE_NAMES[one],
    checked: one === language,
    onSelect: () => setLanguage(one),
  }));

  function onSent(): void {
    setUnsentWords(false);
    onHandedOver?.();
  }

  const channels = (
    <Segments
      label={t('channel')}
      options={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
      value={channel}
      onChange={setChannel}
    />
  );
  const preview = (
    <Stack grow>
      {contents && <MessagePreview contents={contents} addressees={email && addressees} />}
      {!contents && (failed ? <Pending query={failed} /> : <Skeleton style={styles.skeleton} />)}
    </Stack>
  );
  const choices = contents && (
    <>
      <Stack row wrap gap="sm">
        <Button
          small
          variant="secondary"
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => setEditing(true)}
        />
        {takesCover && cover.data && (
          <Button
            small
            variant="secondary"
            label={t(hasCover ? 'cover.remove' : 'cover.add')}
            onPress={() => setHasCover(!hasCover)}
          />
        )}
        {takesCover && cover.isLoadingError && (
          <Button
            small
            variant="secondary"
            label={t('cover.retry')}
            onPress={() => void cover.refetch()}
          />
        )}
        {!sending.language && (
          <Menu label={t('language')} items={languages} style={pillTarget}>
            <ButtonFace small variant="secondary" label={LANGUAGE_NAMES[language]} />
          </Menu>
        )}
      </Stack>
      {limit && <FieldNote hint={t(`limits.${limit}`)} />}
    </>
  );
  const buttons = message && contents && (
    <Buttons message={message} contents={contents} addressees={addressees} onSent={onSent} />
  );

  return (
    <Sheet
      fill
      {...closing}
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon="mail-open-outline" />}
      dirty={hasUnsentWords}
      footer={!isWide && buttons}
    >
      {isWide ? (
        <Stack grow gap="lg" style={[styles.body, styles.columns]}>
          {preview}
          <Stack gap="lg" style={styles.side}>
            {channels}
            <Stack grow>{choices}</Stack>
            {buttons}
          </Stack>
        </Stack>
      ) : (
        <Stack grow style={styles.body}>
          {channels}
          {preview}
          {choices}
        </Stack>
      )}
      {isEditing && (
        <WordingSheet
          name={name}
          wording={wording}
          clientName={clientName}
          onUse={(written, { isSaved, ...to }) => {
            setEdited({ ...edited, [language]: written });
            setClientName(to.clientName);
            setUnsentWords(!isSaved);
          }}
          onSave={
            open.workspace.role === 'owner'
              ? (written) => changePresets((latest) => withWording(latest, name, written))
              : undefined
          }
          onClosed={() => setEditing(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  columns: { flexDirection: 'row', paddingBottom: space.lg },
  side: { width: size.sidebar + space.xl },
  skeleton: { flex: 1, marginBottom: space.md, borderRadius: radius.card },
});
