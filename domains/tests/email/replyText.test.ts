import { describe, expect, it } from "vitest";
import { extractReplyText } from "../../email/replyText";

describe("extractReplyText", () => {
  it.each([
    ["a prefixed quote", "On Mon, Jan 4, 2027 at 9:12 AM Sam <sam@a.example> wrote:\n> Old"],
    [
      "a wrapped attribution",
      "On Jan 4, 2027, at 9:12, Sam Rivera\n<sam@a.example>\nwrote:\n\n> Old",
    ],
    [
      "an attribution in an unknown language",
      "2027. 1. 4. 9:12 Sam <sam@a.example> rakstīja:\n> Old",
    ],
    ["an attribution above unprefixed history", "On Jan 4, 2027, Sam Rivera wrote:\n\nOld"],
    ["an Outlook header block", "________\nFrom: Sam\nSent: Monday\nTo: Mei\nSubject: Hi\n\nOld"],
    ["a German header block", "Von: Sam\nGesendet: Montag\nAn: Mei\n\nOld"],
    ["an original-message separator", "-----Original Message-----\nOld"],
    [
      "a forwarded message",
      "---------- Forwarded message ---------\nFrom: Sam\nDate: Monday\n\nOld",
    ],
    ["a signature", "-- \nMei Chen\nHalden Foods"],
    ["a device footer", "Sent from my iPhone"],
  ])("removes %s", (_name, suffix) => {
    expect(extractReplyText({ text: `New text.\n\n${suffix}` })).toBe("New text.");
  });

  it("keeps answers between quoted lines", () => {
    const text = "On Jan 4, 2027, Sam wrote:\n> Seats?\nForty.\n> Start?\nMarch.";
    expect(extractReplyText({ text })).toBe("Forty.\nMarch.");
  });

  it("keeps a postscript below the signature", () => {
    const text = "Looks fine.\n\nBest regards,\nMei\n\nP.S. Corvane called.";
    expect(extractReplyText({ text })).toBe("Looks fine.\n\nP.S. Corvane called.");
  });

  it("keeps new text that resembles a header block", () => {
    const text = "The trip:\nFrom: Oslo\nTo: Bergen\nSeats: 2";
    expect(extractReplyText({ text })).toBe(text);
  });

  it("keeps a line that introduces a list with a date and time", () => {
    const text = "Agenda for 4 March 2027 at 10:00:\nPricing";
    expect(extractReplyText({ text })).toBe(text);
  });

  it("reads an HTML body when the text part is blank", () => {
    const html =
      "<p>Yes &amp; <a href='https://a.example'>soon</a></p><blockquote>Old</blockquote>";
    expect(extractReplyText({ text: " ", html })).toBe("Yes & soon");
  });

  it("returns an empty string for a message without a body", () => {
    expect(extractReplyText({})).toBe("");
  });

  it("limits the result for lines that make the parser's expressions backtrack", () => {
    const text = "abc. skrev On 2027 from < wrote\n".repeat(50_000);
    expect(extractReplyText({ text }).length).toBeLessThanOrEqual(20_000);
  });

  it("reads deeply nested HTML without overflowing the stack", () => {
    expect(extractReplyText({ html: `<p>Top</p>${"<div>".repeat(20_000)}` })).toContain("Top");
  });
});

it("reads no HTML past the limit of open elements", () => {
  const html = `<p>Top</p>${"<div>".repeat(501)}${"</div>".repeat(501)}<p>Bottom</p>`;

  expect(extractReplyText({ html })).not.toContain("Bottom");
});
