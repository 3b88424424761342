import type { Need } from '@fees/core/permissions';
import type { ComponentType } from 'react';

export interface ScreenEntry {
  component: ComponentType;
  /** Its link on the web. Params that the path does not name go in the query string. */
  path: string;
  /** Someone who lacks this has no such screen. */
  need: Need;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
