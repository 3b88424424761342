import type { Day } from '../calendar';
import { sumOf, type Money } from '../money';
import { isUpcoming, lateFeeDay } from './status';
import type { Allocation, Due, Ledger, LedgerPayment, LedgerRefund } from './types';

/** A part of one payment, resting on a due or in credit. */
interface Portion {
  paymentId: string;
  amount: Money;
}

interface Account {
  due: Due;
  portions: Portion[];
  /** From the day of its waiver on, a due is owed by nobody. */
  closed: boolean;
}

interface Replay {
  oldestFirst: Account[];
  inRaisedOrder: Account[];
  credit: Portion[];
  /** What is owed only because of late fees, so that a late fee never causes another. */
  unpaidLateFees: Money;
  unbackedRefunds: Money;
}

export interface SettleOutcome {
  /**
   * Refunded money that was not an advance on the day of its refund. A change that raises this
   * takes away money that a refund rests on.
   */
  unbackedRefunds: Money;
  /** The next day on which a late fee may arise. */
  nextLateFeeOn: Day | null;
}

const shortfall = (due: Due): Money => due.amount + due.lateFeeApplied - due.paidAmount;
const owedOn = (account: Account): Money => (account.closed ? 0 : shortfall(account.due));
const byText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

function capUnpaidLateFees(replay: Replay, day: Day): void {
  if (replay.unpaidLateFees === 0) return;
  const begun = replay.oldestFirst.filter(({ due }) => !isUpcoming(due, day));
  replay.unpaidLateFees = Math.min(replay.unpaidLateFees, sumOf(begun, owedOn));
}

function applyPayment(replay: Replay, payment: LedgerPayment): void {
  let left = payment.amount;
  const fill = (account: Account): void => {
    const { due } = account;
    const amount = Math.min(left, shortfall(due));
    if (amount <= 0 || (due.waivedSeq !== null && due.waivedSeq < payment.seq)) return;
    account.portions.push({ paymentId: payment.id, amount });
    due.paidAmount += amount;
    left -= amount;
  };
  for (const account of replay.oldestFirst) if (account.due.id === payment.dueId) fill(account);
  for (const account of replay.oldestFirst) if (account.due.seq < payment.seq) fill(account);
  // What is left is credit, which goes to later dues in the order they were raised.
  for (const account of replay.inRaisedOrder) if (account.due.seq > payment.seq) fill(account);
  if (left > 0) replay.credit.push({ paymentId: payment.id, amount: left });
  capUnpaidLateFees(replay, payment.paidOn);
}

/** Takes up to `wanted` from the newest portions, and returns what it got. */
function takeFrom(portions: Portion[], wanted: Money): Money {
  let taken = 0;
  for (const portion of [...portions].reverse()) {
    const amount = Math.min(portion.amount, wanted - taken);
    portion.amount -= amount;
    taken += amount;
  }
  return taken;
}

function applyRefund(replay: Replay, refund: LedgerRefund): void {
  let left = refund.amount - takeFrom(replay.credit, refund.amount);
  const drain = (accounts: Account[]): void => {
    for (const { due, portions } of [...accounts].reverse()) {
      const taken = takeFrom(portions, left);
      due.paidAmount -= taken;
      left -= taken;
    }
  };
  // Money on a due raised after the refund was still credit when the refund was made.
  drain(replay.inRaisedOrder.filter(({ due }) => due.seq > refund.seq));
  drain(replay.oldestFirst.filter(({ due }) => isUpcoming(due, refund.refundedOn)));
  // A later price rise can use up what was refunded. The money has left, so it is owed again.
  replay.unbackedRefunds += left;
  drain(replay.oldestFirst);
}

function applyLateFee(replay: Replay, account: Account, day: Day): void {
  const { due } = account;
  const owedThen = (other: Account): Money => {
    const { riseOn, riseAmount } = other.due;
    return owedOn(other) - (riseOn !== null && riseOn >= day ? riseAmount : 0);
  };
  if (owedThen(account) <= 0) return;
  // An old charge that was entered later was not yet asked for, so it does not count.
  const upToThis = replay.oldestFirst
    .slice(0, replay.oldestFirst.indexOf(account) + 1)
    .filter((other) => other.due.payBy < day);
  if (sumOf(upToThis, owedThen) <= replay.unpaidLateFees) return;
  due.lateFeeOn = day;
  if (due.lateFeeWaivedOn !== null) {
    due.lateFeeWaived = due.lateFee;
  } else {
    due.lateFeeApplied = due.lateFee;
    replay.unpaidLateFees += due.lateFee;
  }
}

interface Step {
  day: Day;
  /** Late fees arise at midnight, before anything that is entered on their day. */
  seq: number;
  apply: () => void;
}

function stepsOf(ledger: Ledger, replay: Replay, today: Day): Step[] {
  const steps: Step[] = [];
  for (const account of replay.oldestFirst) {
    const { lateFee, waivedOn, waivedSeq, payBy } = account.due;
    if (lateFee > 0 && payBy < today) {
      const day = lateFeeDay(account.due);
      if (day <= today)
        steps.push({ day, seq: 0, apply: () => applyLateFee(replay, account, day) });
    }
    if (waivedOn !== null && waivedSeq !== null) {
      const apply = (): void => {
        account.closed = true;
        capUnpaidLateFees(replay, waivedOn);
      };
      steps.push({ day: waivedOn, seq: waivedSeq, apply });
    }
  }
  for (const payment of ledger.payments) {
    steps.push({
      day: payment.paidOn,
      seq: payment.seq,
      apply: () => applyPayment(replay, payment),
    });
  }
  for (const refund of ledger.refunds) {
    steps.push({
      day: refund.refundedOn,
      seq: refund.seq,
      apply: () => applyRefund(replay, refund),
    });
  }
  return steps.sort((a, b) => byText(a.day, b.day) || a.seq - b.seq);
}

function allocationsOf({ due, portions }: Account): Allocation[] {
  return portions
    .filter(({ amount }) => amount > 0)
    .map(({ paymentId, amount }) => ({ paymentId, dueId: due.id, amount }));
}

/**
 * Replays a student's payments, refunds and waivers by date, then entry order, and writes the
 * paid amounts, late fees, allocations and credit into the ledger. The result depends on the
 * entries and `today` alone, never on an earlier result.
 */
export function settle(ledger: Ledger, today: Day): SettleOutcome {
  for (const due of ledger.dues) {
    due.paidAmount = due.lateFeeApplied = due.lateFeeWaived = due.waivedAmount = due.unsettled = 0;
    due.lateFeeOn = null;
  }
  const inRaisedOrder = ledger.dues
    .filter((due) => due.withdrawnOn === null)
    .sort((a, b) => a.seq - b.seq)
    .map((due): Account => ({ due, portions: [], closed: false }));
  const oldestFirst = [...inRaisedOrder].sort((a, b) => byText(a.due.dueDate, b.due.dueDate));
  const replay: Replay = {
    oldestFirst,
    inRaisedOrder,
    credit: [],
    unpaidLateFees: 0,
    unbackedRefunds: 0,
  };

  for (const step of stepsOf(ledger, replay, today)) step.apply();

  let nextLateFeeOn: Day | null = null;
  for (const { due, closed } of oldestFirst) {
    due[closed ? 'waivedAmount' : 'unsettled'] = shortfall(due);
    if (due.unsettled === 0 || due.lateFee === 0) continue;
    const day = lateFeeDay(due);
    if (day > today && (nextLateFeeOn === null || day < nextLateFeeOn)) nextLateFeeOn = day;
  }
  ledger.allocations = oldestFirst.flatMap(allocationsOf);
  ledger.credit = sumOf(replay.credit, (portion) => portion.amount);
  return { unbackedRefunds: replay.unbackedRefunds, nextLateFeeOn };
}

/** The most that can be refunded: credit, and what sits on upcoming dues. */
export function advanceOf(ledger: Pick<Ledger, 'credit' | 'dues'>, today: Day): Money {
  return ledger.credit + sumOf(ledger.dues, (due) => (isUpcoming(due, today) ? due.paidAmount : 0));
}
