import { useLayoutEffect, useState } from 'react';

const DISMISSED_WITHIN_MS = 300;

let isOneLeaving = false;

/** Whether a native modal may be presented yet. iOS can freeze if one comes in the render in which another goes. */
export default function useModalTurn() {
  const [hasTurn, setHasTurn] = useState(false);

  // React runs a render's clean-ups before its effects.
  useLayoutEffect(() => {
    let timer;
    if (isOneLeaving) {
      timer = setTimeout(() => setHasTurn(true), DISMISSED_WITHIN_MS);
    } else {
      setHasTurn(true);
    }
    return () => {
      clearTimeout(timer);
      isOneLeaving = true;
      Promise.resolve().then(() => {
        isOneLeaving = false;
      });
    };
  }, []);

  return hasTurn;
}
