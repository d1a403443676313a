import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { toast } from '../feedback/toast';
import { useScreenLayout } from './screenLayout';

type Refresh = Pick<RefreshControlProps, 'refreshing' | 'onRefresh' | 'progressViewOffset'>;

export function useRefresh(load: (() => Promise<unknown>) | undefined): Refresh | undefined {
  const { top } = useScreenLayout();
  const [refreshing, setRefreshing] = useState(false);
  if (!load) return undefined;
  return {
    refreshing,
    progressViewOffset: top,
    onRefresh() {
      setRefreshing(true);
      load()
        .catch(toast.error)
        .finally(() => setRefreshing(false));
    },
  };
}
