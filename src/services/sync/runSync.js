import { putSettings } from '@/db/settings';
import { createFuelSync } from './fuelSync';
import { asProblem, resultOf } from './problems';
import { createSyncContext } from './syncContext';
import { syncTessie } from './tessieSync';

const problemOf = work => work.then(() => null, asProblem);

/** One sync of both providers. Neither one's failure stops the other. */
export async function runSync(parts, options) {
  const context = await createSyncContext(parts);
  const fuel = createFuelSync(context, parts);
  const recentFuel = problemOf(fuel.readRecent());
  const { problems, historyWasReread = false } = await syncTessie(
    context,
    parts,
    options,
  ).catch(error => ({ problems: [asProblem(error)] }));
  if (problems.length === 0) {
    await context.write(() => [putSettings({ lastSyncAt: context.now })]);
  }
  const fuelProblem =
    (await recentFuel) ??
    (await problemOf(fuel.readRest({ historyWasReread })));
  return resultOf(problems, fuelProblem);
}
