import type { Instant } from '@fees/core/calendar';

export interface Clock {
  now(): Instant;
}

// By way of `Date.now`, which is all that a test needs to shift in a real process.
export const systemClock: Clock = { now: () => new Date(Date.now()).toISOString() };
