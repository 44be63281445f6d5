import { basename, dirname } from 'node:path';
import { createHttpSources } from '@/api/httpSources';
import { TOKEN_REFUSED } from '@/config/wording';
import { systemClock } from '@/services/clock';
import { openStoredData } from '@/services/upgrade';
import { createWorkspace } from '@/services/workspace';
import { readOptions, USAGE } from './options';
import { asJson, asText, printable } from './print';

function assemble(db, { keys, offline, origins, now }) {
  return createWorkspace({
    db,
    secrets: {
      get: async name => keys[name] || null,
      has: async name => Boolean(offline || keys[name]),
    },
    sources: createHttpSources(origins),
    clock: now === undefined ? systemClock : { ...systemClock, now: () => now },
    selectsFirstVehicles: true,
    onSyncStatus({ waitingUntil, fuelWaitingUntil }) {
      if (waitingUntil || fuelWaitingUntil) {
        console.error(
          `${waitingUntil ? 'Tessie' : 'The EIA'} is limiting requests. Waiting 30 s.`,
        );
      }
    },
  });
}

async function synchronise({ sync }, { full, keys }) {
  if (full) {
    await sync.requestReread();
  }
  const { outcome, problem, problems, fuelProblem } = await sync.run();
  if (outcome === 'unauthorized') {
    console.error(
      keys.vehicleToken
        ? `${TOKEN_REFUSED}. ${problem.message}`
        : 'TESSIE_TOKEN is not set.',
    );
  } else {
    problems.forEach(({ message }) =>
      console.error(`Sync failed: ${printable(message)}`),
    );
  }
  if (fuelProblem || !keys.fuelKey) {
    console.error(
      `Fuel prices were not updated: ${fuelProblem?.message ?? 'EIA_KEY is not set.'}`,
    );
  }
  process.exitCode = problem ? 1 : 0;
  return outcome;
}

async function saveSettings({ settings, costEdits }, options) {
  await settings.update(options.settings);
  if (options.kwhPrice !== undefined) {
    await costEdits.setDefaultPrice(options.kwhPrice);
  }
  if (options.fastPrice !== undefined) {
    await costEdits.setFastPrice(options.fastPrice);
  }
}

async function saveHomeRate({ places, costEdits }, rate) {
  const homeId = await places.homeId();
  if (homeId === null) {
    throw new Error(
      '--home-rate was not saved: no charging is stored at a place that is not a fast charger.',
    );
  }
  await costEdits.saveRate(homeId, rate);
}

async function printReport(workspace, options) {
  await saveSettings(workspace, options);
  const sync = options.offline
    ? 'skipped'
    : await synchronise(workspace, options);
  if (options.homeRate) {
    await saveHomeRate(workspace, options.homeRate);
  }
  const { vehicles } = await workspace.overview();
  const reports = await Promise.all(
    vehicles
      .filter(vehicle => vehicle.selected)
      .map(async vehicle => ({
        vehicle,
        report: await workspace.reports.working(vehicle.vin, options.period),
        places: (await workspace.places.list(vehicle.vin, options.period))
          .places,
      })),
  );
  console.log((options.json ? asJson : asText)(sync, reports));
}

async function main() {
  const options = readOptions(process.argv.slice(2), process.env);
  if (options.help) {
    console.log(USAGE);
    return;
  }
  // The file holds where the owner lives, so no other user may read it.
  process.umask(0o077);
  const db = await openStoredData({
    name: basename(options.file),
    location: dirname(options.file),
  });
  await printReport(assemble(db, options), options).finally(db.close);
}

main().catch(error => {
  console.error(
    [error.message, error.cause?.message].filter(Boolean).join(' '),
  );
  process.exitCode = 2;
});
