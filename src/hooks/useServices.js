import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** The open workspace's services. Screens are remounted whenever it changes. */
export default function useServices() {
  const dispatch = useDispatch();
  const [services] = useState(() =>
    dispatch((_dispatch, _getState, { app, clock }) => ({
      ...app.workspace(),
      clock,
    })),
  );
  return services;
}
