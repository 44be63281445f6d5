import { greatest, sum } from 'd3-array';
import { FUEL_REGIONS, US_AVERAGE } from '@/config/fuelRegions';
import { stateAt } from './states';

const regionOfState = state =>
  Object.keys(FUEL_REGIONS).find(code =>
    FUEL_REGIONS[code].states.includes(state),
  ) ?? US_AVERAGE;

/** The prices in use. The owner's own region always comes first. */
export const fuelSeries = ({ fuelRegion, suggestedRegion, fuelGrade }) => ({
  region: fuelRegion ?? suggestedRegion ?? US_AVERAGE,
  grade: fuelGrade,
});

/** `spots` are positions with their count of sessions, busiest first. */
export function suggestRegion(spots) {
  const half = sum(spots, spot => spot.sessions) / 2;
  const sessionsIn = new Map();
  let outsideUs = 0;
  for (const spot of spots) {
    const state = stateAt(spot);
    if (state === null) {
      outsideUs += spot.sessions;
      if (outsideUs > half) {
        return { suggestedRegion: US_AVERAGE, mostlyOutsideUs: true };
      }
    } else {
      const region = regionOfState(state);
      sessionsIn.set(region, (sessionsIn.get(region) ?? 0) + spot.sessions);
      if (sessionsIn.get(region) > half) {
        break;
      }
    }
  }
  const busiest = greatest(sessionsIn, ([, sessions]) => sessions);
  return {
    suggestedRegion: busiest?.[0] ?? US_AVERAGE,
    mostlyOutsideUs: false,
  };
}
