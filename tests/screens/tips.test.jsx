import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBillingTipStore } from '@/api/billingTipStore';
import { createPhoneTipStore } from '@/services/phone/tipStore';
import { announceAppState } from '../support/appState';
import { createBillingStandIn } from '../support/billingStandIn';
import { gone, see, setUpPhone, syncEnds, tap } from '../support/testPhone';

const phone = setUpPhone();
const THANKS = 'Thank you for your support!';
const WAITING = /waiting for the store/;
const TRY_AGAIN = 'The tip did not go through. Please try again.';
const NO_TIPS = 'Tips are not available in this build.';
let store;

beforeEach(() => {
  store = createBillingStandIn();
});

const withStore = () => ({ tipStore: createBillingTipStore(store.module) });

async function openSheet(parts = withStore()) {
  await phone.connect({}, parts);
  await tap('Settings');
  expect(store.calls).toEqual([]);
  await tap('Support the app');
}

const said = () =>
  [THANKS, WAITING, TRY_AGAIN].filter(text => screen.queryByText(text));

test.each([
  ['purchased', THANKS],
  ['pending', WAITING],
  ['unverified', WAITING],
])(
  'a purchase that is %s gets its one message, and no second tip',
  async (state, message) => {
    store.answer = productId => store.hold(productId, state);
    await openSheet();
    await tap('Tip 2,99 €');
    await see(message);
    expect(said()).toEqual([message]);
    expect(screen.getByLabelText('Tip 4,99 €')).toBeDisabled();
  },
);

test('a failed purchase can be tried again', async () => {
  store.failing.purchase = 'failed';
  await openSheet();
  await tap('Tip 2,99 €');
  await see(TRY_AGAIN);
  store.failing = {};
  await tap('Tip 0,99 €');
  await see(THANKS);
  expect(said()).toEqual([THANKS]);
});

test('two tiers pressed at once buy one tip', async () => {
  await openSheet();
  const tiers = await screen.findAllByLabelText(/^Tip [24],99/);
  act(() => tiers.forEach(tier => fireEvent.press(tier)));
  await see(THANKS);
  await tap('Close');
  await tap('Support the app');
  await screen.findByLabelText('Tip 2,99 €');
  expect(store.finished.map(tip => tip.productId)).toEqual(['tip.medium']);
});

test('a receipt that cannot be saved still gets thanks', async () => {
  await openSheet();
  await screen.findByLabelText('Tip 2,99 €');
  const { db } = await phone.owner({
    file: { name: 'ev-cost-tracker.sqlite', location: phone.folder },
  });
  await db.write(() => [['DROP TABLE tip_purchases', [[]]]]);
  await tap('Tip 2,99 €');
  await see('The receipt could not be saved on this phone.');
  expect(said()).toEqual([THANKS]);
});

test('opening the sheet settles a tip that was paid earlier', async () => {
  store.hold('tip.large', 'purchased');
  await openSheet();
  await see(THANKS);
  expect(store.held).toEqual([]);
});

test('a pending tip is asked after at launch, and thanked for on coming back to the app', async () => {
  store.answer = productId => store.hold(productId, 'pending');
  await openSheet();
  await tap('Tip 2,99 €');
  await see(WAITING);

  store.calls = [];
  await phone.launch(withStore());
  await syncEnds();
  await waitFor(() => expect(store.calls).toEqual(['getUnfinished']));

  store.held[0].state = 'purchased';
  announceAppState('active');
  await see(THANKS);
  expect(store.finished).toHaveLength(1);
  await tap('Close');
  expect(said()).toEqual([]);
});

test('a tip that settles while its sheet is open is thanked for there, once', async () => {
  store.answer = productId => store.hold(productId, 'pending');
  await openSheet();
  await tap('Tip 2,99 €');
  await see(WAITING);
  store.held[0].state = 'purchased';
  announceAppState('active');
  await see(THANKS);
  expect(said()).toEqual([THANKS]);
  await tap('Close');
  expect(said()).toEqual([]);
});

test('a tip begun beside sample data is still settled during set-up', async () => {
  store.answer = productId => store.hold(productId, 'pending');
  await phone.launch(withStore());
  await tap('Try with sample data');
  await tap('Settings');
  await tap('Support the app');
  await tap('Tip 2,99 €');
  await see(WAITING);
  store.held[0].state = 'purchased';
  await tap('Close');
  await tap('Leave sample');
  await screen.findByLabelText('Verify');
  await see(THANKS);
});

test('the sheet says so for as long as the store is being asked', async () => {
  let cancel;
  const answer = new Promise(resolve => {
    cancel = () => resolve({ state: 'cancelled' });
  });
  store.answer = () => answer;
  await openSheet();
  await tap('Tip 2,99 €');
  await see('Asking the store…');
  cancel();
  await gone('Asking the store…');
});

test('a store that cannot be reached offers Retry', async () => {
  store.failing.getProducts = 'failed';
  await openSheet();
  await see('The store could not be reached.');
  store.failing = {};
  await tap('Retry');
  expect(await screen.findAllByLabelText(/^Tip \d/)).toHaveLength(4);
});

test('missing products keep the notice', async () => {
  store.prices = {};
  await openSheet();
  await see(NO_TIPS);
  expect(screen.queryByLabelText(/^Tip \W?\d/)).toBeNull();
});

test('a release build with the module unlinked keeps the notice', async () => {
  const release = jest.replaceProperty(global, '__DEV__', false);
  const tipStore = createPhoneTipStore();
  release.restore();
  await openSheet({ tipStore });
  await see(NO_TIPS);
  expect(screen.queryByLabelText(/^Tip \W?\d/)).toBeNull();
});
