import type {
  Button,
  InputBlock,
  KnownBlock,
  ModalView,
  RichTextBlockElement,
  RichTextElement,
  TextObject,
} from "@slack/types";
import { SlackApiError } from "./teamState";

const MAX_MESSAGE_BLOCK_COUNT = 50;
const MAX_VIEW_BLOCK_COUNT = 100;

const assertValid = (isValid: boolean, description: string): void => {
  if (!isValid) throw new SlackApiError("invalid_blocks", `[ERROR] ${description}`);
};

const validateLength = (name: string, length: number | undefined, maxLength: number): void =>
  assertValid(
    length === undefined || (length > 0 && length <= maxLength),
    `${name} has length ${length}; expected 1 to ${maxLength}`,
  );

const validateUnique = (name: string, ids: (string | undefined)[]): void => {
  const definedIds = ids.filter(Boolean);
  assertValid(new Set(definedIds).size === definedIds.length, `${name} is not unique`);
};

const validatePlainText = (name: string, text: TextObject | undefined, maxLength: number): void => {
  assertValid(!text || text.type === "plain_text", `${name} is not plain_text`);
  validateLength(name, text?.text.length, maxLength);
};

const validateButton = (button: Button): void => {
  assertValid(button.type === "button", `element type "${button.type}" is not supported`);
  validatePlainText("button text", button.text, 75);
  validateLength("action_id", button.action_id?.length, 255);
  validateLength("button value", button.value?.length, 2000);
};

const validateInput = ({ label, hint, element }: InputBlock): void => {
  validatePlainText("input label", label, 2000);
  validatePlainText("input hint", hint, 2000);
  if (element.type !== "plain_text_input")
    return assertValid(false, `input type "${element.type}" is not supported`);
  validateLength("initial_value", element.initial_value?.length, element.max_length ?? 3000);
};

const validateSpan = (span: RichTextElement): void => {
  switch (span.type) {
    case "text":
      return assertValid(span.text !== "", "rich text is empty");
    case "link":
      return assertValid(URL.canParse(span.url) && span.text !== "", "link is not valid");
    case "emoji":
      return assertValid(/^[\w+-]+$/.test(span.name), "emoji name is not valid");
    default:
      return assertValid(false, `rich text type "${span.type}" is not supported`);
  }
};

const validateParagraph = (paragraph: RichTextBlockElement): void => {
  if (paragraph.type !== "rich_text_section" && paragraph.type !== "rich_text_quote") {
    return assertValid(false, `rich text type "${paragraph.type}" is not supported`);
  }
  assertValid(paragraph.elements.length > 0, `${paragraph.type} has no elements`);
  paragraph.elements.forEach(validateSpan);
};

const validateBlock = (block: KnownBlock): void => {
  switch (block.type) {
    case "divider":
      return;
    case "header":
      return validatePlainText("header text", block.text, 150);
    case "section":
      assertValid(!!(block.text ?? block.fields), "section has neither text nor fields");
      validateLength("section text", block.text?.text.length, 3000);
      validateLength("section fields", block.fields?.length, 10);
      block.fields?.forEach(({ text }) => validateLength("field text", text.length, 2000));
      return block.accessory && validateButton(block.accessory as Button);
    case "rich_text":
      assertValid(block.elements.length > 0, "rich_text has no elements");
      return block.elements.forEach(validateParagraph);
    case "context":
      validateLength("context elements", block.elements.length, 10);
      return block.elements.forEach((element) =>
        validateLength("context text", (element as TextObject).text.length, 3000),
      );
    case "actions":
      validateLength("actions elements", block.elements.length, 25);
      validateUnique(
        "action_id",
        block.elements.map(({ action_id }) => action_id),
      );
      return (block.elements as Button[]).forEach(validateButton);
    case "input":
      return validateInput(block);
    default:
      return assertValid(false, `block type "${block.type}" is not supported`);
  }
};

export const validateBlocks = (blocks: KnownBlock[], maxCount = MAX_MESSAGE_BLOCK_COUNT): void => {
  validateLength("blocks", blocks.length, maxCount);
  validateUnique(
    "block_id",
    blocks.map(({ block_id }) => block_id),
  );
  blocks.forEach(validateBlock);
};

export const validateView = (view: ModalView): void => {
  assertValid(view.type === "modal" && !!view.title, "view is not a modal with a title");
  assertValid(
    !!view.submit || view.blocks.every(({ type }) => type !== "input"),
    "view has inputs and no submit",
  );
  for (const name of ["title", "submit", "close"] as const) validatePlainText(name, view[name], 24);
  validateLength("private_metadata", view.private_metadata?.length, 3000);
  validateBlocks(view.blocks as KnownBlock[], MAX_VIEW_BLOCK_COUNT);
};
