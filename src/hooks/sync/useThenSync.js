import { useDispatch } from 'react-redux';
import { restartSync } from '@/store/slices/syncSlice';

/** Wraps a change that a running sync would not see, so that a new one follows it. */
export default function useThenSync() {
  const dispatch = useDispatch();
  return change =>
    (...args) =>
      change(...args).finally(() => dispatch(restartSync()));
}
