import type { Instant } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import type { Permission } from '@fees/core/permissions';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

/** A call that may wait for a connection. Sending it twice must do no more than sending it once. */
export interface OutboxRequest<Body = unknown> {
  /** Made on the device, and new for each save. */
  id: string;
  kind: 'payment' | 'correction' | 'attendance';
  need: Permission;
  method: 'put' | 'post' | 'patch';
  /** Under the institute's path. */
  path: string;
  body: Body;
  /** Names the entry in the list of what waits. It holds no amount. */
  title: string;
  /** Shown, like `amount`, only to someone who still has `need`. */
  detail: string;
  amount?: Money;
}

export interface OutboxEntry<Body = unknown> extends OutboxRequest<Body> {
  userId: string;
  instituteId: string;
  queuedAt: Instant;
  /** Why the server would not take it. It is then sent again only on request. */
  refusal: string | null;
  /** Why the server could not take it last time. It is sent again by itself. */
  holdUp: string | null;
}

/** What the device's storage holds for the signed-in account, oldest first. */
export const outboxState = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    // Each save reads the storage twice, and most pages draw again when this changes.
    outboxRead: (state, { payload }: PayloadAction<OutboxEntry[]>) =>
      isEqual(state, payload) ? state : payload,
  },
});

export const { outboxRead } = outboxState.actions;
