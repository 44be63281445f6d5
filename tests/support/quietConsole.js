// A test that prints fails. One that expects a logged bug spies on the console, and asserts it.
import { format } from 'node:util';

// react-native-modal takes an interaction handle as it opens. The app's own use would still fail.
const isModalDeprecation = text =>
  text.startsWith('InteractionManager has been deprecated') &&
  new Error().stack.includes('react-native-modal');

const printed = [];

for (const level of ['log', 'info', 'warn', 'error']) {
  const print = console[level].bind(console);
  console[level] = (...parts) => {
    const text = format(...parts);
    if (!isModalDeprecation(text)) {
      printed.push(text);
      print(...parts);
    }
  };
}

afterEach(() => expect(printed.splice(0)).toEqual([]));
