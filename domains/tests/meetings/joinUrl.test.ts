import { expect, test } from "vitest";
import { findJoinUrl, removeUrls } from "../../meetings/joinUrl";

const NO_SOURCES = { conferenceUrl: null, location: null, description: null };

test("the provider's conference link wins over a link in the description", () => {
  const conferenceUrl = "https://video.acme.example/room";
  const description = "https://acme.zoom.us/j/123";
  expect(findJoinUrl({ ...NO_SOURCES, conferenceUrl, description })).toBe(conferenceUrl);
});

test.each([
  ["Join at https://acme.zoom.us/j/123?pwd=abc.", "https://acme.zoom.us/j/123?pwd=abc"],
  ['<a href="https://zoom.us/j/1?a=1&amp;b=2">Join</a>', "https://zoom.us/j/1?a=1&b=2"],
  [
    "Join<https://teams.microsoft.com/l/meetup-join/19%3a>",
    "https://teams.microsoft.com/l/meetup-join/19%3a",
  ],
  [
    "Agenda: https://docs.example/a then https://meet.google.com/abc-defg-hij",
    "https://meet.google.com/abc-defg-hij",
  ],
])("finds the join link in %s", (description, expectedUrl) => {
  expect(findJoinUrl({ ...NO_SOURCES, description })).toBe(expectedUrl);
});

test.each([
  "https://zoom.us.other.example/j/123",
  "https://notzoom.us/j/123",
  "http://zoom.us/j/123",
])("does not treat %s in a description as a join link", (description) => {
  expect(findJoinUrl({ ...NO_SOURCES, description })).toBeNull();
});

test("a conference link must use https", () => {
  expect(findJoinUrl({ ...NO_SOURCES, conferenceUrl: "tel:+14155550100" })).toBeNull();
});

test.each([
  ["Boardroom; https://acme.zoom.us/j/123?pwd=abc", "Boardroom"],
  ["https://acme.zoom.us/j/123?pwd=abc", null],
  ["12 Main St, Springfield", "12 Main St, Springfield"],
])("the location %s is stored as %s", (location, expectedLocation) => {
  expect(removeUrls(location)).toBe(expectedLocation);
});
