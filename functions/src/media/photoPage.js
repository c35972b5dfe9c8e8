import { SECOND_MS } from '@toran/domain/time';
import { z } from 'zod';

import { isPhotoUrlValid } from '../core/photoUrls.js';
import { getVariantPath, SERVED_PHOTO_SIZES } from './photoObjects.js';

const querySchema = z.object({
  path: z.string(),
  expires: z.string(),
  signature: z.string(),
  size: z.enum(SERVED_PHOTO_SIZES.map(String)),
});

/** Serves one variant of a profile photo to the holder of a URL from `projectPhoto`. */
export const photoPage = {
  async handleRequest(request, response, context) {
    const { data: query } = querySchema.safeParse(request.query);
    if (!query || !isPhotoUrlValid(context, query)) {
      response.sendStatus(403);
      return;
    }
    const buffer = await context.objectStore.readObject(getVariantPath(query.path, query.size));
    if (!buffer) {
      response.sendStatus(404);
      return;
    }
    const maxAgeSeconds = Math.floor((Number(query.expires) - context.clock.getTime()) / SECOND_MS);
    response.set({
      'Content-Type': 'image/jpeg',
      'Cache-Control': `private, max-age=${maxAgeSeconds}, immutable`,
      'X-Content-Type-Options': 'nosniff',
    });
    response.send(buffer);
  },
};
