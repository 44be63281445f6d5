import useStoredData from '@/hooks/common/useStoredData';

export const useDots = vin =>
  useStoredData([vin], async ({ routes }) => ({
    dots: await routes.dots(vin),
    ...(await routes.dotCoverage(vin)),
  }));

export const useDayOfDrives = (vin, day) =>
  useStoredData([vin, day], ({ routes }) => routes.day(vin, day), {
    keepsWhile: vin,
  });

export const useDaysWithDrives = vin =>
  useStoredData([vin], ({ routes }) => routes.daysWithDrives(vin));
