import { useEffect } from 'react';
import { AppState } from 'react-native';
import useServices from '@/hooks/common/useServices';
import { asFailure } from '@/utils/wording/failures';

/** Finishes an unsettled tip at launch and on each return: Google refunds it after three days. */
export default function useTipSettling() {
  const { tips } = useServices();

  useEffect(() => {
    // Nobody is waiting for it, and the next return tries again.
    const settle = () => tips.settleKnown().catch(asFailure);
    settle();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && settle(),
    );
    return () => subscription.remove();
  }, [tips]);
}
