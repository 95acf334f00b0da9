const MAX_URL_LENGTH = 2000;
const URL_PATTERN = /https?:\/\/[^\s"'<>]+/gi;
const CONFERENCE_URL_PATTERN =
  /^https:\/\/([\w-]+\.){0,3}(zoom\.us\/(j|my|w)|meet\.google\.com|teams\.microsoft\.com\/(l\/meetup-join|meet)|webex\.com|whereby\.com|meet\.goto\.com)\/./i;

type JoinUrlSources = {
  /** The provider's own field for the video call. */
  conferenceUrl: string | null | undefined;
  location: string | null | undefined;
  description: string | null | undefined;
};

const findUrls = (text: string): string[] =>
  (text.match(URL_PATTERN) ?? [])
    .filter((url) => url.length <= MAX_URL_LENGTH)
    .map((url) => url.replace(/&amp;/g, "&").replace(/[.,;)\]]+$/, ""));

/**
 * Returns the link that joins the call. Anyone can send an invitation, so only an `https` URL is
 * accepted, and free text contributes only a URL of a known conferencing service.
 */
export const findJoinUrl = (sources: JoinUrlSources): string | null =>
  findUrls(sources.conferenceUrl ?? "").find((url) => url.startsWith("https://")) ??
  findUrls(`${sources.location ?? ""} ${sources.description ?? ""}`).find((url) =>
    CONFERENCE_URL_PATTERN.test(url),
  ) ??
  null;

/** Returns `location` without URLs, which can hold a passcode, or null when nothing remains. */
export const removeUrls = (location: string): string | null =>
  location
    .replace(URL_PATTERN, ";")
    .split(";")
    .map((part) => part.trim())
    .filter((part) => /[^\s,()-]/.test(part))
    .join("; ") || null;
