import { foldSearchText } from "@ringnote/domains/shared/searchText";
import { getCountries, type CountryCode } from "libphonenumber-js/max";

const NAME_LOCALES = ["de", "es", "fr", "it", "ja", "nl", "pl", "pt", "sv", "zh", "en"];

/** Names in common use that the locale data does not have. */
const INFORMAL_NAMES: Partial<Record<CountryCode, string[]>> = {
  AE: ["UAE"],
  CZ: ["Czech Republic"],
  GB: ["UK", "GBR", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
  HK: ["Hong Kong"],
  NL: ["Holland", "The Netherlands"],
  TR: ["Turkey"],
  US: ["USA", "United States of America"],
};

const toNameKey = (name: string): string => foldSearchText(name).replace(/[.\s]/g, "");

const buildRegionIndex = (): Map<string, CountryCode> => {
  const displayNames = NAME_LOCALES.map(
    (locale) => new Intl.DisplayNames(locale, { type: "region" }),
  );
  return new Map(
    getCountries().flatMap((region) =>
      [
        region,
        ...displayNames.map((names) => names.of(region) ?? region),
        ...(INFORMAL_NAMES[region] ?? []),
      ].map((name) => [toNameKey(name), region] as const),
    ),
  );
};

let regionsByName: Map<string, CountryCode> | undefined;

/** Returns the region of a free-text country field, or null for a name that is not known. */
export const findCountryRegion = (country: string | null): CountryCode | null => {
  if (!country) return null;
  regionsByName ??= buildRegionIndex();
  return regionsByName.get(toNameKey(country)) ?? null;
};
