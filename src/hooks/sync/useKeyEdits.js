import { useEffect, useRef, useState } from 'react';
import useServices from '@/hooks/common/useServices';
import { watchConnection } from './useSyncTriggers';
import useThenSync from './useThenSync';

/** Keys go straight to the service: a thunk's argument would end up in its actions. */
export default function useKeyEdits() {
  const { keys } = useServices();
  const thenSync = useThenSync();
  const [whileOpen] = useState(() => new AbortController());
  useEffect(() => () => whileOpen.abort(), [whileOpen]);
  // The store learns this only once set-up is over.
  const connected = useRef(true);
  useEffect(
    () =>
      watchConnection(isConnected => {
        connected.current = isConnected;
      }),
    [],
  );
  return {
    hasNetwork: () => connected.current,
    verifyAndSave: thenSync(typed =>
      keys.verifyAndSave(typed, whileOpen.signal),
    ),
    removeKey: thenSync(keys.remove),
  };
}
