import { useDispatch, useSelector } from 'react-redux';
import { selectChosenVehicles } from '@/store/slices/storageSlice';
import { periodChosen, vehicleChosen } from '@/store/slices/viewSlice';

export function useVehicleChoice() {
  const dispatch = useDispatch();
  const vehicles = useSelector(selectChosenVehicles);
  const vin = useSelector(state => state.view.vin);
  return {
    vehicles,
    vehicle: vehicles.find(candidate => candidate.vin === vin) ?? vehicles[0],
    chooseVehicle: chosen => dispatch(vehicleChosen(chosen)),
  };
}

export function usePeriodChoice() {
  const dispatch = useDispatch();
  return {
    period: useSelector(state => state.view.period),
    choosePeriod: chosen => dispatch(periodChosen(chosen)),
  };
}
