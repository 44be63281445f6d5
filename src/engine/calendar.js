import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY } from '@/config/constants';
import { zoneNamed } from './zones';

// Days are 'YYYY-MM-DD' and months 'YYYY-MM', in the phone's present time zone.
// Date's local fields are never used: Hermes caches their offsets, and after a
// flight drops them at whichever call first misses. Intl asks the system.

dayjs.extend(utc);

let heldZone = null;
let holders = 0;

/** Keeps the calendar in one zone until `work` ends. */
export async function inOneZone(work) {
  holders++;
  try {
    return await work();
  } finally {
    if (--holders === 0) {
      heldZone = null;
    }
  }
}

export function phoneZone() {
  if (heldZone === null) {
    heldZone = zoneNamed(new Intl.DateTimeFormat().resolvedOptions().timeZone);
    // Asking is slow, so the answer serves all that runs without a pause.
    inOneZone(() => {});
  }
  return heldZone;
}

const clockAt = instant => instant + phoneZone().offsetAt(instant);

const asDay = clock => new Date(clock).toISOString().slice(0, 10);

/** An instant, a day or a month as the phone's clock shows it, for formatting. */
export const onClock = moment =>
  dayjs.utc(typeof moment === 'string' ? moment : clockAt(Number(moment)));

export const dayOf = moment =>
  typeof moment === 'string' ? moment : asDay(clockAt(Number(moment)));

export const monthOf = moment => dayOf(moment).slice(0, 7);

export const startOfDay = day => phoneZone().startOfDay(day);

export const addDays = (day, count) => asDay(Date.parse(day) + count * DAY);

/** Whole days as instants: `from` is inside the range and `to` is not. */
export const rangeOfDays = (firstDay, lastDay) => ({
  from: startOfDay(firstDay),
  to: startOfDay(addDays(lastDay, 1)),
});

// Weeks start on Monday, and are numbered from the one that holds 1970-01-01.
const WEEK = 7 * DAY;
const FIRST_MONDAY = -3 * DAY;

/** The week of a clock's reading. Given an instant, that is its week in UTC. */
export const weekOnClock = clock => Math.floor((clock - FIRST_MONDAY) / WEEK);

export const weekOf = instant => weekOnClock(clockAt(instant));

export const weekOfDay = day => weekOnClock(Date.parse(day));

export const mondayOf = week => asDay(FIRST_MONDAY + week * WEEK);

/** Gives the instant of each midnight, asked in order, with few calls to the zone. */
function createMidnights() {
  const zone = phoneZone();
  let offset = 0;
  let steadyUntil = -Infinity;
  return midnight => {
    if (midnight - offset < steadyUntil) {
      return midnight - offset;
    }
    offset = zone.offsetAt(midnight - DAY);
    steadyUntil = zone.steadyUntil(midnight - DAY);
    if (midnight - offset >= steadyUntil) {
      return zone.startOfDay(asDay(midnight));
    }
    return midnight - offset;
  };
}

/** Each month that a range touches, with its own whole range. */
export function monthsIn({ from, to }) {
  const [firstYear, first] = dayOf(from).split('-').map(Number);
  const instantOf = createMidnights();
  const months = [];
  let startsAt = instantOf(Date.UTC(firstYear, first - 1));
  for (let index = first - 1; from < to && startsAt < to; index++) {
    const endsAt = instantOf(Date.UTC(firstYear, index + 1));
    const year = firstYear + Math.floor(index / 12);
    const number = (index % 12) + 1;
    const month = `${year}-${number < 10 ? '0' : ''}${number}`;
    months.push({ month, startsAt, endsAt });
    startsAt = endsAt;
  }
  return months;
}

/** When each week from `firstWeek` on ends, up to the first that reaches `to`. */
export function weekEnds(firstWeek, to) {
  const instantOf = createMidnights();
  const ends = [];
  let monday = FIRST_MONDAY + firstWeek * WEEK;
  for (let end = -Infinity; end < to; ends.push(end)) {
    monday += WEEK;
    end = instantOf(monday);
  }
  return ends;
}
