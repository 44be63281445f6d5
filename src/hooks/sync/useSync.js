import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from '@/hooks/common/useServices';

export const useSyncStatus = () => useSelector(state => state.sync);

export function useSyncNow() {
  const { sync } = useServices();
  return useCallback(() => sync.run(), [sync]);
}

/** A Notice's actions: Retry, unless a sync is running. */
export function useRetryActions() {
  const syncNow = useSyncNow();
  return useSyncStatus().running ? {} : { Retry: syncNow };
}

/** Props for a RefreshControl. Its spinner shows only for the owner's own pull. */
export function usePullToRefresh() {
  const { sync } = useServices();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      // It is what someone does after repricing old sessions in Tessie.
      await sync.run({ allCharges: true });
      setRefreshing(false);
    },
  };
}
