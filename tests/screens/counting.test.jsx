import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { LIST_PAGE_SIZE } from '@/config/constants';
import { importedAgain } from '../counting/histories';
import { charge, dailyHistory, daysAgo, drive } from '../support/records';
import { gone, see, setUpPhone, syncNow, tab, tap } from '../support/testPhone';

const phone = setUpPhone();

async function openList() {
  await tab('Savings');
  await tap(/^How this was worked out/);
  await tap('See what is not counted');
  await see('Not counted');
}

test('an impossible drive is listed with its reason, and counts only once the owner confirms', async () => {
  await phone.connect({
    drives: [drive(daysAgo(2), 45000, { hours: 0.25 }), drive(daysAgo(3), 10)],
  });
  await openList();
  await see('45,000.0 mi drive');
  await see('Impossible for a car');

  await tap('Count it');
  await tap('Cancel');
  await see('45,000.0 mi drive');
  await tap('Count it');
  await tap('Yes, count it');
  await see(/Nothing is left out/);
  await tap('Back');
  await see('45,010.0 mi');
});

test('a session is left out from its sheet, stays out after a sync, and can be counted again', async () => {
  await phone.connect({
    charges: [charge(daysAgo(2), 40), charge(daysAgo(3), 10)],
  });
  await tab('Charges');
  await tap(/40\.0 kWh/);
  await tap('Leave out');
  await tap('Cancel');
  await tap('Leave out');
  await tap('Leave it out');
  await gone(/40\.0 kWh/);
  await syncNow();

  await openList();
  await see('40.0 kWh session');
  await see('Left out by you');
  await tap('Count it');
  await tap('Yes, count it');
  await see(/Nothing is left out/);
});

test('gaps show first when nothing is left out, with their dates and their effect', async () => {
  await phone.connect({
    drives: [
      drive(daysAgo(9), 10, { ending_odometer: 110, ending_battery: 40 }),
      drive(daysAgo(2), 10, { starting_odometer: 310, starting_battery: 75 }),
    ],
  });
  await openList();
  await see('200.0 mi with no drive');
  await see('Battery rose 35% with no session');
  await see('From Jun 21, 2026, 8:30 AM');
  await see('to Jun 28, 2026, 8:00 AM');
  await see(/savings are too high/);
});

test('after a repeated import the list follows the period, a page at a time', async () => {
  const history = dailyHistory(200);
  const drives = [...history.drives, ...importedAgain(history).drives];
  await phone.connect({ drives });
  await tap('1Y');
  await openList();
  await see('A copy of another');
  const list = () => screen.UNSAFE_getByType(SectionList);
  const rows = () => list().props.sections.flatMap(section => section.data);
  expect(rows()).toHaveLength(LIST_PAGE_SIZE);
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(rows()).toHaveLength(2 * LIST_PAGE_SIZE));
});
