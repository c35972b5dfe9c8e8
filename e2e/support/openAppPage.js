import { createRequire } from 'node:module';
import { getStackConfig } from '../../dev/stack/stackConfig.js';
import { getTranslator, VARIANTS } from './variants.js';

// mobile/ is not an ES module package, so Playwright compiles its files to CommonJS.
const require = createRequire(import.meta.url);
const { getFontStyle, getMaxFontScale } = require('../../mobile/src/styles/getFontStyle.js');
const { TYPOGRAPHY } = require('../../mobile/src/styles/theme.js');

const APP_LOAD_TIMEOUT_MS = 180_000;
const DEFAULT_PERMISSIONS = ['camera', 'microphone', 'clipboard-read', 'clipboard-write'];

const variantByPage = new WeakMap();

export function getPageVariant(page) {
  return variantByPage.get(page) ?? VARIANTS.default;
}

// Runs in the browser. dev/app/index.js reads these globals.
function setLaunchOptions({ portOffset, signInToken }) {
  globalThis.TORAN_PORT_OFFSET = portOffset;
  // After a reload, the app must restore the session itself.
  if (signInToken && !sessionStorage.getItem('hasLaunched')) {
    globalThis.TORAN_SIGN_IN_TOKEN = signInToken;
    sessionStorage.setItem('hasLaunched', 'true');
  }
}

// As on a phone, text scales up to the limit of its typography, and icon glyphs do not scale.
function createTextScaleCss(variant) {
  const { textScalePercent, viewport } = variant;
  const sampleTexts = ['Toran', getTranslator(variant)('app.languageName')];
  const limitRules = Object.keys(TYPOGRAPHY)
    .flatMap(name =>
      sampleTexts.map(text => ({
        ...getFontStyle(name, text),
        maxFontScale: getMaxFontScale(name, text, viewport.width),
      }))
    )
    // Where two typographies have the same metrics, the last rule applies the larger limit.
    .sort((first, second) => first.maxFontScale - second.maxFontScale)
    .map(({ fontFamily, fontWeight, fontSize, lineHeight, maxFontScale }) => {
      const percent = Math.min(textScalePercent, Math.round(maxFontScale * 100));
      const selector = [
        fontWeight ? `font-weight: ${fontWeight}` : fontFamily,
        `font-size: ${fontSize}px`,
        `line-height: ${lineHeight}px`,
      ]
        .map(declaration => `[style*='${declaration}']`)
        .join('');
      return `${selector} { text-size-adjust: ${percent}% !important; }`;
    });
  return [
    `body, input, textarea { text-size-adjust: ${textScalePercent}% !important; }`,
    ...limitRules,
    `[style*='Ionicons' i] { text-size-adjust: 100% !important; }`,
  ].join('\n');
}

// Runs in the browser.
function adoptStyleSheet(css) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets.push(styleSheet);
}

/** Returns a browser context that emulates a phone with the settings of `variant`. */
export function createPhoneContext(browser, { variant = VARIANTS.default, permissions }) {
  return browser.newContext({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: variant.locale,
    timezoneId: 'Europe/London',
    deviceScaleFactor: 2,
    isMobile: true,
    permissions: permissions ?? DEFAULT_PERMISSIONS,
  });
}

/** Loads the app in `page`, signed in as `account` if one is given. */
export async function loadApp(page, backend, { account, variant = VARIANTS.default, query }) {
  const { appUrl, portOffset } = getStackConfig();
  variantByPage.set(page, variant);

  let signInToken;
  if (account) {
    await backend.db.doc(`users/${account.userId}`).update({ languageCode: variant.languageCode });
    signInToken = await backend.auth.createCustomToken(account.userId);
  }
  await page.addInitScript(setLaunchOptions, { portOffset, signInToken });
  await page.addInitScript(adoptStyleSheet, createTextScaleCss(variant));
  // A source file saved during the test must not reload the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(`${appUrl}/?${new URLSearchParams(query)}`, { timeout: APP_LOAD_TIMEOUT_MS });
}
