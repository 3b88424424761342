/** An amount in minor units (paise), always an integer. */
export type Money = number;

export const MINOR_PER_UNIT = 100;
/** The most that one fee, charge or payment may be: one crore. */
export const MAX_AMOUNT: Money = 1_00_00_000 * MINOR_PER_UNIT;

/** `plain` is for SMS, where one symbol outside the GSM alphabet halves a text's length. */
const CURRENCY_STYLES = {
  INR: { symbol: '₹', plain: 'Rs ', lakhs: true },
  NPR: { symbol: 'Rs ', plain: 'Rs ', lakhs: true },
  PKR: { symbol: 'Rs ', plain: 'Rs ', lakhs: true },
  BDT: { symbol: '৳', plain: 'Tk ', lakhs: true },
  LKR: { symbol: 'Rs ', plain: 'Rs ', lakhs: false },
  AED: { symbol: 'AED ', plain: 'AED ', lakhs: false },
  SAR: { symbol: 'SAR ', plain: 'SAR ', lakhs: false },
  QAR: { symbol: 'QAR ', plain: 'QAR ', lakhs: false },
  SGD: { symbol: 'S$', plain: 'S$', lakhs: false },
  MYR: { symbol: 'RM ', plain: 'RM ', lakhs: false },
  KES: { symbol: 'KSh ', plain: 'KSh ', lakhs: false },
  NGN: { symbol: '₦', plain: 'NGN ', lakhs: false },
  ZAR: { symbol: 'R ', plain: 'R ', lakhs: false },
  USD: { symbol: '$', plain: '$', lakhs: false },
  CAD: { symbol: 'C$', plain: 'C$', lakhs: false },
  AUD: { symbol: 'A$', plain: 'A$', lakhs: false },
  NZD: { symbol: 'NZ$', plain: 'NZ$', lakhs: false },
  GBP: { symbol: '£', plain: '£', lakhs: false },
  EUR: { symbol: '€', plain: 'EUR ', lakhs: false },
} as const;

export type Currency = keyof typeof CURRENCY_STYLES;
export const CURRENCIES = Object.keys(CURRENCY_STYLES) as [Currency, ...Currency[]];

export const currencySymbol = (currency: Currency): string =>
  CURRENCY_STYLES[currency].symbol.trim();

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => Money): Money {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

export const roundToUnit = (amount: number): Money =>
  Math.round(amount / MINOR_PER_UNIT) * MINOR_PER_UNIT;

/** `1500` or `1500.50`: what goes into an input or a spreadsheet cell. */
export function plainAmount(amount: Money): string {
  return (amount / MINOR_PER_UNIT).toFixed(amount % MINOR_PER_UNIT === 0 ? 0 : 2);
}

/** `₹1,25,000`, with paise only when there are some. */
export function formatMoney(
  amount: Money,
  currency: Currency,
  style: 'symbol' | 'plain' = 'symbol',
): string {
  const { lakhs, [style]: prefix } = CURRENCY_STYLES[currency];
  const [whole = '', fraction] = plainAmount(Math.abs(amount)).split('.');
  const grouped = whole.replace(lakhs ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '-' : ''}${prefix}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** `₹1.3L`, for chart labels. Hermes has no compact `Intl` notation. */
export function formatCompactMoney(amount: Money, currency: Currency): string {
  const { symbol, lakhs } = CURRENCY_STYLES[currency];
  const steps: [number, string][] = lakhs
    ? [
        [1e7, 'Cr'],
        [1e5, 'L'],
        [1e3, 'K'],
      ]
    : [
        [1e6, 'M'],
        [1e3, 'K'],
      ];
  const units = Math.abs(amount) / MINOR_PER_UNIT;
  const [size, suffix] = steps.find(([step]) => units >= step * 0.9995) ?? [1, ''];
  const scaled = units / size;
  const digits = size > 1 && scaled < 100 ? 1 : 0;
  return `${amount < 0 ? '-' : ''}${symbol.trim()}${Number(scaled.toFixed(digits))}${suffix}`;
}

/** Turns Devanagari digits, as a Hindi keyboard types them, into ASCII ones. */
export const asciiDigits = (text: string): string =>
  text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)));

export type ParsedAmount = { amount: Money } | { problem: string };

const CURRENCY_MARK = /^(rs\.?|inr|रु\.?|tk\.?|[₹₨৳$£€₦])|(\/-|\/=|rs\.?|inr|rupees?|₹)$/gi;
const GROUPED_DIGITS = /^(\d+|\d{1,3}(,\d{3})+|\d{1,2}(,\d{2})*,\d{3})?$/;

/** Reads an amount as people type it: `1,500`, `₹1500`, `Rs. 1,500/-`, `1500.50`. */
export function parseAmount(typed: string): ParsedAmount {
  const text = asciiDigits(typed).replace(/\s/g, '').replace(CURRENCY_MARK, '');
  if (text === '') return { problem: 'Enter an amount.' };
  if (/^[-−(]/.test(text)) return { problem: 'An amount cannot be negative.' };
  const match = /^([\d,]*)(?:\.(\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return { problem: 'Write the amount in digits, such as 1500.' };
  const [, whole = '', fraction = ''] = match;
  if (!GROUPED_DIGITS.test(whole)) {
    return { problem: 'Check the commas. Write it like 1,500, or 1500.50 with a full stop.' };
  }
  if (fraction.length > 2) {
    return { problem: 'An amount has at most two digits after the full stop.' };
  }
  const amount = Number(whole.replace(/,/g, '')) * MINOR_PER_UNIT + Number(fraction.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { problem: AMOUNT_LIMIT_MESSAGE } : { amount };
}

export const AMOUNT_LIMIT_MESSAGE = 'An amount can be at most 1,00,00,000.';
