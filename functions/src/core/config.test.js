import { expect, test } from 'vitest';

import { parseConfig } from './config.js';

const ENVIRONMENT = {
  SIGNING_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.test',
  MAIL_FROM: 'hello@example.test',
  STORAGE_BUCKET: 'bucket',
  PUBLIC_BASE_URL: 'https://example.test/',
  SUPPORT_EMAIL: 'support@example.test',
  OPERATOR_NAME: 'Example',
  OPERATOR_ADDRESS: '1 Example Street',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});

test('treats an empty optional variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, SMS_GATEWAY_TEMPLATE: '' }).smsGatewayTemplate).toBeNull();
});

test('requires TURN_SECRET together with TURN_URLS', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, TURN_URLS: 'turn:example.test' })).toThrow(
    'TURN_SECRET'
  );
});
