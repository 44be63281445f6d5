import { sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { answerAsTessie } from '@/api/local/replies';
import { createVehicleSource } from '@/api/vehicleSource';
import { listRecords } from '../support/providerServer';
import { NOW, vehicle } from '../support/records';
import { memorySecrets, openOwner } from '../support/testOwner';
import Life, { DAY, HOME_CENTS_PER_KWH } from './Life';
import Logger from './Logger';

// These destroy some of the truth. After any others, the records still hold all of it.
const LOSSY = ['loseAStretch', 'misreadAnAmount', 'misreadAMeter'];
const IN_THE_LOG = [
  'leaveOpen',
  'logTwice',
  'importShifted',
  'merge',
  'split',
  'giveNewIds',
  ...LOSSY,
];
const AFTER_A_SYNC = ['forgetMonths', 'startNewAccount'];
const IN_THE_FIRST_SYNC = ['lateImport', 'emptyReply'];
const FAULTS = [...IN_THE_LOG, ...AFTER_A_SYNC, ...IN_THE_FIRST_SYNC, 'cap'];

function diceOf(seed) {
  const random = randomLcg((seed * 0.6180339887) % 1);
  return {
    chance: share => random() < share,
    between: (lowest, highest) => lowest + random() * (highest - lowest),
    pick: choices => choices[Math.floor(random() * choices.length)],
  };
}

function pickFaults(dice) {
  const faults = Array.from({ length: dice.pick([0, 1, 1, 2, 3, 6]) }, () =>
    dice.pick(FAULTS),
  );
  // What the phone never got, it cannot keep once Tessie has lost it.
  const isShortAtFirst = faults.some(fault =>
    IN_THE_FIRST_SYNC.includes(fault),
  );
  return faults.filter(
    fault => !(isShortAtFirst && AFTER_A_SYNC.includes(fault)),
  );
}

function tessieOf(logger, dice) {
  const tessie = {
    order: dice.pick(['newest', 'oldest']),
    chunkTests: dice.pick(['start', 'end']),
    inclusive: dice.chance(0.5),
    cap: Infinity,
    holdsSince: 0,
    emptyList: null,
    source: () =>
      createVehicleSource(async (path, query) => {
        const kind = path.split('/')[2];
        if (!kind) {
          return answerAsTessie([vehicle()], path);
        }
        const held = logger[kind].filter(
          record => record.started_at >= tessie.holdsSince,
        );
        const results =
          tessie.emptyList === kind ? [] : listRecords(tessie, held, query);
        tessie.emptyList = tessie.emptyList === kind ? null : tessie.emptyList;
        return { results: results.map(record => ({ ...record })) };
      }),
  };
  return tessie;
}

/** Lives a life, has it logged with faults, and syncs. Gives the `truth`, and what the app has `got`. */
export default async function playLife(seed) {
  const dice = diceOf(seed);
  const life = new Life(dice).live();
  const knowsHomeRate = dice.chance(0.5);
  const logger = new Logger(life, dice, { now: NOW / 1000, knowsHomeRate });
  const tessie = tessieOf(logger, dice);
  const faults = pickFaults(dice);
  const has = fault => faults.includes(fault);
  const inTheLog = faults.filter(fault => IN_THE_LOG.includes(fault));
  const early = inTheLog.splice(0, dice.between(0, inTheLog.length + 1));
  const owner = await openOwner(null, {
    secrets: memorySecrets({ vehicleToken: 'first' }),
    sources: { vehicles: tessie.source },
  });

  early.forEach(fault => logger[fault]());
  tessie.holdsSince = has('lateImport') ? logger.now - 10 * DAY : 0;
  tessie.emptyList = has('emptyReply')
    ? dice.pick(['drives', 'charges'])
    : null;
  await owner.sync.run();

  [...inTheLog, ...AFTER_A_SYNC.filter(has)].forEach(fault => logger[fault]());
  Object.assign(tessie, {
    holdsSince: 0,
    cap: has('cap') ? dice.pick([100, 128]) : Infinity,
  });
  if (has('startNewAccount')) {
    await owner.keys.verifyAndSave(
      { vehicleToken: 'second' },
      new AbortController().signal,
    );
  } else if (dice.chance(0.5)) {
    await owner.sync.requestReread();
  }
  const { problems } = await owner.sync.run({ allCharges: true });

  const homes = (await owner.sessions()).filter(
    session => !knowsHomeRate && !session.isSupercharger,
  );
  for (const placeId of new Set(homes.map(session => session.placeId))) {
    await owner.costEdits.saveRate(placeId, {
      usdPerKwh: HOME_CENTS_PER_KWH / 100,
      firstDay: null,
      windows: [],
    });
  }
  const report = await owner.report();
  const kwh = sum(await owner.sessions(), session => session.wallKwh);
  return {
    owner,
    faults,
    problems,
    report,
    isLossy: LOSSY.some(has),
    got: { miles: report.miles, kwh, cents: report.evCents },
    truth: {
      miles: sum(life.drives, drive => drive.miles),
      kwh: sum(life.charges, charge => charge.wallKwh),
      cents: sum(life.charges, charge => charge.cents),
    },
  };
}
