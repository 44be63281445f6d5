import ProviderError from '@/api/ProviderError';
import { putSettings } from '@/db/settings';
import { openVehicleSource } from '../openVehicleSource';
import { syncBatteryHealth, syncVehicleList } from './accountSync';
import { createFuelSync } from './fuelSync';
import { createHistorySync } from './historySync';
import { createSyncContext } from './syncContext';

const asProblem = error => ({
  kind: error instanceof ProviderError ? error.kind : 'failed',
  message: error.message,
});

/** Runs each step even if an earlier one failed, and keeps the failures. */
function createAttempts() {
  const problems = [];
  return {
    problems,
    attempt: step =>
      Promise.resolve()
        .then(step)
        .catch(error => {
          problems.push(asProblem(error));
          return null;
        }),
  };
}

export async function runSync(parts) {
  const { secrets, sources, signal, selectsFirstVehicles } = parts;
  const context = createSyncContext(parts);
  const { attempt, problems } = createAttempts();
  const fuelAttempts = createAttempts();
  const fuel = createFuelSync(context, { secrets, sources, signal });
  const recentFuel = fuelAttempts.attempt(fuel.readRecent);
  const account = await attempt(async () => {
    const source = await openVehicleSource(parts, signal);
    return {
      source,
      vins: await syncVehicleList(context, source, selectsFirstVehicles),
    };
  });

  const caughtUp = [];
  for (const vin of account?.vins ?? []) {
    await attempt(async () => {
      const history = await createHistorySync(context, account.source, vin);
      await history.catchUp();
      caughtUp.push(history);
    });
  }
  if (account?.vins.length) {
    await attempt(() => syncBatteryHealth(context, account.source));
  }

  for (const history of caughtUp) {
    await attempt(history.finishPass);
  }
  if (problems.length === 0 && caughtUp.length > 0) {
    await attempt(() =>
      context.write(() => [putSettings({ lastSyncAt: context.now })]),
    );
  }
  await recentFuel;
  if (fuelAttempts.problems.length === 0) {
    await fuelAttempts.attempt(() =>
      fuel.readRest({ historyWasReread: false }),
    );
  }

  // A refused token needs the owner, so it is the failure to show.
  const problem =
    problems.find(({ kind }) => kind === 'unauthorized') ?? problems[0] ?? null;
  return {
    outcome: problem?.kind ?? 'ok',
    problem,
    fuelProblem: fuelAttempts.problems[0] ?? null,
  };
}
