import { setImmediate as nextTurn } from 'node:timers/promises';
import { answerAsTessie } from '@/api/local/replies';
import ProviderError from '@/api/ProviderError';
import { createVehicleSource, TESSIE } from '@/api/vehicleSource';
import { DAY } from '@/config/constants';
import { listRecords } from '../../support/providerServer';
import { holds, chunkOf } from '../../support/syncChecks';

const FAILURES = {
  timeout: ProviderError.timeout,
  offline: ProviderError.offline,
  html: ProviderError.unreadable,
};

const STRIKES = {
  requests: ({ after, times }, { number }) =>
    number > after && number <= after + times,
  day: ({ daysAgo }, request) => holds(request, request.now - daysAgo * DAY),
  length: ({ days }, request) =>
    chunkOf(request).to - chunkOf(request).from > days * DAY,
};

/**
 * The real adapter over Tessie's replies, with no socket between, so that the
 * order in which they arrive follows from the seed.
 */
export function faultyTessie({ habits, vehicles, fault, delays, now, cancel }) {
  let requests = 0;
  async function answer(path, query = {}) {
    const number = ++requests;
    if (fault?.type === 'cancel' && number > fault.after) {
      cancel();
    }
    for (let turn = delays[number % delays.length]; turn > 0; turn--) {
      await nextTurn();
    }
    if (STRIKES[fault?.type]?.(fault, { number, query, now })) {
      throw (
        FAILURES[fault.reply]?.(TESSIE) ??
        ProviderError.fromStatus(TESSIE, fault.reply)
      );
    }
    const [, vin, kind] = path.split('/');
    const vehicle = vehicles.find(candidate => candidate.vin === vin);
    return vehicle
      ? { results: listRecords(habits, vehicle[kind], query) }
      : answerAsTessie(vehicles, path);
  }
  return () => createVehicleSource(answer);
}
