import useServices from '@/hooks/common/useServices';

export default function useComparisonEdits() {
  return useServices().comparison;
}
