import { useRef } from 'react';
import useAction from '@/hooks/common/useAction';
import { useAppService } from '@/hooks/common/useServices';

/** As useAction, but `work` is handed the transfer service, and a double tap opens one sheet. */
export default function useTransfers() {
  const { transfers } = useAppService();
  const { perform, busy, failure } = useAction();
  const isRunning = useRef(false);

  async function performOnce(work) {
    if (!isRunning.current) {
      isRunning.current = true;
      await perform(() => work(transfers));
      isRunning.current = false;
    }
  }

  return { perform: performOnce, busy, failure };
}
