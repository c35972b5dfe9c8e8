import { createCloudStorageObjectStore } from './src/adapters/cloudStorageObjectStore.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { parseConfig } from './src/core/config.js';
import { createFunctions } from './src/core/createFunctions.js';

export const {
  api,
  discover,
  processImage,
  photo,
  proposalPhoto,
  invite,
  deleteAccount,
  triggers,
  jobs,
} = createFunctions({
  runtimeOptions: { secrets: ['SIGNING_SECRET', 'SMTP_URL', 'TURN_SECRET'] },
  createAdapters() {
    const config = parseConfig(process.env);
    return {
      config,
      objectStore: createCloudStorageObjectStore({ bucketName: config.storageBucket }),
      mailer: createSmtpMailer(config),
    };
  },
});
