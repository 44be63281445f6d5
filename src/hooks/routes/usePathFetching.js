import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import useServices from '@/hooks/common/useServices';
import { useSyncStatus } from '@/hooks/sync/useSync';
import { asFailure } from '@/utils/wording/failures';
import { counted } from '@/utils/wording/format';

const NO_MISSES = {};
const NO_PATH = { kind: 'no-path' };

// Any other drive would get the same answer.
const stopsAll = ({ kind }) => ['unauthorized', 'rate-limited'].includes(kind);

const keyOf = ({ id, startedAt, endedAt }) => `${id} ${startedAt} ${endedAt}`;

/**
 * Fetches the paths that `drives` lack, one by one. `problem` says why some are
 * still missing. They are asked for again on `retry`, and after each sync.
 */
export default function usePathFetching(vin, drives) {
  const { routes } = useServices();
  const { isConnected, running } = useSyncStatus();
  const [misses, setMisses] = useState(NO_MISSES);
  const retry = useCallback(() => setMisses(NO_MISSES), []);

  const lacking = drives.filter(drive => !drive.traced);
  const missed = lacking.flatMap(drive => misses[keyOf(drive)] ?? []);
  const next =
    isConnected && !missed.some(stopsAll)
      ? lacking.find(drive => !misses[keyOf(drive)])
      : undefined;
  const { id, startedAt, endedAt } = next ?? {};

  useEffect(() => {
    if (!running) {
      retry();
    }
  }, [running, isConnected, retry]);

  useFocusEffect(
    useCallback(() => {
      if (id === undefined) {
        return undefined;
      }
      const drive = { id, startedAt, endedAt };
      const request = new AbortController();
      const miss = why =>
        setMisses(known => ({ ...known, [keyOf(drive)]: why }));
      routes.fetchPath(vin, drive, request.signal).then(
        isFound => isFound || miss(NO_PATH),
        error => request.signal.aborted || miss(asFailure(error)),
      );
      return () => request.abort();
    }, [routes, vin, id, startedAt, endedAt]),
  );

  if (lacking.length > 0 && !isConnected) {
    return { problem: 'The phone is offline.' };
  }
  const failure = missed.find(why => why !== NO_PATH);
  if (failure) {
    return { problem: failure.message, retry };
  }
  return missed.length > 0
    ? {
        problem: `Tessie has no path for ${counted(missed.length, 'drive')}.`,
        retry,
      }
    : {};
}
