import { LANGUAGE_NAMES } from '@glassine/core/rules/languages';
import { audienceOf } from '@glassine/core/rules/linkRights';
import { isAtLeast } from '@glassine/core/rules/roles';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { toast } from '../../../components/feedback/toast';
import { SettingRow } from '../../../components/rows/SettingRow';
import { confirm } from '../../../components/sheet/ask';
import { formatDate } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useReadActivity } from '../../../state/activity/useReadActivity';
import { useLinkCommands } from '../../../state/sharing/useLinkCommands';
import type { SentLink } from '../../../state/sharing/useLinks';
import { useLinkTarget } from '../../../state/sharing/useLinkTarget';
import { useAttempt } from '../../../state/useAttempt';
import { useRow } from '../../../state/workspaces/useRows';
import { LinkOpens } from '../../activity/LinkOpens';
import { LinkHeldNotice } from '../../requests/HeldNotice';
import { MarkingNotice } from '../../watermarks/MarkingNotice';
import { AUDIENCE_ICONS, describeDeeds, describeSight, linkLabel } from '../describeRights';
import { SendLink } from '../SendLink';
import { useExtendLink } from '../useExtend';
import { AudienceRows } from './AudienceRows';
import { LinkHeading } from './LinkHeading';
import { LinkNotice } from './LinkNotice';
import { LinkSettingsSheet } from './LinkSettingsSheet';
import { LinkVisitors } from './LinkVisitors';

function Rights({ link: { rights } }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('audiences');
  const audience = audienceOf(rights);
  return (
    <Group>
      <SettingRow icon={AUDIENCE_ICONS[audience]} label={t('for')} value={t(`name.${audience}`)} />
      <SettingRow icon="images-outline" label={t('sees.label')} hint={describeSight(rights)} />
      <SettingRow icon="hand-left-outline" label={t('does.label')} hint={describeDeeds(rights)} />
    </Group>
  );
}

const DOWNLOAD_WORDS = {
  originals: 'downloads.on',
  web: 'audiences:downloads.web',
  none: 'downloads.off',
} as const;

/** The rest are under Change. */
const MOST_ADDRESSES = 5;

function Settings({
  link: { recipients, expiresAt, rights, hasPasscode, language },
}: {
  link: SentLink;
}): ReactNode {
  const { t } = useTranslation(['sharing', 'audiences', 'messages']);
  const name = recipients.slice(0, MOST_ADDRESSES).join(', ') || t('recipients.anyone');
  const count = recipients.length - MOST_ADDRESSES;
  return (
    <Group>
      <SettingRow
        icon="people-outline"
        label={t('recipients.label')}
        hint={count > 0 ? t('target.andMore', { name, count }) : name}
      />
      <SettingRow
        icon="calendar-outline"
        label={t('expiry.label')}
        value={expiresAt === null ? t('expiry.never') : formatDate(expiresAt)}
      />
      <SettingRow
        icon="download-outline"
        label={t('downloads.label')}
        value={t(DOWNLOAD_WORDS[rights.downloads])}
      />
      <SettingRow
        icon="keypad-outline"
        label={t('passcode.label')}
        value={t(hasPasscode ? 'passcode.set' : 'passcode.none')}
      />
      {language && (
        <SettingRow
          icon="language-outline"
          label={t('messages:language')}
          value={LANGUAGE_NAMES[language]}
        />
      )}
    </Group>
  );
}

/** Null if the person cancels. */
async function askToEnd(
  way: 'revoke' | 'replace',
  guestLink: SentLink | undefined,
): Promise<{ keepsGuestLink: boolean } | null> {
  let keepsGuestLink = false;
  const isSure = await confirm({
    title: i18n.t(`sharing:link.${way}Title`),
    message: i18n.t(`sharing:link.${way}Message`),
    confirmLabel: i18n.t(`sharing:link.${way}Confirm`),
    destructive: way === 'revoke',
    ...(guestLink?.revokedAt === null && {
      option: {
        label: i18n.t(`audiences:guestLink.${way}Too`, { name: linkLabel(guestLink) }),
        onChange: (ticked) => (keepsGuestLink = !ticked),
      },
    }),
  });
  return isSure ? { keepsGuestLink } : null;
}

export function LinkDetail({ open, link }: { open: OpenWorkspace; link: SentLink }): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const commands = useLinkCommands(open, link.id, link.firstTargetId);
  const extend = useExtendLink(link);
  const target = useLinkTarget(link);
  const { gallery } = target;
  const guestLink = useRow('links', link.guestLinkId ?? '');
  const [changing, setChanging] = useState(false);
  const canEdit = isAtLeast(open.workspace.role, 'editor');
  const canSend = canEdit && isWorking(link, open.clock.now());
  const subject = target.gallery ?? (target.item && link.targetCount === 1 ? [target.item] : []);
  // Restoring its files would bring an ended link back.
  const canRevoke = canEdit && isWorking({ ...link, isEnded: false }, open.clock.now());
  useReadActivity(link.id);

  const change = (): void => attempt(() => setChanging(true));

  const replace = (): void =>
    attempt(async () => {
      const answer = await askToEnd('replace', guestLink);
      if (!answer) return;
      const { linkId } = await commands.replace(answer.keepsGuestLink);
      navigation.navigate('Link', { id: linkId });
      toast.success(t('replaced'));
    });

  const revoke = (): void =>
    attempt(async () => {
      const answer = await askToEnd('revoke', guestLink);
      if (!answer) return;
      await commands.revoke(answer.keepsGuestLink);
      toast.success(t('revoked'));
    });

  return (
    <>
      <LinkHeading link={link} target={target} />
      <LinkNotice
        link={link}
        target={target}
        remedies={canEdit ? { change, extend, replace } : undefined}
      />
      {canSend && <LinkHeldNotice open={open} subject={subject} />}
      {canSend && gallery && link.rights.watermark && (
        <MarkingNotice open={open} galleryId={gallery.id} />
      )}
      {canSend && <SendLink open={open} target={target} link={link} getUrl={commands.getUrl} />}
      {canSend && gallery && (
        <AudienceRows open={open} gallery={gallery} link={link} commands={commands} />
      )}
      <LinkVisitors linkId={link.id} />
      <Section
        title={t('settings')}
        action={
          canEdit && link.revokedAt === null && !link.isEnded
            ? { label: t('change'), 'aria-label': t('changeTitle'), onPress: change }
            : undefined
        }
      >
        {gallery && <Rights link={link} />}
        <Settings link={link} />
      </Section>
      {canRevoke && (
        <Group>
          {canSend && (
            <SettingRow
              icon="refresh-outline"
              label={t('replace')}
              trailing={null}
              onPress={replace}
            />
          )}
          <SettingRow
            destructive
            icon="close-circle-outline"
            label={t('revoke')}
            onPress={revoke}
          />
        </Group>
      )}
      <LinkOpens link={link} />
      {changing && (
        <LinkSettingsSheet
          open={open}
          link={link}
          target={target}
          onSave={commands.change}
          onClosed={() => setChanging(false)}
        />
      )}
    </>
  );
}
