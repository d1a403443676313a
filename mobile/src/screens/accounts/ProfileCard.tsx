import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Icon } from '../../components/Icon';
import { RowFrame } from '../../components/rows/RowFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useProfile } from '../../state/accounts/useProfile';
import { Avatar } from './Avatar';
import { useAskForName } from './useAskForName';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('accounts');
  const { displayName, email } = useProfile();
  const rename = useAskForName();

  return (
    <Group>
      <RowFrame onPress={rename}>
        <Avatar large name={displayName || email} />
        <Stack grow gap="xxs">
          <Text variant="headline" color={displayName ? 'text' : 'accent'}>
            {displayName || t('settings.addName')}
          </Text>
          <Text color="faint">{email}</Text>
        </Stack>
        <Icon name="create-outline" size={20} color="faint" />
      </RowFrame>
    </Group>
  );
}
