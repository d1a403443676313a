import type { Brand } from '@glassine/core/brand/brand';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, space, themes } from '../../theme';

const WIDEST_LOGO = 3.3;

interface Props {
  brand: Brand;
  /** What it stands on, and the colour of text there. */
  ground: { text: string; dark: boolean };
}

/** The logo and name, as they head a client's page. A hidden logo is reversed or backed. */
export function BrandMark({ brand: { name, logo }, ground }: Props): ReactNode {
  const [shape, setShape] = useState(1);
  const uri = useMemo(() => logo && dataUrl(logo.mimeType, logo.bytes), [logo]);
  const tone = ground.dark ? 'dark' : 'light';
  const isBacked = logo?.tone === tone;
  const isReversed = logo?.tone === (ground.dark ? 'black' : 'white');
  const height = isBacked ? size.tile - space.sm : size.tile;
  return (
    <Stack row center gap="lg" style={styles.mark}>
      {uri ? (
        <View style={isBacked && [styles.backing, styles[tone]]}>
          <Image
            accessibilityLabel=""
            tintColor={isReversed ? ground.text : undefined}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setShape(Math.min(WIDEST_LOGO, source.width / source.height))}
            style={{ height, width: height * shape }}
          />
        </View>
      ) : null}
      {name ? (
        <Text
          variant="label"
          align={uri ? 'left' : 'center'}
          allowFontScaling={false}
          style={[styles.name, { color: ground.text }]}
        >
          {name}
        </Text>
      ) : null}
    </Stack>
  );
}

export const ON_PHOTO = { text: themes.light.colors.onPhoto, dark: true };

const styles = StyleSheet.create({
  mark: { minHeight: size.tile, maxWidth: '100%' },
  backing: { padding: space.xs, borderRadius: space.sm },
  dark: { backgroundColor: themes.light.colors.card },
  light: { backgroundColor: themes.light.colors.text },
  name: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 3, fontWeight: '500' },
});
