import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells every listener that has not been removed that the app is now in `state`. */
export function announceAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls.filter(
    ([event], index) =>
      event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = state;
  act(() => listeners.forEach(([, listener]) => listener(state)));
}
