import { beyondVin } from '@/api/tessieVehicles';
import { MAX_VEHICLES } from '@/config/constants';
import { putSnapshots } from '@/db/snapshots';
import {
  putAccountVehicles,
  putSelection,
  putSourceHealth,
  readVehicles,
} from '@/db/vehicles';
import { readRanges } from '@/engine/batteryHealth';
import { repriceDriverBills } from '../costs/pricing';

/** The plan that stores Tessie's list of vehicles. */
export const storeAccountVehicles = (listed, now) => async reader => {
  const known = new Map(
    (await readVehicles(reader)).map(vehicle => [vehicle.vin, vehicle]),
  );
  const wasDriver = ({ vin }) => known.get(vin)?.isDriver ?? false;
  const vehicles = listed.map(vehicle => ({
    ...vehicle,
    isDriver: false,
    addedAt: now,
    ...known.get(vehicle.vin),
    ...beyondVin(vehicle),
  }));
  const accessChanged = vehicles.some(
    vehicle => vehicle.isDriver !== wasDriver(vehicle),
  );
  return [
    ...putAccountVehicles(vehicles),
    ...(accessChanged ? [repriceDriverBills] : []),
  ];
};

/** Stores the account's vehicles and snapshots, and gives the listed ones to read. */
export async function syncVehicleList(context, source, chosenVins) {
  const { tessie, selectsFirstVehicles } = context;
  const listed = await tessie.ask(source.listVehicles).catch(error => {
    if (error.kind === 'unauthorized') {
      tessie.end(error);
    }
    throw error;
  });
  const selectsNow = selectsFirstVehicles && chosenVins.length === 0;
  const vins = listed
    .map(vehicle => vehicle.vin)
    .filter(vin => selectsNow || chosenVins.includes(vin))
    .slice(0, MAX_VEHICLES);

  const snapshots = (await Promise.all(vins.map(source.getSnapshot)))
    .filter(Boolean)
    .map(snapshot => ({
      ...snapshot,
      ...readRanges(snapshot),
      takenAt: snapshot.takenAt ?? context.now,
    }));
  await context.write(() => [
    storeAccountVehicles(listed, context.now),
    ...(selectsNow ? [putSelection(vins)] : []),
    putSnapshots(snapshots),
  ]);
  return (await context.read(readVehicles)).filter(({ vin }) =>
    vins.includes(vin),
  );
}

export async function syncBatteryHealth(context, source) {
  const readings = await context.tessie.askInPassing(source.getBatteryHealth);
  if (readings) {
    await context.write(() => [putSourceHealth(readings)]);
  }
}
