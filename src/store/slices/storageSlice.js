import {
  createAsyncThunk,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import { MAX_VEHICLES } from '@/config/constants';
import { asFailure } from '@/utils/wording/failures';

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
    upgradeBegan(state) {
      state.phase = 'upgrading';
    },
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

export const { readsOutdated, upgradeBegan } = storageSlice.actions;

export const storedDataChanged = () => dispatch => {
  dispatch(readsOutdated());
  dispatch(refreshOverview());
};

const hasToken = state => state.storage.overview?.hasKey.vehicleToken;

// With no token there is nothing to choose from, so any stored history is shown.
export const selectChosenVehicles = createSelector(
  state => state.storage.overview?.vehicles,
  hasToken,
  (vehicles = [], canChoose) => {
    const chosen = vehicles.filter(vehicle => vehicle.selected);
    return chosen.length > 0 || canChoose
      ? chosen
      : vehicles.filter(vehicle => vehicle.hasHistory).slice(0, MAX_VEHICLES);
  },
);

/** The owner's pick, or else a vehicle with something to show. */
export function selectShownVehicle(state) {
  const vehicles = selectChosenVehicles(state);
  const isLive = hasToken(state);
  return (
    vehicles.find(vehicle => vehicle.vin === state.view.vin) ??
    vehicles.find(vehicle =>
      isLive ? vehicle.inAccount : vehicle.hasHistory,
    ) ??
    vehicles[0]
  );
}

export function selectIsSetUp(state) {
  const { phase, isSample, overview } = state.storage;
  if (phase !== 'ready') {
    return false;
  }
  const mustChoose = hasToken(state) && overview.settings.needsVehicleChoice;
  return isSample || (selectChosenVehicles(state).length > 0 && !mustChoose);
}

export default storageSlice.reducer;
