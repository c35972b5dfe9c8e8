import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value.source;
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

const STYLE = new Markup(`
  *{box-sizing:border-box}
  body{margin:0;min-height:100vh;padding:32px 20px;font:18px/1.55 system-ui,sans-serif;color:#26161C;background:linear-gradient(#A31D48,#5A0F28)}
  header{display:flex;gap:8px;align-items:center;justify-content:center;margin-bottom:24px;color:#FFFAF4;font-size:28px;font-weight:700}
  main{max-width:420px;margin:auto;padding:48px 24px 28px;border-radius:120px 120px 26px 26px;background:#FFFAF4;text-align:center;overflow-wrap:anywhere}
  h1{margin:0 12px 12px;font-size:26px;line-height:1.35}
  p{margin:12px 0}
  a{color:#A31D48}
  label{display:block;margin:16px 0 6px;font-weight:600;text-align:left}
  input{width:100%;min-height:52px;padding:0 16px;border:1px solid #6B5A60;border-radius:14px;font:inherit}
  .button{display:block;width:100%;margin-top:16px;padding:13px 20px;border:0;border-radius:28px;background:#A31D48;color:#FFF;font:inherit;font-weight:600;text-decoration:none}
  .button.secondary{background:#FBE9EE;color:#A31D48}
  .code{margin:20px 0;padding:18px 8px;border:1px dashed #F2A11B;border-radius:20px;background:#FFF;font-size:32px;font-weight:700;letter-spacing:3px;user-select:all}
  .caption{color:#6B5A60;font-size:15px}
  .error{padding:12px;border-radius:14px;background:#FCE8E6;color:#B3261E}
`);

const LOGO = new Markup(
  '<svg width="44" height="44" viewBox="0 0 64 64" aria-hidden="true"><path d="M13 56V31C13 19 24 16 32 7C40 16 51 19 51 31V56" fill="none" stroke="#FFFAF4" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/><g fill="#F2A11B"><circle cx="20.5" cy="30" r="3.2"/><circle cx="25.5" cy="34.5" r="3.2"/><circle cx="32" cy="36" r="3.2"/><circle cx="38.5" cy="34.5" r="3.2"/><circle cx="43.5" cy="30" r="3.2"/><path d="M32 40C36 43 35.5 48 32 52C28.5 48 28 43 32 40Z"/></g></svg>'
);

/** Returns the `lang` query parameter if it is supported, otherwise the browser's language. */
export function getPageLanguage(request) {
  if (UI_LANGUAGE_CODES.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(...UI_LANGUAGE_CODES) || 'en';
}

/** Sends a branded page without scripts. `body` is the result of an `html` template. */
export function renderPage(response, { languageCode, title, body, status = 200 }) {
  const page = html`<!doctype html>
    <html lang="${languageCode}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:title" content="${title}" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>${LOGO}Toran</header>
        <main>${body}</main>
      </body>
    </html>`;
  response
    .status(status)
    .set({
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy':
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
      'Referrer-Policy': 'no-referrer',
      'Cache-Control': 'no-store',
    })
    .send(page.source);
}
