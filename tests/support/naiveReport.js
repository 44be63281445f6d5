// The rules, one record at a time, in decimal arithmetic. It shares no code with src/.
import Big from 'big.js';

const DAY = 86400000;
const PERIOD_DAYS = { '3M': 91, '1Y': 365 };

const shiftDay = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
const cents = usd => usd.round(2, Big.roundHalfUp).times(100).toNumber();
const total = numbers => numbers.reduce((sum, number) => sum + number, 0);
const exactTotal = values =>
  values.reduce((sum, value) => sum.plus(value), Big(0));
const milesOf = drives =>
  exactTotal(drives.map(drive => drive.miles)).toNumber();

function costOf(charge, { overrides, kwhPrice }) {
  if (charge.id in overrides) {
    return { cents: cents(Big(overrides[charge.id])) };
  }
  if (charge.cost > 0 || (charge.cost === 0 && charge.is_supercharger)) {
    return { cents: cents(Big(charge.cost)) };
  }
  return {
    cents: cents(Big(Math.max(0, charge.energy_added)).times(kwhPrice)),
    estimated: true,
  };
}

function regionOf(drive, charges) {
  const inUs = charges
    .filter(charge => charge.region)
    .sort((a, b) => a.started_at - b.started_at || a.id - b.id);
  const latest = inUs.findLast(charge => charge.started_at < drive.started_at);
  return (latest ?? inUs[0])?.region ?? 'NUS';
}

function pumpPrice(day, ownRegion, pricesByRegion) {
  let week = day;
  while (new Date(week).getUTCDay() !== 1) {
    week = shiftDay(week, -1);
  }
  const region = pricesByRegion[ownRegion].length > 0 ? ownRegion : 'NUS';
  const prices = pricesByRegion[region];
  const [pricedOn, price] =
    prices.findLast(([monday]) => monday <= week) ?? prices[0];
  return {
    week,
    region,
    price,
    substituted: pricedOn !== week || region !== ownRegion,
    stale:
      shiftDay(pricedOn, 21) <= day ||
      shiftDay(day, 21) < pricedOn ||
      region !== ownRegion,
  };
}

function monthsBetween(firstDay, lastDay) {
  const months = new Set();
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) {
    months.add(day.slice(0, 7));
  }
  return [...months];
}

function daysOf(period, today, recordDays) {
  if (period === 'forever') {
    return { firstDay: recordDays.sort()[0], lastDay: today };
  }
  return period in PERIOD_DAYS
    ? { firstDay: shiftDay(today, 1 - PERIOD_DAYS[period]), lastDay: today }
    : period;
}

function weeksOf(pricedDrives) {
  const rows = new Map();
  for (const drive of pricedDrives) {
    const key = `${drive.week} ${drive.region}`;
    rows.set(key, [...(rows.get(key) ?? []), drive]);
  }
  return [...rows.keys()].sort().map(key => {
    const [{ week, region, price }] = rows.get(key);
    return { week, region, miles: milesOf(rows.get(key)), price };
  });
}

/**
 * One vehicle's report. `drives` and `charges` are those that count, and each
 * charge names its `region`: null abroad, and none without a position. `weeks`
 * come sorted by week, then region.
 */
export function naiveReport({
  drives,
  charges,
  overrides = {},
  prices,
  fuelRegion,
  mpgs,
  kwhPrice = 0.15,
  period,
  now,
  zone,
}) {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: zone });
  const dayOf = record => calendar.format(record.started_at * 1000);
  const { firstDay, lastDay } = daysOf(
    period,
    calendar.format(now),
    [...drives, ...charges].map(dayOf),
  );
  const inPeriod = record =>
    dayOf(record) >= firstDay && dayOf(record) <= lastDay;
  const months = firstDay ? monthsBetween(firstDay, lastDay) : [];

  const costs = charges.filter(inPeriod).map(charge => ({
    month: dayOf(charge).slice(0, 7),
    ...costOf(charge, { overrides, kwhPrice }),
  }));
  const priced = drives.filter(inPeriod).map(drive => ({
    month: dayOf(drive).slice(0, 7),
    miles: drive.odometer_distance,
    ...pumpPrice(dayOf(drive), fuelRegion ?? regionOf(drive, charges), prices),
  }));
  const evCents = isIn => total(costs.filter(isIn).map(cost => cost.cents));
  const gasCents = (mpg, isIn) =>
    cents(
      exactTotal(
        priced.filter(isIn).map(({ miles, price }) => Big(miles).times(price)),
      ).div(mpg),
    );
  const savingsCents = (mpg, isIn) => gasCents(mpg, isIn) - evCents(isIn);
  const all = () => true;
  const isOutsideUs =
    fuelRegion === null &&
    charges.filter(charge => charge.region === null).length >
      charges.filter(charge => charge.region).length;

  return {
    blocker: isOutsideUs ? 'outside-us' : null,
    drives: priced.length,
    miles: milesOf(priced),
    substitutedMiles: milesOf(priced.filter(drive => drive.substituted)),
    staleMiles: milesOf(priced.filter(drive => drive.stale)),
    weeks: weeksOf(priced.filter(drive => drive.miles > 0)),
    sessions: costs.length,
    evCents: evCents(all),
    estimatedCents: evCents(cost => cost.estimated),
    months: months.map(month => ({
      month,
      cents: evCents(cost => cost.month === month),
    })),
    cars: mpgs.map(mpg => ({
      gasCents: gasCents(mpg, all),
      savingsCents: isOutsideUs ? null : savingsCents(mpg, all),
      cumulativeCents: isOutsideUs
        ? null
        : months.map(month => savingsCents(mpg, each => each.month <= month)),
    })),
  };
}
