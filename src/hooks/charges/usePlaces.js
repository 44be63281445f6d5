import useServices from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';

export const usePlaceList = (vin, period) =>
  useStoredData([vin, period], ({ places }) => places.list(vin, period));

export const usePlace = id =>
  useStoredData([id], ({ places }) => places.one(id));

export const useMonthsAtPlace = (vin, period, id) =>
  useStoredData([vin, period, id], ({ lists }) =>
    lists.monthsAtPlace(vin, period, id),
  );

/** `data` is null when there is nothing to ask. */
export const usePriceQuestion = (vin, period, isWanted) =>
  useStoredData(
    [vin, period, isWanted],
    async ({ places }) => (isWanted ? places.priceQuestion(vin, period) : null),
    { keepsWhile: [vin, isWanted] },
  );

/** What `saveRate(id, ...edit)` would change. The last answer stands in, with `isCurrent` false, so the form keeps still. */
export function useRateEffect(id, edit) {
  const terms = JSON.stringify(edit);
  const { data, error } = useStoredData(
    [id, terms],
    async ({ costEdits }) =>
      edit && { terms, ...(await costEdits.previewRate(id, ...edit)) },
    { keepsWhile: id },
  );
  return {
    data,
    error,
    isCurrent: !edit || Boolean(error) || data?.terms === terms,
  };
}

export const useRemovalEffect = (id, firstDay) =>
  useStoredData([id, firstDay], ({ costEdits }) =>
    costEdits.previewRemoval(id, firstDay),
  );

export const usePassOver = () => useServices().places.passOver;
