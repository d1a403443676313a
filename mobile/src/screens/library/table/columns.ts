import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

/** What a wide window's list shows after the name. Each is also a way to sort. */
export const COLUMNS = ['captured', 'added', 'size'] as const;

export const columnStyles = StyleSheet.create({
  name: { flex: 1 },
  captured: { width: '18%', minWidth: 128 },
  added: { width: '12%', minWidth: 92 },
  size: { width: 68 },
  /** Kept free for the row's menu button. */
  end: { width: space.xl },
});
