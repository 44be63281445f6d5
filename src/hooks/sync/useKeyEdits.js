import { useEffect, useState } from 'react';
import useServices from '@/hooks/common/useServices';
import useThenSync from './useThenSync';

/** Keys go straight to the service: a thunk's argument would end up in its actions. */
export default function useKeyEdits() {
  const { keys } = useServices();
  const thenSync = useThenSync();
  const [whileOpen] = useState(() => new AbortController());
  useEffect(() => () => whileOpen.abort(), [whileOpen]);
  return {
    verifyAndSave: thenSync(typed =>
      keys.verifyAndSave(typed, whileOpen.signal),
    ),
    removeKey: thenSync(keys.remove),
  };
}
