import { createHash } from 'node:crypto';
import { basename, dirname } from 'node:path';
import { createHttpSources } from '@/api/httpSources';
import { TOKEN_REFUSED } from '@/config/wording';
import { systemClock } from '@/services/phone/clock';
import { readCsv } from '@/services/export';
import { openStoredData } from '@/services/app/upgrade';
import { createWorkspace } from '@/services/app/workspace';
import { shortfallSentence } from '@/utils/wording/shortfalls';
import { readOptions, USAGE } from './options';
import { asJson, asText, printable } from './print';

function partsFor(db, { keys, offline, origins, now }) {
  return {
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
  };
}

// Two bytes tell one token from the next, and give nothing of it away.
const markOf = token =>
  createHash('sha256').update(token).digest().readUInt16BE();

async function synchronise(workspace, { full, keys }) {
  const { sync } = workspace;
  if (keys.vehicleToken) {
    await workspace.keys.noticeToken(markOf(keys.vehicleToken));
  }
  if (full) {
    await sync.requestReread();
  }
  const { outcome, problem, problems, fuelProblem } = await sync.run();
  await sync.finish();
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

async function printCsv(parts, { lists }, vehicles, { csv, period }) {
  for (const { vin, displayName } of vehicles) {
    const [shortfall] = (await lists.period(vin, period)).shortfalls;
    if (shortfall) {
      console.error(
        `${printable(displayName)}: this period is incomplete. ${shortfallSentence(shortfall)}`,
      );
    }
  }
  const vins = vehicles.map(vehicle => vehicle.vin);
  process.stdout.write(await readCsv(parts, csv, vins, period));
}

const readReports = ({ reports, places }, vehicles, period) =>
  Promise.all(
    vehicles.map(async vehicle => ({
      vehicle,
      report: await reports.inFull(vehicle.vin, period),
      places: (await places.list(vehicle.vin, period)).places,
    })),
  );

async function run(parts, options) {
  const workspace = createWorkspace(parts);
  await saveSettings(workspace, options);
  const sync = options.offline
    ? 'skipped'
    : await synchronise(workspace, options);
  if (options.homeRate) {
    await saveHomeRate(workspace, options.homeRate);
  }
  const vehicles = (await workspace.overview()).vehicles.filter(
    vehicle => vehicle.selected,
  );
  if (options.csv) {
    await printCsv(parts, workspace, vehicles, options);
  } else {
    const print = options.json ? asJson : asText;
    console.log(
      print(sync, await readReports(workspace, vehicles, options.period)),
    );
  }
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
  await run(partsFor(db, options), options).finally(db.close);
}

main().catch(error => {
  console.error(
    [error.message, error.cause?.message].filter(Boolean).join(' '),
  );
  process.exitCode = 2;
});
