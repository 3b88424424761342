import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { asciiDigits, type Currency } from './money';

/** A number typed with no country code is read as local to the institute's currency. */
function homeCountry(currency: Currency): CountryCode {
  return currency === 'EUR' ? 'IN' : (currency.slice(0, 2) as CountryCode);
}

// The library's small data set takes Indian landlines as valid, and those receive no texts.
const INDIAN_MOBILE = /^[6-9]\d{9}$/;

/** The E.164 form of a phone as people type it, or null if no text could reach it. */
export function normalisePhone(typed: string, currency: Currency = 'INR'): string | null {
  const phone = parsePhoneNumberFromString(asciiDigits(typed).trim(), {
    defaultCountry: homeCountry(currency),
    extract: false,
  });
  if (!phone?.isValid()) return null;
  if (phone.countryCallingCode === '91' && !INDIAN_MOBILE.test(phone.nationalNumber)) return null;
  return phone.number;
}

/** `+91 98765 43210`. An invalid phone is shown as it was typed. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
