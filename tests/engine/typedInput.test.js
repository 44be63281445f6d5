import {
  carSchema,
  keysSchema,
  monthlyAmount,
  overrideSchema,
  priceSchema,
} from '@/utils/input/schemas';
import { readTypedTime } from '@/utils/input/typedTime';

const cost = usd => overrideSchema.validateSync({ usd }).usd;
const price = usdPerKwh => priceSchema.validateSync({ usdPerKwh }).usdPerKwh;
const mpg = typed =>
  carSchema.validateSync({ category: 'suv', label: 'SUV', mpg: typed }).mpg;
const token = vehicleToken =>
  keysSchema.validateSync({ vehicleToken }, { context: {} }).vehicleToken;

test.each([
  ['0,15', 0.15],
  [',15', 0.15],
  ['$0.15', 0.15],
  [' .15 ', 0.15],
  ['12,50', 12.5],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1 234,50', 1234.5],
  ['1\u202F234,50\u00A0$', 1234.5],
  ["1'234.50", 1234.5],
  ['$ 9\r\n', 9],
  ['USD 9.', 9],
  ['９．５０', 9.5],
  ['\uFEFF0', 0],
  ['+4.500', 4.5],
])('the cost %j is %d', (typed, value) => {
  expect(cost(typed)).toBe(value);
});

test.each([
  ['0,145', 0.145],
  ['0,1446', 0.1446],
  ['$0.15/kWh', 0.15],
  ['14.46¢', 0.1446],
  ['15 cents per kWh', 0.15],
  ['2', 2],
  ['$0.31343', 0.31343],
  ['31.3435¢', 0.313435],
])('the price %j is %d', (typed, value) => {
  expect(price(typed)).toBe(value);
});

test('MPG takes a decimal comma and its unit', () => {
  expect(['32,5 MPG', '1', '150'].map(mpg)).toEqual([32.5, 1, 150]);
});

test.each([
  ['abc', cost, /not a number.*0 to 10000/],
  ['-1', cost, /negative.*0 to 10000/],
  ['$−1', cost, /negative/],
  ['1,234', cost, /could mean 1234 or 1\.234.*0 to 10000/],
  ['1.234', cost, /more than 2 decimal places/],
  ['1,2,3', cost, /not a number/],
  ['1e3', cost, /not a number/],
  ['€5', cost, /not a number/],
  ['', cost, /empty/],
  ['9'.repeat(41), cost, /too long/],
  ['15', price, /15 is too high.*0 to 2/],
  ['1,234', price, /could mean/],
  ['0.1234567', price, /more than 6 decimal places/],
  ['0', mpg, /0 is too low.*1 to 150/],
  ['151', mpg, /151 is too high.*1 to 150/],
])('%j is refused, with the cause and the range', (typed, read, message) => {
  expect(() => read(typed)).toThrow(message);
});

test.each([
  'abc123',
  ' abc123\r\n',
  'Bearer abc123',
  'Authorization: bearer  abc123',
  '"abc123"',
  'abc\n123\u200B',
])('the pasted key %j is the key alone', pasted => {
  expect(token(pasted)).toBe('abc123');
});

test('a key that cannot be one is refused without being repeated', () => {
  expect(() => token(' \n')).toThrow('Enter your Tessie token.');
  expect(() => token('abc•••')).toThrow(
    /^The Tessie token has a character that no key has/,
  );
  expect(() => token('a'.repeat(2001))).toThrow(/too long/);
});

test.each([
  ['11pm', '23:00'],
  ['11:00 PM', '23:00'],
  ['11:00\u202FPM\r\n', '23:00'],
  ['23:00', '23:00'],
  ['23', '23:00'],
  ['2300', '23:00'],
  ['23h30', '23:30'],
  ['23:00:00', '23:00'],
  ['7.30 a.m.', '7:30'],
  ['730p', '19:30'],
  ['07', '7:00'],
  ['12am', '0:00'],
  ['12:15 pm', '12:15'],
  ['24:00', '0:00'],
  ['Midnight', '0:00'],
  ['noon', '12:00'],
])('the time %j is %s', (typed, time) => {
  const [hour, minute] = time.split(':').map(Number);
  expect(readTypedTime(typed)).toEqual({ minute: hour * 60 + minute });
});

test.each([
  ['7', /could mean 7 AM or 7 PM/],
  ['13pm', /not a time/],
  ['24:30', /not a time/],
  ['9:75', /not a time/],
  ['constructor', /not a time/],
  [' ', /empty/],
])('the time %j is refused, with the cause', (typed, cause) => {
  expect(readTypedTime(typed).problem).toMatch(cause);
});

test.each([
  ['25', 25],
  [' $25,50 ', 25.5],
  ['-10', -10],
  ['−$10', -10],
  ['$-10/mo', -10],
  ['(10.00)', -10],
  [' ', 0],
])('the monthly amount %j is %d', (typed, value) => {
  expect(monthlyAmount.validateSync(typed)).toBe(value);
});

test.each([
  ['-500.01', /too low/],
  ['501', /too high/],
  ['--5', /not a number/],
])('the monthly amount %j is refused', (typed, cause) => {
  expect(() => monthlyAmount.validateSync(typed)).toThrow(cause);
});
