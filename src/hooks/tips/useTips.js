import useServices from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';

export const useTipOffer = () => useStoredData([], ({ tips }) => tips.offer());

export const useGiveTip = () => useServices().tips.give;
