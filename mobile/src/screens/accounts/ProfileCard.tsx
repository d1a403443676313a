import { displayName as nameRule, updateProfile } from '@glassine/core/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Icon } from '../../components/Icon';
import { RowFrame } from '../../components/rows/RowFrame';
import { prompt } from '../../components/sheet/ask';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../state/accounts/useAccount';
import { useProfile, useRefreshProfile } from '../../state/accounts/useProfile';
import { Avatar } from './Avatar';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { api } = useAccount();
  const { displayName, email } = useProfile();
  const refresh = useRefreshProfile();

  const rename = (): Promise<unknown> =>
    prompt({
      title: t('settings.nameTitle'),
      message: t('settings.nameMessage'),
      label: t('settings.nameLabel'),
      confirmLabel: t('common:save'),
      initialValue: displayName,
      schema: nameRule,
      input: { autoComplete: 'name', autoCapitalize: 'words' },
      onSubmit: (name) => api.call(updateProfile, { body: { displayName: name } }).then(refresh),
    });

  return (
    <Group>
      <RowFrame onPress={rename}>
        <Avatar large name={displayName || email} />
        <Stack grow gap="xxs">
          <Text variant="headline" color={displayName ? 'text' : 'accent'} numberOfLines={1}>
            {displayName || t('settings.addName')}
          </Text>
          <Text color="faint" numberOfLines={1}>
            {email}
          </Text>
        </Stack>
        <Icon name="create-outline" size={20} color="faint" />
      </RowFrame>
    </Group>
  );
}
