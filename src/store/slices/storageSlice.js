import {
  createAsyncThunk,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';

const asFailure = error => ({
  kind: error.kind ?? null,
  message: error.message,
});

/** `way` is launch, enterSample, leaveSample or eraseEverything. */
export const openWorkspace = createAsyncThunk(
  'storage/open',
  async (way, { extra: { app } }) => ({
    ...(await app[way]()),
    overview: await app.workspace().overview(),
  }),
  { serializeError: asFailure },
);

export const refreshOverview = createAsyncThunk(
  'storage/refreshOverview',
  (_, { extra: { app } }) => app.workspace().overview(),
  {
    serializeError: asFailure,
    condition: (_, { getState }) => getState().storage.phase === 'ready',
  },
);

const initialState = {
  phase: 'opening',
  failure: null,
  isSample: false,
  overview: null,
  revision: 0,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    revised(state) {
      state.revision++;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(openWorkspace.pending, () => initialState)
      .addCase(openWorkspace.fulfilled, (state, { payload }) => ({
        ...state,
        ...payload,
        phase: 'ready',
      }))
      .addCase(openWorkspace.rejected, (state, { error, meta }) => ({
        ...state,
        phase: 'failed',
        failure: { ...error, way: meta.arg },
      }))
      .addCase(refreshOverview.fulfilled, (state, { payload }) => {
        if (state.phase !== 'ready') {
          return;
        }
        // Parts that did not change keep their identity, so nothing redraws for them.
        for (const part of Object.keys(payload)) {
          if (
            JSON.stringify(state.overview[part]) !==
            JSON.stringify(payload[part])
          ) {
            state.overview[part] = payload[part];
          }
        }
      })
      .addCase(refreshOverview.rejected, (state, { error }) =>
        state.phase === 'ready'
          ? {
              ...initialState,
              phase: 'failed',
              failure: { ...error, way: 'launch' },
            }
          : state,
      ),
});

export const storedDataChanged = () => dispatch => {
  dispatch(storageSlice.actions.revised());
  dispatch(refreshOverview());
};

export const selectChosenVehicles = createSelector(
  state => state.storage.overview?.vehicles,
  vehicles => vehicles?.filter(vehicle => vehicle.selected) ?? [],
);

export function selectIsSetUp(state) {
  const { phase, isSample, overview } = state.storage;
  return (
    phase === 'ready' &&
    (isSample ||
      (selectChosenVehicles(state).length > 0 &&
        !overview.settings.needsVehicleChoice))
  );
}

export default storageSlice.reducer;
