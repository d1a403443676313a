import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Blurhash as NativeBlurhash } from 'react-native-blurhash';
import type { BlurhashProps } from '../../types/views';

export function Blurhash({ hash }: BlurhashProps): ReactNode {
  return (
    <NativeBlurhash
      blurhash={hash}
      decodeAsync
      decodeWidth={16}
      decodeHeight={16}
      style={StyleSheet.absoluteFill}
    />
  );
}
