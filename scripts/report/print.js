import { BLOCKER_REASONS } from '@/config/wording';
import * as show from '@/utils/format';

const usd = cents => (cents === null ? null : cents / 100);
const rounded = (value, decimals) =>
  value === null ? null : Number(value.toFixed(decimals));

export const asJson = (sync, reports) =>
  JSON.stringify(
    {
      sync,
      vehicles: reports.map(({ vehicle, report }) => ({
        vin: vehicle.vin,
        name: vehicle.displayName,
        complete: report.complete,
        drives: report.drives,
        sessions: report.sessions,
        skipped: report.skipped,
        miles: rounded(report.miles, 3),
        whPerMile: rounded(report.whPerMile, 1),
        evCost: usd(report.evCents),
        estimatedCost: usd(report.estimatedCents),
        ...report.series,
        noSavingsReason: report.blocker,
        freeSessions: report.freeSessions,
        substitutedMiles: rounded(report.substitutedMiles, 3),
        unloggedMiles: rounded(report.unloggedMiles, 3),
        months: report.months.map(({ month, evCents }) => ({
          month,
          evCost: usd(evCents),
        })),
        cars: report.cars.map(({ label, mpg, gasCents, savingsCents }) => ({
          label,
          mpg,
          gasCost: usd(gasCents),
          savings: usd(savingsCents),
        })),
      })),
    },
    null,
    2,
  );

function table(rows) {
  const width = column => Math.max(...rows.map(row => row[column].length));
  return rows.map(row =>
    row
      .map((cell, column) =>
        column === 0 ? cell.padEnd(width(0)) : cell.padStart(width(column)),
      )
      .join('   '),
  );
}

// A car's name is Tessie's text, and must not steer the terminal.
const printable = text => text.replace(/\p{Cc}/gu, ' ');

function describe({ vehicle, report }) {
  const lines = [
    `${printable(vehicle.displayName)} (${vehicle.vin}), ${show.periodTitle(report.period)}: ${show.dateRange(report.period.range)}`,
    `${show.counted(report.drives, 'drive')}, ${show.distance(report.miles, 'mi')}, ${show.efficiency(report.whPerMile, 'mi')}`,
    `${show.counted(report.sessions, 'charging session')}, ${show.dollars(report.evCents)} (${show.dollars(report.estimatedCents)} of it estimated)`,
    report.skipped > 0 &&
      `${show.counted(report.skipped, 'record')} could not be read`,
    report.unloggedMiles > 0 &&
      `${show.wholeDistance(report.unloggedMiles, 'mi')} not logged`,
    report.substitutedMiles > 0 &&
      `${show.distance(report.substitutedMiles, 'mi')} priced from another week`,
    `Pump prices: ${show.seriesName(report.series)}`,
    report.blocker !== null && BLOCKER_REASONS[report.blocker],
    '',
    ...table([
      ['Car', 'MPG', 'Gas cost', 'Savings'],
      ...report.cars.map(car => [
        car.label,
        String(car.mpg),
        show.dollars(car.gasCents),
        show.dollars(car.savingsCents),
      ]),
    ]),
    '',
    ...table([
      ['Month', 'EV cost'],
      ...report.months.map(month => [month.month, show.dollars(month.evCents)]),
    ]),
  ];
  return lines.filter(line => line !== false).join('\n');
}

export const asText = (sync, reports) =>
  [
    `Sync: ${sync}`,
    ...(reports.length > 0 ? reports.map(describe) : ['No vehicles yet.']),
  ].join('\n\n');
