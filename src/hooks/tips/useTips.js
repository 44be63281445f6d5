import { useEffect, useState } from 'react';
import useServices from '@/hooks/common/useServices';
import { asFailure } from '@/utils/wording/failures';

/** A read for WhenRead. It asks the store, so it does not follow the database's writes. */
export function useTipOffer() {
  const { tips } = useServices();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    setAnswer({});
    tips.offer().then(
      data => setAnswer({ data }),
      error => setAnswer({ error: asFailure(error).message }),
    );
  }, [tips, tries]);

  return { ...answer, retry: () => setTries(tries + 1) };
}

export const useGiveTip = () => useServices().tips.give;

/** `thank` gets the result of a tip that settles later. It must keep its identity. */
export function useLateTip(thank) {
  const { tips } = useServices();
  useEffect(() => tips.onLateTip(thank), [tips, thank]);
}
