import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BlurhashProps } from '../../types/views';

export function Blurhash({ hash }: BlurhashProps): ReactNode {
  return (
    <Image
      alt=""
      source={{ blurhash: hash, width: 16, height: 16 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
