import { useEffect, useRef, useState } from 'react';
import { useAppService } from '@/hooks/common/useServices';
import { useWorkspaceActions } from '@/hooks/storage/useStorage';
import useTransfers from './useTransfers';

/** Picking a backup, and then restoring it or not. `picked` is what there is to decide on. */
export default function useRestore() {
  const { transfers } = useAppService();
  const { launch } = useWorkspaceActions();
  const { perform, busy, failure } = useTransfers();
  const [picked, setPicked] = useState(null);
  const hasPicked = useRef(false);

  // Leaving the screen while a file is being checked must not leave its copy behind.
  useEffect(
    () => () => {
      if (hasPicked.current) {
        transfers.discardPicked();
      }
    },
    [transfers],
  );

  const settle = work => () =>
    perform(async () => {
      try {
        await work();
      } finally {
        setPicked(null);
      }
    });

  return {
    picked,
    busy,
    failure,
    pick: () =>
      perform(async () => {
        hasPicked.current = true;
        setPicked(await transfers.pickBackup());
      }),
    cancel: settle(transfers.discardPicked),
    confirm: settle(async () => {
      await transfers.restore(picked.contents);
      hasPicked.current = false;
      launch();
    }),
  };
}
