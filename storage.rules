rules_version = '2';

// Clients reach archives only through the backup functions, whose Admin SDK bypasses these rules.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
