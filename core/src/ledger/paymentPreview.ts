import { daysBetween, type Day } from '../calendar';
import { sumOf, type Money } from '../money';
import { emptyLedger, nextSeq } from './entries';
import { settle } from './settle';
import { isUpcoming, standingOf } from './status';
import type { Due, Ledger, LedgerPayment } from './types';

export type LedgerEntries = Pick<Ledger, 'lastSeq' | 'dues' | 'payments' | 'refunds'>;

export interface DraftPayment extends Pick<LedgerPayment, 'id' | 'amount' | 'paidOn'> {
  dueId?: string | null;
  /** Dues whose late fee is waived with this payment. */
  waiveLateFees?: readonly string[];
}

/** A settled copy of a ledger, with payments that the server does not have yet. */
export function withDrafts(
  entries: LedgerEntries,
  drafts: readonly DraftPayment[],
  today: Day,
): Ledger {
  const ledger: Ledger = {
    ...emptyLedger(),
    lastSeq: entries.lastSeq,
    dues: entries.dues.map((due) => ({ ...due })),
    payments: [...entries.payments],
    refunds: entries.refunds,
  };
  for (const { id, amount, paidOn, dueId = null, waiveLateFees = [] } of drafts) {
    if (ledger.payments.some((payment) => payment.id === id)) continue;
    ledger.payments.push({ id, amount, paidOn, dueId, seq: nextSeq(ledger) });
    for (const due of ledger.dues)
      if (waiveLateFees.includes(due.id)) due.lateFeeWaivedOn ??= today;
  }
  settle(ledger, today);
  return ledger;
}

export interface PaymentPreview {
  /** Each due that the money reaches, as it will then stand. */
  shares: { due: Due; amount: Money }[];
  credit: Money;
  /** Late fees that fall away because the payment is dated in time. */
  lateFeesLifted: Money;
  /** What is owed afterwards. */
  balance: Money;
}

const lateFeesOf = ({ dues }: LedgerEntries): Money =>
  sumOf(dues, (due) => due.lateFeeApplied + due.lateFeeWaived);

/** Where a payment would go. `ledger` must be settled for `today`. */
export function previewPayment(
  ledger: LedgerEntries,
  draft: DraftPayment,
  today: Day,
): PaymentPreview {
  const after = withDrafts(ledger, [draft], today);
  const shares = after.allocations
    .filter(({ paymentId }) => paymentId === draft.id)
    .flatMap(({ dueId, amount }) =>
      after.dues.filter(({ id }) => id === dueId).map((due) => ({ due, amount })),
    );
  return {
    shares,
    credit: draft.amount - sumOf(shares, ({ amount }) => amount),
    lateFeesLifted: Math.max(0, lateFeesOf(ledger) - lateFeesOf(after)),
    balance: standingOf(after.dues, today).balance,
  };
}

/** The late fees that alone keep a payment from clearing the dues it reaches. Often none. */
export function lateFeesInTheWay(ledger: LedgerEntries, draft: DraftPayment, today: Day): Due[] {
  const wasOpen = new Set(ledger.dues.filter((due) => due.unsettled > 0).map(({ id }) => id));
  const plain = withDrafts(ledger, [{ ...draft, waiveLateFees: [] }], today).dues;
  const stillOpen = new Set(plain.filter((due) => due.unsettled > 0).map(({ id }) => id));
  const clearedBy = (waived: readonly Due[]): number =>
    previewPayment(ledger, { ...draft, waiveLateFees: waived.map(({ id }) => id) }, today)
      .shares.map(({ due }) => due)
      .filter((due) => due.unsettled === 0 && stillOpen.has(due.id) && !isUpcoming(due, today))
      .length;

  let waived = plain.filter((due) => due.lateFeeApplied > 0 && wasOpen.has(due.id));
  const cleared = waived.length === 0 ? 0 : clearedBy(waived);
  if (cleared === 0) return [];
  // Give up no more than it takes.
  for (const due of [...waived].reverse()) {
    const fewer = waived.filter((other) => other !== due);
    if (clearedBy(fewer) === cleared) waived = fewer;
  }
  return waived;
}

const LOOKALIKE_DAYS = 3;

interface Lookalike extends Pick<LedgerPayment, 'amount' | 'paidOn'> {
  reference?: string;
}

/** A payment that `draft` probably repeats: the same transaction number, or the same amount lately. */
export function likelyDuplicate<Earlier extends Lookalike>(
  earlier: readonly Earlier[],
  draft: Lookalike,
): Earlier | undefined {
  // A reference such as "GPay" or "cheque" is the same every month, and identifies nothing.
  const numberOf = ({ reference = '' }: Lookalike): string =>
    /\d{4}/.test(reference) ? reference.replace(/\s/g, '').toLowerCase() : '';
  return earlier.find((payment) =>
    numberOf(payment) && numberOf(draft)
      ? numberOf(payment) === numberOf(draft)
      : payment.amount === draft.amount &&
        Math.abs(daysBetween(payment.paidOn, draft.paidOn)) <= LOOKALIKE_DAYS,
  );
}
