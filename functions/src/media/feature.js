import { sweepPhotoObjects } from './photoObjects.js';
import { photoPage } from './photoPage.js';
import { createUpload, deleteUpload, queryUploads, sweepUploads } from './uploads.js';

async function exportAccountData(context, { userId }) {
  const { docs } = await queryUploads(context, userId).get();
  return {
    unfinishedUploads: docs.map(snapshot => ({
      purpose: snapshot.get('purpose'),
      createdAt: snapshot.get('createdAt'),
    })),
  };
}

async function deleteAccountData(context, { userId }) {
  const { docs } = await queryUploads(context, userId).get();
  await Promise.all(docs.map(snapshot => deleteUpload(context, snapshot.id)));
}

export const mediaFeature = {
  operations: { createUpload },
  jobs: { sweepUploads, sweepPhotoObjects },
  pages: { photo: photoPage },
  lifecycle: { exportAccountData, deleteAccountData },
};
