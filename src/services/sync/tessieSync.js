import { FIRST_MODEL_S, HEALTH_GRACE } from '@/config/syncLimits';
import { readVehicles } from '@/db/vehicles';
import { ExpectedError } from '@/utils/wording/failures';
import { requireToken } from './askTessie';
import { readBelievedStretches } from '../totals';
import { syncBatteryHealth, syncVehicleList } from './accountSync';
import { createHistorySync } from './historySync';
import { asProblem } from './problems';

async function readChosen(reader, now) {
  const chosen = [];
  for (const vehicle of await readVehicles(reader)) {
    if (vehicle.selected) {
      const stretches = await readBelievedStretches(reader, vehicle.vin, now);
      chosen.push({ ...vehicle, stretches });
    }
  }
  return chosen;
}

const errorOf = work =>
  work.then(
    () => null,
    error => error,
  );

/** Reads the account and every chosen vehicle side by side, and says what failed. */
export async function syncTessie(context, parts, options) {
  const { tessie, clock, now } = context;
  if (now < FIRST_MODEL_S) {
    throw new ExpectedError(
      'The date on this device is wrong. Correct it, then sync again.',
    );
  }
  const token = await requireToken(parts.secrets);
  const source = parts.sources.vehicles(token, tessie.signal);
  // Only the list can show a refused token, so no other failure cuts it off.
  const account = parts.sources.vehicles(token, parts.signal);
  const history = createHistorySync(context, source);
  const chosen = await context.read(reader => readChosen(reader, now));
  const reads = new Map();
  let health = null;

  function start(vehicles) {
    const isOnScreen = vehicle => vehicle.vin === options.vinOnScreen;
    for (const vehicle of [...vehicles.filter(isOnScreen), ...vehicles]) {
      if (!reads.has(vehicle.vin)) {
        const { stretches = [] } =
          chosen.find(({ vin }) => vin === vehicle.vin) ?? {};
        const read = history.readVehicle(vehicle, stretches, options);
        reads.set(vehicle.vin, errorOf(read));
      }
    }
    if (reads.size > 0) {
      health ??= errorOf(
        history.whenAsked().then(() => syncBatteryHealth(context, source)),
      );
    }
  }

  let vehicles = chosen.filter(vehicle => vehicle.inAccount);
  const chosenVins = chosen.map(vehicle => vehicle.vin);
  const listing = syncVehicleList(context, account, chosenVins);
  start(vehicles);
  let ofList = await errorOf(
    listing.then(listed => start((vehicles = listed))),
  );
  await Promise.all(reads.values());

  // Whatever went wrong for a vehicle that has left the account is no news.
  const errors = await Promise.all(vehicles.map(({ vin }) => reads.get(vin)));
  const isTokenRefused = () => ofList?.kind === 'unauthorized';
  if (errors.some(error => error?.refused) && !isTokenRefused()) {
    // The token may have expired since the list was read.
    ofList = (await errorOf(tessie.ask(account.listVehicles))) ?? ofList;
  }
  const ofVehicles = errors.flatMap((error, index) =>
    !error || (error.refused && isTokenRefused())
      ? []
      : asProblem(error, tessie.isEnding(error) ? null : vehicles[index]),
  );

  // A slow reply is given up only where there is a stored figure to show.
  await (vehicles.every(vehicle => vehicle.sourceHealthPct)
    ? Promise.race([health, clock.sleep(HEALTH_GRACE, tessie.signal)])
    : health);
  tessie.close();
  // Its request cannot fail, but storing its reply can.
  const ofAccount = [ofList, await health].filter(Boolean);
  return {
    problems: [...ofAccount.map(error => asProblem(error)), ...ofVehicles],
    historyWasReread: history.wasReread(),
  };
}
