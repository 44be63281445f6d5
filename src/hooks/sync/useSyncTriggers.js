import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FOREGROUND_SYNC_AFTER } from '@/config/syncLimits';
import useServices from '@/hooks/common/useServices';
import { useIsSample } from '@/hooks/storage/useStorage';
import { useVehicleChoice } from '@/hooks/view/useView';
import { syncStatusChanged } from '@/store/slices/syncSlice';

// Left alone, NetInfo polls an outside address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether the phone has a network, until the returned function is called. */
export const watchConnection = listener =>
  // It is null until the phone knows.
  NetInfo.addEventListener(network => listener(network.isConnected !== false));

/** Syncs on a return to the app, if a sync failed or was cut off, or after a while away. */
function useSyncOnReturn({ sync, clock }) {
  const store = useStore();
  useEffect(() => {
    let leftAt = null;
    let wasSuspended = false;
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        leftAt ??= clock.now();
        wasSuspended ||= state === 'background';
        return;
      }
      const { running, retryAt } = store.getState().sync;
      const away = Math.abs(clock.now() - (leftAt ?? clock.now()));
      if (running && wasSuspended) {
        // Its connections may have died unnoticed while the phone was locked.
        sync.restart();
      } else if (retryAt !== null || away >= FOREGROUND_SYNC_AFTER) {
        sync.run();
      }
      leftAt = null;
      wasSuspended = false;
    });
    return () => subscription.remove();
  }, [store, sync, clock]);
}

function useRetryTimer({ sync, clock }) {
  const retryAt = useSelector(state => state.sync.retryAt);
  useEffect(() => {
    if (retryAt === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      // In the background, the return to the app will do it.
      if (AppState.currentState !== 'background') {
        sync.run();
      }
    }, retryAt - clock.now());
    return () => clearTimeout(timer);
  }, [retryAt, sync, clock]);
}

/** Starts every sync that the owner does not ask for. */
export default function useSyncTriggers() {
  const dispatch = useDispatch();
  const services = useServices();
  const { sync } = services;
  const isSample = useIsSample();
  const vinOnScreen = useVehicleChoice().vehicle?.vin;

  useEffect(() => sync.putFirst(vinOnScreen), [sync, vinOnScreen]);
  useEffect(() => {
    sync.run();
  }, [sync]);
  useSyncOnReturn(services);
  useRetryTimer(services);

  useEffect(() => {
    if (isSample) {
      return undefined;
    }
    let wasConnected = true;
    return watchConnection(isConnected => {
      dispatch(syncStatusChanged({ isConnected }));
      if (isConnected && !wasConnected) {
        sync.restart();
      }
      wasConnected = isConnected;
    });
  }, [dispatch, sync, isSample]);
}
