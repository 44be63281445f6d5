import assert from 'node:assert/strict';
import { HOUR } from '@/config/constants';
import { addDays, dayOf, monthOf, startOfDay } from '@/engine/calendar';
import { monthName } from '@/utils/wording/format';
import { FUEL_KEY, TOKEN } from '../support/providerServer';
import {
  AWAY,
  charge,
  drive,
  flatPrices,
  metresFromHome,
  vehicle,
} from '../support/records';

export default [
  {
    name: "a two-price plan and free charging at work reach the right total, and a month's home kWh are on one screen",
    async run({ phone, providers }) {
      const lastMonth = monthOf(
        addDays(`${monthOf(dayOf(Date.now()))}-01`, -1),
      );
      // The clocks never change on these days of a month.
      const on = (day, hour) => startOfDay(`${lastMonth}-${day}`) + hour * HOUR;
      const atHome = (day, metres) =>
        charge(on(day, 21), 36, {
          hours: 4,
          energy_used: 40,
          saved_location: 'Home',
          ...metresFromHome(metres),
        });
      providers.prices = flatPrices(3.5, Date.now());
      providers.vehicles = [
        vehicle({
          drives: [drive(Date.now() - 200 * 24 * HOUR, 10)],
          charges: [
            atHome(16, 0),
            atHome(18, 0),
            atHome(20, 25),
            charge(on(22, 9), 50, { ...AWAY, saved_location: 'Work' }),
          ],
        }),
      ];
      await phone.verify(TOKEN, FUEL_KEY);
      await phone.chooseAllVehicles();
      await phone.see('What do you pay at Home?');
      await phone.tap('Set price');
      await phone.typeTwoPriceRate('0.40', {
        price: '0.10',
        from: '11pm',
        to: '7am',
      });
      await phone.see('Reprices 3 sessions: $16.20 before, $30.00 after.');
      await phone.page.getByRole('button', { name: 'Save rate' }).dblclick();

      await phone.see('What do you pay at Work?');
      await phone.tap('Set price');
      await phone.tap('Free');
      await phone.see('Reprices 1 session: $7.50 before, $0.00 after.');
      await phone.tap('Save rate');
      await phone.page
        .getByText(/estimated/)
        .first()
        .waitFor({ state: 'detached' });
      await phone.see('$30.00');

      await phone.tab('Charges');
      await phone.tap('Places', 'tab');
      await phone.tap(/^Home, 3 sessions/);
      const months = phone.page
        .getByRole('heading', { name: 'Months' })
        .locator('..');
      assert.equal(
        await months.textContent(),
        `Months, from the wall${monthName(lastMonth)}$30.003 sessions · 120.0 kWh`,
      );
      assert.deepEqual(phone.errors, []);
    },
  },
];
