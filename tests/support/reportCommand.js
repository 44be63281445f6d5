import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { FUEL_KEY, TOKEN } from './providerServer';
import { NOW } from './records';

export const ZONE = 'America/Los_Angeles';

export const reportFile = world => join(world.folder, 'report.db');

/** Runs the real command against a world's providers. Later flags win over the fixed ones. */
export function runReport(world, flags, env = {}) {
  const { tessie, eia } = world.providers.origins;
  const fixed = [
    '--db',
    reportFile(world),
    '--now',
    new Date(NOW).toISOString(),
    '--tessie-url',
    tessie,
    '--eia-url',
    eia,
  ];
  const options = {
    env: {
      ...process.env,
      TZ: ZONE,
      TESSIE_TOKEN: ` Bearer ${TOKEN}\n`,
      EIA_KEY: FUEL_KEY,
      ...env,
    },
  };
  return new Promise(resolve => {
    execFile(
      'npm',
      ['run', '-s', 'report', '--', ...fixed, ...flags],
      options,
      (error, stdout, stderr) =>
        resolve({
          status: error?.code ?? 0,
          stdout,
          stderr,
          json: flags.includes('--json') && stdout && JSON.parse(stdout),
        }),
    );
  });
}
