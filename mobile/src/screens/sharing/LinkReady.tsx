import { isForGuests, STANDARD_RIGHTS } from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Group } from '../../components/content/Card';
import { FieldNote } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ReadyLink } from '../../state/sharing/useCreateLink';
import type { Description } from './describeSubject';
import { TableCardsRow } from './detail/AudienceRows';
import { SendLink } from './SendLink';
import { TargetCover } from './TargetCover';

interface Props {
  open: OpenWorkspace;
  subject: Description;
  link: ReadyLink;
}

export function LinkReady({ open, subject, link }: Props): ReactNode {
  const { name, gallery, item, focalPoint } = subject;
  const { t } = useTranslation('sharing');
  const { url, settings, copied } = link;
  const rights = { ...STANDARD_RIGHTS, ...settings.rights };
  return (
    <>
      <Group>
        {item && <TargetCover item={item} focalPoint={focalPoint} />}
        <Card>
          <Stack gap="xs">
            {copied && (
              <Stack row gap="sm" role="status">
                <Icon name="checkmark-circle" color="success" />
                <Text variant="rowTitle">{t('sheet.copied')}</Text>
              </Stack>
            )}
            <Text selectable variant="detail" color="faint">
              {url}
            </Text>
          </Stack>
        </Card>
      </Group>
      <Stack gap="sm">
        <SendLink
          plain={!gallery}
          open={open}
          target={{ title: name, gallery, item }}
          link={{ ...settings, id: link.linkId, rights, hasPasscode: settings.passcode !== null }}
          getUrl={async () => url}
        />
        <FieldNote hint={t('sheet.sendItYourself')} />
        {settings.passcode !== null && <FieldNote hint={t('sheet.sendPasscode')} />}
      </Stack>
      {isForGuests(rights) && (
        <Group>
          <TableCardsRow getUrl={async () => url} />
        </Group>
      )}
    </>
  );
}
