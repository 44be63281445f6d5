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

/** What saving `rate` would change. `data` is null while there is no rate to try. */
export const useRateEffect = (id, rate) =>
  useStoredData(
    [id, rate],
    async ({ costEdits }) => rate && costEdits.previewRate(id, rate),
  );

export const useRemovalEffect = (id, firstDay) =>
  useStoredData([id, firstDay], ({ costEdits }) =>
    costEdits.previewRemoval(id, firstDay),
  );
