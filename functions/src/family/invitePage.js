import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { formatInviteCode, parseInviteCode } from '@toran/domain/inviteCode';

import { getPageLanguage, html, renderPage } from '../core/renderPage.js';
import { getTranslator } from '../core/translate.js';

function renderLanguageLinks(code, currentLanguageCode) {
  const links = UI_LANGUAGE_CODES.filter(languageCode => languageCode !== currentLanguageCode).map(
    languageCode => {
      const name = new Intl.DisplayNames(languageCode, { type: 'language' }).of(languageCode);
      const query = new URLSearchParams({ code, lang: languageCode });
      return html`<a href="?${query}" lang="${languageCode}" style="padding:8px">${name}</a>`;
    }
  );
  return html`<nav style="display:flex;flex-wrap:wrap;justify-content:center;margin-bottom:12px">
    ${links}
  </nav>`;
}

function renderStoreLinks(t, { iosStoreUrl, androidStoreUrl }) {
  return [
    [androidStoreUrl, t('pages.invite.getAndroid')],
    [iosStoreUrl, t('pages.invite.getIos')],
  ].map(([url, label]) => url && html`<a class="button secondary" href="${url}">${label}</a>`);
}

function renderInvite(t, { code, languageCode, config }) {
  return html`${renderLanguageLinks(code, languageCode)}
    <h1>${t('pages.invite.title')}</h1>
    <p>${t('pages.invite.message')}</p>
    <div class="code" translate="no">${formatInviteCode(code)}</div>
    <a class="button" href="${config.appLinkBaseUrl}invite/${code}">${t('pages.invite.open')}</a>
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
    const body = renderInvite(t, { code, languageCode, config });
    renderPage(response, { languageCode, title: t('pages.invite.title'), body });
  },
};
