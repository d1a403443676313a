import type { Client } from '@glassine/core/clients/client';
import type { Presets } from '@glassine/core/presets/presets';
import { forGuestsOf, STANDARD_RIGHTS, type LinkRights } from '@glassine/core/rules/linkRights';
import { endOfDay, USUAL_LINK_DAYS } from '@glassine/core/sharing/expiry';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { errorMessage } from '../../components/feedback/errorMessage';
import { FieldNote } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useLibrary } from '../../state/library/useLibrary';
import { useAskForPush } from '../../state/notifications/useAskForPush';
import { useCreateLink } from '../../state/sharing/useCreateLink';
import { isGallery, type Shareable } from '../../state/sharing/useShare';
import { space } from '../../theme';
import { NameBanner } from '../accounts/NameBanner';
import { ClientOffer } from '../clients/ClientOffer';
import { useClientsAddresses } from '../clients/useClientsAddresses';
import { LeftOutNotice } from '../galleries/photos/LeftOut';
import { LinkHeldNotice } from '../requests/HeldNotice';
import { MarkingNotice } from '../watermarks/MarkingNotice';
import { describeSubject } from './describeSubject';
import { LinkFields } from './form/LinkFields';
import { useLinkForm } from './form/useLinkForm';
import { LinkReady } from './LinkReady';
import { TargetPicture } from './TargetPicture';

interface Props {
  open: OpenWorkspace;
  subject: Shareable;
  presets: Presets;
  clientLinkId?: string;
  forClient?: Client;
  onClosed(): void;
}

function firstRights({ open, subject, presets, clientLinkId = '' }: Props): LinkRights {
  if (!isGallery(subject)) return STANDARD_RIGHTS;
  const client = open.rows.get('links', clientLinkId);
  return client ? forGuestsOf(client.rights) : presets.link.rights;
}

function firstExpiry({ open, subject, presets }: Props): number | null {
  const days = isGallery(subject) ? presets.link.lifetimeDays : USUAL_LINK_DAYS.other;
  return days === null ? null : endOfDay(open.clock.now(), days);
}

/** A gallery may gain its photos and its cover while the sheet is open. Whether this publishes it stays. */
function useAsItIsNow(subject: Shareable): Shareable {
  const galleries = useGalleries().data;
  if (!isGallery(subject)) return subject;
  const current = galleries?.find(({ id }) => id === subject.id) ?? subject;
  return { ...current, publishedAt: subject.publishedAt };
}

export function ShareSheet(props: Props): ReactNode {
  const { open, subject, clientLinkId, onClosed } = props;
  const { t } = useTranslation(['sharing', 'common']);
  const askForPush = useAskForPush();
  const description = describeSubject(useAsItIsNow(subject), useLibrary(open.workspace.id));
  const { name, heading, facts, item, publishes } = description;
  const form = useLinkForm({
    name: '',
    recipients: [],
    expiresAt: firstExpiry(props),
    rights: firstRights(props),
    hasPasscode: false,
    language: open.rows.get('links', clientLinkId ?? '')?.language,
  });
  const [rights, ...typed] = form.watch(['rights', 'name', 'typed', 'passcode']);
  const { data: link, error, isPending, submit } = useCreateLink(open, subject, clientLinkId);
  const addresses = useClientsAddresses(form, props, link?.linkId);
  const closing = useClosing(() => {
    onClosed();
    if (link && publishes) askForPush();
  });

  const formFooter = (
    <>
      {error ? (
        <FieldNote error={errorMessage(error)} />
      ) : (
        <Stack row center gap="xs">
          <Icon name="lock-closed" size={space.md} color="faint" />
          <Text variant="detail" color="faint">
            {t('sheet.promise')}
          </Text>
        </Stack>
      )}
      <Button
        label={t(publishes ? 'sheet.createAndPublish' : 'sheet.create')}
        busy={isPending}
        onPress={form.handleSubmit(({ hasPasscode, ...settings }) => submit(settings))}
      />
    </>
  );

  return (
    <Sheet
      {...closing}
      title={link ? t(publishes ? 'sheet.published' : 'sheet.ready') : heading}
      subtitle={
        link ? name : joinFacts(facts, rights.downloads === 'originals' && t('sheet.quality'))
      }
      leading={<TargetPicture item={item} />}
      dirty={!link && [!addresses.isUntouched, rights.sectionIds, ...typed].some(Boolean)}
      footer={link ? <Button label={t('common:done')} onPress={closing.onClose} /> : formFooter}
    >
      {link?.settings.rights?.watermark && isGallery(subject) && (
        <MarkingNotice open={open} galleryId={subject.id} />
      )}
      {link ? (
        <>
          <LinkReady open={open} subject={description} link={link} />
          {publishes && isGallery(subject) && (
            <Group>
              <ClientOffer open={open} gallery={subject} />
            </Group>
          )}
        </>
      ) : (
        <>
          <NameBanner />
          <LinkHeldNotice open={open} subject={subject} />
          {publishes && isGallery(subject) && <LeftOutNotice open={open} galleryId={subject.id} />}
          <LinkFields
            control={form.control}
            open={open}
            recipientsHint={addresses.hint}
            plain={!isGallery(subject)}
            gallery={isGallery(subject) ? subject : undefined}
          />
        </>
      )}
    </Sheet>
  );
}
