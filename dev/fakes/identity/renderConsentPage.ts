import escapeHtml from "escape-html";
import type { ConsentDecision, FakeAccount } from "./fakeAccount";

const MAX_LISTED_ACCOUNT_COUNT = 8;

const STYLE = `
  body { font: 16px/1.4 system-ui; max-width: 360px; margin: 32px auto; padding: 0 16px; }
  h1 { font-size: 22px; } small { color: #555; }
  label, button, input[type=email] { display: block; box-sizing: border-box; width: 100%; }
  label { padding: 6px 0; }
  button, input[type=email] { margin-top: 8px; padding: 12px; font: inherit; border-radius: 8px;
    border: 1px solid #888; background: white; }
  button[value=allow] { background: #1a56db; border-color: #1a56db; color: white; }`;

const SIGN_IN_BUTTONS: [ConsentDecision, string][] = [
  ["allow", "Allow"],
  ["deny", "Deny"],
];

const CONNECTION_BUTTONS: [ConsentDecision, string][] = [
  ...SIGN_IN_BUTTONS,
  ["allow_mail", "Share mail only"],
  ["allow_calendar", "Share calendar only"],
  ["require_admin_approval", "Needs administrator approval"],
];

const renderAccount = ({ email, name }: FakeAccount, index: number): string =>
  `<label><input type="radio" name="account" value="${escapeHtml(email)}"
    ${index === 0 ? "checked" : ""}> ${escapeHtml(name)} <small>${escapeHtml(email)}</small></label>`;

/** The form posts to the page's own URL, which keeps the authorization request. */
export const renderConsentPage = (page: {
  displayName: string;
  accounts: FakeAccount[];
  requestsServices: boolean;
}): string => `<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width">
<title>${page.displayName} stand-in</title><style>${STYLE}</style>
<h1>Choose a ${page.displayName} account</h1>
<p>Ringnote asks to ${page.requestsServices ? "read your mail and calendar" : "sign you in"}.
<small>This is a local stand-in for ${page.displayName}.</small></p>
<form method="post">
${page.accounts.slice(0, MAX_LISTED_ACCOUNT_COUNT).map(renderAccount).join("")}
<label>Use another account <input type="email" name="otherAccount"></label>
${(page.requestsServices ? CONNECTION_BUTTONS : SIGN_IN_BUTTONS)
  .map(([decision, label]) => `<button name="decision" value="${decision}">${label}</button>`)
  .join("")}
</form></html>`;
