import { createChangePacer } from '@/store/changePacer';

const BOOKKEEPING = ['read_stretches'];
const RECORDS = ['read_stretches', 'drives'];

let reload;
let pacer;

beforeEach(() => {
  jest.useFakeTimers();
  reload = jest.fn();
  pacer = createChangePacer(reload);
  pacer.setSyncing(true);
});
afterEach(() => jest.useRealTimers());

test("a slow sync's bookkeeping waits for its end", () => {
  for (let car = 0; car < 5; car++) {
    pacer.written(BOOKKEEPING, 'sync');
    jest.advanceTimersByTime(5000);
    pacer.setSyncing(true);
  }
  expect(reload).not.toHaveBeenCalled();
  pacer.setSyncing(false);
  pacer.setSyncing(false);
  expect(reload).toHaveBeenCalledTimes(1);
});

test("a first sync's records show at once, then once a second, and never later than that", () => {
  pacer.written(RECORDS, 'sync');
  expect(reload).toHaveBeenCalledTimes(1);
  for (let write = 0; write < 30; write++) {
    pacer.written(RECORDS, 'sync');
    jest.advanceTimersByTime(100);
  }
  expect(reload).toHaveBeenCalledTimes(4);
  pacer.written(RECORDS, 'sync');
  jest.advanceTimersByTime(60000);
  expect(reload).toHaveBeenCalledTimes(5);
});

test("the owner's edit shows at once, in a sync or after it", () => {
  pacer.written(RECORDS, 'sync');
  pacer.written(RECORDS, 'owner');
  expect(reload).toHaveBeenCalledTimes(2);
  pacer.setSyncing(false);
  pacer.written(['vehicles'], 'owner');
  expect(reload).toHaveBeenCalledTimes(4);
  expect(jest.getTimerCount()).toBe(0);
});
