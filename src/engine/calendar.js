import dayjs from 'dayjs';

// Days are 'YYYY-MM-DD' and months 'YYYY-MM', in the phone's present time zone.
// They are stepped on the calendar, never by 24 hours: clocks change.

export const dayOf = instant => dayjs(instant).format('YYYY-MM-DD');

export const monthOf = instant => dayjs(instant).format('YYYY-MM');

export const startOfDay = day => dayjs(day).valueOf();

export const addDays = (day, count) => dayOf(dayjs(day).add(count, 'day'));

const addMonths = (month, count) => monthOf(dayjs(month).add(count, 'month'));

export const mondayOf = day => addDays(day, -((dayjs(day).day() + 6) % 7));

/** Whole days as instants: `from` is inside the range and `to` is not. */
export const rangeOfDays = (firstDay, lastDay) => ({
  from: startOfDay(firstDay),
  to: startOfDay(addDays(lastDay, 1)),
});

export const rangeOfMonth = month => ({
  from: startOfDay(`${month}-01`),
  to: startOfDay(`${addMonths(month, 1)}-01`),
});

// The two lists below use Date itself: dayjs is too slow for ten years of weeks.

/** Each month that the range touches, with the instant at which it starts. */
export function monthsIn({ from, to }) {
  const first = new Date(from);
  const firstYear = first.getFullYear();
  const months = [];
  for (let index = first.getMonth(); from < to; index++) {
    const startsAt = new Date(firstYear, index, 1).getTime();
    if (startsAt >= to) {
      break;
    }
    const year = firstYear + Math.floor(index / 12);
    const number = String((index % 12) + 1).padStart(2, '0');
    months.push({ month: `${year}-${number}`, startsAt });
  }
  return months;
}

/** A day as a number that orders days and is the same in every time zone. */
export const dayKey = Date.parse;

/** Each week that the range touches: when it starts, and its Monday's key. */
export function weeksIn({ from, to }) {
  const [year, month, day] = mondayOf(dayOf(from)).split('-').map(Number);
  const weeks = [];
  for (let date = day; from < to; date += 7) {
    const startsAt = new Date(year, month - 1, date).getTime();
    if (startsAt >= to) {
      break;
    }
    weeks.push({ startsAt, monday: Date.UTC(year, month - 1, date) });
  }
  return weeks;
}
