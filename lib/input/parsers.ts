import { isExists } from 'date-fns/isExists';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { ParseResult } from './parseResult';

const MAX_EURO_CENTS = 1_000_000_00;
const MIN_YEAR = 1900;
// Shorter numbers are service codes, such as 112 or 116117, or lack their area code.
const MIN_NATIONAL_NUMBER_LENGTH = 7;

export function parsePostcode(text: string): ParseResult<string> {
  const postcode = text.replace(/\s/g, '').replace(/^DE?-/i, '');
  return /^\d{5}$/.test(postcode) ? { value: postcode } : { error: 'invalid_postcode' };
}

/** Returns a German phone number in E.164 format. */
export function parsePhone(text: string): ParseResult<string> {
  const phone = parsePhoneNumberFromString(text, 'DE');
  if (phone && phone.countryCallingCode !== '49') return { error: 'foreign_phone' };
  const hasPrefix = /^\D*0|^[^\d+]*\+/.test(text);
  if (!hasPrefix || !phone?.isValid() || phone.nationalNumber.length < MIN_NATIONAL_NUMBER_LENGTH) {
    return { error: 'invalid_phone' };
  }
  return { value: phone.number };
}

/**
 * Returns cents. A dot before three digits separates thousands, and before one or two, decimals.
 * A comma separates thousands only before a decimal dot, because `12,500` can be a mistyped `12,50`.
 */
export function parseEuro(text: string): ParseResult<number> {
  const amount = text
    .replace(/\s|€|eur(os?)?/gi, '')
    .replace(/,[-–]*$/, '')
    .replace(/,(?=\d{3}\.\d{1,2}$)/, '');
  if (/^\d+,\d{3}$/.test(amount)) return { error: 'ambiguous_amount' };
  const match = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:[,.](\d{1,2}))?$/.exec(amount);
  if (!match) return { error: 'invalid_amount' };
  const [, euros = '', decimals = ''] = match;
  const cents = Number(euros.replaceAll('.', '')) * 100 + Number(decimals.padEnd(2, '0'));
  return cents > MAX_EURO_CENTS ? { error: 'amount_too_large' } : { value: cents };
}

/** Accepts day, month and year with any separator or as eight digits, and ISO dates. Returns an ISO date. */
export function parseDate(text: string): ParseResult<string> {
  const date = text.trim().replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3.$2.$1');
  const match =
    /^(\d{1,2})[.,/\s-]+(\d{1,2})[.,/\s-]+(\d+)$/.exec(date) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(date);
  if (!match) return { error: 'invalid_date' };
  const [, day = '', month = '', year = ''] = match;
  // A two-digit year is ambiguous: 27 can be a birth year or the current year.
  if (year.length !== 4) return { error: 'incomplete_year' };
  if (Number(year) < MIN_YEAR || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return { error: 'nonexistent_date' };
  }
  return { value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}

/** Accepts `9`, `9:30`, `9.30 Uhr` and `0930`. Returns `HH:mm`. */
export function parseTime(text: string): ParseResult<string> {
  const match = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/.exec(text.replace(/\s|uhr/gi, ''));
  if (!match) return { error: 'invalid_time' };
  const [, hour = '', minute = '00'] = match;
  return { value: `${hour.padStart(2, '0')}:${minute}` };
}

/** Checks a Krankenversichertennummer (§ 290 SGB V). It does not apply to a private policy number. */
export function parseInsuranceNumber(text: string): ParseResult<string> {
  const insuranceNumber = removeSeparators(text);
  if (!/^[A-Z]\d{9}$/.test(insuranceNumber)) return { error: 'invalid_insurance_number' };
  const letterIndex = parseInt(insuranceNumber.charAt(0), 36) - 9;
  const digits = [...(String(letterIndex).padStart(2, '0') + insuranceNumber.slice(1, 9))].map(Number);
  const checksum = digits
    .map((digit, index) => digit * (index % 2 === 0 ? 1 : 2))
    .reduce((sum, product) => sum + Math.floor(product / 10) + (product % 10), 0);
  const isValid = checksum % 10 === Number(insuranceNumber.charAt(9));
  return isValid ? { value: insuranceNumber } : { error: 'insurance_number_check_digit' };
}

export function parseIban(text: string): ParseResult<string> {
  const iban = removeSeparators(text).replace(/^IBAN:?/, '');
  const pattern = iban.startsWith('DE') ? /^DE\d{20}$/ : /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
  if (!pattern.test(iban)) return { error: 'invalid_iban' };
  // ISO 13616: the number exceeds 2^53, so it is reduced one character at a time.
  const remainder = [...(iban.slice(4) + iban.slice(0, 4))].reduce(
    (rest, character) => Number(`${rest}${parseInt(character, 36)}`) % 97,
    0,
  );
  return remainder === 1 ? { value: iban } : { error: 'iban_check_digits' };
}

function removeSeparators(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}
