import { max } from 'd3-array';
import { BLOCKER_REASONS } from '@/config/wording';
import * as show from '@/utils/wording/format';
import { shortfallSentences } from '@/utils/wording/shortfalls';

const usd = cents => (cents === null ? null : cents / 100);
const rounded = (value, decimals) =>
  value === null ? null : Number(value.toFixed(decimals));

export const asJson = (sync, reports) =>
  JSON.stringify(
    {
      sync,
      vehicles: reports.map(({ vehicle, report, places }) => ({
        vin: vehicle.vin,
        name: vehicle.displayName,
        complete: report.complete,
        syncedThrough:
          report.syncedThrough && new Date(report.syncedThrough).toISOString(),
        historyStarts: report.historyStarts,
        notes: shortfallSentences(report),
        drives: report.drives,
        sessions: report.sessions,
        skipped: report.skipped,
        leftOut: report.leftOut,
        unloggedCharges: report.unloggedCharges,
        miles: rounded(report.miles, 3),
        whPerMile: rounded(report.whPerMile, 1),
        evCost: usd(report.evCents),
        estimatedCost: usd(report.estimatedCents),
        region: report.region,
        grade: report.grade,
        noSavingsReason: report.blocker,
        freeSessions: report.freeSessions,
        substitutedMiles: rounded(report.substitutedMiles, 3),
        unloggedMiles: rounded(report.unloggedMiles, 3),
        months: report.months.map(({ month, cents }) => ({
          month,
          evCost: usd(cents),
        })),
        places: places.map(({ name, sessions, kwh, cents }) => ({
          name,
          sessions,
          kwh: rounded(kwh, 3),
          cost: usd(cents),
        })),
        weeks: report.weeks.map(({ week, region, miles, price }) => ({
          week,
          region,
          miles,
          price,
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
  const widths = rows[0].map((_, column) =>
    max(rows, row => row[column].length),
  );
  return rows.map(row =>
    row
      .map((cell, column) =>
        column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]),
      )
      .join('   '),
  );
}

// A name is Tessie's or the owner's text, and must not steer the terminal.
export const printable = text => text.replace(/\p{Cc}/gu, ' ');

function describe({ vehicle, report, places }) {
  const lines = [
    `${printable(vehicle.displayName)} (${vehicle.vin}), ${show.periodTitle(report.period)}: ${show.dateRange(report.period.range)}`,
    `${show.counted(report.drives, 'drive')}, ${show.distance(report.miles, 'mi')}, ${show.efficiency(report.whPerMile, 'mi')}`,
    `${show.counted(report.sessions, 'charging session')}, ${show.dollars(report.evCents)}`,
    ...shortfallSentences(report),
    `Pump prices: ${show.seriesName(report)}`,
    report.blocker !== null && BLOCKER_REASONS[report.blocker],
    '',
    ...table([
      ['Car', 'MPG', 'Gas cost', 'Savings'],
      ...report.cars.map(car => [
        printable(car.label),
        String(car.mpg),
        show.dollars(car.gasCents),
        show.dollars(car.savingsCents),
      ]),
    ]),
    '',
    ...table([
      ['Place', 'Sessions', 'kWh', 'EV cost'],
      ...places.map(place => [
        printable(place.name),
        String(place.sessions),
        place.kwh.toFixed(1),
        show.dollars(place.cents),
      ]),
    ]),
    '',
    ...table([
      ['Month', 'EV cost'],
      ...report.months.map(month => [month.month, show.dollars(month.cents)]),
    ]),
  ];
  return lines.filter(line => line !== false).join('\n');
}

export const asText = (sync, reports) =>
  [
    `Sync: ${sync}`,
    ...(reports.length > 0 ? reports.map(describe) : ['No vehicles yet.']),
  ].join('\n\n');
