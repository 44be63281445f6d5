import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { FOREGROUND_SYNC_AFTER } from '@/config/syncLimits';
import { syncStatusChanged } from '@/store/slices/syncSlice';
import useServices from '@/hooks/common/useServices';
import { useIsSample } from '@/hooks/storage/useStorage';

// Left alone, NetInfo polls an outside address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs at launch, when the network comes back, and after a while in the background. */
export default function useSyncTriggers() {
  const dispatch = useDispatch();
  const { sync, clock } = useServices();
  const isSample = useIsSample();

  useEffect(() => {
    sync.run();
    let leftAt = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        leftAt ??= clock.now();
        return;
      }
      if (leftAt !== null && clock.now() - leftAt >= FOREGROUND_SYNC_AFTER) {
        sync.run();
      }
      leftAt = null;
    });
    return () => subscription.remove();
  }, [sync, clock]);

  useEffect(() => {
    if (isSample) {
      return undefined;
    }
    let wasConnected = true;
    return NetInfo.addEventListener(network => {
      // It is null until the phone knows.
      const isConnected = network.isConnected !== false;
      dispatch(syncStatusChanged({ isConnected }));
      if (isConnected && !wasConnected) {
        sync.restart();
      }
      wasConnected = isConnected;
    });
  }, [dispatch, sync, isSample]);
}
