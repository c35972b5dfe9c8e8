import { doc, onSnapshot } from 'firebase/firestore';

// Firestore's cache is empty after a cold start, so an offline listener reports no documents.
// Ignoring cached snapshots keeps that from overwriting the data saved on the device.
function subscribeToServerSnapshots(source, onSnapshotData, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) onSnapshotData(snapshot);
    },
    onError
  );
}

function parseDocument(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Calls `onData` with the document at `path`, including its `id`, or with null. */
export function subscribeToDocument(db, path, onData, onError) {
  return subscribeToServerSnapshots(
    doc(db, path),
    snapshot => onData(parseDocument(snapshot)),
    onError
  );
}

/** Calls `onData` with the documents of `query`, each including its `id`. */
export function subscribeToQuery(query, onData, onError) {
  return subscribeToServerSnapshots(
    query,
    snapshot => onData(snapshot.docs.map(parseDocument)),
    onError
  );
}
