export const systemClock = {
  now: () => Date.now(),

  /** Ends early, without an error, when `signal` aborts. */
  sleep: (duration, signal) =>
    new Promise(resolve => {
      const wake = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', wake);
        resolve();
      };
      const timer = setTimeout(wake, duration);
      signal?.addEventListener('abort', wake);
      if (signal?.aborted) {
        wake();
      }
    }),
};
