import type { Receipt } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import { formatMoney, sumOf, type Currency, type Money } from '@fees/core/money';
import escape from 'lodash/escape';
import { i18n } from '../../i18n';
import { printedPage, printedTable, type PrintedLine as Line } from '../../services/printing';

/** One wording for the screen, the shared text and the printed page. */
export interface ReceiptDocument {
  institute: string;
  number: string;
  amount: string;
  facts: Line[];
  paidFor: Line[];
  balance: Line;
}

export function receiptDocument(
  receipt: Receipt,
  institute: { name: string; currency: Currency },
): ReceiptDocument {
  const { t } = i18n;
  const money = (amount: Money): string => formatMoney(amount, institute.currency);
  const advance = receipt.amount - sumOf(receipt.allocations, ({ amount }) => amount);
  const facts: Line[] = [
    [t('payments.receipt.student'), receipt.studentName],
    [t('payments.receipt.payer'), receipt.payerName],
    [t('payments.fields.paidOn'), formatDay(receipt.paidOn)],
    [t('payments.fields.method'), t(`payments.methods.${receipt.method}`)],
    [t('payments.fields.reference'), receipt.reference],
    [t('payments.receipt.recordedBy'), receipt.recordedByName ?? ''],
  ];
  const paidFor = receipt.allocations.map((share): Line => [
    share.periodLabel,
    money(share.amount),
  ]);
  if (advance > 0) paidFor.push([t('payments.receipt.advance'), money(advance)]);
  return {
    institute: institute.name,
    number: t('payments.receiptNumber', { number: receipt.receiptNumber }),
    amount: money(receipt.amount),
    facts: facts.filter(([, value]) => value !== ''),
    paidFor,
    balance: [
      t('payments.receipt.balance', { date: formatDay(receipt.balanceOn) }),
      money(receipt.balance),
    ],
  };
}

export function receiptText(document: ReceiptDocument): string {
  const { t } = i18n;
  // A line break in a name or reference must not pass for a line of the receipt.
  const line = ([label, value]: Line): string => `${label}: ${value}`.replace(/\s+/g, ' ');
  return [
    [document.institute, document.number],
    [line([t('payments.receipt.received'), document.amount]), ...document.facts.map(line)],
    [t('payments.receipt.paidFor'), ...document.paidFor.map(line)],
    [line(document.balance), t('payments.receipt.thanks')],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function receiptHtml(document: ReceiptDocument): string {
  const { t } = i18n;
  const body = `<p class="amount">${t('payments.receipt.received')} ${escape(document.amount)}</p>
${printedTable(document.facts)}
<h2>${t('payments.receipt.paidFor')}</h2>
${printedTable(document.paidFor)}
<p>${escape(document.balance.join(': '))}</p>
<p>${t('payments.receipt.thanks')}</p>`;
  return printedPage(document.institute, document.number, body);
}
