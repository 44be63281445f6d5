import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppService } from '@/hooks/common/useServices';
import { openWorkspace } from '@/store/slices/storageSlice';

export const useIsSample = () => useSelector(state => state.storage.isSample);

export function useWorkspaceActions() {
  const dispatch = useDispatch();
  return {
    launch: () => dispatch(openWorkspace('launch')),
    enterSample: () => dispatch(openWorkspace('enterSample')),
    leaveSample: () => dispatch(openWorkspace('leaveSample')),
    eraseEverything: () => dispatch(openWorkspace('eraseEverything')),
  };
}

export function useLaunch() {
  const app = useAppService();
  const dispatch = useDispatch();
  const phase = useSelector(state => state.storage.phase);
  const failure = useSelector(state => state.storage.failure);

  useEffect(() => {
    dispatch(openWorkspace('launch'));
    return () => {
      app.close();
    };
  }, [app, dispatch]);

  return { phase, failure, retry: () => dispatch(openWorkspace(failure.way)) };
}
