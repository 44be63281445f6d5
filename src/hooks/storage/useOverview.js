import { useDispatch, useSelector } from 'react-redux';
import { selectIsSetUp, storedDataChanged } from '@/store/slices/storageSlice';

// Screens only exist while there is an overview, but a selector may run once more as they close.
const usePart = part => useSelector(state => state.storage.overview?.[part]);

export const useSettings = () => usePart('settings');
export const useHasKey = () => usePart('hasKey');
export const useKnownVehicles = () => usePart('vehicles');
export const useComparisonCars = () => usePart('cars');
export const useSessionsToReview = () => usePart('sessionsToReview');
export const useUnits = () =>
  useSelector(state => state.storage.overview?.settings.units);
export const useIsSetUp = () => useSelector(selectIsSetUp);
export const useHasMapsKey = () => useSelector(state => state.build.hasMapsKey);

/** Why the overview on show may be out of date, if its last read failed. */
export function useOverviewFailure() {
  const dispatch = useDispatch();
  return {
    failure: useSelector(state => state.storage.overviewFailure),
    retry: () => dispatch(storedDataChanged()),
  };
}
