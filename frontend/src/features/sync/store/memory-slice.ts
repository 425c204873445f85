import type { Instant } from '@graat/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../session/store/session-slice.ts';

export interface Snapshot {
  key: string;
  data: unknown;
  at: number;
  bytes: number;
}

/** What this phone remembers for its member, beside the synced records. It is erased with the cache. */
export interface Memory {
  lastBatch: { locationId: string; sizeId: string } | null;
  /** For each member whom this phone sent on a break, when it began. */
  breaks: Record<string, Instant>;
  /** The last answers to reads that should also show without a connection, newest first. */
  snapshots: Snapshot[];
}

const initialState: Memory = { lastBatch: null, breaks: {}, snapshots: [] };

export const memorySlice = createSlice({
  name: 'memory',
  initialState,
  reducers: {
    memoryChanged: (state, { payload }: PayloadAction<Partial<Memory>>) => void Object.assign(state, payload),
  },
  extraReducers: (on) => on.addCase(signedOut, () => initialState),
});

export const { memoryChanged } = memorySlice.actions;
