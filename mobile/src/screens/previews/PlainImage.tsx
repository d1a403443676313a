import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Shows a decrypted picture over its parent, and keeps it out of the image library's caches. */
export function PlainImage({ url, ...props }: ImageProps & { url: string }): ReactNode {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={{ uri: url }}
      cachePolicy="none"
      contentFit="cover"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
