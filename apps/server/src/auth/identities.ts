import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'ID';

function phoneNumberOf(identity: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(identity, { defaultCountry: DEFAULT_COUNTRY, extract: false });
}

/** The form that is stored: for a phone number, the international one. */
export function standardIdentity(identity: string): string {
  return phoneNumberOf(identity)?.number ?? identity;
}

/**
 * The forms in which this identity may be stored, the given one first. Older accounts and
 * invitations hold a number as it was typed, and two accounts may hold one number.
 */
export function formsOf(identity: string): string[] {
  const phone = phoneNumberOf(identity);
  if (!phone) return [identity];
  const { countryCallingCode: country, nationalNumber, number } = phone;
  const typed = [`+${country}`, country, ''].flatMap((start) => [
    `${start}${nationalNumber}`,
    `${start}0${nationalNumber}`,
  ]);
  return [...new Set([identity, ...typed.filter((form) => standardIdentity(form) === number)])];
}
