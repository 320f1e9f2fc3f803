import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `0341 1234567` for the E.164 number `+493411234567`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatNational() ?? phoneNumber;
}
