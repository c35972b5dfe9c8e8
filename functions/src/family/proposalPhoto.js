import { getApprovedPhotos } from '../core/projections.js';
import { createSignature, isSignatureValid } from '../core/signing.js';
import { loadCardProfiles, loadVisibleProposal } from './proposalAccess.js';
import { getPhotoUrlExpiry } from '../core/photoUrls.js';
import { getVariantPath } from '../media/photoObjects.js';

const SIZES = ['160', '720'];

/**
 * Returns the card's photo for a voter. The id and the URL derive from the proposal, so they cannot
 * be matched with the candidate's profile and stop working with the card.
 */
export function projectProposalPhoto(context, { proposalId, viewerId, profile }) {
  const [photo] = getApprovedPhotos(profile);
  if (!photo) return null;

  const id = createSignature(context, 'proposalPhotoId', `${proposalId}:${photo.id}`);
  const expires = getPhotoUrlExpiry(context);
  const signature = createSignature(
    context,
    'proposalPhoto',
    `${proposalId}:${viewerId}:${expires}`
  );
  const query = new URLSearchParams({ proposalId, viewerId, expires, signature });
  const url = `${context.config.publicBaseUrl}/proposalPhoto?${query}&size=`;
  return { id, smallUrl: `${url}160`, mediumUrl: `${url}720`, largeUrl: `${url}720` };
}

async function loadImage(context, { proposalId, viewerId, expires, signature, size }) {
  const isSigned =
    [proposalId, viewerId].every(value => typeof value === 'string') &&
    Number(expires) > context.clock.getTime() &&
    isSignatureValid(context, 'proposalPhoto', `${proposalId}:${viewerId}:${expires}`, signature);
  if (!isSigned || !SIZES.includes(size)) return null;

  const proposal = await loadVisibleProposal(context, { proposalId, viewerId });
  const profiles = proposal && (await loadCardProfiles(context, { proposal, viewerId }));
  const photo = profiles && getApprovedPhotos(profiles.candidateProfile)[0];
  return photo ? context.objectStore.readObject(getVariantPath(photo.path, size)) : null;
}

export const proposalPhoto = {
  async handleRequest(request, response, context) {
    const image = await loadImage(context, request.query);
    response.set({ 'Cache-Control': 'no-store' });
    if (!image) {
      response.status(404).send('');
      return;
    }
    response.status(200).set({ 'Content-Type': 'image/jpeg' }).send(image);
  },
};
