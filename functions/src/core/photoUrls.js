import { HOUR_MS } from '@toran/domain/time';

import { createSignature, isSignatureValid } from './signing.js';

const URL_LIFETIME_HOURS = 2;

/** Returns the expiry of a new photo URL. It is rounded up to the hour so that URLs cache. */
export function getPhotoUrlExpiry({ clock }) {
  return (Math.ceil(clock.getTime() / HOUR_MS) + URL_LIFETIME_HOURS) * HOUR_MS;
}

/** Returns a photo as clients receive it. */
export function projectPhoto(context, { id, path }) {
  const expires = getPhotoUrlExpiry(context);
  const signature = createSignature(context, 'photo', `${path}:${expires}`);
  const query = new URLSearchParams({ path, expires, signature });
  const url = `${context.config.publicBaseUrl}/photo?${query}&size=`;
  return { id, smallUrl: `${url}160`, mediumUrl: `${url}720`, largeUrl: `${url}1440` };
}

/** Returns `photos` with their review status, for their owner or a moderator. */
export function projectPhotosWithStatus(context, photos) {
  return photos.map(photo => ({ ...projectPhoto(context, photo), status: photo.status }));
}

/** Returns whether the query parameters of a photo URL are signed and unexpired. */
export function isPhotoUrlValid(context, { path, expires, signature }) {
  return (
    Number(expires) > context.clock.getTime() &&
    isSignatureValid(context, 'photo', `${path}:${expires}`, signature)
  );
}
