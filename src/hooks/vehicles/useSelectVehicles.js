import useServices from '@/hooks/common/useServices';
import useThenSync from '@/hooks/sync/useThenSync';

export default function useSelectVehicles() {
  return useThenSync()(useServices().vehicles.select);
}
