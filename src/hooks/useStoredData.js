import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from './useServices';

// The screen in front reads and draws first, and a burst of writes costs the others one read.
const HIDDEN_SCREEN_DELAY = 250;

/**
 * Runs `load(services)`, and again after every write, so each open screen
 * follows an edit or a sync. `data` is undefined until the first answer.
 */
export default function useStoredData(load) {
  const services = useServices();
  const navigation = useNavigation();
  const revision = useSelector(state => state.storage.revision);
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = true;
    let timer;
    const read = () =>
      load(services).then(
        data => wanted && setResult({ data }),
        error => wanted && setResult({ error: error.message }),
      );
    if (navigation.isFocused()) {
      read();
    } else {
      timer = setTimeout(read, HIDDEN_SCREEN_DELAY);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [load, services, navigation, revision, tries]);

  return { ...result, retry: () => setTries(tries + 1) };
}
