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
  let fuelProblem = await recentFuel;
  // Old prices fall due with old history, which must be noted even if the EIA is down.
  if (!fuelProblem || historyWasReread) {
    const ofRest = await problemOf(fuel.readRest({ historyWasReread }));
    fuelProblem ??= ofRest;
  }
  return resultOf(problems, fuelProblem);
}
