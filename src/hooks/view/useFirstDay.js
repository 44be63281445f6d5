import { dayOf } from '@/engine/calendar';
import useStoredData from '@/hooks/common/useStoredData';

/** The day of a vehicle's oldest record, or today if it has none. */
export default function useFirstDay(vin) {
  return useStoredData([vin], async ({ lists }) =>
    dayOf((await lists.period(vin, 'forever')).period.range.from),
  );
}
