import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from '@/hooks/common/useServices';
import useStoredData from '@/hooks/common/useStoredData';
import { asFailure } from '@/utils/failures';

export const useDots = vin =>
  useStoredData([vin], ({ routes }) => routes.dots(vin));

export const useDayOfDrives = (vin, day) =>
  useStoredData([vin, day], ({ routes }) => routes.day(vin, day), {
    keepsWhile: vin,
  });

export const useDaysWithDrives = (vin, month) =>
  useStoredData(
    [vin, month],
    ({ routes }) => routes.daysWithDrives(vin, month),
    { keepsWhile: vin },
  );

/** Fetches the paths that `drives` lack, one by one. Gives why it could not, or null. */
export function usePathFetching(vin, drives) {
  const { routes } = useServices();
  const isConnected = useSelector(state => state.sync.isConnected);
  const [problem, setProblem] = useState(null);
  const next = drives?.find(drive => drive.needsPath);
  const { id, startedAt, endedAt } = next ?? {};

  useFocusEffect(
    useCallback(() => {
      const request = new AbortController();
      setProblem(id && !isConnected ? 'The phone is offline.' : null);
      if (id && isConnected) {
        routes
          .fetchPath(vin, { id, startedAt, endedAt }, request.signal)
          .catch(
            error =>
              request.signal.aborted || setProblem(asFailure(error).message),
          );
      }
      return () => request.abort();
    }, [routes, vin, id, startedAt, endedAt, isConnected]),
  );

  return problem;
}
