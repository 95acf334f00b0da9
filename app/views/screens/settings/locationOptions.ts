import { getCountriesForTimezone, getAllTimezones, getCountry } from "countries-and-timezones";
import { groupBy } from "es-toolkit/array/groupBy";
import { getCountries, getCountryCallingCode, type CountryCode } from "libphonenumber-js/max";
import type { Option } from "../../components/option";

const REGION_KEYWORDS: Partial<Record<CountryCode, string[]>> = {
  AE: ["UAE"],
  GB: ["UK", "Great Britain", "England", "Scotland", "Wales"],
  US: ["USA"],
};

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
      keywords: [region, ...(REGION_KEYWORDS[region] ?? [])],
    }))
    .sort(compareLabels);

/** Includes `currentTimezone`, because a phone can report an alias such as `Europe/Oslo`. */
export const listTimezoneOptions = (currentTimezone: string): Option<string>[] => {
  const inhabitedTimezones = Object.values(getAllTimezones())
    .filter(({ countries }) => countries.length > 0)
    .map(({ name }) => name);
  // `Europe/Stockholm` and `US/Pacific` are aliases, so only their names lead to their time zones.
  const aliasesByTimezone = groupBy(
    Object.values(getAllTimezones({ deprecated: true })),
    ({ aliasOf }): string => aliasOf ?? "",
  );
  return [...new Set([currentTimezone, ...inhabitedTimezones])]
    .map((timezone) => ({
      value: timezone,
      label: getTimezoneName(timezone),
      description: getCountriesForTimezone(timezone)
        .map(({ name }) => name)
        .join(", "),
      keywords: aliasesByTimezone[timezone]?.map(({ name }) => getTimezoneName(name)),
    }))
    .sort(compareLabels);
};
