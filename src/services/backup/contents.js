import { extent } from 'd3-array';
import { readEditCounts, readHistorySizes } from '@/db/backup/contents';
import { readSettings } from '@/db/settings';

function describeVehicle({ vin, displayName, drives, sessions }) {
  const [first, last] = extent([...drives.slice(1), ...sessions.slice(1)]);
  return {
    vin,
    displayName,
    drives: drives[0],
    sessions: sessions[0],
    first,
    last,
  };
}

/** What a database holds, in the terms in which an owner would miss it. */
export async function readContents(reader) {
  const { lastBackupAt, sampleSince } = await readSettings(reader);
  return {
    savedAt: lastBackupAt,
    sampleSince,
    vehicles: (await readHistorySizes(reader))
      .map(describeVehicle)
      .filter(vehicle => vehicle.drives + vehicle.sessions > 0),
    edits: await readEditCounts(reader),
  };
}
