import { MONTH_NAMES, formatShortDay, formatMonth, monthOf, addDays, type Day } from '../calendar';
import { formatMoney, sumOf, type Currency, type Money } from '../money';

export const STAGES = ['before', 'today', 'overdue'] as const;
export type Stage = (typeof STAGES)[number];
export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];
export type WordingKey = `${Stage}.${Language}`;
export const WORDING_KEYS = LANGUAGES.flatMap((language) =>
  STAGES.map((stage): WordingKey => `${stage}.${language}`),
);

export const PLACEHOLDERS = [
  'sender',
  'payer',
  'students',
  'period',
  'amount',
  'date',
  'upi',
] as const;
export type Variables = Record<(typeof PLACEHOLDERS)[number], string>;

/** The Hindi is model-written. */
export const DEFAULT_WORDING: Record<WordingKey, string> = {
  'before.en':
    '{sender}: Kindly pay {amount} fees for {students} ({period}) by {date}.\nUPI: {upi}\nThank you.',
  'today.en':
    '{sender}: Kindly pay {amount} fees for {students} ({period}) today, {date}.\nUPI: {upi}\nThank you.',
  'overdue.en':
    '{sender}: Kindly pay {amount} fees for {students} ({period}), due since {date}.\nUPI: {upi}\nThank you.',
  'before.hi':
    '{sender}: नमस्ते। कृपया {students} की {period} की फ़ीस {amount}, {date} तक जमा करें।\nUPI: {upi}\nधन्यवाद।',
  'today.hi':
    '{sender}: नमस्ते। कृपया {students} की {period} की फ़ीस {amount} आज, {date} को जमा करें।\nUPI: {upi}\nधन्यवाद।',
  'overdue.hi':
    '{sender}: नमस्ते। {students} की {period} की फ़ीस {amount}, {date} से बाकी है। कृपया जल्द जमा करें।\nUPI: {upi}\nधन्यवाद।',
};

const PLACEHOLDER = /\{([^{}]*)\}/g;

export function unknownPlaceholders(wording: string): string[] {
  const names = [...wording.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
  return names.filter((name) => !PLACEHOLDERS.some((known) => known === name));
}

/** One pass, so that a name holding braces stays a name. */
export function fillWording(wording: string, variables: Variables): string {
  const values = new Map(Object.entries(variables));
  return wording.replace(PLACEHOLDER, (whole, name: string) => values.get(name) ?? whole);
}

/** The owner's wording, less a sentence that is only about a UPI id when there is none. */
export function writeText(wording: string, variables: Variables): string {
  const isOnlyAboutUpi = (sentence: string): boolean =>
    sentence.match(PLACEHOLDER)?.join() === '{upi}';
  const sentences = wording.match(/[^.!?।\n]*[.!?।\n]?/g) ?? [];
  const kept = sentences.filter((sentence) => variables.upi !== '' || !isOnlyAboutUpi(sentence));
  return fillWording(kept.join(''), variables).trim();
}

const HINDI_MONTHS = [
  'जनवरी',
  'फ़रवरी',
  'मार्च',
  'अप्रैल',
  'मई',
  'जून',
  'जुलाई',
  'अगस्त',
  'सितंबर',
  'अक्टूबर',
  'नवंबर',
  'दिसंबर',
];
const HINDI_LABELS: [RegExp, string][] = [
  ...MONTH_NAMES.map((name, index): [RegExp, string] => [
    new RegExp(`\\b(${name}|${name.slice(0, 3)})\\b`, 'g'),
    HINDI_MONTHS[index] ?? name,
  ]),
  [/^Instalment (\d+) of (\d+)$/, 'किस्त $1/$2'],
  [/^One-time fee$/, 'कोर्स'],
  [/^Opening balance$/, 'पिछले महीनों'],
];

const inLanguage = (label: string, language: Language): string =>
  language === 'en'
    ? label.replace(/^Opening balance$/, 'earlier dues')
    : HINDI_LABELS.reduce((text, [english, hindi]) => text.replace(english, hindi), label);

const MOST_NAMED = 3;

function listOf(items: string[], language: Language): string {
  const distinct = [...new Set(items)];
  const more = distinct.length - MOST_NAMED;
  if (more <= 1) return distinct.join(', ');
  return `${distinct.slice(0, MOST_NAMED).join(', ')} ${language === 'en' ? `and ${more} more` : `और ${more} अन्य`}`;
}

export interface QuotedDue {
  studentName: string;
  periodLabel: string;
  /** Given when the student has several fees. */
  feeName?: string;
  unsettled: Money;
  payBy: Day;
}

/** A text about just one of a student's fees names it: the payer may have paid the other. */
function periodsOf(dues: readonly QuotedDue[], language: Language): string {
  const labels = dues.map((due) => inLanguage(due.periodLabel, language));
  const periods = listOf(labels, language);
  const [feeName, ...otherFees] = new Set(dues.map((due) => due.feeName));
  // A hyphen, as the app's middle dot is outside the SMS alphabet and would cost a second part.
  return feeName && otherFees.length === 0 ? `${periods} - ${feeName}` : periods;
}

export interface TextFacts {
  /** Oldest first, and at least one. */
  dues: readonly QuotedDue[];
  today: Day;
  language: Language;
  channel: 'sms' | 'whatsapp';
  payerName: string;
  institute: { senderName: string; upiId: string; currency: Currency };
}

/** Which wording fits, and what goes into it. A date still ahead leads, as the one to act on. */
export function prepareText(facts: TextFacts): {
  key: WordingKey;
  variables: Variables;
  amount: Money;
} {
  const { dues, today, language, institute } = facts;
  const dates = dues.map(({ payBy }) => payBy).sort();
  const date = dates.find((payBy) => payBy >= today) ?? dates[0] ?? today;
  const stage: Stage = date === today ? 'today' : date > today ? 'before' : 'overdue';
  const amount = sumOf(dues, (due) => due.unsettled);
  const variables: Variables = {
    sender: institute.senderName,
    payer: facts.payerName.replace(/\s+/g, ' ') || (language === 'en' ? 'Parent' : 'अभिभावक'),
    students: listOf(
      dues.map((due) => due.studentName),
      language,
    ),
    period: periodsOf(dues, language),
    amount: formatMoney(amount, institute.currency, facts.channel === 'sms' ? 'plain' : 'symbol'),
    date: inLanguage(formatShortDay(date), language),
    upi: institute.upiId,
  };
  return { key: `${stage}.${language}`, variables, amount };
}

/** Sample values for the preview of a wording, and for a test message. */
export function sampleVariables(
  key: WordingKey,
  facts: Pick<TextFacts, 'today' | 'channel' | 'institute'>,
): Variables {
  const [stage, language] = key.split('.') as [Stage, Language];
  const payBy = addDays(facts.today, { before: 3, today: 0, overdue: -3 }[stage]);
  const due = {
    studentName: 'Sample Student',
    periodLabel: formatMonth(monthOf(payBy)),
    unsettled: 150_000,
    payBy,
  };
  return prepareText({ ...facts, dues: [due], language, payerName: '' }).variables;
}
