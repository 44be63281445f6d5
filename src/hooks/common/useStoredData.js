import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { asFailure } from '@/utils/wording/failures';
import useServices from './useServices';

/**
 * Runs `load(services)` when its screen is in front, and again there after
 * stored data has changed. `key` lists every value that `load` depends on.
 *
 * `data` is undefined until there is an answer for this key. With `keepsWhile`,
 * the last answer stands in meanwhile, as long as that value has not changed;
 * the `key` that comes back is the one that it was read for. If no write has
 * outdated it, `load` is handed it too, to build on.
 */
export default function useStoredData(key, load, { keepsWhile = key } = {}) {
  const services = useServices();
  const store = useStore();
  const id = JSON.stringify(key);
  const subject = JSON.stringify(keepsWhile);
  const latestLoad = useRef(null);
  latestLoad.current = load;
  const lastRead = useRef(null);
  const catchUpIfShown = useRef(null);
  const [result, setResult] = useState(null);

  useFocusEffect(
    useCallback(() => {
      async function catchUp() {
        const { revision } = store.getState().storage;
        const last = lastRead.current;
        const isCurrent = last?.revision === revision;
        // A read under way is let finish, or a run of writes would leave nothing to show.
        if (last?.id === id && (isCurrent || !last.answer)) {
          return;
        }
        const read = { id, subject, revision };
        lastRead.current = read;
        const known = isCurrent && last.subject === subject && last.answer;
        try {
          read.answer = {
            key: JSON.parse(id),
            data: await latestLoad.current(services, known?.data),
          };
        } catch (error) {
          read.answer = { error: asFailure(error).message };
        }
        if (lastRead.current === read) {
          setResult(read);
          catchUpIfShown.current?.();
        }
      }

      catchUpIfShown.current = catchUp;
      catchUp();
      const unsubscribe = store.subscribe(catchUp);
      return () => {
        catchUpIfShown.current = null;
        unsubscribe();
      };
    }, [services, store, id, subject]),
  );

  const retry = useCallback(() => {
    lastRead.current = null;
    catchUpIfShown.current?.();
  }, []);

  return { ...(result?.subject === subject && result.answer), retry };
}
