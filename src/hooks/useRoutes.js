import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from './useServices';
import useStoredData from './useStoredData';

export const useDots = vin =>
  useStoredData(useCallback(({ routes }) => routes.dots(vin), [vin]));

export const useDayOfDrives = (vin, day) =>
  useStoredData(useCallback(({ routes }) => routes.day(vin, day), [vin, day]));

export const useDaysWithDrives = (vin, month) =>
  useStoredData(
    useCallback(
      ({ routes }) => routes.daysWithDrives(vin, month),
      [vin, month],
    ),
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
          .catch(error => request.signal.aborted || setProblem(error.message));
      }
      return () => request.abort();
    }, [routes, vin, id, startedAt, endedAt, isConnected]),
  );

  return problem;
}
