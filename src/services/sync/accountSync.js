import { MAX_VEHICLES } from '@/config/constants';
import { putSnapshots } from '@/db/snapshots';
import {
  putAccountVehicles,
  putSelection,
  putSourceHealth,
  readVehicles,
} from '@/db/vehicles';
import { fullRangeMi } from '@/engine/batteryHealth';

const vinsOf = vehicles => vehicles.map(vehicle => vehicle.vin);

/** Stores the account's vehicles and snapshots, and gives the VINs to read. */
export async function syncVehicleList(context, source, selectsFirstVehicles) {
  const listed = await context.askTessie(source.listVehicles);
  const listedVins = [...new Set(vinsOf(listed))];
  const chosen = vinsOf(
    (await context.read(readVehicles)).filter(vehicle => vehicle.selected),
  );
  const selectsNow = selectsFirstVehicles && chosen.length === 0;
  const vins = selectsNow
    ? listedVins.slice(0, MAX_VEHICLES)
    : chosen.filter(vin => listedVins.includes(vin));

  const snapshots = (await Promise.all(vins.map(source.getSnapshot)))
    .filter(Boolean)
    .map(snapshot => ({
      ...snapshot,
      takenAt: snapshot.takenAt ?? context.now,
      fullRangeMi: fullRangeMi(snapshot),
    }));
  await context.write(() => [
    ...putAccountVehicles(listed, context.now),
    ...(selectsNow ? [putSelection(vins)] : []),
    putSnapshots(snapshots),
  ]);
  return vins;
}

export async function syncBatteryHealth(context, source) {
  const readings = await context.askTessie(source.getBatteryHealth);
  await context.write(() => [putSourceHealth(readings)]);
}
