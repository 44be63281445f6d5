import { createSlice } from '@reduxjs/toolkit';
import { openWorkspace, refreshOverview } from './storageSlice';

const initialState = { vin: null, period: '3M' };

const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    vehicleChosen(state, { payload }) {
      state.vin = payload;
    },
    periodChosen(state, { payload }) {
      state.period = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(openWorkspace.pending, () => initialState)
      .addCase(refreshOverview.fulfilled, (state, { payload }) => {
        // The account has changed, so the car that was on show may not be in it.
        if (
          payload.settings.needsVehicleChoice &&
          payload.hasKey.vehicleToken
        ) {
          state.vin = null;
        }
      }),
});

export const { vehicleChosen, periodChosen } = viewSlice.actions;

export default viewSlice.reducer;
