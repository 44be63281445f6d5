import usePages from '@/hooks/common/usePages';

export default function useDrivePages(vin, period) {
  return usePages(vin, period, ({ lists }, page) =>
    lists.drivePage(vin, period, page),
  );
}
