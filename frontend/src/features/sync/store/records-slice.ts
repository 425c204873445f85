import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../session/store/session-slice.ts';
import { NO_RECORDS, type Records } from './records.ts';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: NO_RECORDS,
  reducers: { recordsChanged: (_, { payload }: PayloadAction<Records>) => payload },
  extraReducers: (on) => on.addCase(signedOut, () => NO_RECORDS),
});

export const { recordsChanged } = recordsSlice.actions;
