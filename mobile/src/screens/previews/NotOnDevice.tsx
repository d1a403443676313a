import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, space } from '../../theme';

/** A smaller tile has room for the icon alone. */
const WORDS_FROM = 84;

/** Lies over the blur of a photo that cannot be fetched offline. */
export function NotOnDevice(): ReactNode {
  const { t } = useTranslation('kept');
  const styles = useStyles();
  const [hasRoom, setHasRoom] = useState(false);
  return (
    <Stack
      center
      gap="xxs"
      style={[StyleSheet.absoluteFill, styles.veil]}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasRoom(Math.min(layout.width, layout.height) >= WORDS_FROM)
      }
    >
      <Icon name="cloud-offline-outline" size={20} />
      {hasRoom && (
        <Text variant="tab" align="center">
          {t('missing.tile')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  veil: { padding: space.xs, backgroundColor: colors.glass },
}));
