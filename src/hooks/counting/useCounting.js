import usePages from '../common/usePages';
import useServices from '../common/useServices';

export const useLeftOutPages = (vin, period) =>
  usePages(vin, period, ({ counting }, page) =>
    counting.leftOutPage(vin, period, page),
  );

export const useGapPages = (vin, period) =>
  usePages(vin, period, ({ counting }, page) =>
    counting.gapPage(vin, period, page),
  );

export function useCountingEdits() {
  const { leaveOut, countIt } = useServices().counting;
  return { leaveOut, countIt };
}
