import escapeHtml from "escape-html";
import type { ControlAction, ControlField, ControlLink, ControlPanel, ControlTable } from "./panel";

const STYLE = `
  body { margin: 0 auto; max-width: 1100px; padding: 24px; background: #f5f3ef; color: #1a1b1e; font: 14px system-ui }
  section { margin: 16px 0; padding: 4px 16px 16px; background: #fff; border: 1px solid #e4e1da; border-radius: 12px; overflow-x: auto }
  form { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; padding: 8px 0 }
  label { display: grid; gap: 2px; color: #5c5f66; font-size: 12px }
  input, select, button { padding: 8px 12px; border: 1px solid #e4e1da; border-radius: 8px; font: 14px system-ui }
  button { background: #1d56e8; color: #fff; cursor: pointer }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 6px 8px; border-top: 1px solid #e4e1da; text-align: left; vertical-align: top }
  [role=status] { position: fixed; right: 24px; bottom: 12px; padding: 12px; background: #e8eefe; border-radius: 12px }`;

const renderField = ([name, field]: [string, ControlField]): string => {
  const options = field.options?.map((option) => `<option>${escapeHtml(option)}</option>`);
  const input = options
    ? `<select name="${name}">${options.join("")}</select>`
    : `<input name="${name}" value="${escapeHtml(field.defaultValue ?? "")}">`;
  return `<label>${escapeHtml(field.label)}${input}</label>`;
};

const renderAction = (action: ControlAction, path: string): string =>
  `<form method="post" action="${path}">${Object.entries(action.fields).map(renderField).join("")}
  <button>${escapeHtml(action.label)}</button></form>`;

const renderTable = ({ title, rows }: ControlTable): string => {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const renderRow = (tag: "th" | "td", cells: unknown[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(String(cell ?? ""))}</${tag}>`).join("")}</tr>`;
  const body = rows.map((row) =>
    renderRow(
      "td",
      columns.map((column) => row[column]),
    ),
  );
  return `<h3>${escapeHtml(title)} (${rows.length})</h3><table>${renderRow("th", columns)}${body.join("")}</table>`;
};

const renderLink = ({ label, url }: ControlLink): string =>
  `<p><a href="${escapeHtml(url)}" target="_blank">${escapeHtml(label)}</a></p>`;

const renderPanel = (panel: ControlPanel, panelIndex: number): string =>
  `<section id="panel-${panelIndex}"><h2>${escapeHtml(panel.title)}</h2>
  ${(panel.links ?? []).map(renderLink).join("")}
  ${panel.actions.map((action, index) => renderAction(action, `/actions/${panelIndex}/${index}`)).join("")}
  ${panel.tables.map(renderTable).join("")}</section>`;

export const renderPage = (panels: ControlPanel[], status: string | null): string =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>Ringnote control</title><style>${STYLE}</style>
  <h1>Ringnote control</h1>${status ? `<p role="status">${escapeHtml(status)}</p>` : ""}
  ${panels.map(renderPanel).join("")}</html>`;
