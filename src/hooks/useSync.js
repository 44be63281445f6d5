import { useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from './useServices';

export const useSyncStatus = () => useSelector(state => state.sync);

export const useSyncNow = () => useServices().sync.run;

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
