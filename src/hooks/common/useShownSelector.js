import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/** Like useSelector, but a hidden screen keeps its value, undrawn, until it is shown. */
export default function useShownSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const shown = useRef(selector(store.getState()));
  const subscribe = useCallback(
    notify => {
      const stops = [
        store.subscribe(notify),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) {
      shown.current = selector(store.getState());
    }
    return shown.current;
  });
}
