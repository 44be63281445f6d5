import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { HOUR } from '@/config/constants';
import { animateToRegion } from '../support/mapsMock';
import { TOKEN } from '../support/providerServer';
import {
  AWAY,
  charge,
  daysAgo,
  drive,
  HOME,
  metresFromHome,
  vehicle,
} from '../support/records';
import {
  gone,
  see,
  setUpPhone,
  syncNow,
  tab,
  tap,
  verify,
} from '../support/testPhone';

const phone = setUpPhone();
const NO_MAP = /The map could not load/;

const isPathRequest = ({ path }) => path.endsWith('/path');
const pathRequests = () => phone.providers.requests.filter(isPathRequest);

const linesAre = (...expected) =>
  waitFor(() =>
    expect(
      screen
        .getAllByTestId('route')
        .map(line => (line.props.lineDashPattern ? 'dashed' : 'traced')),
    ).toEqual(expected),
  );

const twoDrives = () => [drive(daysAgo(1), 10), drive(daysAgo(1) + HOUR, 20)];

async function leaveOut() {
  await tap('Leave out');
  await tap('Leave it out');
  await see(/^You left out/);
}

describe('paths', () => {
  test('a line is dashed until its path is fetched, and is then stored for offline use', async () => {
    await phone.connect({ drives: [drive(daysAgo(1), 10)] });
    phone.setConnected(false);
    await tab('Routes');
    await see('The phone is offline.');
    await linesAre('dashed');
    phone.setConnected(true);
    await linesAre('traced');

    phone.setConnected(false);
    await phone.launch();
    await tab('Routes');
    await linesAre('traced');
  });

  test.each([
    ['Retry', () => tap('Retry')],
    ['a sync', syncNow],
  ])(
    "one drive's failure spares the rest, and %s asks again",
    async (_, askAgain) => {
      const drives = twoDrives();
      await phone.connect({ drives });
      phone.providers.intercept = request =>
        isPathRequest(request) &&
        Number(request.query.from) === drives[0].started_at &&
        400;
      await tab('Routes');
      await linesAre('dashed', 'traced');
      await see('Tessie answered with error 400.');

      phone.providers.intercept = () => null;
      await askAgain();
      await linesAre('traced', 'traced');
      await gone(/A dashed line/);
    },
  );

  test('an empty path is said to be so, and is asked for again', async () => {
    const drives = twoDrives();
    await phone.connect({ drives });
    const { pathOf } = phone.car;
    phone.car.pathOf = () => [];
    await tab('Routes');
    await see('Tessie has no path for 2 drives.');
    expect(pathRequests()).toHaveLength(2);

    phone.car.pathOf = pathOf;
    await syncNow();
    await linesAre('traced', 'traced');
  });

  test('a refused token is not tried for each drive', async () => {
    await phone.connect({ drives: twoDrives() });
    phone.providers.intercept = request => isPathRequest(request) && 401;
    await tab('Routes');
    await see(/A dashed line/);
    await tap(/^Pick a day/);
    await see('Pick a day');
    expect(pathRequests()).toHaveLength(1);
  });
});

describe('the map', () => {
  test('offline, says that it could not load only until it is drawn', async () => {
    await phone.connect({ drives: [drive(daysAgo(1), 10)] });
    phone.setConnected(false);
    await tab('Routes');
    await see(NO_MAP);
    fireEvent(screen.getByTestId('map'), 'mapLoaded');
    await gone(NO_MAP);
  });

  test('gives iOS some twenty dashes, in metres, with square ends', async () => {
    const aDegreeNorth = {
      ending_latitude: 38.77494,
      ending_longitude: -122.4194,
    };
    await phone.connect({
      drives: [drive(daysAgo(1), 70, { hours: 2, ...aDegreeNorth })],
      pathOf: () => [],
    });
    await tab('Routes');
    const { lineDashPattern, lineCap } = (await screen.findByTestId('route'))
      .props;
    expect(111195 / (lineDashPattern[0] + lineDashPattern[1])).toBeCloseTo(20);
    expect(lineCap).toBe('butt');
  });

  test('puts the busiest dot on top, and tracks markers only after a change', async () => {
    await phone.connect({
      charges: [
        charge(daysAgo(1), 10, AWAY),
        charge(daysAgo(2), 10),
        charge(daysAgo(3), 10),
      ],
    });
    await tab('Routes');
    const dots = () =>
      screen.getAllByLabelText(/^Charging dot/).map(dot => dot.props);
    await waitFor(() =>
      expect(dots()).toMatchObject([
        { zIndex: 2, tracksViewChanges: false },
        { zIndex: 1, tracksViewChanges: false },
      ]),
    );
  });

  test('a tap beside the dots opens the nearest, if it is within a thumb', async () => {
    await phone.connect({
      charges: [
        charge(daysAgo(1), 10),
        charge(daysAgo(2), 10),
        charge(daysAgo(3), 33, metresFromHome(2000)),
      ],
    });
    await tab('Routes');
    const map = await screen.findByTestId('map');
    const tapNorth = points =>
      act(() =>
        map.props.onPress({
          nativeEvent: {
            coordinate: { ...HOME, latitude: HOME.latitude + points / 1000 },
          },
        }),
      );
    await tapNorth(45);
    expect(screen.queryByTestId('sheet')).toBeNull();
    await tapNorth(12);
    await see('33.0 kWh');
  });

  test('a fault in it leaves the lists working', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    animateToRegion.mockImplementation(() => {
      throw new Error('No map');
    });
    await phone.connect({ drives: [drive(daysAgo(1), 10)] });
    await tab('Routes');
    await see('The map could not be shown');
    await see('10.0 mi in 1 drive');
    animateToRegion.mockReset();
    await tap('Retry');
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
    logged.mockRestore();
  });
});

test('a drive is shown alone and framed each time that it is opened', async () => {
  await phone.connect({ drives: [...twoDrives(), drive(daysAgo(0.5), 5)] });
  async function open() {
    await tab('Drives');
    animateToRegion.mockClear();
    await tap(/20\.0 mi/);
    await see('Show the whole day');
    await waitFor(() => expect(animateToRegion).toHaveBeenCalled());
  }
  await open();
  await linesAre('dashed', 'traced', 'dashed');
  await open();
  expect(screen.queryByLabelText(/10\.0 mi/)).toBeNull();

  await tap('Show the whole day');
  expect(await screen.findByLabelText(/10\.0 mi/)).toBeOnTheScreen();
});

test('the chosen drive can be left out', async () => {
  await phone.connect({ drives: twoDrives() });
  await tab('Routes');
  await tap(/20\.0 mi/);
  await leaveOut();
  expect(await see('10.0 mi in 1 drive')).toBeOnTheScreen();
});

test("a day's only drive is left out, and brought back by Undo", async () => {
  await phone.connect({ drives: [drive(daysAgo(1), 10)] });
  await tab('Routes');
  await tap(/10\.0 mi/);
  await leaveOut();
  await see('No drives on this day');
  await tap('Undo');
  await see('10.0 mi in 1 drive');
  await gone(/^You left out/);
});

describe('leaving out a session from its dot', () => {
  const modals = () => screen.UNSAFE_getAllByType(Modal);

  test('of two, keeps both sheets, and never offers the other in its place', async () => {
    await phone.connect({
      charges: [
        charge(daysAgo(1), 11),
        charge(daysAgo(2), 22, metresFromHome(20)),
      ],
    });
    await tab('Routes');
    await tap(/^Charging dot/);
    const [list] = modals();
    for (const [row, title] of [
      [/11\.0 kWh/, '1 session here'],
      [/22\.0 kWh/, 'No sessions here'],
    ]) {
      await tap(row);
      await leaveOut();
      expect(screen.queryByLabelText('Leave out')).toBeNull();
      await tap('Close');
      await see(title);
      expect(modals().map(modal => modal === list)).toEqual([true]);
    }
  });

  test('of one, keeps its sheet, where Undo counts it again', async () => {
    await phone.connect({ charges: [charge(daysAgo(1), 11)] });
    await tab('Routes');
    await tap(/^Charging dot/);
    await leaveOut();
    await see('You left out the session of Jun 29, 8:00 AM.');
    await tap('Undo');
    await see('Energy added');
    await tap('Close');
    await screen.findByLabelText(/^Charging dot/);
    expect(screen.queryByText('Charging session')).toBeNull();
  });
});

test('with no Maps key there is a message, and the calendar offers only days with drives', async () => {
  await phone.connect(
    { drives: [1, 100, 500].map(days => drive(daysAgo(days), days / 10)) },
    { hasMapsKey: false },
  );
  await tab('Routes');
  await see(/no Google Maps key/);
  await tap(/^Pick a day/);
  expect(await screen.findByLabelText('Sun, Jun 28, 2026')).toBeDisabled();
  await tap('Earlier year');
  await tap('Sat, Feb 15, 2025');
  await see('50.0 mi in 1 drive');
  expect(screen.queryByTestId('map')).toBeNull();
});

test("three wandering positions are one named dot, whose list opens a session; Android's back closes it", async () => {
  const positions = [
    [37.77494, -122.4194],
    [37.77496, -122.4194],
    [37.77503, -122.41952],
  ];
  await phone.connect({
    charges: positions.map(([latitude, longitude], index) =>
      charge(daysAgo(index + 1), 10, {
        latitude,
        longitude,
        saved_location: 'Work',
      }),
    ),
  });
  expect(
    screen.queryByTestId('map', { includeHiddenElements: true }),
  ).toBeNull();
  await tab('Routes');
  await screen.findByLabelText(/^Work, 3 sessions · latest Jun 29/);
  await tap('Charging dot, Work, 3 sessions');
  await see('Total at Work');
  await tap(/Jun 29.*10\.0 kWh/);
  await see('Charging session');
  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await gone('Charging session');
  await see('3 sessions here');
});

test('history that is not read is not called empty', async () => {
  let answer;
  const held = new Promise(resolve => {
    answer = resolve;
  });
  phone.providers.intercept = ({ path }) => /drives|charges/.test(path) && held;
  phone.providers.vehicles = [vehicle()];
  await phone.launch();
  await verify(TOKEN);
  expect(await screen.findByRole('checkbox')).toBeChecked();
  await tap('Save');
  await tab('Routes');
  await see('No drives read yet');
  answer(400);
  await see(/^Sync failed/);
  await see('History is not fully read.');
  expect(screen.queryByText(/No drives yet|No charging/)).toBeNull();

  phone.providers.intercept = () => null;
  await syncNow();
  await see('No drives yet');
  await see('No charging to map in the last 90 days.');
});
