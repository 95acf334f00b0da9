import escapeHtml from "escape-html";

const STYLE = `
  * { box-sizing: border-box }
  body { display: flex; height: 100vh; margin: 0; color: #1d1c1d; font: 15px/1.47 system-ui }
  a { color: #1264a3; text-decoration: none }
  small { color: #616061; font-size: 13px; font-weight: normal }
  code { padding: 1px 3px; border: 1px solid #ddd; border-radius: 3px; background: #f6f6f6; color: #c01343; font-size: 12px }
  blockquote { margin: 2px 0 4px; padding-left: 12px; border-left: 4px solid #ddd }
  h3 { margin: 6px 0 0; font-size: 18px }
  hr { border: 0; border-top: 1px solid #ddd }
  button { padding: 5px 12px; border: 1px solid #bbb; border-radius: 6px; background: #fff; font: bold 13px system-ui; cursor: pointer }
  button.primary { border-color: #007a5a; background: #007a5a; color: #fff }
  input, select { width: 100%; padding: 9px 12px; border: 1px solid #999; border-radius: 6px; font: 15px system-ui }
  label { display: block; margin: 12px 0; font-weight: bold }
  nav { flex: 0 0 220px; padding: 8px; background: #3f0e40; color: #fff }
  nav > * { display: block; margin: 0; padding: 5px 12px; border-radius: 6px; color: #e8dfe8 }
  nav [aria-current] { background: #1164a3; color: #fff }
  main { display: flex; flex: 1; flex-direction: column; min-width: 0 }
  .messages { display: flex; flex: 1; flex-direction: column-reverse; overflow-y: auto }
  article { max-width: 760px; padding: 10px 24px; overflow-wrap: anywhere }
  .block { display: flex; gap: 8px; align-items: start; margin: 8px 0 }
  .text { flex: 1; white-space: pre-wrap }
  .fields { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin: 8px 0 }
  .composer { display: flex; gap: 8px; padding: 12px 24px 24px }
  .backdrop { position: fixed; inset: 0; display: flex; overflow-y: auto; background: #0009 }
  .dialog { width: 520px; margin: auto; padding: 4px 24px 24px; border-radius: 10px; background: #fff }
  .dialog footer { display: flex; gap: 8px; justify-content: end; margin-top: 20px }
  .dialog footer button { padding: 9px 16px }
  .error { display: block; color: #c01343 }`;

export const renderDocument = (title: string, body: string): string =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <title>${escapeHtml(title)}</title><style>${STYLE}</style><body>${body}</body></html>`;
