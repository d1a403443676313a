import { PLAN_LIMITS } from '@glassine/core/rules/plans';
import { formatBytes } from '@glassine/core/rules/sizes';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space, ThemeContext, themes } from '../../theme';

const cyanotype = [themes.light.colors.accent, themes.dark.colors.onAccent] as const;

function Benefit({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail: string;
}): ReactNode {
  return (
    <Stack row style={styles.benefit}>
      <IconTile icon={icon} />
      <Stack grow gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" color="accent">
          {detail}
        </Text>
      </Stack>
    </Stack>
  );
}

export function ProCard({ message }: { message: string }): ReactNode {
  const { t } = useTranslation('plan');
  const { free, pro } = PLAN_LIMITS;
  const sized = (key: 'storage' | 'files' | 'onFree', bytes: number): string =>
    t(`benefits.${key}`, { size: formatBytes(bytes) });
  return (
    <ThemeContext value={themes.dark}>
      <LinearGradient
        colors={cyanotype}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.card}
      >
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            {t('product')}
          </Text>
          <Text>{message}</Text>
        </Stack>
        <Stack row wrap>
          <Benefit
            icon="albums-outline"
            title={sized('storage', pro.storageBytes)}
            detail={sized('onFree', free.storageBytes)}
          />
          <Benefit
            icon="film-outline"
            title={sized('files', pro.fileBytes)}
            detail={sized('onFree', free.fileBytes)}
          />
          <Benefit
            icon="color-palette-outline"
            title={t('benefits.brand')}
            detail={t('benefits.brandDetail')}
          />
        </Stack>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.xl, borderRadius: radius.card },
  benefit: { flexGrow: 1, flexBasis: 224 },
});
