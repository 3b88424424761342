import type { Instant } from '@fees/core/calendar';

export interface Clock {
  now(): Instant;
}

// By way of `Date.now`, which is all that a test needs to shift in a real process.
export const systemClock: Clock = { now: () => new Date(Date.now()).toISOString() };

/** Runs with real time until it is first set, then holds where it was put. */
export class TestClock implements Clock {
  private heldAt: Instant | null = null;

  now(): Instant {
    return this.heldAt ?? systemClock.now();
  }

  hold(at: Instant): void {
    this.heldAt = at;
  }

  release(): void {
    this.heldAt = null;
  }
}
