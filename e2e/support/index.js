export { expect } from '@playwright/test';
export { readSignInCode } from '../../dev/stack/mailInbox.js';
export { captureScreen } from './captureScreen.js';
export { test } from './test.js';
export { getTranslator, LANGUAGE_VARIANTS, MAIN_VARIANTS, VARIANTS } from './variants.js';
