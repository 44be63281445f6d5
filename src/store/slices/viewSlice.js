import { createSlice } from '@reduxjs/toolkit';
import { openWorkspace } from './storageSlice';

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
    builder.addCase(openWorkspace.pending, () => initialState),
});

export const { vehicleChosen, periodChosen } = viewSlice.actions;

export default viewSlice.reducer;
