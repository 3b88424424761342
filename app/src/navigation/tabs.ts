import type { Role } from '@fees/core/permissions';
import { createContext } from 'react';

export const TAB_NAMES = ['Home', 'Students', 'Dues', 'Reminders', 'Batches', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const isTab = (name: string): name is TabName => TAB_NAMES.includes(name as TabName);

/** The bar holds five, so each role reaches one of the six through More. */
export const TAB_UNDER_MORE: Record<Role, TabName> = { owner: 'Batches', staff: 'Reminders' };

/** Where a page is drawn, which decides its back tile and its bottom inset. */
export const PlacementContext = createContext<'stack' | 'tab' | 'underMore'>('stack');
