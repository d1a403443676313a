import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNetwork } from '../../services/useNetwork';
import { radius, space, useTheme, wash, type Tone } from '../../theme';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface BannerAction {
  label: string;
  busy?: boolean;
  onPress(): void;
}

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: BannerAction;
  otherAction?: BannerAction;
}

export function Banner({
  tone = 'accent',
  icon = 'information-circle-outline',
  title,
  message,
  action,
  otherAction,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.ground, { backgroundColor: colors.card }]}
    >
      <Stack style={[styles.banner, { backgroundColor: wash(colors[tone]) }]}>
        <Icon name={icon} size={20} color={tone} />
        <Stack row wrap grow>
          <Stack gap="xxs" style={styles.words}>
            {title ? <Text variant="rowTitle">{title}</Text> : null}
            {message ? (
              <Text variant={title ? 'detail' : 'row'} color={title ? 'muted' : 'text'}>
                {message}
              </Text>
            ) : null}
          </Stack>
          {action && (
            <Stack row wrap gap="xs">
              <Button small variant="secondary" {...action} />
              {otherAction && <Button small variant="plain" {...otherAction} />}
            </Stack>
          )}
        </Stack>
      </Stack>
    </View>
  );
}

/** Shown only while the device is offline. */
export function NoConnectionBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { online } = useNetwork();
  return online ? null : (
    <Banner tone="muted" icon="cloud-offline-outline" title={t('offline')} message={message} />
  );
}

const styles = StyleSheet.create({
  // Straight on the warm page, a wash of blue would turn grey.
  ground: { borderRadius: radius.field },
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.field,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
