import useStoredData from '@/hooks/common/useStoredData';

export const useDots = vin =>
  useStoredData([vin], ({ routes }) => routes.charging(vin));

export const useDayOfDrives = (vin, day) =>
  useStoredData([vin, day], ({ routes }) => routes.day(vin, day), {
    keepsWhile: vin,
  });

export const useDaysWithDrives = vin =>
  useStoredData([vin], ({ routes }) => routes.daysWithDrives(vin));
