import { useState } from 'react';
import useServices from '@/hooks/common/useServices';
import useTransfers from './useTransfers';

/** `start` exports at once, unless the period has a `shortfall` for the owner to accept first. */
export default function useExport(kind, vin, choice, filter) {
  const { lists } = useServices();
  const { perform, busy, failure } = useTransfers();
  const [shortfall, setShortfall] = useState(null);
  const [isFailureSeen, setFailureSeen] = useState(false);

  const exporting = isAccepted => () =>
    perform(async transfers => {
      setShortfall(null);
      setFailureSeen(false);
      const { shortfalls } = await lists.period(vin, choice);
      if (isAccepted || shortfalls.length === 0) {
        await transfers.saveExport(kind, vin, choice, filter);
      } else {
        setShortfall(shortfalls[0]);
      }
    });

  return {
    busy,
    shortfall,
    failure: isFailureSeen ? null : failure,
    start: exporting(false),
    accept: exporting(true),
    dismiss() {
      setShortfall(null);
      setFailureSeen(true);
    },
  };
}
