import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createSharedList, useSharedList } from './sheet/sharedList';

/**
 * Holds an entry while the lock screen covers the running app. Whatever draws outside the app's
 * own view, such as a sheet, a menu or a toast, must then stay away.
 */
export const locks = createSharedList<string>();

export const isLocked = (): boolean => locks.entries().length > 0;

export const useIsLocked = (): boolean => useSharedList(locks).length > 0;

/** Keeps its children's state, but takes them from sight, screen readers, focus and Find. */
export function Concealable({
  isConcealed,
  children,
}: Pick<ViewProps, 'children'> & { isConcealed: boolean }): ReactNode {
  const inBrowser: object = { inert: isConcealed };
  return (
    <View
      {...inBrowser}
      collapsable={false}
      aria-hidden={isConcealed}
      style={[styles.fill, isConcealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, concealed: { opacity: 0 } });
