// The views of the web deletion page. Each takes i18next's `t` and returns the page's body.
import { html } from '../core/renderPage.js';

function renderError(t, errorCode) {
  return (
    errorCode &&
    html`<p class="error" role="alert">
      ${t([`pages.deleteAccount.errors.${errorCode}`, 'pages.deleteAccount.errors.UNKNOWN'])}
    </p>`
  );
}

export function renderAddressForm(t, { address = '', errorCode }) {
  return html`<h1>${t('pages.deleteAccount.title')}</h1>
    <p>${t('pages.deleteAccount.introduction')}</p>
    ${renderError(t, errorCode)}
    <form method="post">
      <label for="address">${t('pages.deleteAccount.addressLabel')}</label>
      <input
        id="address"
        name="address"
        value="${address}"
        autocomplete="username"
        autocapitalize="none"
        aria-describedby="addressHint"
        required
      />
      <p id="addressHint" class="caption">${t('pages.deleteAccount.addressHint')}</p>
      <button class="button">${t('pages.deleteAccount.sendCode')}</button>
    </form>`;
}

export function renderCodeForm(t, { address, errorCode }) {
  return html`<h1>${t('pages.deleteAccount.title')}</h1>
    <p>${t('pages.deleteAccount.codeSent', { address })}</p>
    ${renderError(t, errorCode)}
    <form method="post">
      <input type="hidden" name="address" value="${address}" />
      <label for="code">${t('pages.deleteAccount.codeLabel')}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <p class="caption">${t('pages.deleteAccount.warning')}</p>
      <button class="button">${t('pages.deleteAccount.confirm')}</button>
    </form>
    <form method="post">
      <input type="hidden" name="address" value="${address}" />
      <button class="button secondary">${t('pages.deleteAccount.resendCode')}</button>
    </form>`;
}

export function renderResult(t, { isDeleted, address, supportEmail }) {
  const key = `pages.deleteAccount.${isDeleted ? 'deleted' : 'noAccount'}`;
  return html`<h1>${t(`${key}.title`)}</h1>
    <p>${t(`${key}.message`, { address })}</p>
    <p class="caption">${t('pages.deleteAccount.support', { supportEmail })}</p>`;
}
