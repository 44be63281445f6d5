import usePages from '@/hooks/common/usePages';
import useServices from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';

/** `filter` is `{ placeId }`, `{ estimated: true }` or nothing. */
export const useSessionPages = (vin, period, filter) =>
  usePages(
    vin,
    period,
    ({ lists }, page) => lists.sessionPage(vin, period, page, filter),
    [filter],
  );

export const useChargingMonths = (vin, period, filter) =>
  useStoredData([vin, period, filter], ({ lists }) =>
    lists.months(vin, period, filter),
  );

export const useSession = ({ vin, id }) =>
  useStoredData([vin, id], ({ lists }) => lists.session({ vin, id }));

/** Finds the estimated session that follows one in the list, or nothing. */
export function useNextEstimated(period) {
  const { lists } = useServices();
  return async after =>
    (
      await lists.sessionPage(
        after.vin,
        period,
        { after, size: 1 },
        { estimated: true },
      )
    )[0];
}

export const useCostEdits = () => useServices().costEdits;
