import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { restartSync } from '@/store/slices/syncSlice';
import useServices from './useServices';

export const useCostEdits = () => useServices().costEdits;

function useThenSync() {
  const dispatch = useDispatch();
  return change =>
    (...args) =>
      change(...args).finally(() => dispatch(restartSync()));
}

export function useSettingsEdits() {
  const { comparison, settings, sync, vehicles } = useServices();
  const thenSync = useThenSync();
  return {
    update: settings.update,
    saveCar: comparison.saveCar,
    deleteCar: comparison.deleteCar,
    chooseFuel: thenSync(settings.update),
    selectVehicles: thenSync(vehicles.select),
    rereadHistory: thenSync(sync.requestReread),
  };
}

/** Keys go straight to the service: a thunk's argument would end up in its actions. */
export function useKeyEdits() {
  const { keys } = useServices();
  const thenSync = useThenSync();
  const [whileOpen] = useState(() => new AbortController());
  useEffect(() => () => whileOpen.abort(), [whileOpen]);
  return {
    verifyAndSave: thenSync(typed =>
      keys.verifyAndSave(typed, whileOpen.signal),
    ),
    removeKey: thenSync(keys.remove),
  };
}
