import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { formatInviteCode, parseInviteCode } from '@toran/domain/inviteCode';

import { getPageLanguage, html, renderPage } from '../core/renderPage.js';
import { getTranslator } from '../core/translate.js';

const LANGUAGE_LINK_STYLE =
  'padding:9px 4px;border-radius:24px;font-size:17px;text-decoration:none';
const LANGUAGE_LIST_STYLE =
  'display:grid;grid-template-columns:repeat(auto-fit,minmax(80px,1fr));gap:8px;margin:16px 0 24px';

function renderLanguageLinks(code, currentLanguageCode) {
  const links = UI_LANGUAGE_CODES.map(languageCode => {
    const name = new Intl.DisplayNames(languageCode, { type: 'language' }).of(languageCode);
    const query = new URLSearchParams({ code, lang: languageCode });
    const isCurrent = languageCode === currentLanguageCode;
    const colors = isCurrent ? 'background:#A31D48;color:#FFF' : 'background:#F6EEE4;color:#26161C';
    const style = `${LANGUAGE_LINK_STYLE};${colors}`;
    return html`<a
      href="?${query}"
      lang="${languageCode}"
      aria-current="${String(isCurrent)}"
      style="${style}"
      >${name}</a
    >`;
  });
  return html`<nav style="${LANGUAGE_LIST_STYLE}">${links}</nav>`;
}

function renderStoreLinks(t, { iosStoreUrl, androidStoreUrl }) {
  return [
    [androidStoreUrl, t('pages.invite.getAndroid')],
    [iosStoreUrl, t('pages.invite.getIos')],
  ].map(([url, label]) => url && html`<a class="button secondary" href="${url}">${label}</a>`);
}

function renderInvite(t, { code, languageCode, appUrl, config }) {
  return html`${renderLanguageLinks(code, languageCode)}
    <h1>${t('pages.invite.title')}</h1>
    <p>${t('pages.invite.message')}</p>
    <div class="code" translate="no">${formatInviteCode(code)}</div>
    <a class="button" href="${appUrl}">${t('pages.invite.open')}</a>
    <p class="caption">${t('pages.invite.installHint')}</p>
    ${renderStoreLinks(t, config)}`;
}

/** Checks only the form of the code. A lookup would let anyone guess codes without a throttle. */
export const invite = {
  handleRequest(request, response, { config }) {
    const languageCode = getPageLanguage(request);
    const t = getTranslator(languageCode);
    const code = parseInviteCode(request.query.code);
    if (!code) {
      const title = t('pages.invite.invalidTitle');
      const body = html`<h1>${title}</h1>
        <p>${t('pages.invite.invalidMessage')}</p>`;
      renderPage(response, { languageCode, title, body, status: 404 });
      return;
    }
    // Only an explicit selection is passed on: the browser's language must not override the app's.
    const languageQuery = request.query.lang === languageCode ? `?lang=${languageCode}` : '';
    const appUrl = `${config.appLinkBaseUrl}invite/${code}${languageQuery}`;
    const body = renderInvite(t, { code, languageCode, appUrl, config });
    renderPage(response, { languageCode, title: t('pages.invite.title'), body });
  },
};
