import Clipboard from '@react-native-clipboard/clipboard';
import {
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { PaperProvider } from 'react-native-paper';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Sheet from '@/components/layout/Sheet';
import { DAY, HOUR } from '@/config/constants';
import { lightTheme } from '@/config/theme';
import { version } from '../../package.json';
import { TOKEN } from '../support/providerServer';
import {
  charge,
  dailyHistory,
  daysAgo,
  drive,
  numberedVehicle,
} from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  syncEnds,
  syncNow,
  tab,
  tap,
  verify,
} from '../support/testPhone';

const phone = setUpPhone();
afterEach(() => jest.restoreAllMocks());

test("a dialog draws inside its sheet's native modal, and confirms once", async () => {
  const onConfirm = jest.fn(() => new Promise(() => {}));
  render(
    <PaperProvider theme={lightTheme}>
      <Sheet title="A sheet" onClose={() => {}}>
        <ConfirmDialog confirmLabel="Delete" onConfirm={onConfirm} />
      </Sheet>
    </PaperProvider>,
  );
  const modal = within(screen.UNSAFE_getByType(Modal));
  const confirm = await modal.findByLabelText('Delete');
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('About gives the version', async () => {
  await phone.connect({});
  await tap('Settings');
  await tap(/^About/);
  await see(`EV Cost Tracker, version ${version}`);
});

describe('small distances', () => {
  const afterCharging = (...drives) =>
    phone.connect({ charges: [charge(daysAgo(2), 40)], drives });

  test('with no drive since the last charge there is nothing to reveal', async () => {
    await afterCharging();
    await see('less than 5 mi');
    await see('Not driven since');
    expect(screen.queryByText(/Tap to see/)).toBeNull();
  });

  test('4.96 miles are not rounded up to the limit', async () => {
    await afterCharging(drive(daysAgo(1), 4.96));
    fireEvent.press(await see('less than 5 mi'));
    await see('in 4.9 mi');
  });

  test('a drive of yards is not 0.0 mi, and has no efficiency', async () => {
    await afterCharging(drive(daysAgo(1), 0.01, { energy_used: 0.31 }));
    await tab('Drives');
    await see('under 0.1 mi');
    expect(screen.queryByText(/Wh\/mi/)).toBeNull();
  });

  test('a row never breaks inside a value', async () => {
    await afterCharging(drive(daysAgo(1), 600, { hours: 10 + 35 / 60 }));
    await tab('Drives');
    expect((await see('10 h 35 min · 150.0 kWh')).props.children).toBe(
      '10\u00a0h\u00a035\u00a0min · 150.0\u00a0kWh',
    );
  });
});

describe('what a figure or a list lacks', () => {
  test('with older history unread, only what rests on it is marked', async () => {
    phone.providers.intercept = ({ query }) =>
      Number(query.from) < daysAgo(200) / 1000 && 500;
    await phone.connect(dailyHistory(2));
    await syncEnds();
    await see('History is not fully read.');
    await see('Not driven since');
    await tab('Drives');
    await see('That is all in this period.');
    await tap('Forever');
    await see(/^History is not fully read. Pull down/);
    await tap('Choose dates');
    await tap('Earlier year');
    await tap('Thu, Jun 12, 2025');
    await tap('Show Jun 12, 2025');
    await see('Nothing so far');
    expect(screen.queryByText('No drives in this period')).toBeNull();
  });

  test('days after the last sync, each says through which day it runs', async () => {
    await phone.connect({
      charges: [charge(daysAgo(2), 40)],
      drives: [drive(daysAgo(2) + 5 * HOUR, 20)],
    });
    phone.setConnected(false);
    phone.clock.time += 3 * DAY;
    await phone.launch();
    await see('Read only through Jun 30, 2026.');
    await see('in 20.0 mi. Read only through Jun 30, 2026.');
    await tab('Drives');
    await see(/^Read only through Jun 30, 2026. Pull/);
  });

  test('an empty Forever suggests no other period', async () => {
    await phone.connect({});
    await tab('Drives');
    await see(/^Try another period/);
    await tap('Forever');
    await see('Pull down to sync.');
    await see('No drives in this period');
  });
});

describe('keys', () => {
  const openKeys = async () => {
    await tap('Settings');
    await tap(/^Keys/);
  };

  async function changeAccount() {
    await phone.connect({ charges: [charge(daysAgo(1), 40)] });
    fireEvent(screen.getByTestId('vehicle-pager'), 'pageSelected', {
      nativeEvent: { position: 0 },
    });
    Object.assign(phone.providers, {
      token: 'other',
      vehicles: [numberedVehicle(2, { charges: [charge(daysAgo(1), 80)] })],
    });
    await openKeys();
    await verify('other');
    await see('Choose vehicles');
  }

  test('after a change of account the Dashboard opens on a car of the new one', async () => {
    await changeAccount();
    await tap('Save');
    await screen.findByLabelText('Car 2, shown');
    await see('$12.00');
    await phone.launch();
    await screen.findByLabelText('Car 2, shown');
  });

  test("removing another account's token opens the history, now and at the next launch", async () => {
    await changeAccount();
    await tap('Change keys');
    await tap('Remove Tessie token');
    await tap('Remove');
    await screen.findByLabelText('Add token');
    await phone.launch();
    await screen.findByLabelText('Add token');
    await see('$6.00');
  });

  test.each([
    [['getGenericPassword']],
    [['getGenericPassword', 'hasGenericPassword']],
  ])(
    'when the keychain fails in %j, history shows, with plain words and a way to Keys',
    async broken => {
      await phone.connect({ charges: [charge(daysAgo(1), 40)] });
      const faults = broken.map(name =>
        jest
          .spyOn(Keychain, name)
          .mockRejectedValue(new Error('javax.crypto.AEADBadTagException')),
      );
      await phone.launch();
      await see(/could not be read from this phone’s keychain/);
      await see('$6.00');
      expect(screen.queryByText(/javax/)).toBeNull();
      await tap('Keys');
      faults.forEach(fault => fault.mockRestore());
      await verify(TOKEN);
      await see('$6.00');
      await syncNow();
      await gone(/keychain/);
    },
  );

  test('a copied image is not pasted as "null"', async () => {
    Clipboard.getString.mockResolvedValueOnce('null');
    await phone.launch();
    await tap('Paste Tessie token');
    await see(/^There is no text to paste/);
    expect(screen.queryByDisplayValue('null')).toBeNull();
  });
});
