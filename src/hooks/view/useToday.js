import { dayOf } from '@/engine/calendar';
import useServices from '@/hooks/common/useServices';

export default function useToday() {
  return dayOf(useServices().clock.now());
}
