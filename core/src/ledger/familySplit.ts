import type { Money } from '../money';

export interface Debtor {
  id: string;
  name: string;
  balance: Money;
}

/**
 * One reminder asks for all the children on a phone, so one payment often covers them all.
 * What is above the student's own balance goes to the siblings in turn, up to what each owes.
 */
export function siblingShares(
  amount: Money,
  ownBalance: Money,
  siblings: readonly Debtor[],
): { sibling: Debtor; amount: Money }[] {
  let spare = amount - ownBalance;
  return siblings.flatMap((sibling) => {
    const share = Math.min(spare, sibling.balance);
    if (share <= 0) return [];
    spare -= share;
    return [{ sibling, amount: share }];
  });
}
