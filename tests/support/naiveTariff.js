// Places and rates, a minute at a time, in decimal arithmetic. It shares no code with src/.
import Big from 'big.js';

const clocks = new Map();

function wallClock(timeZone, seconds) {
  if (!clocks.has(timeZone)) {
    clocks.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      }),
    );
  }
  const [day, time] = clocks
    .get(timeZone)
    .format(seconds * 1000)
    .split(' ');
  const [hour, minute] = time.split(':').map(Number);
  return { day, minute: hour * 60 + minute };
}

function priceAt(rate, { day, minute }) {
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  let price = rate.usdPerKwh;
  for (const {
    usdPerKwh,
    fromMinute,
    toMinute,
    days,
    months,
  } of rate.windows) {
    const length = (toMinute - fromMinute + 1440) % 1440 || 1440;
    if (
      (minute - fromMinute + 1440) % 1440 < length &&
      days !== (isWeekend ? 'weekdays' : 'weekends') &&
      months.includes(Number(day.slice(5, 7)))
    ) {
      price = usdPerKwh;
    }
  }
  return price;
}

/** The cents of a session in Tessie's format that lasts whole minutes, or null with no rate in force. */
export function naiveRateCents(charge, rates, zone) {
  const { day } = wallClock(zone, charge.started_at);
  const rate = rates
    .filter(each => (each.firstDay ?? '') <= day)
    .sort((a, b) => (a.firstDay ?? '').localeCompare(b.firstDay ?? ''))
    .at(-1);
  if (!rate) {
    return null;
  }
  const minutes = Math.max(1, (charge.ended_at - charge.started_at) / 60);
  let prices = Big(0);
  for (let minute = 0; minute < minutes; minute++) {
    prices = prices.plus(
      priceAt(rate, wallClock(zone, charge.started_at + minute * 60)),
    );
  }
  return prices
    .times(Math.max(0, charge.energy_added, charge.energy_used))
    .times(100)
    .div(minutes)
    .round(0, Big.roundHalfUp)
    .toNumber();
}
