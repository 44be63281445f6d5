import { useState } from 'react';
import { LIST_PAGE_SIZE } from '@/config/constants';
import useStoredData from './useStoredData';

/**
 * A vehicle's records in a period, newest first, from
 * `readPage(services, { after, size })`. `key` lists whatever else that depends on.
 * `data` is `{ rows, hasMore }` and what `lists.period` says of the period.
 * After a write the rows on show are read again, so the list keeps its place.
 */
export default function usePages(vin, period, readPage, key = []) {
  const list = JSON.stringify([vin, period, key]);
  const [grown, setGrown] = useState({ list, size: LIST_PAGE_SIZE });
  if (grown.list !== list) {
    setGrown({ list, size: LIST_PAGE_SIZE });
  }
  const { size } = grown;

  async function load(services, known) {
    const rows = known?.rows ?? [];
    const [coverage, more] = await Promise.all([
      known ?? services.lists.period(vin, period),
      readPage(services, { after: rows.at(-1), size: size - rows.length }),
    ]);
    const all = [...rows, ...more];
    return { ...coverage, rows: all, hasMore: all.length === size };
  }

  const read = useStoredData([list, size], load, { keepsWhile: list });
  return {
    ...read,
    loadMore() {
      if (read.data?.hasMore) {
        setGrown({ list, size: read.data.rows.length + LIST_PAGE_SIZE });
      }
    },
  };
}
