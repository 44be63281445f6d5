import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openWorkspace } from '@/store/slices/storageSlice';

export const useIsSample = () => useSelector(state => state.storage.isSample);

export function useWorkspaceActions() {
  const dispatch = useDispatch();
  return {
    enterSample: () => dispatch(openWorkspace('enterSample')),
    leaveSample: () => dispatch(openWorkspace('leaveSample')),
    eraseEverything: () => dispatch(openWorkspace('eraseEverything')),
  };
}

export function useLaunch() {
  const dispatch = useDispatch();
  const phase = useSelector(state => state.storage.phase);
  const failure = useSelector(state => state.storage.failure);

  useEffect(() => {
    dispatch(openWorkspace('launch'));
    return () => {
      dispatch((_dispatch, _getState, { app }) => app.close());
    };
  }, [dispatch]);

  return { phase, failure, retry: () => dispatch(openWorkspace(failure.way)) };
}
