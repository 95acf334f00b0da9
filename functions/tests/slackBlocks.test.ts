import { expect, test } from "vitest";
import { buildSearchResults } from "../features/chat/messages/briefMessages";
import { buildProgressView, buildRecordForm } from "../features/chat/messages/recordForm";
import { buildTextMessage, encodeMessage } from "../providers/slack/blocks";
import { buildBold, buildLines, buildQuote, buildRichText } from "../providers/slack/richText";

const MARKUP = "*a* _b_ ~c~ `d` <!here>";
const FORM_VALUES = {
  type: "lead",
  firstName: "",
  lastName: MARKUP,
  company: "",
  email: "",
  phone: "",
} as const;

test.for([
  { name: "a search without results", blocks: buildSearchResults(MARKUP, []).blocks },
  { name: "a refusal", blocks: buildTextMessage(MARKUP).blocks },
  { name: "a form's problem", blocks: buildRecordForm(FORM_VALUES, { problem: MARKUP }).blocks },
  { name: "the progress view", blocks: buildProgressView(FORM_VALUES).blocks },
])("$name holds users' text unchanged and outside mrkdwn", ({ blocks }) => {
  expect(JSON.stringify(blocks)).toContain(MARKUP);
  expect(JSON.stringify(blocks)).not.toContain("mrkdwn");
});

test("a notification's text has no mention, link or formatting", () => {
  expect(encodeMessage(buildTextMessage("<!channel> & *b*"))).toMatchObject({
    text: "&lt;!channel&gt; &amp; *b*",
    mrkdwn: false,
  });
});

test("empty spans and lines are omitted", () => {
  expect(buildLines("", [buildBold(""), "a"], "", "b").elements).toMatchObject([
    { elements: [{ text: "a" }, { text: "\n" }, { text: "b" }] },
  ]);
});

test("an empty quote is omitted", () => {
  expect(buildRichText(buildQuote(""), buildQuote("a")).elements).toHaveLength(1);
});
