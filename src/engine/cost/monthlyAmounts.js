import { ascending, max, sum } from 'd3-array';
import { monthAt } from './tariffs';

/**
 * A month's amount in whole cents for each of its sessions, by their kWh. Running
 * totals are rounded, a car at a time, so the month is exact and each car's part fair.
 */
function shareOut({ pin, sessions }) {
  const latest = max(sessions, session => session.startedAt);
  const { monthlyCents } = pin.tariffs.find(
    tariff => tariff.startsAt <= latest,
  );
  const kwh = sum(sessions, session => session.kwh);
  let [share, given] = [0, 0];
  return sessions
    .sort((a, b) => ascending(a.vin, b.vin) || a.startedAt - b.startedAt)
    .map(session => {
      share += kwh > 0 ? session.kwh / kwh : 1 / sessions.length;
      const cents = Math.round(monthlyCents * share) - given;
      given += cents;
      session.cents += cents;
      return session;
    });
}

/** Gathers the sessions that a rate prices into their months at each pin. */
export function createMonthlyShares() {
  const months = [];
  let last = null;
  return {
    /** `session` has `vin`, `startedAt`, `kwh` and `cents`, and is kept. */
    add(pin, session) {
      const { startedAt } = session;
      const holds = month =>
        month.from <= startedAt && startedAt < month.to && month.pin === pin;
      last = last && holds(last) ? last : months.find(holds);
      if (!last) {
        last = { ...monthAt(pin, startedAt), pin, sessions: [] };
        months.push(last);
      }
      last.sessions.push(session);
    },

    /** Whole months, until there are `count` sessions or no more, each with its share added to its `cents`. */
    take(count) {
      let taken = [];
      while (taken.length < count && months.length > 0) {
        taken = taken.concat(shareOut(months.pop()));
      }
      return taken;
    },
  };
}
