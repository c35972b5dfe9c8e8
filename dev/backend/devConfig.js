import { parseConfig } from '@toran/functions/core/config';

export const SMS_GATEWAY_DOMAIN = 'sms.toran.test';

/** Returns the server configuration for the emulators, with `overrides` applied. */
export function createDevConfig(overrides = {}) {
  const config = parseConfig({
    SIGNING_SECRET: 'emulator-only-signing-secret-0123456789',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Toran <hello@toran.test>',
    STORAGE_BUCKET: 'demo-toran',
    PUBLIC_BASE_URL: 'http://127.0.0.1:5001/demo-toran/us-central1',
    SUPPORT_EMAIL: 'support@toran.test',
    OPERATOR_NAME: 'Toran Development',
    OPERATOR_ADDRESS: '1 Example Street, Leicester, United Kingdom',
    SMS_GATEWAY_TEMPLATE: `{number}@${SMS_GATEWAY_DOMAIN}`,
  });
  return { ...config, ...overrides };
}
