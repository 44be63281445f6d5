import { useState } from 'react';

/** State for a record that the owner leaves out. It is given only from when `isListed` loses it until it is back. */
export default function useJustLeftOut(isListed) {
  const [{ record, wasOut = false }, setHeld] = useState({});
  const isOut = record !== undefined && !isListed(record);
  if (isOut !== wasOut) {
    setHeld(isOut ? { record, wasOut: true } : {});
  }
  return [isOut ? record : null, leftOut => setHeld({ record: leftOut })];
}
