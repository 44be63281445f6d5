// The rules, one record at a time, in decimal arithmetic. It shares no code with src/.
import Big from 'big.js';

const DAY = 86400000;
const PERIOD_DAYS = { '3M': 91, '1Y': 365 };

const shiftDay = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
const cents = usd => usd.round(2, Big.roundHalfUp).times(100).toNumber();
const total = numbers => numbers.reduce((sum, number) => sum + number, 0);

function metresBetween(a, b) {
  const radians = degrees => (degrees * Math.PI) / 180;
  const half =
    Math.sin(radians(a.latitude - b.latitude) / 2) ** 2 +
    Math.cos(radians(a.latitude)) *
      Math.cos(radians(b.latitude)) *
      Math.sin(radians(a.longitude - b.longitude) / 2) ** 2;
  return 2 * 6371008.8 * Math.asin(Math.sqrt(half));
}

function costOf(charge, day, { overrides, rates, kwhPrice }) {
  if (charge.id in overrides) {
    return { cents: cents(Big(overrides[charge.id])) };
  }
  const rate = rates
    .filter(
      each => metresBetween(each, charge) <= 50 && (each.firstDay ?? '') <= day,
    )
    .sort((a, b) => (a.firstDay ?? '').localeCompare(b.firstDay ?? ''))
    .at(-1);
  if (rate && !(charge.is_supercharger && charge.cost > 0)) {
    return {
      cents: cents(
        Big(Math.max(0, charge.energy_added, charge.energy_used)).times(
          rate.usdPerKwh,
        ),
      ),
    };
  }
  if (charge.cost > 0 || (charge.cost === 0 && charge.is_supercharger)) {
    return { cents: cents(Big(charge.cost)) };
  }
  return {
    cents: cents(Big(Math.max(0, charge.energy_added)).times(kwhPrice)),
    estimated: true,
  };
}

function pumpPrice(day, prices) {
  let monday = day;
  while (new Date(monday).getUTCDay() !== 1) {
    monday = shiftDay(monday, -1);
  }
  return (prices.findLast(([week]) => week <= monday) ?? prices[0])[1];
}

function monthsBetween(firstDay, lastDay) {
  const months = new Set();
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) {
    months.add(day.slice(0, 7));
  }
  return [...months];
}

export function naiveReport({
  drives,
  charges,
  prices,
  mpgs,
  period,
  now,
  zone,
  overrides = {},
  rates = [],
  kwhPrice = 0.15,
}) {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: zone });
  const dayOf = record => calendar.format(record.started_at * 1000);
  const today = calendar.format(now);
  const firstDay =
    period in PERIOD_DAYS
      ? shiftDay(today, 1 - PERIOD_DAYS[period])
      : [...drives, ...charges].map(dayOf).sort()[0];
  const inPeriod = record => dayOf(record) >= firstDay;

  const costs = charges.filter(inPeriod).map(charge => ({
    day: dayOf(charge),
    ...costOf(charge, dayOf(charge), { overrides, rates, kwhPrice }),
  }));
  const evCents = total(costs.map(cost => cost.cents));
  const mileDollars = drives
    .filter(inPeriod)
    .reduce(
      (sum, drive) =>
        sum.plus(
          Big(drive.odometer_distance).times(pumpPrice(dayOf(drive), prices)),
        ),
      Big(0),
    );
  return {
    drives: drives.filter(inPeriod).length,
    sessions: costs.length,
    evCents,
    estimatedCents: total(
      costs.filter(cost => cost.estimated).map(cost => cost.cents),
    ),
    months: (firstDay ? monthsBetween(firstDay, today) : []).map(month => ({
      month,
      evCents: total(
        costs
          .filter(cost => cost.day.startsWith(month))
          .map(cost => cost.cents),
      ),
    })),
    cars: mpgs.map(mpg => {
      const gasCents = cents(mileDollars.div(mpg));
      return { gasCents, savingsCents: gasCents - evCents };
    }),
  };
}
