import { z } from 'zod';

const requiredText = z.string().min(1);
const baseUrl = z.url().transform(url => url.replace(/\/$/, ''));

const environmentSchema = z
  .object({
    SIGNING_SECRET: z.string().min(32),
    SMTP_URL: z.url(),
    MAIL_FROM: requiredText,
    STORAGE_BUCKET: requiredText,
    PUBLIC_BASE_URL: baseUrl,
    SUPPORT_EMAIL: z.email(),
    OPERATOR_NAME: requiredText,
    OPERATOR_ADDRESS: requiredText,
    SMS_GATEWAY_TEMPLATE: z.string().includes('{number}').optional(),
    TURN_URLS: requiredText.optional(),
    TURN_SECRET: requiredText.optional(),
    IOS_STORE_URL: z.url().optional(),
    ANDROID_STORE_URL: z.url().optional(),
    DISCOVER_BUCKET_COUNT: z.coerce.number().int().positive().default(8),
  })
  .refine(variables => !variables.TURN_URLS || variables.TURN_SECRET, {
    path: ['TURN_SECRET'],
    message: 'required when TURN_URLS is set',
  });

/** Returns the server configuration, or throws with the name of each missing or invalid variable. */
export function parseConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path[0]} (${issue.message})`);
    throw new Error(`Missing or invalid environment variables: ${problems.join(', ')}`);
  }
  const variables = result.data;
  return {
    signingSecret: variables.SIGNING_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    storageBucket: variables.STORAGE_BUCKET,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    supportEmail: variables.SUPPORT_EMAIL,
    operatorName: variables.OPERATOR_NAME,
    operatorAddress: variables.OPERATOR_ADDRESS,
    smsGatewayTemplate: variables.SMS_GATEWAY_TEMPLATE ?? null,
    turnUrls: variables.TURN_URLS?.split(',').map(url => url.trim()) ?? [],
    turnSecret: variables.TURN_SECRET ?? null,
    iosStoreUrl: variables.IOS_STORE_URL ?? null,
    androidStoreUrl: variables.ANDROID_STORE_URL ?? null,
    discoverBucketCount: variables.DISCOVER_BUCKET_COUNT,
    appLinkBaseUrl: 'toran://',
  };
}
