import { asciiDigits } from './money';

interface SearchTerms {
  /** All must occur in the name, the payer or the phone, in any order. */
  words: string[];
  /** Set when the search reads as a phone, or part of one, however it was spaced. */
  digits: string | null;
}

export function searchTerms(typed: string): SearchTerms {
  const plain = typed.toLowerCase();
  const digits = asciiDigits(plain)
    .replace(/[\s().+-]/g, '')
    .replace(/^0+/, '');
  return {
    words: plain.split(/\s+/).filter(Boolean),
    digits: /^\d+$/.test(digits) ? digits : null,
  };
}

type Searched = Record<'name' | 'payerName' | 'payerPhone', string>;

/** The server's search, for students kept on the device. */
export function studentMatcher(typed: string): (student: Searched) => boolean {
  const { words, digits } = searchTerms(typed);
  return ({ name, payerName, payerPhone }) => {
    const text = `${name}\n${payerName}\n${payerPhone}`.toLowerCase();
    return (digits !== null && text.includes(digits)) || words.every((word) => text.includes(word));
  };
}
