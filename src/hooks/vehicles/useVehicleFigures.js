import useStoredData from '@/hooks/common/useStoredData';

export default function useVehicleFigures(vin) {
  return useStoredData([vin], ({ reports }) => reports.vehicleFigures(vin));
}
