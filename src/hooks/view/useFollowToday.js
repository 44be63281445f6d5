import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { MINUTE } from '@/config/constants';
import { dayOf, startOfDay } from '@/engine/calendar';
import useServices from '@/hooks/common/useServices';
import { readsOutdated } from '@/store/slices/storageSlice';

/** Has screens read again when today starts at another instant: after midnight, or in another zone. */
export default function useFollowToday() {
  const dispatch = useDispatch();
  const { clock } = useServices();

  useEffect(() => {
    const startOfToday = () => startOfDay(dayOf(clock.now()));
    let known = startOfToday();
    let timer;

    function check() {
      const start = startOfToday();
      if (start !== known) {
        known = start;
        dispatch(readsOutdated());
      }
    }

    // On each minute, since one long timer would miss a change of clock or zone.
    function tick() {
      check();
      timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    }

    tick();
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [dispatch, clock]);
}
