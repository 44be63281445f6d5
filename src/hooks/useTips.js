import useServices from './useServices';
import useStoredData from './useStoredData';

const loadOffer = ({ tips }) => tips.offer();

export const useTipOffer = () => useStoredData(loadOffer);

export const useGiveTip = () => useServices().tips.give;
