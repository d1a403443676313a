import type { Gallery } from '@glassine/core/galleries/gallery';
import { isForGuests, mayHandOut, RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import { tableCardsAddress } from '@glassine/core/sharing/tableCards';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { FieldNote } from '../../../components/form/Field';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOpenAsOwner } from '../../../state/activity/useOpenAsOwner';
import type { LinkCommands } from '../../../state/sharing/useLinkCommands';
import { useLinks, type SentLink } from '../../../state/sharing/useLinks';
import { usePreviewLink } from '../../../state/sharing/usePreviewLink';
import { useShare } from '../../../state/sharing/useShare';
import { useAttempt } from '../../../state/useAttempt';
import { linkLabel } from '../describeRights';

const NEW_LINK = 'new';

interface Props {
  open: OpenWorkspace;
  gallery: Gallery;
  link: SentLink;
  commands: LinkCommands;
}

export function TableCardsRow({ getUrl }: Pick<LinkCommands, 'getUrl'>): ReactNode {
  const { t } = useTranslation('audiences');
  const attempt = useAttempt();
  const openAsOwner = useOpenAsOwner();
  return (
    <SettingRow
      icon="print-outline"
      label={t('guestLink.tableCards')}
      onPress={() => attempt(async () => openAsOwner(tableCardsAddress(await getUrl())))}
    />
  );
}

export function GuestLinkChoice({ open, gallery, link, commands }: Props): ReactNode {
  const { t } = useTranslation('audiences', { keyPrefix: 'guestLink' });
  const attempt = useAttempt();
  const share = useShare();
  const candidates = (useLinks().data ?? []).filter(
    (other) =>
      other.firstTargetId === gallery.id &&
      isWorking(other, open.clock.now()) &&
      mayHandOut(link.rights, other.rights),
  );
  const attachedId = candidates.find(({ id }) => id === link.guestLinkId)?.id ?? null;
  const options = [
    { value: null, label: t('none') },
    ...candidates.map((other) => ({ value: other.id, label: linkLabel(other) })),
    { value: NEW_LINK, label: t('create') },
  ];
  const offHint = mayHandOut(link.rights, RIGHTS_OF.guests) ? 'offHint' : 'limitedHint';
  return (
    <Stack gap="sm">
      <Group>
        <ChoiceRow
          icon="people-outline"
          label={t('label')}
          options={options}
          value={attachedId}
          onChange={(id) =>
            id === NEW_LINK ? share(gallery, link.id) : attempt(() => commands.attach(id))
          }
        />
      </Group>
      <FieldNote hint={t(attachedId ? 'onHint' : offHint)} />
    </Stack>
  );
}

/** What an editor can do with a gallery's working link, beyond sending it. */
export function AudienceRows(props: Props): ReactNode {
  const { open, gallery, link, commands } = props;
  const { t } = useTranslation(['audiences', 'activity']);
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const openAsOwner = useOpenAsOwner();
  const previewing = useMutation({ mutationFn: usePreviewLink(open, gallery.id) });
  const hasGuests = isForGuests(link.rights);
  return (
    <>
      <Group>
        <SettingRow
          icon="eye-outline"
          label={t('previewAsLink', { name: linkLabel(link) })}
          disabled={previewing.isPending}
          onPress={() => attempt(() => previewing.mutateAsync(link).then(openAsOwner))}
        />
        {hasGuests && <TableCardsRow getUrl={commands.getUrl} />}
        {hasGuests && (
          <SettingRow
            icon="heart-outline"
            label={t('activity:guests.favourites')}
            onPress={() => navigation.navigate('GuestFavourites', { id: link.id })}
          />
        )}
      </Group>
      {!hasGuests && <GuestLinkChoice {...props} />}
    </>
  );
}
