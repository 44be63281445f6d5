import { useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from '@/hooks/common/useServices';

export const useSyncStatus = () => useSelector(state => state.sync);

export const useSyncNow = () => useServices().sync.run;

/** A Notice's actions: Retry, unless a sync is running. */
export function useRetryActions() {
  const syncNow = useSyncNow();
  return useSyncStatus().running ? {} : { Retry: syncNow };
}

/** Props for a RefreshControl. Its spinner shows only for the owner's own pull. */
export function usePullToRefresh() {
  const syncNow = useSyncNow();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await syncNow();
      setRefreshing(false);
    },
  };
}
