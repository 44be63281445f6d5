import { useCallback } from 'react';
import useStoredData from './useStoredData';

export const useSavings = (vin, period) =>
  useStoredData(
    useCallback(({ reports }) => reports.savings(vin, period), [vin, period]),
  );

export const useWorking = (vin, period) =>
  useStoredData(
    useCallback(({ reports }) => reports.working(vin, period), [vin, period]),
  );

export const useVehicleFigures = vin =>
  useStoredData(
    useCallback(({ reports }) => reports.vehicleFigures(vin), [vin]),
  );
