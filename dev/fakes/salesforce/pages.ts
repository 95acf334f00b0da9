import escapeHtml from "escape-html";
import type { StoredRecord } from "./orgState";

const STYLE = `
  body { margin: 0; padding: 24px; background: #f3f3f3; color: #181818; font: 15px system-ui }
  main { max-width: 420px; margin: 24px auto; padding: 24px; background: #fff; border-radius: 8px }
  label { display: grid; gap: 4px; margin: 16px 0 }
  input, button { padding: 12px; border: 1px solid #c9c9c9; border-radius: 4px; font: inherit }
  button[value=allow] { background: #0176d3; color: #fff }
  dt { margin-top: 12px; color: #5c5c5c; font-size: 12px }
  dd { margin: 0; white-space: pre-wrap }
  [role=alert] { color: #ba0517 }`;

const renderPage = (title: string, content: string): string =>
  `<!doctype html><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title>
  <style>${STYLE}</style><main><p>Fake Salesforce</p><h1>${escapeHtml(title)}</h1>${content}</main>`;

/** The form posts to the page's own URL, which holds the authorization request. */
export const renderConsentPage = (username: string, errorMessage = ""): string =>
  renderPage(
    "Allow access?",
    `<p>Ringnote is asking to manage your data and to act for you at any time.</p>
    <form method="post">
      <label>Username<input name="username" value="${escapeHtml(username)}"></label>
      <p role="alert">${escapeHtml(errorMessage)}</p>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>`,
  );

export const renderRecordPage = ({ type, fields }: StoredRecord): string => {
  const rows = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<dt>${escapeHtml(name)}</dt><dd>${escapeHtml(String(value))}</dd>`);
  return renderPage(String(fields.Name ?? fields.Subject ?? type), `<dl>${rows.join("")}</dl>`);
};
