import fc from 'fast-check';
import { CHARGER } from '@/config/constants';
import { joinSpots, spotOf } from '@/engine/places/spots';
import { metresFromHome } from '../support/records';

test('anywhere and in any direction, two spots join within reach, and not beyond it', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: -55e4, max: 72e4 }),
      fc.integer({ min: -179e4, max: 179e4 }),
      fc.nat(359),
      // A spot is up to 8 m from its position.
      fc.constantFrom([50, 41], [50, 59], [500, 490], [500, 510]),
      (north, east, degrees, [reach, metres]) => {
        const here = { latitude: north / 1e4, longitude: east / 1e4 };
        const angle = (degrees * Math.PI) / 180;
        const spots = [
          here,
          metresFromHome(
            metres * Math.cos(angle),
            metres * Math.sin(angle),
            here,
          ),
        ]
          .map(({ latitude: lat, longitude: lon }) =>
            spotOf({ lat, lon }, CHARGER.fast),
          )
          .sort((a, b) => a - b);
        expect([...joinSpots(spots, [1, 2], reach)]).toEqual(
          metres < reach ? [spots] : [],
        );
      },
    ),
    { seed: 5, numRuns: 2000 },
  ));
