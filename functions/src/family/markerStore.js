import { FieldValue } from 'firebase-admin/firestore';

// One server-only document per seeker, so that all markers cost one read however many exist.

export function getMarkersRef({ db }, ownerUserId) {
  return db.doc(`familyMarkers/${ownerUserId}`);
}

/** Merges `fields` into the marker of a proposal, without reading it. */
export function writeMarker(writer, context, { id, ownerUserId }, fields) {
  writer.set(getMarkersRef(context, ownerUserId), { markers: { [id]: fields } }, { merge: true });
}

export function deleteMarker(writer, context, proposal) {
  writeMarker(writer, context, proposal, FieldValue.delete());
}

/** Returns the newest marker of each candidate, keyed by the candidate's user id. */
export async function loadMarkersByCandidateId(context, ownerUserId) {
  const snapshot = await getMarkersRef(context, ownerUserId).get();
  const entries = Object.entries(snapshot.get('markers') ?? {})
    .filter(([, marker]) => marker.candidateUserId)
    .sort(([, markerA], [, markerB]) => markerA.createdAt - markerB.createdAt)
    .map(([proposalId, { candidateUserId, status, approveCount, declineCount }]) => [
      candidateUserId,
      { proposalId, status, approveCount, declineCount },
    ]);
  return Object.fromEntries(entries);
}
