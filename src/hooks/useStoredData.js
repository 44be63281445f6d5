import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useServices from './useServices';

/**
 * Runs `load(services)`, and again after every write, so each open screen
 * follows an edit or a sync. `data` is undefined until the first answer.
 */
export default function useStoredData(load) {
  const services = useServices();
  const revision = useSelector(state => state.storage.revision);
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = true;
    load(services).then(
      data => wanted && setResult({ data }),
      error => wanted && setResult({ error: error.message }),
    );
    return () => {
      wanted = false;
    };
  }, [load, services, revision, tries]);

  return { ...result, retry: () => setTries(tries + 1) };
}
