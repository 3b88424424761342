import type { PayerLedger } from '@fees/core/api/payments';
import { withDrafts } from '@fees/core/ledger/paymentPreview';
import { standingOf } from '@fees/core/ledger/status';
import type { Ledger, PaymentMethod } from '@fees/core/ledger/types';
import { sumOf, type Money } from '@fees/core/money';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePayerLedger, useWaitingPayments, type WaitingPayment } from './usePayments';
import { useWholeRoster } from './useRoster';
import { useToday } from './useToday';

/** How long the form waits for current figures before it opens with those on the device. */
const FRESH_FIGURES_MS = 3_000;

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
}

/** All that Record payment knows of a student, online or not. */
export function usePayer(studentId: string): { payer?: Payer; query: UseQueryResult<PayerLedger> } {
  const today = useToday();
  const query = usePayerLedger(studentId);
  const roster = useWholeRoster();
  const listed = roster.data?.pages[0]?.items.find(({ id }) => id === studentId);
  // Offline, a ledger left over from earlier must not outrank a newer balance.
  const isLeftOver = query.isPaused && query.dataUpdatedAt < roster.dataUpdatedAt;
  const stored = isLeftOver ? undefined : query.data;
  const waiting = useWaitingPayments().filter((payment) => payment.studentId === studentId);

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
  };
  return { payer, query };
}
