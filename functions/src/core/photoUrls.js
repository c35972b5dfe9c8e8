import { HOUR_MS } from '@toran/domain/time';

import { createSignature, isSignatureValid } from './signing.js';

const URL_LIFETIME_HOURS = 2;

/** Returns a photo as clients receive it. The expiry is rounded to the hour so that URLs cache. */
export function projectPhoto(context, { id, path }) {
  const expires = (Math.ceil(context.clock.getTime() / HOUR_MS) + URL_LIFETIME_HOURS) * HOUR_MS;
  const signature = createSignature(context, 'photo', `${path}:${expires}`);
  const query = new URLSearchParams({ path, expires, signature });
  const url = `${context.config.publicBaseUrl}/photo?${query}&size=`;
  return { id, smallUrl: `${url}160`, mediumUrl: `${url}720`, largeUrl: `${url}1440` };
}

/** Returns whether the query parameters of a photo URL are signed and unexpired. */
export function isPhotoUrlValid(context, { path, expires, signature }) {
  return (
    Number(expires) > context.clock.getTime() &&
    isSignatureValid(context, 'photo', `${path}:${expires}`, signature)
  );
}
