import { siblingShares } from '@fees/core/ledger/familySplit';
import { sumOf, type Money } from '@fees/core/money';
import { useState } from 'react';
import type { Payer } from '../../hooks/usePayer';

export type SiblingShares = ReturnType<typeof siblingShares>;

export interface FamilySplit {
  /** What the siblings could get of the amount. */
  offered: SiblingShares;
  /** What they will get: all that is offered, or nothing. */
  shares: SiblingShares;
  ownAmount: Money;
  familyBalance: Money;
  setSplitting: (splitting: boolean) => void;
}

export function useFamilySplit({ balance, siblings }: Payer, amount: Money): FamilySplit {
  const [choice, setSplitting] = useState<boolean>();
  const offered = siblingShares(amount, balance, siblings);
  const familyBalance = balance + sumOf(siblings, (sibling) => sibling.balance);
  // A student who owes nothing may be paying ahead, so that is never split unasked.
  const shares = (choice ?? (balance > 0 && amount === familyBalance)) ? offered : [];
  const ownAmount = amount - sumOf(shares, (share) => share.amount);
  return { offered, shares, ownAmount, familyBalance, setSplitting };
}
