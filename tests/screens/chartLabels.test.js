import fc from 'fast-check';
import { chartGeometry } from '@/components/charts/chartGeometry';
import { rangeOfDays } from '@/engine/calendar';
import { monthTitle } from '@/utils/wording/format';

test('no point lies above the top label or below the bottom one', () => {
  const amounts = fc.array(fc.integer({ min: -1e7, max: 1e7 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(amounts, values => {
      const { amountTicks } = chartGeometry({
        months: values.map(() => ({})),
        series: [{ values }],
        width: 300,
        selected: 0,
      });
      return values.every(
        cents =>
          amountTicks[0].cents <= cents && cents <= amountTicks.at(-1).cents,
      );
    }),
  );
});

test.each([
  ['2026-05-30', '30–31'],
  ['2026-05-31', 'day\u00a031'],
])('a month from %s is titled partial: %s', (firstDay, days) => {
  const { from, to } = rangeOfDays(firstDay, '2026-05-31');
  expect(
    monthTitle({ month: '2026-05', partial: true, from, through: to }),
  ).toBe(`May 2026 (partial:\u00a0${days})`);
});
