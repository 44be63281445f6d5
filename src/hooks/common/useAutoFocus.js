import { createContext, useContext, useEffect } from 'react';

export const IsOpeningContext = createContext(false);

/** Focuses `input` once its sheet has opened. Any sooner, Android shows no keyboard. */
export default function useAutoFocus(input, isWanted) {
  const isOpening = useContext(IsOpeningContext);
  useEffect(() => {
    if (isWanted && !isOpening) {
      input.current.focus();
    }
  }, [input, isWanted, isOpening]);
}
