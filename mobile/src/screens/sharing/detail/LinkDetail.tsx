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
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useReadActivity } from '../../../state/activity/useReadActivity';
import { useLinkCommands } from '../../../state/sharing/useLinkCommands';
import type { SentLink } from '../../../state/sharing/useLinks';
import { useLinkTarget } from '../../../state/sharing/useLinkTarget';
import { useAttempt } from '../../../state/useAttempt';
import { LinkOpens } from '../../activity/LinkOpens';
import { LinkHeldNotice } from '../../requests/HeldNotice';
import { SendLink } from '../SendLink';
import { LinkHeading } from './LinkHeading';
import { LinkNotice } from './LinkNotice';
import { LinkSettingsSheet } from './LinkSettingsSheet';
import { LinkVisitors } from './LinkVisitors';

function Settings({
  link: { recipients, expiresAt, allowDownload, hasPasscode },
}: {
  link: SentLink;
}): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <Group>
      <SettingRow
        icon="people-outline"
        label={t('recipients.label')}
        hint={recipients.join(', ') || t('recipients.anyone')}
      />
      <SettingRow
        icon="calendar-outline"
        label={t('expiry.label')}
        value={expiresAt === null ? t('expiry.never') : formatDate(expiresAt)}
      />
      <SettingRow
        icon="download-outline"
        label={t('downloads.label')}
        value={t(allowDownload ? 'downloads.on' : 'downloads.off')}
      />
      <SettingRow
        icon="keypad-outline"
        label={t('passcode.label')}
        value={t(hasPasscode ? 'passcode.set' : 'passcode.none')}
      />
    </Group>
  );
}

export function LinkDetail({ open, link }: { open: OpenWorkspace; link: SentLink }): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const commands = useLinkCommands(open, link.id, link.firstTargetId);
  const target = useLinkTarget(link);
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
      if (
        !(await confirm({
          title: t('replaceTitle'),
          message: t('replaceMessage'),
          confirmLabel: t('replaceConfirm'),
        }))
      )
        return;
      const { linkId } = await commands.replace();
      navigation.navigate('Link', { id: linkId });
      toast.success(t('replaced'));
    });

  const revoke = (): void =>
    attempt(async () => {
      const question = {
        title: t('revokeTitle'),
        message: t('revokeMessage'),
        confirmLabel: t('revokeConfirm'),
      };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await commands.revoke();
      toast.success(t('revoked'));
    });

  return (
    <>
      <LinkHeading link={link} target={target} />
      <LinkNotice
        link={link}
        target={target}
        remedies={canEdit ? { change, replace } : undefined}
      />
      {canSend && <LinkHeldNotice open={open} subject={subject} />}
      {canSend && <SendLink title={target.title} link={link} getUrl={commands.getUrl} />}
      <LinkVisitors linkId={link.id} />
      <Section
        title={t('settings')}
        action={
          canEdit && link.revokedAt === null && !link.isEnded
            ? { label: t('change'), 'aria-label': t('changeTitle'), onPress: change }
            : undefined
        }
      >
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
          link={link}
          target={target}
          onSave={commands.change}
          onClosed={() => setChanging(false)}
        />
      )}
    </>
  );
}
