import type { Membership } from '@fees/core/api/auth';
import { formatMoney, type Money } from '@fees/core/money';
import { allows, type Need } from '@fees/core/permissions';
import { createContext, use, useCallback } from 'react';

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in person's place in the open institute. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen needs an open institute.');
  return membership;
}

export function useCan(): (need: Need) => boolean {
  const membership = useMembership();
  return useCallback((need) => allows(membership, need), [membership]);
}

export function useMoney(): (amount: Money) => string {
  const { currency } = useMembership().institute;
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
