import usePages from '@/hooks/common/usePages';
import useServices from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';

export const useSessionPages = (vin, period) =>
  usePages(vin, period, ({ lists }, page) =>
    lists.sessionPage(vin, period, page),
  );

export const useMonthlyCosts = (vin, period) =>
  useStoredData([vin, period], ({ lists }) => lists.monthlyCosts(vin, period));

export const useSession = ({ vin, id }) =>
  useStoredData([vin, id], ({ lists }) => lists.session({ vin, id }));

export const useCostEdits = () => useServices().costEdits;
