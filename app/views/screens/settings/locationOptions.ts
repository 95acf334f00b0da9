import { getCountriesForTimezone, getAllTimezones, getCountry } from "countries-and-timezones";
import { getCountries, getCountryCallingCode, type CountryCode } from "libphonenumber-js/max";
import type { Option } from "../../components/option";

const compareLabels = (first: { label: string }, second: { label: string }): number =>
  first.label.localeCompare(second.label);

/** "US (+1)": a country's full name does not fit in a row. */
export const formatRegion = (region: CountryCode): string =>
  `${region} (+${getCountryCallingCode(region)})`;

/** "Los Angeles" for `America/Los_Angeles`. */
export const getTimezoneName = (timezone: string): string =>
  timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");

export const listRegionOptions = (): Option<CountryCode>[] =>
  getCountries()
    .filter((region) => getCountry(region))
    .map((region) => ({
      value: region,
      label: getCountry(region)?.name ?? region,
      description: `+${getCountryCallingCode(region)}`,
    }))
    .sort(compareLabels);

/** Includes `currentTimezone`, because a phone can report an alias such as `Europe/Oslo`. */
export const listTimezoneOptions = (currentTimezone: string): Option<string>[] => {
  const inhabitedTimezones = Object.values(getAllTimezones())
    .filter(({ countries }) => countries.length > 0)
    .map(({ name }) => name);
  return [...new Set([currentTimezone, ...inhabitedTimezones])]
    .map((timezone) => ({
      value: timezone,
      label: getTimezoneName(timezone),
      description: getCountriesForTimezone(timezone)
        .map(({ name }) => name)
        .join(", "),
    }))
    .sort(compareLabels);
};
