import { HOUR } from '@/config/constants';
import { ABSENCE, IMPOSSIBLE, REASON } from '@/config/counting';
import { copiesAmong } from './copies';
import { durationOf } from './spans';

const IS_IMPOSSIBLE = {
  drive: drive =>
    drive.amount > IMPOSSIBLE.miles &&
    drive.amount * HOUR > IMPOSSIBLE.mph * durationOf(drive),
  session: session => session.amount > IMPOSSIBLE.kwh,
};

const REASON_FOR_ABSENCE = {
  [ABSENCE.merged]: REASON.merged,
  [ABSENCE.deleted]: REASON.deleted,
};

/**
 * Gives a function from each of `records` to its REASON. They are one vehicle's
 * drives or its sessions, each with its times, `id`, `absence`, `amount` (miles
 * or kWh added) and the owner's `choice`: whether it counts, or null.
 */
export function judgeRecords(kind, records) {
  const isImpossible = IS_IMPOSSIBLE[kind];
  const faults = new Map();
  const sound = records.filter(record => {
    const fault =
      REASON_FOR_ABSENCE[record.absence] ??
      (isImpossible(record) && REASON.impossible);
    if (fault) {
      faults.set(record, fault);
    }
    return !fault;
  });
  for (const copy of copiesAmong(sound)) {
    faults.set(copy, REASON.copy);
  }
  return record => {
    if (record.choice === null) {
      return faults.get(record) ?? REASON.none;
    }
    return record.choice ? REASON.none : REASON.owner;
  };
}
