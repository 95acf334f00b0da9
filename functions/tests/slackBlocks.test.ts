import { expect, test } from "vitest";
import { buildSection, escapeText, formatLink } from "../providers/slack/blocks";

test("escapes the control characters of mrkdwn", () => {
  expect(escapeText("<!channel> & <https://a.example|b>")).toBe(
    "&lt;!channel&gt; &amp; &lt;https://a.example|b&gt;",
  );
});

test("truncates before escaping, so that no entity is cut", () => {
  expect(escapeText("&&&&", 3)).toBe("&amp;&amp;…");
});

test("a URL cannot end its link", () => {
  expect(formatLink("https://a.example/|x><!here", "Join")).toBe(
    "<https://a.example/%7Cx&gt;&lt;!here|Join>",
  );
});

test("a section omits the lines past Slack's limit", () => {
  const line = "x".repeat(1400);

  expect(buildSection(line, line, line).text?.text).toBe(`${line}\n${line}`);
});

test("a section turns off Slack's detection of bare mentions", () => {
  expect(buildSection("@channel").text).toMatchObject({ verbatim: true });
});
