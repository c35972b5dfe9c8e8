rules_version = '2';

// Clients upload through signed URLs and read images through functions, so none has direct access.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
