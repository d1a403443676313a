import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card';
import { FieldNote } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { CreatedLink } from '../../state/sharing/useCreateLink';
import { SendLink } from './SendLink';

export function LinkReady({ title, link }: { title: string; link: CreatedLink }): ReactNode {
  const { t } = useTranslation('sharing');
  const { url, settings, copied } = link;
  return (
    <>
      <Card>
        {copied && (
          <Stack row gap="sm" role="status">
            <Icon name="checkmark-circle" color="success" />
            <Text variant="rowTitle">{t('sheet.copied')}</Text>
          </Stack>
        )}
        <Text selectable variant="mono" color="muted">
          {url}
        </Text>
      </Card>
      <Stack gap="sm">
        <SendLink
          title={title}
          link={{ ...settings, hasPasscode: settings.passcode !== null }}
          getUrl={async () => url}
        />
        <FieldNote hint={t('sheet.sendItYourself')} />
      </Stack>
    </>
  );
}
