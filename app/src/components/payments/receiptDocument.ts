import type { Receipt } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import { formatMoney, sumOf, type Currency, type Money } from '@fees/core/money';
import escape from 'lodash/escape';
import { i18n } from '../../i18n';
import { colors } from '../../theme';

type Line = [label: string, value: string];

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

const PRINT_STYLE = `
body { max-width: 480px; margin: 32px auto; font: 15px/1.5 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 24px; color: ${colors.primary} }
h2 { margin: 20px 0 4px; font-size: 15px }
table { width: 100%; border-collapse: collapse }
th, td { padding: 7px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top }
th { text-align: left; font-weight: 400; color: ${colors.muted} }
td { text-align: right; font-weight: 600 }
.amount { margin: 16px 0; font-size: 30px; font-weight: 800 }`;

export function receiptHtml(document: ReceiptDocument): string {
  const { t } = i18n;
  const table = (lines: Line[]): string =>
    `<table>${lines.map(([label, value]) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`).join('')}</table>`;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<title>${escape(document.number)}</title><style>${PRINT_STYLE}</style></head><body>
<h1>${escape(document.institute)}</h1>
<div>${escape(document.number)}</div>
<p class="amount">${t('payments.receipt.received')} ${escape(document.amount)}</p>
${table(document.facts)}
<h2>${t('payments.receipt.paidFor')}</h2>
${table(document.paidFor)}
<p>${escape(document.balance.join(': '))}</p>
<p>${t('payments.receipt.thanks')}</p>
</body></html>`;
}
