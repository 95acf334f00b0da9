import { createHash } from "node:crypto";
import type { InputBlock, KnownBlock, PlainTextInput } from "@slack/types";
import escapeHtml from "escape-html";
import type { FakeSlackTeam } from "./createFakeSlackTeam";
import { renderBlock } from "./renderBlocks";
import { renderDocument } from "./renderDocument";
import type { FakeSlackMessage, OpenView } from "./teamState";

const POLL_INTERVAL_MS = 500;

const VISIBILITY_LABELS = {
  ephemeral: "Only visible to you",
  direct: "Direct message",
  channel: "Visible to everyone",
};

/** Changes whenever the app changes what `userId` sees. The page then reloads. */
export const getPageVersion = (team: FakeSlackTeam, userId: string): string =>
  createHash("sha256")
    .update(JSON.stringify([team.listMessages(userId), team.state.openViews.get(userId)?.view]))
    .digest("hex");

const renderMessage = ({ id, visibility, text, blocks }: FakeSlackMessage): string =>
  `<article><b>Ringnote</b> <small>${VISIBILITY_LABELS[visibility]}</small><form method="post">
  <input type="hidden" name="action" value="button"><input type="hidden" name="messageId" value="${id}">
  ${blocks.map(renderBlock).join("") || escapeHtml(text)}</form></article>`;

const renderInput = (
  { block_id: name = "", label, hint, optional, element }: InputBlock,
  { values, errors }: OpenView,
): string =>
  `<label>${escapeHtml(label.text)} <small>${optional ? "(optional)" : ""}</small>
  <input name="${name}" value="${escapeHtml(values[name] ?? "")}" maxlength="${(element as PlainTextInput).max_length}">
  <small>${escapeHtml(hint?.text ?? "")}</small><small class="error">${escapeHtml(errors[name] ?? "")}</small></label>`;

/** The submit button is first in the document, so that Enter presses it. */
const renderView = (openView: OpenView): string => {
  const { title, blocks, submit, close } = openView.view;
  const body = (blocks as KnownBlock[]).map((block) =>
    block.type === "input" ? renderInput(block, openView) : renderBlock(block),
  );
  return `<div class="backdrop"><form method="post" role="dialog" class="dialog"><h2>${escapeHtml(title.text)}</h2>${body.join("")}
  <footer>${submit ? `<button name="action" value="submit" class="primary" style="order: 1">${escapeHtml(submit.text)}</button>` : ""}
  <button name="action" value="close">${escapeHtml(close?.text ?? "Close")}</button></footer></form></div>`;
};

export const renderChatPage = (team: FakeSlackTeam, userId: string): string => {
  const { name, users, openViews, installation } = team.state;
  const openView = openViews.get(userId);
  const userLinks = users.map(
    (user) =>
      `<a href="${team.chatPageUrl}/${user.id}" ${user.id === userId ? 'aria-current="page"' : ""}>${escapeHtml(user.name)}</a>`,
  );
  const placeholder = installation
    ? "/ringnote help"
    : "Ringnote is not installed. Connect Slack under Team in the app.";
  return renderDocument(
    `${name} · Slack stand-in`,
    `<nav><h2>${escapeHtml(name)}</h2><small>Slack stand-in. Chat as:</small>${userLinks.join("")}</nav>
    <main><div class="messages"><div>${team.listMessages(userId).map(renderMessage).join("")}</div></div>
    <form method="post" class="composer"><input name="text" aria-label="Message" placeholder="${placeholder}" autocomplete="off" ${openView ? "" : "autofocus"}>
    <button name="action" value="command" class="primary">Send</button></form></main>
    ${openView ? renderView(openView) : ""}
    <script>
      setInterval(async () => {
        const version = await (await fetch("?version")).text();
        if (version !== "${getPageVersion(team, userId)}" && !isSubmitting) location.reload();
      }, ${POLL_INTERVAL_MS});
      let isSubmitting = false;
      addEventListener("submit", () => (isSubmitting = true));
    </script>`,
  );
};
