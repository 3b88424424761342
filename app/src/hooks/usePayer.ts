import type { PayerLedger } from '@fees/core/api/payments';
import type { Debtor } from '@fees/core/ledger/familySplit';
import { withDrafts } from '@fees/core/ledger/paymentPreview';
import { standingOf } from '@fees/core/ledger/status';
import type { Ledger, PaymentMethod } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import { normalisePhone } from '@fees/core/phone';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePayerLedger, useWaitingPayments, type WaitingPayment } from './usePayments';
import { useWholeRoster } from './useRoster';
import { useToday } from './useToday';

/** How long the form waits for current figures before it opens with those on the device. */
const FRESH_FIGURES_MS = 3_000;
const SIBLINGS_STALE_MS = 10_000;

export interface Payer {
  id: string;
  name: string;
  /** Owed now, less the payments that wait to sync. */
  balance: Money;
  method: PaymentMethod;
  /** Missing when only the roster is on the device. */
  ledger?: Ledger;
  earlierPayments: (PayerLedger['payments'][number] | WaitingPayment)[];
  waitingAmount: Money;
  /** Other students on the same phone who owe something. */
  siblings: Debtor[];
}

/** All that Record payment knows of a student, online or not. */
export function usePayer(studentId: string): { payer?: Payer; query: UseQueryResult<PayerLedger> } {
  const today = useToday();
  const query = usePayerLedger(studentId);
  const roster = useWholeRoster(SIBLINGS_STALE_MS);
  const everyone = roster.data?.items ?? [];
  const listed = everyone.find(({ id }) => id === studentId);
  // Offline, a ledger left over from earlier must not outrank a newer balance.
  const isLeftOver = query.isPaused && query.dataUpdatedAt < roster.dataUpdatedAt;
  const stored = isLeftOver ? undefined : query.data;
  const allWaiting = useWaitingPayments();
  const waitingOf = (id: string): WaitingPayment[] =>
    allWaiting.filter((payment) => payment.studentId === id);
  const waiting = waitingOf(studentId);

  const [hasWaited, setHasWaited] = useState(false);
  if (!hasWaited && !query.isFetching) setHasWaited(true);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), FRESH_FIGURES_MS);
    return () => clearTimeout(timer);
  }, []);

  const name = stored?.studentName ?? listed?.name;
  if (!hasWaited || name === undefined) return { query };
  const ledger = stored && withDrafts(stored, waiting, today);
  const waitingAmount = sumOf(waiting, ({ amount }) => amount);
  const payer: Payer = {
    id: studentId,
    name,
    balance: ledger
      ? standingOf(ledger.dues, today).balance
      : Math.max(0, (listed?.balance ?? 0) - waitingAmount),
    method: waiting.at(-1)?.method ?? stored?.lastMethod ?? 'cash',
    ledger,
    earlierPayments: [...waiting, ...(stored?.payments ?? [])],
    waitingAmount,
    siblings: everyone
      .filter((one) => one.id !== studentId && one.payerPhone === listed?.payerPhone)
      // A missing or unreadable number is kept as typed, and makes nobody a family.
      .filter((one) => normalisePhone(one.payerPhone) !== null)
      .map((one) => ({
        ...one,
        balance: (one.balance ?? 0) - sumOf(waitingOf(one.id), ({ amount }) => amount),
      }))
      .filter(({ balance }) => balance > 0),
  };
  return { payer, query };
}
