import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MenuProps } from '../../types/views';

export function Menu({ style, children }: MenuProps): ReactNode {
  return <View style={style}>{children}</View>;
}
