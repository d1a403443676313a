import type { Brand } from '@glassine/core/brand/brand';
import { toBase64 } from '@glassine/core/bytes';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, space, type ColorName } from '../../theme';

const WIDEST_LOGO = 3.3;

interface Props {
  brand: Brand;
  color: ColorName;
  /** The size that clients see, rather than a miniature's. */
  fullSize?: boolean;
}

/** The logo and name, as they head a client's page. */
export function BrandMark({ brand: { name, logo }, color, fullSize }: Props): ReactNode {
  const [shape, setShape] = useState(1);
  const uri = useMemo(() => logo && `data:${logo.mimeType};base64,${toBase64(logo.bytes)}`, [logo]);
  const height = fullSize ? size.tile : space.xl;
  return (
    <Stack row center gap={fullSize ? 'md' : 'sm'} style={{ minHeight: height }}>
      {uri ? (
        <Image
          alt=""
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setShape(Math.min(WIDEST_LOGO, source.width / source.height))}
          style={{ height, width: height * shape }}
        />
      ) : null}
      {name ? (
        <Text
          variant={fullSize ? 'label' : 'tab'}
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {name}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 3, fontWeight: '500' },
});
