import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useShownSelector from '@/hooks/common/useShownSelector';
import {
  selectChosenVehicles,
  selectShownVehicle,
} from '@/store/slices/storageSlice';
import { periodChosen, vehicleChosen } from '@/store/slices/viewSlice';

export function useVehicleChoice() {
  const dispatch = useDispatch();
  return {
    vehicles: useSelector(selectChosenVehicles),
    vehicle: useSelector(selectShownVehicle),
    chooseVehicle: chosen => dispatch(vehicleChosen(chosen)),
  };
}

export function usePeriodChoice() {
  const dispatch = useDispatch();
  return {
    period: useShownSelector(state => state.view.period),
    choosePeriod: useCallback(
      chosen => dispatch(periodChosen(chosen)),
      [dispatch],
    ),
  };
}
