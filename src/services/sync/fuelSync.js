import { group, max } from 'd3-array';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { readOldestDriveStart } from '@/db/drives';
import {
  markPricesDue,
  putFuelProgress,
  putSeries,
  readFuelProgress,
  readSeries,
} from '@/db/fuelPrices';
import { putSettings, readSettings } from '@/db/settings';
import { dayOf, mondayOf, weekOfDay } from '@/engine/calendar';
import {
  MARGIN_WEEKS,
  olderRead,
  recentRead,
  unanchoredRegions,
} from '@/engine/gas/priceReads';
import { mergeSeries, NO_SERIES } from '@/engine/gas/priceSeries';

const byRegion = prices => group(prices, price => price.region);

// Each series is a plan of its own, so the thread is let go between them.
const storeSeries =
  ({ grade, region, replied = [], knownFrom, now }) =>
  async reader => {
    const stored = (await readSeries(reader, grade, [region]))[region];
    const merged = mergeSeries(stored ?? NO_SERIES, replied, knownFrom);
    return JSON.stringify(merged) === JSON.stringify(stored)
      ? []
      : [putSeries(grade, region, merged, now)];
  };

export function createFuelSync(context, { secrets, sources, signal }) {
  const { now } = context;
  // From which week on this sync has read a grade's prices whole.
  const freshFrom = {};

  async function ask(request) {
    try {
      const prices = await context.askEia(request);
      const today = dayOf(now);
      return prices.filter(price => price.weekOf <= today);
    } catch (error) {
      if (error.kind === 'unauthorized') {
        await context.write(() => [putSettings({ fuelKeyRefused: true })]);
      }
      throw error;
    }
  }

  /** A read's prices by region. Where they start in a gap, those before it too. */
  async function fetchPrices(key, grade, { knownFrom, before, isUpdate }) {
    const source = sources.fuel(key, signal);
    const firstWeek = knownFrom - MARGIN_WEEKS;
    const prices = await ask(() =>
      source.getWeeklyPrices(grade, {
        start: mondayOf(firstWeek),
        end: Number.isFinite(before) && mondayOf(before),
      }),
    );
    const replied = byRegion(prices);
    const { all, resumed } = unanchoredRegions(replied, knownFrom);
    if (isUpdate || all.length === 0) {
      return replied;
    }
    const earlier = await ask(() =>
      source.getEarlierPrices(grade, mondayOf(firstWeek - 1), resumed),
    );
    return byRegion(earlier.concat(prices));
  }

  /** Fetches and stores a read, and then `progressAfter(latestWeek)` of its reply. */
  async function carryOut(read, { key, grade }, progressAfter) {
    const replied = await fetchPrices(key, grade, read);
    const latestMonday = max(replied.values(), prices =>
      max(prices, price => price.weekOf),
    );
    const progress = progressAfter(latestMonday && weekOfDay(latestMonday));
    const storeAll = () => [
      ...Object.keys(FUEL_REGIONS).map(region =>
        storeSeries({
          grade,
          region,
          replied: replied.get(region),
          knownFrom: progress.knownFrom,
          now,
        }),
      ),
      putFuelProgress(grade, progress),
    ];
    await context.write(() => [
      // A first reply with no price at all shows nothing, so it is asked for again.
      ...(progress.latestWeek === undefined ? [] : storeAll()),
      putSettings({ fuelKeyRefused: false }),
    ]);
  }

  async function readState() {
    const key = await secrets.get('fuelKey');
    return context.read(async reader => {
      const { fuelGrade: grade, fuelKeyRefused } = await readSettings(reader);
      const progress = await readFuelProgress(reader, grade);
      return { key, grade, progress, keyInDoubt: fuelKeyRefused };
    });
  }

  return {
    async readRecent() {
      const state = await readState();
      const read = state.key && recentRead(state.progress, now, state);
      if (!read) {
        return;
      }
      const before = state.progress ?? { ...read, rereadDue: false };
      await carryOut(read, state, latestWeek => ({
        ...before,
        latestWeek: latestWeek ?? before.latestWeek,
      }));
      if (!read.isUpdate) {
        freshFrom[state.grade] = read.knownFrom;
      }
    },

    async readRest({ historyWasReread }) {
      // Stored, so that it outlasts a failure here and reaches the other grades.
      if (historyWasReread) {
        await context.write(() => [markPricesDue()]);
      }
      const state = await readState();
      const { key, grade, progress } = state;
      if (!key || progress === null) {
        return;
      }
      const oldest = await context.read(readOldestDriveStart);
      const read = olderRead(progress, oldest, freshFrom[grade] ?? Infinity);
      const done = { ...progress, rereadDue: false };
      if (read) {
        await carryOut(read, state, () => ({ ...done, ...read }));
      } else if (progress.rereadDue) {
        await context.write(() => [putFuelProgress(grade, done)]);
      }
    },
  };
}
