import { FUEL_REVISION_DAYS } from '@/config/syncLimits';
import { readChargingSpots } from '@/db/chargeSessions';
import { putPrices, readLatestWeek } from '@/db/fuelPrices';
import { putSettings, readSettings } from '@/db/settings';
import { readVehicles } from '@/db/vehicles';
import { addDays, dayOf, mondayOf } from '@/engine/calendar';
import { fuelSeries, suggestRegion } from '@/engine/gas/regions';

export function createFuelSync(context, { secrets, sources, signal }) {
  const triedRegions = new Set();

  // A series' first request is for all of it: under 2,000 rows, and no older
  // drive can then need another.
  async function fetchPrices(key, series, latestWeek) {
    const since = latestWeek && addDays(latestWeek, -FUEL_REVISION_DAYS);
    try {
      const prices = await context.askEia(() =>
        sources.fuel(key, signal).getWeeklyPrices(series, since),
      );
      await context.write(() => [
        putPrices(prices, context.now),
        putSettings({ fuelKeyRefused: false }),
      ]);
    } catch (error) {
      if (error.kind === 'unauthorized') {
        await context.write(() => [putSettings({ fuelKeyRefused: true })]);
      }
      throw error;
    }
  }

  async function updateSuggestion() {
    const vehicles = await context.read(readVehicles);
    if (!vehicles.some(vehicle => vehicle.selected && vehicle.hasHistory)) {
      return;
    }
    const suggestion = suggestRegion(await context.read(readChargingSpots));
    await context.write(async reader => {
      const settings = await readSettings(reader);
      const changes = Object.entries(suggestion).filter(
        ([name, value]) => settings[name] !== value,
      );
      return [putSettings(Object.fromEntries(changes))];
    });
  }

  /** Asks once for each region, when one is known and a newer week can exist. */
  async function updatePrices() {
    const settings = await context.read(readSettings);
    const series = fuelSeries(settings);
    if (
      (settings.fuelRegion ?? settings.suggestedRegion) === null ||
      triedRegions.has(series.region)
    ) {
      return;
    }
    triedRegions.add(series.region);
    const key = await secrets.get('fuelKey');
    const latestWeek = await context.read(reader =>
      readLatestWeek(reader, series),
    );
    const upToDate =
      latestWeek !== null && latestWeek >= mondayOf(dayOf(context.now));
    if (key !== null && (!upToDate || settings.fuelKeyRefused)) {
      await fetchPrices(key, series, latestWeek);
    }
  }

  return {
    readRecent: updatePrices,
    async readRest() {
      await updateSuggestion();
      await updatePrices();
    },
  };
}
