import useStoredData from '@/hooks/common/useStoredData';
import { useVehicleChoice } from '@/hooks/view/useView';
import { regionNames } from '@/utils/wording/savings';

// A report names its own period, so the last one stays up while another is read.
export const useSavings = (vin, period) =>
  useStoredData([vin, period], ({ reports }) => reports.savings(vin, period), {
    keepsWhile: vin,
  });

export const useFleetSavings = period =>
  useStoredData([period], ({ reports }) => reports.fleetSavings(period), {
    keepsWhile: null,
  });

export const useWorking = (vin, period) =>
  useStoredData([vin, period], ({ reports }) => reports.working(vin, period));

export const useWeeks = (vin, period) =>
  useStoredData([vin, period], ({ reports }) => reports.inFull(vin, period));

/** In words, where Automatic prices the tracked vehicles now. Empty until it is read. */
export function useRegionsNow() {
  const vins = useVehicleChoice().vehicles.map(vehicle => vehicle.vin);
  const { data = [] } = useStoredData([vins], ({ reports }) =>
    Promise.all(vins.map(reports.regionNow)),
  );
  return regionNames([...new Set(data)]);
}
