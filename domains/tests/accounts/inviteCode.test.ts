import { describe, expect, it } from "vitest";
import { formatInviteCode, getInviteLink, normalizeInviteCode } from "../../accounts/inviteCode";

describe("normalizeInviteCode", () => {
  it.each([
    ["lower case", "k7qm2xhd"],
    ["the displayed form", formatInviteCode("K7QM2XHD")],
    ["stray spaces and a line break", "  K7QM 2XHD\n"],
    ["a dash that the keyboard replaced", "K7QM–2XHD"],
    ["an invite link", getInviteLink("K7QM2XHD")],
    [
      "a whole invitation",
      `Join Fernhill on Ringnote: ${getInviteLink("K7QM2XHD")} Code K7QM-2XHD`,
    ],
  ])("reads %s", (_description, text) => {
    expect(normalizeInviteCode(text)).toBe("K7QM2XHD");
  });
});
