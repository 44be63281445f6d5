import { useCallback, useRef, useState } from 'react';
import { LIST_PAGE_SIZE } from '@/config/constants';
import useServices from './useServices';
import useStoredData from './useStoredData';

/** After a write the rows on show are read again, so the list keeps its place. */
function usePages(readPage, vin, period) {
  const { lists } = useServices();
  const shown = useRef(LIST_PAGE_SIZE);
  const [appended, setAppended] = useState(null);
  const first = useStoredData(
    useCallback(async () => {
      const size = shown.current;
      const rows = await lists[readPage](vin, period, { size });
      return { rows, hasMore: rows.length === size };
    }, [lists, readPage, vin, period]),
  );
  const list = appended && appended.base === first.data ? appended : first;

  async function loadMore() {
    if (!list.data?.hasMore) {
      return;
    }
    const { rows } = list.data;
    try {
      const page = await lists[readPage](vin, period, {
        after: rows[rows.length - 1],
        size: LIST_PAGE_SIZE,
      });
      shown.current = rows.length + LIST_PAGE_SIZE;
      setAppended({
        base: first.data,
        data: {
          rows: [...rows, ...page],
          hasMore: page.length === LIST_PAGE_SIZE,
        },
      });
    } catch (error) {
      setAppended({ base: first.data, error: error.message });
    }
  }

  return {
    data: list.data?.rows,
    error: list.error,
    retry: first.retry,
    loadMore,
  };
}

export const useDrivePages = (vin, period) =>
  usePages('drivePage', vin, period);

export const useSessionPages = (vin, period) =>
  usePages('sessionPage', vin, period);

export const useMonthlyCosts = (vin, period) =>
  useStoredData(
    useCallback(({ lists }) => lists.monthlyCosts(vin, period), [vin, period]),
  );

export const useSession = ({ vin, id }) =>
  useStoredData(
    useCallback(({ lists }) => lists.session({ vin, id }), [vin, id]),
  );
