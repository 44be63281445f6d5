import { createSlice } from '@reduxjs/toolkit';
import { openWorkspace, refreshOverview, selectIsSetUp } from './storageSlice';

const initialState = {
  isConnected: true,
  running: false,
  loadingByVin: {},
  waitingUntil: null,
  fuelWaitingUntil: null,
  retryAt: null,
  outcome: null,
  problem: null,
  problems: [],
  fuelProblem: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(openWorkspace.pending, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;

/** After a change that a running sync would not see. Resolves once the new one has begun. */
export const restartSync =
  () =>
  async (dispatch, getState, { app }) => {
    await dispatch(refreshOverview());
    if (selectIsSetUp(getState())) {
      await app.workspace().sync.restart();
    }
  };

export default syncSlice.reducer;
