import * as yup from 'yup';
import { CHARGER, DEFAULT_SETTINGS } from '@/config/constants';
import { readPins } from '@/db/places';
import { readSettings } from '@/db/settings';
import { checkStoredRate } from '@/utils/input/rateSchema';
import { settingsSchema } from '@/utils/input/schemas';
import { createWorkspace } from '../app/workspace';

const instant = yup.number().min(-1e13).max(1e13).nullable();
const price = yup.number().min(0).max(2);

const storedSettings = yup.object({
  ...settingsSchema.fields,
  defaultKwhPrice: price.nullable(),
  passedQuestions: yup.array(yup.string().required()),
  fastKwhPrice: price.nullable(),
  lastBackupAt: instant,
  sampleSince: instant,
  tipUnsettledSince: instant,
});

const degrees = yup.number().min(-180).max(180).required();

const storedPin = yup.object({
  kind: yup.number().oneOf(Object.values(CHARGER)),
  outposts: yup.array(yup.object({ lat: degrees, lon: degrees })),
  labels: yup.array(yup.string()),
});

/** Throws unless the settings, pins and rates, which are JSON, are ones that the app could have saved. */
export async function checkChoices(reader) {
  for (const pin of await readPins(reader)) {
    storedPin.validateSync(pin, { strict: true });
    pin.rates.forEach(checkStoredRate);
  }
  const settings = await readSettings(reader);
  storedSettings.validateSync(settings, { strict: true });
  for (const [key, usual] of Object.entries(DEFAULT_SETTINGS)) {
    if (usual !== null && typeof settings[key] !== typeof usual) {
      throw new TypeError(`The setting ${key} is of the wrong kind.`);
    }
  }
}

/** Reads what a launch reads, so that data which would fail there is refused here. */
export async function trialRun(db, clock) {
  const { overview, reports, lists } = createWorkspace({
    db,
    ownDb: db,
    clock,
    secrets: { has: async () => true },
  });
  for (const { vin } of (await overview()).vehicles) {
    await reports.vehicleFigures(vin);
    await reports.inFull(vin, 'forever');
    await lists.sessionPage(vin, 'forever', { size: 1 });
  }
}
