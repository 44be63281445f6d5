/** Gives `running(delay)`: the test's real timers of that length that have yet to fire. */
export function setUpTimerWatch() {
  const realSetTimeout = setTimeout;
  let timers;
  beforeEach(() => {
    timers = [];
    global.setTimeout = (callback, duration, ...rest) => {
      const timer = realSetTimeout(callback, duration, ...rest);
      timers.push({ timer, callback, duration });
      return timer;
    };
  });
  afterEach(() => {
    global.setTimeout = realSetTimeout;
  });
  return delay =>
    timers.filter(
      ({ timer, duration }) => duration === delay && !timer._destroyed,
    );
}
