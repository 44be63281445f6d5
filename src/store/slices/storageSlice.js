import {
  createAsyncThunk,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import { asFailure } from '@/utils/failures';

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
  (_, { extra: { app } }) =>
    app
      .workspace()
      .overview()
      .catch(error => Promise.reject(asFailure(error))),
  {
    condition: (_, { getState }) => getState().storage.phase === 'ready',
  },
);

const initialState = {
  phase: 'opening',
  failure: null,
  isSample: false,
  overview: null,
  overviewFailure: null,
  // Moves when what screens have read may be out of date.
  revision: 0,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readsOutdated(state) {
      state.revision++;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(openWorkspace.pending, ({ revision }) => ({
        ...initialState,
        revision,
      }))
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
        state.overviewFailure = null;
        // Parts that did not change keep their identity, so nothing redraws for them.
        for (const part of Object.keys(payload)) {
          if (
            JSON.stringify(state.overview[part]) !==
            JSON.stringify(payload[part])
          ) {
            state.overview[part] = payload[part];
            // Reports depend on the keys too, which no table holds.
            if (part === 'hasKey') {
              state.revision++;
            }
          }
        }
      })
      .addCase(refreshOverview.rejected, (state, { error }) => {
        if (state.phase === 'ready') {
          state.overviewFailure = error.message;
        }
      }),
});

export const { readsOutdated } = storageSlice.actions;

export const storedDataChanged = () => dispatch => {
  dispatch(readsOutdated());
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
