import { group } from 'd3-array';
import { STARTING_PRICE, TYPICAL_FAST_PRICE } from '@/config/constants';
import { WHOLE_US } from '@/config/states';
import { flatShares } from './tariffs';

const assumption = (usdPerKwh, basis, state) => ({
  usdPerKwh,
  basis,
  state,
  shares: flatShares(usdPerKwh),
});

/**
 * Gives the price to assume for a session with no cost. Its `basis` is default or fast for the
 * owner's own, average for a `state`'s, or else typicalFast or starting. `averages` are latest first.
 */
export function createEstimator({ defaultKwhPrice, fastKwhPrice }, averages) {
  const own =
    defaultKwhPrice === null ? null : assumption(defaultKwhPrice, 'default');
  const fast =
    fastKwhPrice === null
      ? (own ?? assumption(TYPICAL_FAST_PRICE, 'typicalFast'))
      : assumption(fastKwhPrice, 'fast');
  const starting = assumption(STARTING_PRICE, 'starting');
  const byState = group(averages, average => average.state);

  function averageFor({ state, startedAt }) {
    const years = byState.get(state) ?? byState.get(WHOLE_US);
    if (!years) {
      return starting;
    }
    let index = 0;
    while (index < years.length - 1 && years[index].startsAt > startedAt) {
      index++;
    }
    const average = years[index];
    return (average.assumption ??= assumption(
      average.usdPerKwh,
      'average',
      average.state,
    ));
  }

  return session =>
    session.isFastCharger ? fast : (own ?? averageFor(session));
}
