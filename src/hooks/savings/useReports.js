import useStoredData from '@/hooks/common/useStoredData';

// A report names its own period, so the last one stays up while another is read.
export const useSavings = (vin, period) =>
  useStoredData([vin, period], ({ reports }) => reports.savings(vin, period), {
    keepsWhile: vin,
  });

export const useWorking = (vin, period) =>
  useStoredData([vin, period], ({ reports }) => reports.working(vin, period));
