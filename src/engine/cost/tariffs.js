import { DAY, MINUTE } from '@/config/constants';
import { toCents } from '../money';
import { zoneNamed } from '../zones';

const zoneAt = place => zoneNamed(place.zone);

/** The day that it is at a place. */
export const dayAt = (place, instant) =>
  new Date(instant + zoneAt(place).offsetAt(instant))
    .toISOString()
    .slice(0, 10);

export const rateStart = (place, firstDay) =>
  firstDay === null ? 0 : zoneAt(place).startOfDay(firstDay);

/** The calendar month at a place that holds an instant, as a Range. */
export function monthAt(place, instant) {
  const [year, month] = dayAt(place, instant).split('-').map(Number);
  const startOf = index =>
    rateStart(
      place,
      new Date(Date.UTC(year, index)).toISOString().slice(0, 10),
    );
  return { from: startOf(month - 1), to: startOf(month) };
}

// Hours that end where they start are the whole day.
const holdsMinute = ({ fromMinute, toMinute }, minute) =>
  fromMinute < toMinute
    ? minute >= fromMinute && minute < toMinute
    : minute >= fromMinute || minute < toMinute;

/** One kind of day, as the price up to each time at which it can change. */
function pricesOfDay({ usdPerKwh, windows }, month, days) {
  const inForce = windows.filter(
    each => ['all', days].includes(each.days) && each.months.includes(month),
  );
  const edges = inForce.flatMap(each => [each.fromMinute, each.toMinute]);
  return [...new Set([...edges, DAY / MINUTE])]
    .filter(minute => minute > 0)
    .sort((a, b) => a - b)
    .map(minute => ({
      until: minute * MINUTE,
      usdPerKwh:
        inForce.findLast(each => holdsMinute(each, minute - 1))?.usdPerKwh ??
        usdPerKwh,
    }));
}

function byTimeOfUse(rate, zone) {
  const kindsOfDay = [];
  function pricesOn(midnight) {
    const date = new Date(midnight);
    const month = date.getUTCMonth() + 1;
    const isWeekend = date.getUTCDay() % 6 === 0;
    return (kindsOfDay[2 * month + Number(isWeekend)] ??= pricesOfDay(
      rate,
      month,
      isWeekend ? 'weekends' : 'weekdays',
    ));
  }

  return ({ startedAt, endedAt }) => {
    const shares = [];
    // A session with no length takes the price of its one instant.
    const end = Math.max(endedAt, startedAt + 1);
    for (let from = startedAt; from < end;) {
      const wallClock = from + zone.offsetAt(from);
      const timeOfDay = wallClock % DAY;
      const { until, usdPerKwh } = pricesOn(wallClock - timeOfDay).find(
        price => price.until > timeOfDay,
      );
      const to = Math.min(
        end,
        from + until - timeOfDay,
        zone.steadyUntil(from),
      );
      const share = shares.find(each => each.usdPerKwh === usdPerKwh);
      if (share) {
        share.weight += to - from;
      } else {
        shares.push({ usdPerKwh, weight: to - from });
      }
      from = to;
    }
    return shares;
  };
}

export const flatShares = usdPerKwh => [{ usdPerKwh, weight: 1 }];

/**
 * A place's rates, ready to price with, latest first. `sharesOf(session)` gives
 * each price that a session meets, weighted by the time spent at it.
 */
export const tariffsOf = place =>
  place.rates
    .map(rate => {
      const shares = flatShares(rate.usdPerKwh);
      return {
        startsAt: rateStart(place, rate.firstDay),
        monthlyCents: toCents(rate.usdPerMonth),
        sharesOf:
          rate.windows.length > 0
            ? byTimeOfUse(rate, zoneAt(place))
            : () => shares,
      };
    })
    .sort((a, b) => b.startsAt - a.startsAt);
