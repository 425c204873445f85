import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../session/store/session-slice.ts';
import type { StoredQueue } from './writes.ts';

const initialState: StoredQueue = { items: [], failed: [], setAside: false };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: { queueChanged: (_, { payload }: PayloadAction<StoredQueue>) => payload },
  extraReducers: (on) => on.addCase(signedOut, () => initialState),
});

export const { queueChanged } = queueSlice.actions;
