import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@/config/constants';
import { announceAppState } from '../support/appState';
import { charge, daysAgo } from '../support/records';
import { see, setUpPhone, syncEnds, syncNow } from '../support/testPhone';
import { setUpTimerWatch } from '../support/timers';

const phone = setUpPhone();
const running = setUpTimerWatch();

// The clock stays on a whole minute, so the timer that follows today is never 30 s long.
async function bringForward(delay) {
  await waitFor(() => expect(running(delay).length).toBe(1));
  act(() => running(delay)[0].callback());
}

async function failASync() {
  phone.providers.intercept = () => 'reset';
  await syncNow();
  await see(/^Offline/);
}

function recoverWithNewCharge() {
  phone.providers.intercept = () => null;
  phone.car.charges.push(charge(daysAgo(3), 40, { cost: 5 }));
}

beforeEach(async () => {
  await phone.connect({ charges: [charge(daysAgo(2), 40, { cost: 6 })] });
  await failASync();
});

test('retries come after 30 s, 2 min, 10 min, then half-hourly, and start over after a success', async () => {
  for (const minutes of [0.5, 2, 10, 30]) {
    await bringForward(minutes * MINUTE);
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    await syncEnds();
  }
  recoverWithNewCharge();
  await bringForward(30 * MINUTE);
  await see('$11.00');

  await failASync();
  await bringForward(30 * SECOND);
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

test('a retry that falls due in the background waits for the return to the app', async () => {
  recoverWithNewCharge();
  announceAppState('background');
  await bringForward(30 * SECOND);
  expect(screen.queryByText('Syncing…')).not.toBeOnTheScreen();

  announceAppState('active');
  await see('$11.00');
});
