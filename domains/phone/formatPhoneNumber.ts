import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/max";

/** Formats `e164` for display: in national format when it has the calling code of `region`. */
export const formatPhoneNumber = (e164: string, region: CountryCode): string => {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.countryCallingCode === getCountryCallingCode(region)
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
};
